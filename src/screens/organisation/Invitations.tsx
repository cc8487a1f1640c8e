import { organisationEndpoints } from '@giaplai/core/organisations/endpoints';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useToast } from '@/contexts/ToastContext';
import { useFormat } from '@/hooks/use-format';
import { useMemberInvitations } from '@/store/organisations';
import { InviteSheet } from './InviteSheet';
import { useOrganisationChange } from './use-organisation-change';

export function Invitations({ organisationId }: { organisationId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const change = useOrganisationChange();
  const { data = [], error } = useMemberInvitations(organisationId);
  const [isInviting, setInviting] = useState(false);
  const withdraw = (invitationId: string): Promise<unknown> =>
    change(({ api }) =>
      api.call(organisationEndpoints.withdrawInvitation, { organisationId, invitationId }),
    ).catch(toast.error);
  return (
    <>
      <ListGroup footer={error ? format.error(error) : undefined}>
        {data.map(({ id, email, expiresAt }) => (
          <ListRow
            key={id}
            label={email}
            detail={t('organisation.awaiting', { date: format.date(expiresAt) })}
            trailing={
              <IconButton
                icon="close"
                variant="plain"
                tone="secondary"
                label={t('organisation.withdrawInvitation', { email })}
                onPress={() => withdraw(id)}
              />
            }
          />
        ))}
        <ListRow
          icon="person-add-outline"
          label={t('organisation.invite')}
          onPress={() => setInviting(true)}
        />
      </ListGroup>
      {isInviting && (
        <InviteSheet organisationId={organisationId} onClose={() => setInviting(false)} />
      )}
    </>
  );
}
