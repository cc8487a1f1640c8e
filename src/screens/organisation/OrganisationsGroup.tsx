import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { StatusBadge } from '@/components/StatusBadge';
import { useMemberships } from '@/store/organisations';

export function OrganisationsGroup(): ReactNode {
  const { t } = useTranslation();
  const { organisations = [], invitations = [] } = useMemberships().data ?? {};
  return (
    <ListGroup>
      <ListRow
        icon="business-outline"
        label={t('organisation.title')}
        detail={organisations.map(({ name }) => name).join('\n')}
        value={
          invitations.length > 0 && (
            <StatusBadge tone="primary" icon="mail" label={t('organisation.invitation')} />
          )
        }
        onPress={() => router.push('/organisations')}
      />
    </ListGroup>
  );
}
