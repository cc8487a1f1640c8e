import type { Terms } from '@giaplai/core/contracts/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import type { Desk } from './use-desk';

export function MergeNotice({ desk }: { desk: Desk }): ReactNode {
  const { t } = useTranslation();
  if (!desk.work.merge) return null;
  const { conflicts, overruled, setAside } = desk.work.merge;
  const names = [
    ...overruled.terms.map((name) => t(`terms.${name as keyof Terms}`)),
    ...overruled.parties,
  ].join(', ');
  const doubt = [
    setAside && t('compose.setAside', { name: setAside.name }),
    conflicts.length > 0 && t('compose.conflicts', { count: conflicts.length }),
    names && t('terms.overruled', { names }),
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <Banner
      tone={doubt ? 'warning' : 'success'}
      message={doubt || t('compose.merged')}
      action={{ label: t('compose.understood'), onPress: () => desk.change({ merge: undefined }) }}
    />
  );
}
