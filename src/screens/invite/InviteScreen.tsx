import { redeemInviteLink } from '@giaplai/client/contracts/invite-links';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import type { Situation } from '@giaplai/core/contracts/obstacles';
import { accessOf } from '@giaplai/core/contracts/readers';
import { useLinkingURL } from 'expo-linking';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { useContractChange } from '@/store/contracts';
import { ContractGate } from '../contract/ContractGate';
import { ObstacleBanner } from '../contract/ObstacleBanner';

function Redeeming({
  situation: { state, actor },
  secret,
}: {
  situation: Situation;
  secret: string;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const changeContract = useContractChange();
  const { id } = state.contract;
  const access = accessOf(state, actor.id);
  const { run, error, retry } = useAction(() =>
    changeContract(async (device) =>
      redeemInviteLink(device, await fetchContract(device, id), secret),
    ),
  );
  useEffect(() => {
    if (access === 'waiting' || access === 'key_changed') void run();
  }, [access, run]);

  if (access === 'ready') return <Redirect href={`/contracts/${id}`} />;
  if (access === 'must_verify') return <ObstacleBanner obstacle="identity_required" />;
  if (!error) return <LoadingState label={t('parties.opening')} />;
  if (error.code !== 'link_invalid') return <ErrorState error={error} onRetry={retry} />;
  return (
    <EmptyState
      icon="unlink-outline"
      title={t('parties.linkFailed')}
      message={`${format.error(error)} ${t('parties.stillInvited')}`}
      action={{ label: t('parties.toContract'), onPress: () => router.replace(`/contracts/${id}`) }}
    />
  );
}

/** A mailed invitation has no secret; one shared from a party's device has it in its fragment. */
export function InviteScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, '#': fragment } = useLocalSearchParams<{ id: string; '#'?: string }>();
  // The router drops the fragment of a giaplai:// link.
  const secret = useLinkingURL()?.split(`/invite/${id}#`)[1] ?? fragment;
  const title = t('parties.invitation');
  if (!secret) return <Redirect href={{ pathname: '/contracts/[id]', params: { id } }} />;
  return (
    <ContractGate title={title}>
      {(situation) => (
        <Screen title={title}>
          <Redeeming situation={situation} secret={secret} />
        </Screen>
      )}
    </ContractGate>
  );
}
