import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { pageInput, pageOf } from '../api/page';
import { failsAs, idSchema, instantSchema } from '../fields';
import { oneOrganisation } from '../organisations/endpoints';
import { webhookPayloadSchema } from './payload';

export const webhookUrlSchema = z
  .url({ protocol: /^https?$/, normalize: true, ...failsAs('webhook_url_invalid') })
  .max(500, failsAs('too_long'))
  .regex(/^\w+:\/\/[^/@]+(\/|$)/, failsAs('webhook_url_invalid'));

export const webhookSchema = z.object({
  id: idSchema,
  url: z.string(),
  /** `failing` is off too, because the receiver stopped accepting deliveries. */
  state: z.enum(['on', 'off', 'failing']),
  createdAt: instantSchema,
});
export type Webhook = z.infer<typeof webhookSchema>;

export const webhookDeliverySchema = z.object({
  /** Sent as `webhook-id`, the same in every attempt. */
  id: idSchema,
  payload: webhookPayloadSchema,
  state: z.enum(['pending', 'delivered', 'failed']),
  attempts: z.int(),
  lastAttemptAt: instantSchema.nullable(),
  nextAttemptAt: instantSchema.nullable(),
  responseStatus: z.int().nullable(),
  /** Why the last attempt got no answer. */
  failure: z.enum(['address_refused', 'unreachable', 'timed_out']).nullable(),
});
export type WebhookDelivery = z.infer<typeof webhookDeliverySchema>;

const oneWebhook = oneOrganisation.extend({ webhookId: idSchema });

export const webhookEndpoints = {
  list: defineEndpoint({
    name: 'listWebhooks',
    method: 'get',
    path: '/organisations/{organisationId}/webhooks',
    summary: 'List the webhooks',
    access: ['party'],
    input: oneOrganisation,
    output: z.object({ items: z.array(webhookSchema) }),
  }),
  create: defineEndpoint({
    name: 'createWebhook',
    method: 'post',
    path: '/organisations/{organisationId}/webhooks',
    summary: 'Add a webhook. Its signing secret is shown only this once',
    access: ['party'],
    input: oneOrganisation.extend({ url: webhookUrlSchema }),
    output: z.object({ id: idSchema, secret: z.string() }),
  }),
  switch: defineEndpoint({
    name: 'switchWebhook',
    method: 'put',
    path: '/organisations/{organisationId}/webhooks/{webhookId}',
    summary: 'Turn a webhook on or off',
    access: ['party'],
    input: oneWebhook.extend({ on: z.boolean() }),
    output: z.object({}),
  }),
  delete: defineEndpoint({
    name: 'deleteWebhook',
    method: 'delete',
    path: '/organisations/{organisationId}/webhooks/{webhookId}',
    summary: 'Delete a webhook and its log',
    access: ['party'],
    input: oneWebhook,
    output: z.object({}),
  }),
  deliveries: defineEndpoint({
    name: 'listWebhookDeliveries',
    method: 'get',
    path: '/organisations/{organisationId}/webhooks/{webhookId}/deliveries',
    summary: 'Read the delivery log, newest first',
    access: ['party'],
    input: oneWebhook.extend(pageInput),
    output: pageOf(webhookDeliverySchema),
  }),
  resend: defineEndpoint({
    name: 'resendWebhookDelivery',
    method: 'post',
    path: '/organisations/{organisationId}/webhooks/{webhookId}/deliveries/{deliveryId}/resend',
    summary: 'Try a delivery once more, now',
    access: ['party'],
    input: oneWebhook.extend({ deliveryId: idSchema }),
    output: z.object({}),
  }),
};
