import type { Webhook, WebhookDelivery } from '@giaplai/core/webhooks/endpoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components/StatusBadge';
import type { Look } from '@/screens/contract/standing';

type State = (Webhook | WebhookDelivery)['state'];

const looks: Record<State, Look> = {
  on: { tone: 'success', icon: 'radio-button-on' },
  off: { tone: 'neutral', icon: 'pause-circle' },
  failing: { tone: 'error', icon: 'alert-circle' },
  pending: { tone: 'warning', icon: 'time' },
  delivered: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'error', icon: 'close-circle' },
};

export function WebhookBadge({ state }: { state: State }): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge {...looks[state]} label={t(`integrations.${state}`)} />;
}
