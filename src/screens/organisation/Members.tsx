import {
  isAdministrator,
  memberOf,
  type Organisation,
} from '@giaplai/core/organisations/organisation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { StatusBadge } from '@/components/StatusBadge';
import { useSession } from '@/contexts/SessionContext';
import { MemberSheet } from './MemberSheet';

export function Members({ organisation }: { organisation: Organisation }): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = memberOf(organisation, chosenId);
  const administers = isAdministrator(organisation, user.id);
  return (
    <>
      <ListGroup title={t('organisation.members')} footer={t('organisation.membersHint')}>
        {organisation.members
          .filter(({ role }) => role !== 'integration')
          .map(({ userId, fullName: name, email, role }) => (
            <ListRow
              key={userId}
              label={userId === user.id ? t('party.you', { name }) : name}
              detail={email}
              value={
                role === 'administrator' && (
                  <StatusBadge
                    tone="primary"
                    icon="shield"
                    label={t('organisation.administrator')}
                  />
                )
              }
              onPress={administers && userId !== user.id ? () => setChosenId(userId) : undefined}
            />
          ))}
      </ListGroup>
      {chosen && (
        <MemberSheet
          organisationId={organisation.id}
          member={chosen}
          onClose={() => setChosenId(null)}
        />
      )}
    </>
  );
}
