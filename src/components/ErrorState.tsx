import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';
import { failureOf } from '@/lang/failure';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <EmptyState
      icon={
        failureOf(error).code === 'unreachable' ? 'cloud-offline-outline' : 'alert-circle-outline'
      }
      title={t('common.loadFailed')}
      message={format.error(error)}
      action={{ label: t('common.retry'), icon: 'refresh', variant: 'secondary', onPress: onRetry }}
    />
  );
}
