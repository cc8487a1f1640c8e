import type { Contract } from '@giaplai/core/contracts/records/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { ContractGate } from '@/screens/contract/ContractGate';
import { useHistory } from '@/store/contracts-history';
import { HistoryRow } from './HistoryRow';

function History({ contract: { id, title } }: { contract: Contract }): ReactNode {
  const { t } = useTranslation();
  const history = useHistory(id);
  return (
    <Screen title={t('history.title')} subtitle={title} backTo={`/contracts/${id}`} scroll={false}>
      <PagedList
        list={history}
        header={
          <Text variant="note" tone="secondary">
            {t('history.hint')}
          </Text>
        }
        renderItem={(entry) => <HistoryRow entry={entry} />}
        empty={<EmptyState icon="list-outline" title={t('history.none')} />}
      />
    </Screen>
  );
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ContractGate title={t('history.title')}>
      {({ state }) => <History contract={state.contract} />}
    </ContractGate>
  );
}
