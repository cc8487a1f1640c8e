import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import type { Desk } from './use-desk';

export function MergeNotice({ desk }: { desk: Desk }): ReactNode {
  const { t } = useTranslation();
  if (!desk.work.merge) return null;
  const { conflicts, setAside } = desk.work.merge;
  const doubt = setAside
    ? t('compose.setAside', { name: setAside.name })
    : conflicts.length > 0 && t('compose.conflicts', { count: conflicts.length });
  return (
    <Banner
      tone={doubt ? 'warning' : 'success'}
      message={doubt || t('compose.merged')}
      action={{ label: t('compose.understood'), onPress: () => desk.change({ merge: undefined }) }}
    />
  );
}
