import { deskEndpoints, type CourtAccounts } from '@giaplai/core/identity/desk-endpoints';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useDevice } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useSubmit } from '@/hooks/use-submit';

export function CourtGroup({
  court,
  refetch,
}: {
  court: CourtAccounts;
  refetch(): unknown;
}): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { api } = useDevice();
  const [isInviting, setInviting] = useState(false);
  const form = useForm({
    resolver: zodResolver(deskEndpoints.inviteReviewer.input),
    defaultValues: { email: '', courtName: court.name },
  });
  const submit = useSubmit(
    form,
    async (invitation) => {
      await api.call(deskEndpoints.inviteReviewer, invitation);
      await refetch();
      setInviting(false);
      form.reset();
    },
    { reviewer_address_taken: 'email' },
  );
  const withdrawal = (email: string): ReactNode => (
    <IconButton
      icon="trash-outline"
      variant="plain"
      tone="secondary"
      label={t('desk.withdrawInvitation', { email })}
      onPress={() =>
        api.call(deskEndpoints.withdrawInvitation, { email }).then(refetch, toast.error)
      }
    />
  );
  return (
    <>
      <ListGroup title={court.name}>
        {court.reviewers.map(({ email, fullName }) => (
          <ListRow
            key={email + fullName}
            label={fullName ?? email}
            detail={fullName ? email : t('desk.invited')}
            trailing={!fullName && withdrawal(email)}
          />
        ))}
        <ListRow
          icon="person-add-outline"
          label={t('desk.inviteReviewer')}
          onPress={() => setInviting(true)}
        />
      </ListGroup>
      <FormSheet
        title={t('desk.inviteReviewer')}
        submitLabel={t('desk.sendInvitation')}
        submit={submit}
        visible={isInviting}
        onClose={() => setInviting(false)}
      >
        <FormText
          control={form.control}
          name="email"
          kind="email"
          label={t('desk.reviewerEmail')}
          hint={t('desk.reviewerHint', { court: court.name })}
          onSubmitEditing={submit.run}
        />
      </FormSheet>
    </>
  );
}
