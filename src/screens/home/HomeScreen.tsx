import type { ReactNode } from 'react';
import { useSession } from '@/contexts/SessionContext';
import { ContractsScreen } from '@/screens/contracts/ContractsScreen';
import { DeskScreen } from '@/screens/desk/DeskScreen';

export function HomeScreen(): ReactNode {
  return useSession().user.role === 'operator' ? <DeskScreen /> : <ContractsScreen />;
}
