import type { Situation } from '@giaplai/core/contracts/obstacles';
import { accessOf } from '@giaplai/core/contracts/readers';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { useFormat } from '@/hooks/use-format';
import { failureOf } from '@/lang/failure';

interface UnopenedProps {
  situation: Situation;
  query: { error?: unknown; refetch(): unknown };
}

/** Stands in for a version that is being opened, or cannot be. */
export function Unopened({
  situation: { state, actor },
  query: { error, refetch },
}: UnopenedProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!error) return <LoadingState />;
  if (failureOf(error).code !== 'waiting_for_access')
    return <ErrorState error={error} onRetry={refetch} />;
  const access = accessOf(state, actor.id);
  if (access === 'must_verify') {
    const action = {
      label: format.error('identity_required'),
      onPress: () => router.push('/identity'),
    };
    return <EmptyState icon="shield-outline" title={t('party.must_verify')} action={action} />;
  }
  return (
    <EmptyState
      icon="hourglass-outline"
      title={t('party.waiting')}
      message={t(access === 'key_changed' ? 'party.ownNewKeys' : 'negotiation.waitingHint')}
    />
  );
}
