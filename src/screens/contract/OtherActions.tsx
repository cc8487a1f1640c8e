import { saveAsNewDraft } from '@giaplai/client/contracts/drafts';
import { openVersion } from '@giaplai/client/contracts/open-version';
import type { Device } from '@giaplai/client/device';
import type { TransferOptions } from '@giaplai/client/files/stored-file';
import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { currentVersion } from '@giaplai/core/contracts/lookups';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import { accessOf } from '@giaplai/core/contracts/readers';
import type { ContractState } from '@giaplai/core/contracts/state';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { Column } from '@/components/Stack';
import { UploadStatus } from '@/documents/UploadStatus';
import { useUploader } from '@/documents/use-uploader';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/hooks/use-online';
import { ProposeButton } from '@/screens/events/ProposeButton';
import { useContractChange } from '@/store/contracts';
import { ConfirmedButton } from './ConfirmedButton';

/** The number and the signing deadline belong to the old contract alone. */
async function copyToDraft(
  device: Device,
  state: ContractState,
  options: TransferOptions,
): Promise<ContractState> {
  const content = await openVersion(device, state, currentVersion(state).id);
  const terms = { ...content.terms, number: null, deadline: null };
  return saveAsNewDraft(device, state.contract.id, { ...content, terms }, options);
}

export function OtherActions({ situation }: { situation: Situation }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const change = useContractChange();
  const { state, actor } = situation;
  const uploader = useUploader(state.contract.id);
  const copy = useAction(async () => {
    const draft = await uploader.follow(state.contract.title, (options) =>
      change((device) => copyToDraft(device, state, options)),
    );
    if (draft) router.push(`/contracts/${draft.contract.id}/edit`);
  });
  // Both end the same way, so an owner who also signs is offered only the first.
  const wayOut = (['withdraw', 'decline'] as const).find(
    (command) => !obstacleTo[command](situation),
  );
  return (
    <Column gap="sm">
      <ActionError action={copy} />
      <UploadStatus uploader={uploader} />
      {!obstacleTo.draft(actor) && accessOf(state, actor.id) === 'ready' && (
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('contract.copy')}
          busy={copy.busy}
          disabled={!online}
          onPress={copy.run}
        />
      )}
      {!state.contract.concludedAt && !obstacleTo.proposeEvent(situation, 'breach_claim') && (
        <ProposeButton contractId={state.contract.id} type="breach_claim" />
      )}
      {wayOut && (
        <ConfirmedButton
          label={t(`contract.${wayOut}`)}
          question={t(`contract.${wayOut}Question`)}
          consequence={t('contract.walkingAway')}
          task={({ api }) => api.call(commandEndpoints[wayOut], { contractId: state.contract.id })}
        />
      )}
    </Column>
  );
}
