import type { ReactNode } from 'react';
import { NewContractScreen } from '@/screens/compose/NewContractScreen';

export default function NewContract(): ReactNode {
  return <NewContractScreen />;
}
