import { isAdministrator } from '@giaplai/core/organisations/organisation';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/hooks/use-format';
import { useMemberships } from '@/store/organisations';
import { CreateSheet } from './CreateSheet';
import { InvitationCard } from './InvitationCard';
import { Pending } from './Pending';

export function OrganisationsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useSession();
  const memberships = useMemberships();
  const [isCreating, setCreating] = useState(false);
  const { organisations = [], invitations = [] } = memberships.data ?? {};
  const isEmpty = organisations.length + invitations.length === 0;
  const isVerified = user.kycStatus === 'verified';
  const create: ButtonProps = {
    icon: 'add',
    label: t('organisation.create'),
    disabled: !isVerified,
    hint: isVerified ? null : format.error('identity_required'),
    onPress: () => setCreating(true),
  };
  return (
    <Screen
      title={t('organisation.title')}
      backTo="/settings"
      grouped
      onRefresh={memberships.refetch}
      footer={!isEmpty && <Button {...create} />}
    >
      <Pending answer={memberships} />
      {memberships.data && isEmpty && (
        <EmptyState
          icon="business-outline"
          title={t('organisation.none')}
          message={t('organisation.noneHint')}
          action={create}
        />
      )}
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {organisations.length > 0 && (
        <ListGroup>
          {organisations.map((organisation) => (
            <ListRow
              key={organisation.id}
              icon="business-outline"
              label={organisation.name}
              detail={t(
                isAdministrator(organisation, user.id)
                  ? 'organisation.administrator'
                  : 'organisation.member',
              )}
              onPress={() => router.push(`/organisations/${organisation.id}`)}
            />
          ))}
        </ListGroup>
      )}
      {isCreating && <CreateSheet onClose={() => setCreating(false)} />}
    </Screen>
  );
}
