import { useUnstableGlobalHref } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSession } from '@/contexts/SessionContext';
import { useSignOut } from '@/hooks/use-sign-out';
import type { ContractQuery } from '@/store/contracts';

/** Someone with two addresses easily opens an invitation under the wrong one. */
function OtherAccount(): ReactNode {
  const { t } = useTranslation();
  const { email } = useSession().user;
  const signOut = useSignOut(useUnstableGlobalHref());
  return (
    <Column gap="xxs" align="center">
      <Text variant="note" tone="secondary" centered>
        {t('contract.signedInAs', { email })}
      </Text>
      <Button compact variant="plain" label={t('contract.otherAccount')} onPress={signOut} />
    </Column>
  );
}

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
    >
      {onLeave && <OtherAccount />}
    </EmptyState>
  );
}
