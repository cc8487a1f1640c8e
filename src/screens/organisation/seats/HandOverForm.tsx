import { composeEvent } from '@giaplai/client/contracts/events';
import type { StoredFile } from '@giaplai/client/files/stored-file';
import {
  admitSuccessor,
  handOverByRevision,
  type HandOver,
} from '@giaplai/client/organisations/hand-over';
import { defaultEffectiveDate, faultInEvent } from '@giaplai/core/contracts/event-faults';
import { capacityOf, isUnderWay, nameOf } from '@giaplai/core/contracts/lookups';
import type { Situation } from '@giaplai/core/contracts/obstacles';
import type { Party } from '@giaplai/core/contracts/records/contract';
import { refuseIf, refuseUnless } from '@giaplai/core/errors/refusal';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { FormText } from '@/components/FormFields';
import { Freezable } from '@/components/Freezable';
import { StepScreen } from '@/components/StepScreen';
import { useDevice } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { AttachmentsField } from '@/documents/AttachmentsField';
import { UploadStatus } from '@/documents/UploadStatus';
import { useUploader } from '@/documents/use-uploader';
import { useSubmit } from '@/hooks/use-submit';
import { AuthorityFields } from '@/screens/parties/OrganisationFields';
import { typedParty, typedPartySchema } from '@/screens/parties/party-form';
import { useContractChange } from '@/store/contracts';
import { eventDraftsSlice } from '@/store/event-drafts';
import { useAppDispatch } from '@/store/hooks';

export function HandOverForm({
  situation,
  outgoing,
}: {
  situation: Situation;
  outgoing: Party;
}): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const change = useContractChange();
  const [attachments, setAttachments] = useState<StoredFile[]>([]);
  const [isUploading, setUploading] = useState(false);
  const blank = typedParty({
    ...capacityOf(outgoing),
    role: 'signer',
    email: '',
    name: null,
    jobTitle: null,
    authority: null,
  });
  const form = useForm({ resolver: zodResolver(typedPartySchema), defaultValues: blank });
  const { state, actor } = situation;
  const { id } = state.contract;
  const uploader = useUploader(id);
  const name = nameOf(state, outgoing);
  const isOwn = outgoing.userId === actor.id;
  const losesAccess = isOwn && !outgoing.isSteward;
  const byRevision = isUnderWay(state.contract);

  async function revise(successor: HandOver['successor']): Promise<void> {
    const revised = await uploader.follow(state.contract.title, (options) =>
      change(() =>
        handOverByRevision(device, state, { outgoing, successor, attachments }, options),
      ),
    );
    if (!revised) return;
    toast.show(t('handOver.sent'));
    router.dismissTo(losesAccess ? '/' : `/contracts/${id}`);
  }

  async function goToSign(successor: HandOver['successor']): Promise<void> {
    const reviewed = composeEvent(device, state, {
      terms: { type: 'representative_change', outgoingEmail: outgoing.inviteEmail, successor },
      effectiveDate: defaultEffectiveDate(state.contract, new Date()),
      reason: t('handOver.reason', {
        name,
        successor: successor.name ?? successor.email,
        side: t('role.side', { side: outgoing.side }),
      }),
      attachments,
    });
    refuseIf(faultInEvent(situation, reviewed.statement));
    await change(() => admitSuccessor(device, state, { outgoing, successor }));
    dispatch(eventDraftsSlice.actions.kept({ form: `${id} hand-over`, reviewed }));
    router.replace(`/contracts/${id}/sign?event=${reviewed.statement.eventId}`);
  }

  const submit = useSubmit(
    form,
    ({ email, name: typedName, jobTitle, authority }) => {
      refuseUnless(!isUploading, 'file_incomplete');
      const sha256 = attachments[0]?.sha256 ?? null;
      return (byRevision ? revise : goToSign)({
        email,
        name: typedName,
        jobTitle,
        authority: authority?.basis === 'power_of_attorney' ? { ...authority, sha256 } : authority,
      });
    },
    { party_repeated: 'email', successor_without_account: 'email' },
  );

  return (
    <StepScreen
      title={t(isOwn ? 'handOver.own' : 'handOver.title')}
      subtitle={state.contract.title}
      intro={t(byRevision ? 'handOver.byRevision' : 'handOver.byEvent', { name })}
      backTo={`/contracts/${id}`}
      submitLabel={t(byRevision ? 'handOver.send' : 'events.toSign')}
      submit={submit}
    >
      {losesAccess && <Banner tone="warning" message={t('handOver.losesAccess')} />}
      <Freezable frozen={submit.isSending}>
        <FormText
          control={form.control}
          name="email"
          kind="email"
          autoComplete="off"
          label={t('handOver.email')}
        />
        <FormText
          control={form.control}
          name="name"
          kind="name"
          autoComplete="off"
          label={t('capacity.name')}
          optional
        />
        {blank.forOrganisation && (
          <AuthorityFields control={form.control}>
            <AttachmentsField
              contractId={id}
              single={t('parties.attachProof')}
              files={attachments}
              onChange={setAttachments}
              onBusyChange={setUploading}
            />
          </AuthorityFields>
        )}
      </Freezable>
      <UploadStatus uploader={uploader} />
    </StepScreen>
  );
}
