import { draftRefOf } from '@giaplai/client/contracts/drafts';
import { fetchOrganisations } from '@giaplai/client/organisations/organisations';
import { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useDevice } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useOnline } from '@/hooks/use-online';
import { useSubmit } from '@/hooks/use-submit';
import { useContract } from '@/store/contracts';
import { useAppSelector } from '@/store/hooks';
import { organisationNamedIn, stewardsJoining } from '../organisation/seats/acting-for';
import { ActingForField } from '../organisation/seats/ActingForField';
import { Composer } from './Composer';
import { useAutosave } from './use-autosave';
import { useDesk } from './use-desk';
import { useDraftDeletion } from './use-draft-deletion';
import { usePrintWarning } from './use-print-warning';
import { demandSendable, useProposal } from './use-proposal';
import { contentOf, type Work } from './work';
import { isRefusal } from '@giaplai/core/errors/refusal';

export function DraftComposer({
  fresh,
  onSaved,
}: {
  fresh: Work;
  onSaved?(contractId: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { api, user } = device;
  const confirm = useConfirm();
  const acceptsPrint = usePrintWarning();
  const toast = useToast();
  const online = useOnline();
  const desk = useDesk(fresh);
  const { contractId } = fresh;
  const isOnServer = desk.work.base.id !== null;
  const isAhead = useAppSelector(({ kept }) => !!kept.unsent[contractId]);
  const state = useContract(isOnServer ? contractId : undefined).situation?.state;
  const autosave = useAutosave(desk, state ? draftRefOf(state).saveId : null);
  const { uploader, propose } = useProposal(contractId);
  useEffect(() => {
    if (isOnServer) onSaved?.(contractId);
  }, [isOnServer, onSaved, contractId]);

  const sending = useSubmit(
    desk.form,
    async (terms) => {
      const { parties, body, attachments } = desk.current();
      const content = { terms, parties, body, attachments };
      demandSendable(content);
      if (!(await acceptsPrint(content))) return;
      const organisation = organisationNamedIn(
        parties,
        user.email,
        await fetchOrganisations(device),
      );
      const addresses = [
        ...parties.map(({ email }) => email).filter((email) => email !== user.email),
        ...stewardsJoining(organisation, parties).map(({ role, email, fullName }) =>
          role === 'integration' ? fullName : email,
        ),
      ];
      if (
        !(await confirm({
          title: t('compose.sendTitle'),
          message: t('compose.sendMessage', { addresses: addresses.join('\n') }),
          confirmLabel: t('compose.send'),
        }))
      )
        return;
      await autosave.saveNow();
      // Changes from another device came in just now, and the user has yet to see them.
      if (desk.current().parties !== parties) return;
      if (!(await propose(null, content, organisation))) return;
      desk.close();
      toast.show(t('compose.invitesSent'));
      router.dismissTo(`/contracts/${contractId}`);
    },
    { deadline_past: 'deadline' },
  );

  const deleting = useDraftDeletion(contractId, async () => {
    await autosave.saveNow().catch(() => undefined);
    if (desk.current().base.id)
      await api
        .call(contractEndpoints.deleteDraft, { contractId })
        .catch((error) => isRefusal(error, 'not_found') || Promise.reject(error));
    desk.close();
  });

  const isSaving = online && !autosave.error && contentOf(desk.work);
  const saving = isAhead
    ? t(isSaving ? 'compose.saving' : 'compose.keptHere')
    : isOnServer
      ? t('compose.draftSaved')
      : t('compose.private');
  return (
    <Composer
      desk={desk}
      title={t(fresh.base.id ? 'status.draft' : 'compose.newContract')}
      subtitle={saving}
      ownerEmail={user.email}
      aboveParties={<ActingForField desk={desk} />}
      notice={!sending.error && <ActionError action={autosave} />}
      send={{
        label: t('compose.sendInvites'),
        note: t('compose.sealingNote'),
        action: sending,
        uploader,
      }}
      discard={
        isAhead || isOnServer ? { label: t('compose.deleteDraft'), action: deleting } : undefined
      }
    />
  );
}
