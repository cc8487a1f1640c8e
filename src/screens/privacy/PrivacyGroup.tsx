import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

export function PrivacyGroup(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('privacy.group')}>
      <ListRow
        icon="download-outline"
        label={t('privacy.download')}
        onPress={() => router.push('/account/data')}
      />
      <ListRow
        icon="close-circle-outline"
        label={t('privacy.close')}
        onPress={() => router.push('/account/close')}
      />
    </ListGroup>
  );
}
