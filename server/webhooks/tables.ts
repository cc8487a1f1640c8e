import type { Webhook, WebhookDelivery } from '@giaplai/core/webhooks/endpoints';
import type { Generated } from 'kysely';

export interface WebhookTables {
  webhooks: Webhook & {
    organisationId: string;
    /** Null for one from before this was recorded. */
    madeBy: string | null;
    /** Encrypted at rest. */
    secret: Buffer;
    /** When it was last turned on, or accepted a delivery. */
    workingAt: string;
  };
  /** One row for each message, however many attempts it takes. */
  webhookDeliveries: WebhookDelivery & {
    webhookId: string;
    position: Generated<number>;
    createdAt: string;
  };
}
