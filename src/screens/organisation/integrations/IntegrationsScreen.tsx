import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useIntegrations } from '@/store/integrations';
import { Pending } from '../Pending';
import { KeyRow } from './KeyRow';
import { NewKeySheet } from './NewKeySheet';
import { NewWebhookSheet } from './NewWebhookSheet';
import { WebhookBadge } from './WebhookBadge';

export function IntegrationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const integrations = useIntegrations(id);
  const [adding, setAdding] = useState<'key' | 'webhook' | null>(null);
  const sheet = { organisationId: id, onClose: () => setAdding(null) };
  return (
    <Screen
      title={t('integrations.title')}
      backTo={`/organisations/${id}`}
      grouped
      onRefresh={integrations.refetch}
    >
      <Pending answer={integrations} />
      {integrations.data && (
        <>
          <ListGroup title={t('integrations.keys')} footer={t('integrations.keysHint')}>
            {integrations.data.keys.map((apiKey) => (
              <KeyRow key={apiKey.id} organisationId={id} apiKey={apiKey} />
            ))}
            <ListRow icon="add" label={t('integrations.newKey')} onPress={() => setAdding('key')} />
          </ListGroup>
          <ListGroup title={t('integrations.webhooks')} footer={t('integrations.webhooksHint')}>
            {integrations.data.webhooks.map((webhook) => (
              <ListRow
                key={webhook.id}
                label={webhook.url}
                value={<WebhookBadge state={webhook.state} />}
                onPress={() => router.push(`/organisations/${id}/webhooks/${webhook.id}`)}
              />
            ))}
            <ListRow
              icon="add"
              label={t('integrations.newWebhook')}
              onPress={() => setAdding('webhook')}
            />
          </ListGroup>
        </>
      )}
      {adding === 'key' && <NewKeySheet {...sheet} />}
      {adding === 'webhook' && <NewWebhookSheet {...sheet} />}
    </Screen>
  );
}
