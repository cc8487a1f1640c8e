import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

const pages = [
  { name: 'about', label: 'common.about', icon: 'information-circle-outline' },
  { name: 'faq', label: 'info.faq', icon: 'help-circle-outline' },
  { name: 'terms', label: 'common.termsOfUse', icon: 'reader-outline' },
  { name: 'privacy', label: 'common.privacyNotice', icon: 'shield-outline' },
] as const;

export function InfoGroup({ except }: { except?: 'about' }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('info.title')}>
      {pages
        .filter(({ name }) => name !== except)
        .map(({ name, label, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(label)}
            onPress={() => router.push(`/info/${name}`)}
          />
        ))}
    </ListGroup>
  );
}
