import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useRegisterTotals } from '@/store/organisations';
import { TotalRow } from './TotalRow';

export function Administration({ organisationId }: { organisationId: string }): ReactNode {
  const { t } = useTranslation();
  const unrepresented = useRegisterTotals(organisationId).data?.find(
    ({ group }) => group === 'unrepresented',
  );
  return (
    <ListGroup>
      {unrepresented && <TotalRow organisationId={organisationId} total={unrepresented} />}
      <ListRow
        icon="book-outline"
        label={t('register.title')}
        detail={t('register.hint')}
        onPress={() => router.push(`/organisations/${organisationId}/register`)}
      />
      <ListRow
        icon="code-slash-outline"
        label={t('integrations.title')}
        detail={t('integrations.hint')}
        onPress={() => router.push(`/organisations/${organisationId}/integrations`)}
      />
    </ListGroup>
  );
}
