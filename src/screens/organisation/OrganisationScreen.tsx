import { isAdministrator } from '@giaplai/core/organisations/organisation';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/hooks/use-format';
import { useMemberships } from '@/store/organisations';
import { Administration } from './Administration';
import { Invitations } from './Invitations';
import { Letterhead } from './Letterhead';
import { Members } from './Members';
import { Pending } from './Pending';
import { WayOut } from './WayOut';

export function OrganisationScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useSession();
  const memberships = useMemberships();
  const organisation = memberships.data?.organisations.find((own) => own.id === id);
  const administers = organisation && isAdministrator(organisation, user.id);
  return (
    <Screen
      title={t('organisation.one')}
      backTo="/organisations"
      grouped
      onRefresh={memberships.refetch}
    >
      <Pending answer={memberships} />
      {memberships.data && !organisation && (
        <EmptyState icon="business-outline" title={format.error('not_found')} />
      )}
      {organisation && (
        <>
          <Card>
            <Letterhead {...organisation} />
            {!organisation.taxCodeConfirmedAt && (
              <Text variant="note" tone="secondary">
                {t('organisation.selfDeclaredHint')}
              </Text>
            )}
          </Card>
          {administers && <Administration organisationId={id} />}
          <Members organisation={organisation} />
          {administers && <Invitations organisationId={id} />}
          <WayOut organisation={organisation} />
        </>
      )}
    </Screen>
  );
}
