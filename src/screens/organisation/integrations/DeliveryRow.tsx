import type { WebhookDelivery } from '@giaplai/core/webhooks/endpoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { WebhookBadge } from './WebhookBadge';

export function DeliveryRow({
  delivery,
  onResend,
}: {
  delivery: WebhookDelivery;
  onResend(): Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const resend = useAction(() => onResend().catch(toast.error));
  const { payload, state, attempts, responseStatus, failure, nextAttemptAt } = delivery;
  const answer = failure
    ? t(`integrations.${failure}`)
    : responseStatus && `HTTP ${responseStatus}`;
  const lines = [
    `${format.recent(payload.timestamp)} · ${payload.data.externalRef ?? payload.data.contractId.slice(0, 8)}`,
    nextAttemptAt && t('integrations.nextAttempt', { time: format.recent(nextAttemptAt) }),
  ];
  return (
    <Card>
      <Row align="flex-start">
        <Column gap="xxs" grow>
          <Text variant="value" selectable>
            {payload.type}
          </Text>
          <Text variant="note" tone="secondary">
            {lines.filter(Boolean).join('\n')}
          </Text>
        </Column>
        <IconButton
          icon="refresh"
          label={t('integrations.resend', { type: payload.type })}
          busy={resend.busy}
          onPress={resend.run}
        />
      </Row>
      <Row wrap>
        <WebhookBadge state={state} />
        <Text variant="small" tone="secondary">
          {[answer, t('integrations.attempts', { number: attempts })].filter(Boolean).join(' · ')}
        </Text>
      </Row>
    </Card>
  );
}
