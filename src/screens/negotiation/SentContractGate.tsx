import type { Situation } from '@giaplai/core/contracts/obstacles';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { ContractGate } from '../contract/ContractGate';

/** A draft has no versions or parties yet, so its owner is taken to its form. */
export function SentContractGate({
  title,
  children,
}: {
  title: string;
  children(situation: Situation): ReactNode;
}): ReactNode {
  return (
    <ContractGate title={title}>
      {(situation) => {
        const { id, status } = situation.state.contract;
        return status === 'draft' ? (
          <Redirect href={`/contracts/${id}/edit`} />
        ) : (
          children(situation)
        );
      }}
    </ContractGate>
  );
}
