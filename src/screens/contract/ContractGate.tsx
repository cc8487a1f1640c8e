import type { Situation } from '@giaplai/core/contracts/obstacles';
import { router, useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { Screen, type ScreenProps } from '@/components/Screen';
import { ContractAbsent } from './ContractAbsent';
import { useVisitedContract } from './use-visited-contract';

interface ContractGateProps extends Pick<ScreenProps, 'title' | 'header'> {
  children(situation: Situation, refetch: () => unknown): ReactNode;
}

/** Stands in for a screen until the contract that its route names is at hand. */
export function ContractGate({ children, ...screen }: ContractGateProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVisitedContract(id);
  if (query.situation)
    return <Fragment key={id}>{children(query.situation, query.refetch)}</Fragment>;
  return (
    <Screen {...screen}>
      <ContractAbsent query={query} onLeave={() => router.dismissTo('/')} />
    </Screen>
  );
}
