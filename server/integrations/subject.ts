import { integrationEndpoints } from '@giaplai/core/integrations/endpoints';
import { openRoute, route } from '../http/route';
import type { Subject } from '../subject';
import { createApiKey, listApiKeys, revokeApiKey } from './api-keys';
import { connectIntegration } from './connect';

export const integrations: Subject = {
  routes: [
    route(integrationEndpoints.list, listApiKeys),
    route(integrationEndpoints.create, createApiKey),
    route(integrationEndpoints.revoke, revokeApiKey),
    openRoute(integrationEndpoints.connect, connectIntegration, { onRepeat: 'run' }),
  ],
};
