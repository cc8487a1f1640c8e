import { approveVersion } from '@giaplai/client/contracts/approve';
import { currentVersion, nameOf, signersOf, standsAt } from '@giaplai/core/contracts/lookups';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Button, type ButtonProps } from '@/components/Button';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCheckAhead } from '@/documents/engine/use-check-ahead';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { useOnline } from '@/hooks/use-online';
import { useWide } from '@/hooks/use-wide';
import { haptics } from '@/platform/haptics';
import { useContractChange } from '@/store/contracts';
import { useAppSelector } from '@/store/hooks';

/** What the user can do about the current version. For those whom `obstacleTo.revise` admits. */
export function Decision({ situation }: { situation: Situation }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWide();
  const online = useOnline();
  const changeContract = useContractChange();
  const { state } = situation;
  const { id: versionId, contractId } = currentVersion(state);
  const isRevising = useAppSelector(({ kept }) => !!kept.unsent[contractId]);
  useCheckAhead(situation);
  const approving = useAction(async () => {
    await changeContract((device) => approveVersion(device, state, versionId));
    haptics.success();
  });

  const isAgreed = standsAt(state.contract, 'agreed', 'signing');
  const obstacle = isAgreed ? obstacleTo.sign(situation) : obstacleTo.approve(situation);
  const mainAction = (): ButtonProps | null => {
    if (obstacle === 'identity_required' || obstacle === 'video_kyc_required')
      return { label: t('negotiation.verifyFirst'), onPress: () => router.push('/identity') };
    if (obstacle) return null;
    if (isAgreed)
      return {
        label: t('negotiation.sign'),
        onPress: () => router.push(`/contracts/${contractId}/sign`),
      };
    return {
      label: t('negotiation.approve'),
      busy: approving.busy,
      disabled: !online,
      onPress: approving.run,
    };
  };
  const note = (): string | null => {
    const names = signersOf(state).flatMap((signer) =>
      signer.approvedVersionId ? [] : nameOf(state, signer),
    );
    if (obstacle === 'already_approved')
      return t('negotiation.waitingFor', { names: names.join(', ') });
    if (obstacle && obstacle !== 'identity_required' && obstacle !== 'signers_only')
      return format.error(obstacle);
    return isAgreed ? t('negotiation.allApproved') : null;
  };
  const [main, shownNote] = [mainAction(), note()];
  const size = wide ? { compact: true } : { grow: true };
  const noteText = !!shownNote && (
    <Text
      variant="note"
      tone="secondary"
      aria-live="polite"
      centered={!wide}
      style={wide && { flex: 1 }}
    >
      {shownNote}
    </Text>
  );
  return (
    <>
      <ActionError action={approving} />
      {!wide && noteText}
      <Row justify="flex-end" align={wide ? 'center' : 'stretch'}>
        {wide && noteText}
        <Button
          {...size}
          label={t(isRevising ? 'negotiation.continueRevision' : 'compose.proposeRevision')}
          variant="secondary"
          onPress={() => router.push(`/contracts/${contractId}/edit`)}
        />
        {main && <Button {...size} {...main} />}
      </Row>
    </>
  );
}
