import type { ReactNode } from 'react';
import { EditScreen } from '@/screens/compose/EditScreen';

export default function Edit(): ReactNode {
  return <EditScreen />;
}
