import { isRefusal } from '@giaplai/core/errors/refusal';
import type { DeskCase } from '@giaplai/core/identity/desk';
import { deskEndpoints } from '@giaplai/core/identity/desk-endpoints';
import { doubtsOfPerson } from '@giaplai/core/identity/findings';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormCheckbox, FormSelect, FormText } from '@/components/FormFields';
import { FormSheet, type SheetControl } from '@/components/FormSheet';
import { Text } from '@/components/Text';
import { useDevice } from '@/contexts/SessionContext';
import { useSubmit } from '@/hooks/use-submit';

export function ApproveSheet({
  kyc,
  onDone,
  ...sheet
}: SheetControl & { kyc: DeskCase; onDone(): void }): ReactNode {
  const { t } = useTranslation();
  const { api } = useDevice();
  const [sharedWith, setSharedWith] = useState(kyc.otherAccounts.join(', '));
  const isCall = kyc.method === 'video';
  const form = useForm({
    resolver: zodResolver(deskEndpoints.approve.input),
    defaultValues: {
      sessionId: kyc.id,
      document: isCall ? { type: 'card', number: '' } : undefined,
    },
  });
  const submit = useSubmit(
    form,
    async (approval) => {
      await api.call(deskEndpoints.approve, approval).catch((error: unknown) => {
        if (isRefusal(error, 'identity_shared')) setSharedWith(String(error.details.accounts));
        throw error;
      });
      onDone();
    },
    { identity_doubted: 'personConfirmed' },
  );
  const documents = [
    { value: 'card', label: t('desk.documentCard') },
    { value: 'passport', label: t('desk.passport') },
  ];
  return (
    <FormSheet
      title={t('desk.approveTitle', { name: kyc.fullName })}
      submitLabel={t('desk.verify')}
      submit={submit}
      {...sheet}
    >
      <Text tone="secondary">{t('desk.approveMessage')}</Text>
      {isCall && (
        <>
          <FormSelect
            control={form.control}
            name="document.type"
            label={t('desk.document')}
            options={documents}
          />
          <FormText
            control={form.control}
            name="document.number"
            label={t('desk.documentNumber')}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
          />
        </>
      )}
      {doubtsOfPerson(kyc.checks).length > 0 && (
        <FormCheckbox
          control={form.control}
          name="personConfirmed"
          label={t('desk.personConfirmed')}
        />
      )}
      {!!sharedWith && (
        <FormCheckbox
          control={form.control}
          name="allowShared"
          label={t('desk.samePerson', { accounts: sharedWith })}
        />
      )}
    </FormSheet>
  );
}
