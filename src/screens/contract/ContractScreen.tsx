import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ContractDetails } from './ContractDetails';
import { ContractGate } from './ContractGate';

export function ContractScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ContractGate title={t('contract.title')}>
      {(situation, refetch) => {
        const { id, status, number } = situation.state.contract;
        if (status === 'draft') return <Redirect href={`/contracts/${id}/edit`} />;
        return (
          <Screen title={t('contract.title')} subtitle={number} onRefresh={refetch}>
            <ContractDetails situation={situation} />
          </Screen>
        );
      }}
    </ContractGate>
  );
}
