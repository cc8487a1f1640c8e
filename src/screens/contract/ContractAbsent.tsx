import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import type { ContractQuery } from '@/store/contracts';

export function ContractAbsent({
  query,
  onLeave,
}: {
  query: ContractQuery;
  onLeave?(): void;
}): ReactNode {
  const { t } = useTranslation();
  if (!query.isMissing)
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <LoadingState />
    );
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('contract.missing')}
      message={t('contract.missingHint')}
      action={onLeave && { label: t('contract.toList'), variant: 'secondary', onPress: onLeave }}
    />
  );
}
