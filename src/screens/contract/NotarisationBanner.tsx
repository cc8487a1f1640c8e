import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';

export function NotarisationBanner({ type }: { type: string }): ReactNode {
  const { t } = useTranslation();
  return (
    (type === 'land' || type === 'housing') && (
      <Banner tone="warning" message={t('contract.notarisation')} />
    )
  );
}
