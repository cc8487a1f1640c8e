import { createOrganisation } from '@giaplai/client/organisations/organisations';
import { organisationFieldsSchema } from '@giaplai/core/organisations/organisation';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';
import { useSubmit } from '@/hooks/use-submit';
import { useOrganisationChange } from './use-organisation-change';

export function CreateSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const change = useOrganisationChange();
  const form = useForm({
    resolver: zodResolver(organisationFieldsSchema),
    defaultValues: { name: '', taxCode: '' },
  });
  const submit = useSubmit(
    form,
    (fields) => change((device) => createOrganisation(device, fields)).then(onClose),
    { tax_code_joined: 'taxCode' },
  );
  return (
    <FormSheet
      title={t('organisation.create')}
      submitLabel={t('organisation.confirmCreate')}
      submit={submit}
      onClose={onClose}
    >
      <FormText control={form.control} name="name" label={t('organisation.name')} />
      <FormText
        control={form.control}
        name="taxCode"
        kind="number"
        label={t('party.taxCode')}
        hint={t('organisation.selfDeclaredHint')}
        onSubmitEditing={submit.run}
      />
    </FormSheet>
  );
}
