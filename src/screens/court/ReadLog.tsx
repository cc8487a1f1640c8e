import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { LoadingState } from '@/components/LoadingState';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { OpeningError } from '@/screens/contract/OpeningError';
import { HistoryRow } from '@/screens/history/HistoryRow';
import { useHistory } from '@/store/contracts-history';

export function ReadLog({ contractId }: { contractId: string }): ReactNode {
  const { t } = useTranslation();
  const reads = useHistory(contractId, 'court_read');
  return (
    <Section title={t('court.reads')} icon="eye-outline">
      {!reads.items && !reads.error && <LoadingState />}
      {reads.items?.length === 0 && <Text tone="secondary">{t('court.noReads')}</Text>}
      {reads.items?.map((entry) => (
        <HistoryRow key={entry.id} entry={entry} />
      ))}
      <OpeningError query={reads} />
      {reads.hasMore && (
        <Button
          variant="plain"
          label={t('court.earlierReads')}
          busy={reads.isFetching}
          onPress={reads.loadMore}
        />
      )}
    </Section>
  );
}
