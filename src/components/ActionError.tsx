import { errorCatalogue } from '@giaplai/core/errors/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActionState } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { Banner } from './Banner';

/** Why an action failed, with a retry where trying again can help. */
export function ActionError({
  action,
}: {
  action: Pick<ActionState, 'error' | 'retry'>;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!action.error) return null;
  const mayPass = errorCatalogue[action.error.code].status >= 500;
  return (
    <Banner
      tone="error"
      icon="alert-circle"
      message={format.error(action.error)}
      action={mayPass ? { label: t('common.retry'), onPress: action.retry } : undefined}
    />
  );
}
