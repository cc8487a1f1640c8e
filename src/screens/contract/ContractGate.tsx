import type { Situation } from '@giaplai/core/contracts/obstacles';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { Fragment, useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen, type ScreenProps } from '@/components/Screen';
import { useContract } from '@/store/contracts';
import { useOpenNotices } from '@/store/notices';

interface ContractGateProps extends Pick<ScreenProps, 'title' | 'header' | 'onBack'> {
  /** By default, the one that the route names. */
  contractId?: string;
  children(situation: Situation, refetch: () => unknown): ReactNode;
}

/** Stands in for a contract's screen until the contract is at hand. */
export function ContractGate({ contractId, children, ...screen }: ContractGateProps): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string }>();
  const id = contractId ?? params.id;
  const { situation, error, isMissing, refetch } = useContract(id);
  const openNotices = useOpenNotices();
  const isShown = !!situation && situation.state.contract.status !== 'draft';
  // On arrival only: a screen left open is no evidence that anyone saw a later notice.
  useFocusEffect(
    useCallback(() => {
      if (isShown) openNotices({ contractId: id }).catch(() => undefined);
    }, [id, isShown, openNotices]),
  );

  if (situation) return <Fragment key={id}>{children(situation, refetch)}</Fragment>;
  return (
    <Screen {...screen}>
      {isMissing ? (
        <EmptyState
          icon="lock-closed-outline"
          title={t('contract.missing')}
          message={t('contract.missingHint')}
          action={{
            label: t('contract.toList'),
            variant: 'secondary',
            onPress: screen.onBack ?? (() => router.dismissTo('/')),
          }}
        />
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
