import { addViewer } from '@giaplai/client/contracts/viewers';
import type { StoredFile } from '@giaplai/client/files/stored-file';
import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { nameOf } from '@giaplai/core/contracts/lookups';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import type { Party } from '@giaplai/core/contracts/records/contract';
import type { Invitee } from '@giaplai/core/contracts/terms';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/contexts/ConfirmContext';
import type { Uploader } from '@/documents/use-uploader';
import { useContractChange } from '@/store/contracts';
import { useOpenedVersion } from '@/store/contracts-content';
import { demandSendable, useProposal } from '../compose/use-proposal';
import { useRevisionWarning } from '../compose/use-revision-warning';
import { withParty } from './line-up';

export interface LineUpChanges {
  mayChangeSigners: boolean;
  attachments: StoredFile[];
  uploader: Uploader;
  /** Answers false if the user thought better of it. */
  save(old: Party | undefined, party: Invitee, proof?: StoredFile): Promise<unknown>;
  remove(party: Party): Promise<unknown>;
}

/** Viewers come and go at once. Signers are part of what is signed, so they take a new version. */
export function useLineUp(situation: Situation): LineUpChanges {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const changeContract = useContractChange();
  const { state, actor } = situation;
  const { id: contractId, currentVersionId } = state.contract;
  const { uploader, propose } = useProposal(contractId);
  const { question } = useRevisionWarning(state);
  const version = useOpenedVersion(
    state,
    obstacleTo.revise(situation) ? null : currentVersionId,
  ).data;

  const revise = async (
    old: Party | undefined,
    party: Invitee | null,
    proof?: StoredFile,
  ): Promise<unknown> => {
    refuseUnless(version, 'stale_version');
    const { terms, body, attachments } = version;
    const parties = version.parties.filter(({ role }) => role === 'signer');
    const content = {
      terms,
      body,
      ...withParty({ parties, attachments }, old?.inviteEmail, party, proof),
    };
    demandSendable(content);
    return (await confirm(question)) && propose(currentVersionId, content);
  };

  return {
    mayChangeSigners: !!version,
    attachments: version?.attachments ?? [],
    uploader,
    save: (old, party, proof) =>
      old || party.role === 'signer'
        ? revise(old, party, proof)
        : changeContract((device) => addViewer(device, contractId, party)),
    async remove(party) {
      if (party.role === 'signer') return revise(party, null);
      const title = t('parties.removeTitle', { name: nameOf(state, party) });
      if (
        !(await confirm({
          title,
          message: t('parties.removeMessage'),
          confirmLabel: t('common.remove'),
          destructive: true,
        }))
      )
        return;
      await changeContract(({ api }) =>
        api.call(commandEndpoints.removeViewer, { contractId, partyId: party.id }),
      );
      if (party.userId === actor.id) router.dismissTo('/');
    },
  };
}
