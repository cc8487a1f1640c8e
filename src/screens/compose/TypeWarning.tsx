import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';

/** For the types that the law asks more of than signatures. It never blocks anything. */
export function TypeWarning({ type }: { type: string }): ReactNode {
  const { t } = useTranslation();
  const warned = (['land', 'housing', 'employment'] as const).find(
    (candidate) => candidate === type,
  );
  return warned && <Banner tone="warning" message={t(`compose.${warned}Warning`)} />;
}
