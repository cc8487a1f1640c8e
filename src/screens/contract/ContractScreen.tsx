import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { useWide } from '@/hooks/use-wide';
import { ContractDetails } from './ContractDetails';
import { ContractGate } from './ContractGate';

export function ContractScreen(): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  return (
    <ContractGate title={t('contract.title')}>
      {(situation, refetch) => {
        const { id, status, number } = situation.state.contract;
        if (status === 'draft') return <Redirect href={`/contracts/${id}/edit`} />;
        return (
          <Screen
            title={t('contract.title')}
            subtitle={number}
            width={wide ? 'wide' : 'column'}
            onRefresh={refetch}
          >
            <ContractDetails situation={situation} inTwoColumns={wide} />
          </Screen>
        );
      }}
    </ContractGate>
  );
}
