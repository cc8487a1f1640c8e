import { webhookEndpoints, type Webhook } from '@giaplai/core/webhooks/endpoints';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useDevice } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/use-action';
import { useIntegrations, useWebhookLog, type WebhookRef } from '@/store/integrations';
import { space } from '@/theme';
import { useConfirmedStep, useOrganisationChange } from '../use-organisation-change';
import { DeliveryRow } from './DeliveryRow';
import { WebhookBadge } from './WebhookBadge';

function Receiver({
  named,
  webhook: { url, state },
}: {
  named: WebhookRef;
  webhook: Webhook;
}): ReactNode {
  const { t } = useTranslation();
  const change = useOrganisationChange();
  const isOn = state === 'on';
  const turning = useAction(() =>
    change(({ api }) => api.call(webhookEndpoints.switch, { ...named, on: !isOn })),
  );
  return (
    <Column gap="xl" style={{ paddingBottom: space.sm }}>
      <Card>
        <CardRow label={t('integrations.url')} value={url} />
        <Row wrap justify="space-between">
          <WebhookBadge state={state} />
          <Button
            compact
            variant="secondary"
            label={t(isOn ? 'integrations.turnOff' : 'integrations.turnOn')}
            busy={turning.busy}
            onPress={turning.run}
          />
        </Row>
        <ActionError action={turning} />
      </Card>
      <Text variant="section" heading={2}>
        {t('integrations.log')}
      </Text>
    </Column>
  );
}

export function WebhookScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useDevice();
  const confirmed = useConfirmedStep();
  const { id, webhookId } = useLocalSearchParams<{ id: string; webhookId: string }>();
  const named = { organisationId: id, webhookId };
  const webhook = useIntegrations(id).data?.webhooks.find((other) => other.id === webhookId);
  const log = useWebhookLog(named);
  const backTo = `/organisations/${id}/integrations` as const;
  const remove = confirmed({
    label: t('integrations.deleteWebhook'),
    effect: t('integrations.deleteEffect'),
    destructive: true,
    task: () => api.call(webhookEndpoints.delete, named).then(() => goBack(backTo)),
  });
  return (
    <Screen
      title={t('integrations.webhook')}
      backTo={backTo}
      scroll={false}
      actions={webhook && <IconButton icon="trash-outline" tone="error" {...remove} />}
    >
      <PagedList
        list={log}
        header={webhook && <Receiver named={named} webhook={webhook} />}
        renderItem={(delivery) => (
          <DeliveryRow
            delivery={delivery}
            onResend={() =>
              api
                .call(webhookEndpoints.resend, { ...named, deliveryId: delivery.id })
                .then(log.refetch)
            }
          />
        )}
        empty={
          <EmptyState
            icon="paper-plane-outline"
            title={t('integrations.noDeliveries')}
            message={t('integrations.noDeliveriesHint')}
          />
        }
      />
    </Screen>
  );
}
