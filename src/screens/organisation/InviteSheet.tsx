import { organisationEndpoints } from '@giaplai/core/organisations/endpoints';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';
import { useToast } from '@/contexts/ToastContext';
import { useSubmit } from '@/hooks/use-submit';
import type { OrganisationSheetProps } from './sheet';
import { useOrganisationChange } from './use-organisation-change';

export function InviteSheet({ organisationId, onClose }: OrganisationSheetProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const change = useOrganisationChange();
  const form = useForm({
    resolver: zodResolver(organisationEndpoints.invite.input),
    defaultValues: { organisationId, email: '' },
  });
  const submit = useSubmit(
    form,
    async (invitation) => {
      await change(({ api }) => api.call(organisationEndpoints.invite, invitation));
      onClose();
      toast.show(t('organisation.invitationSent'));
    },
    { already_member: 'email' },
  );
  return (
    <FormSheet
      title={t('organisation.invite')}
      submitLabel={t('organisation.sendInvitation')}
      submit={submit}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="email"
        kind="email"
        autoComplete="off"
        label={t('party.email')}
        onSubmitEditing={submit.run}
      />
    </FormSheet>
  );
}
