import type { StoredFile } from '@giaplai/client/files/stored-file';
import { partyRoleSchema, type Invitee, type PartyRole } from '@giaplai/core/contracts/terms';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { FormSwitch, FormText } from '@/components/FormFields';
import { Freezable } from '@/components/Freezable';
import { Segments } from '@/components/Segments';
import { Sheet } from '@/components/Sheet';
import { Row } from '@/components/Stack';
import { useConfirm } from '@/contexts/ConfirmContext';
import { AttachmentsField } from '@/documents/AttachmentsField';
import { UploadStatus } from '@/documents/UploadStatus';
import type { Uploader } from '@/documents/use-uploader';
import { useSubmit } from '@/hooks/use-submit';
import { proofOf, sidesFor } from './line-up';
import { OrganisationFields } from './OrganisationFields';
import { typedParty, typedPartySchema } from './party-form';

interface PartyFormSheetProps {
  contractId: string;
  /** Has no address when it is being added. */
  party: Invitee;
  others: Invitee[];
  attachments: StoredFile[];
  roles?: readonly PartyRole[];
  /** Which sides someone of a role may join. By default, any. */
  mayJoin?(role: PartyRole, side: string): boolean;
  keepsAddress?: boolean;
  /** Of a save that uploads a new version. */
  uploader?: Uploader;
  /** Answers false to stay open. */
  onSave(party: Invitee, proof?: StoredFile): unknown;
  onRemove?(): void;
  onClose(): void;
}

export function PartyFormSheet({
  contractId,
  party,
  others,
  attachments,
  roles = partyRoleSchema.options,
  mayJoin = () => true,
  keepsAddress,
  uploader,
  onSave,
  onRemove,
  onClose,
}: PartyFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const form = useForm({
    resolver: zodResolver(typedPartySchema),
    defaultValues: typedParty(party),
  });
  const {
    control,
    formState: { dirtyFields },
  } = form;
  const [role, forOrganisation] = useWatch({ control, name: ['role', 'forOrganisation'] });
  const [proof, setProof] = useState(proofOf(party, attachments));
  const [uploading, setUploading] = useState(false);

  const saving = useSubmit(
    form,
    async ({ authority, ...typed }) => {
      refuseUnless(
        others.every(({ email }) => email !== typed.email),
        'party_repeated',
      );
      const saved =
        authority?.basis === 'power_of_attorney'
          ? onSave({ ...typed, authority: { ...authority, sha256: proof?.sha256 ?? null } }, proof)
          : onSave({ ...typed, authority });
      if ((await saved) !== false) onClose();
    },
    { party_repeated: 'email' },
  );
  const leave = async (): Promise<void> => {
    // A save with no upload left to stop cannot be discarded, and its answer is about to come.
    if (saving.busy && !uploader?.underWay.length) return;
    // Left to run, it could send the version while the question is open.
    if (saving.busy) uploader?.stop();
    const question = {
      title: t('compose.discardTitle'),
      confirmLabel: t('compose.discard'),
      destructive: true,
    };
    const isChanged =
      Object.keys(dirtyFields).length > 0 ||
      uploading ||
      saving.busy ||
      proof?.id !== proofOf(party, attachments)?.id;
    if (!isChanged || (await confirm(question))) onClose();
  };
  const remove = (): void => {
    onRemove?.();
    onClose();
  };

  const pills = (
    name: 'role' | 'side',
    options: { value: string; label: string }[],
    hint?: string,
  ): ReactNode => (
    <Field label={t(`capacity.${name}`)} hint={hint}>
      <Controller
        control={control}
        name={name}
        render={({ field }) => (
          <Segments
            label={t(`capacity.${name}`)}
            options={options}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Field>
  );
  const sides = sidesFor([...others, party]).filter((side) => mayJoin(role, side));
  return (
    <Sheet
      visible
      title={t(party.email ? 'parties.edit' : 'parties.add')}
      onClose={leave}
      footer={
        <>
          <ActionError action={saving} />
          {uploader && <UploadStatus uploader={uploader} />}
          <Row>
            {onRemove && (
              <Button label={t('common.remove')} variant="destructive" grow onPress={remove} />
            )}
            <Button
              label={t(party.email ? 'common.save' : 'parties.confirmAdd')}
              grow
              busy={saving.busy}
              disabled={uploading}
              onPress={saving.run}
            />
          </Row>
        </>
      }
    >
      <Freezable frozen={saving.isSending}>
        <FormText
          control={control}
          name="email"
          label={t('capacity.email')}
          kind="email"
          autoComplete="off"
          disabled={keepsAddress}
        />
        <FormText
          control={control}
          name="name"
          label={t('capacity.name')}
          kind="name"
          autoComplete="off"
          optional
        />
        {pills(
          'role',
          roles.map((value) => ({ value, label: t(`role.${value}`) })),
          t(`parties.${role}Hint`),
        )}
        {pills(
          'side',
          sides.map((side) => ({ value: side, label: t('role.side', { side }) })),
        )}
        <FormSwitch control={control} name="forOrganisation" label={t('parties.forOrganisation')} />
        {forOrganisation && (
          <OrganisationFields control={control}>
            <AttachmentsField
              contractId={contractId}
              single={t('parties.attachProof')}
              files={proof ? [proof] : []}
              onChange={([file]) => setProof(file)}
              onBusyChange={setUploading}
            />
          </OrganisationFields>
        )}
        {role === 'signer' && (
          <FormSwitch
            control={control}
            name="requireCertificate"
            label={t('capacity.requireCertificate')}
            hint={t('certificate.requiredHint')}
          />
        )}
      </Freezable>
    </Sheet>
  );
}
