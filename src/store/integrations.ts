import type { Page } from '@giaplai/core/api/page';
import { integrationEndpoints, type ApiKey } from '@giaplai/core/integrations/endpoints';
import {
  webhookEndpoints,
  type Webhook,
  type WebhookDelivery,
} from '@giaplai/core/webhooks/endpoints';
import { useLive } from './feed-signals';
import { notKept, type Answer } from './organisations';
import { byCursor, paged, type Paged } from './paging';
import { serverApi } from './server-api';

/** Deliveries are not in the change feed. */
const LOG_REFRESH_MS = 5000;

interface Integrations {
  keys: ApiKey[];
  webhooks: Webhook[];
}

export interface WebhookRef {
  organisationId: string;
  webhookId: string;
}

const integrationsApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    integrations: build.query<Integrations, string>({
      ...notKept,
      query:
        (organisationId) =>
        async ({ api }) => {
          const [keys, webhooks] = await Promise.all([
            api.call(integrationEndpoints.list, { organisationId }),
            api.call(webhookEndpoints.list, { organisationId }),
          ]);
          return { keys: keys.items, webhooks: webhooks.items };
        },
    }),
    webhookLog: build.infiniteQuery<Page<WebhookDelivery>, WebhookRef, string>({
      ...notKept,
      infiniteQueryOptions: byCursor,
      query:
        ({ queryArg, pageParam }) =>
        ({ api }) =>
          api.call(webhookEndpoints.deliveries, { ...queryArg, cursor: pageParam || undefined }),
    }),
  }),
});

export function useIntegrations(organisationId: string): Answer<Integrations> {
  return useLive('organisations', integrationsApi.useIntegrationsQuery(organisationId));
}

export function useWebhookLog(webhook: WebhookRef): Paged<WebhookDelivery> {
  return paged(
    integrationsApi.useWebhookLogInfiniteQuery(webhook, { pollingInterval: LOG_REFRESH_MS }),
  );
}
