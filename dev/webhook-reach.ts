import type { WebhookReach } from '@giaplai/server/webhooks/reach';

/** Delivers to receivers on this computer, and looks up no name. */
export const localReach: WebhookReach = {
  resolve: async (host) => (host === 'localhost' ? ['127.0.0.1'] : []),
  allowedNetworks: ['127.0.0.1/32'],
  timeoutMs: 15_000,
};
