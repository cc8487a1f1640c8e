import type { ReactNode } from 'react';
import { PartiesScreen } from '@/screens/parties/PartiesScreen';

export default function Parties(): ReactNode {
  return <PartiesScreen />;
}
