import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components/StatusBadge';

export function TaxCodeBadge({ isConfirmed }: { isConfirmed: boolean }): ReactNode {
  const { t } = useTranslation();
  return isConfirmed ? (
    <StatusBadge tone="success" icon="ribbon" label={t('organisation.confirmed')} />
  ) : (
    <StatusBadge tone="warning" icon="help-circle" label={t('organisation.selfDeclared')} />
  );
}
