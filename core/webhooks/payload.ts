import { z } from 'zod';
import { happeningKindSchema } from '../contracts/happenings';
import { statusSchema } from '../contracts/records/contract';
import { eventTypeSchema } from '../contracts/statements';
import { idSchema, instantSchema } from '../fields';

export const webhookKindSchema = happeningKindSchema.extract([
  'version_proposed',
  'agreed',
  'signed',
  'concluded',
  'declined',
  'withdrawn',
  'deadline_passed',
  'event_proposed',
  'event_scheduled',
  'event_effective',
  'event_declined',
  'event_withdrawn',
  'event_lapsed',
  'term_ending',
  'term_ended',
  'anchor_confirmed',
  'anchor_failed',
]);

/** Says that something happened, and where to look. It holds no content, title or name. */
export const webhookPayloadSchema = z.object({
  type: z.enum(webhookKindSchema.options.map((kind) => `contract.${kind}` as const)),
  timestamp: instantSchema,
  data: z.object({
    organisationId: idSchema,
    contractId: idSchema,
    externalRef: z.string().nullable(),
    status: statusSchema,
    revision: z.int(),
    eventId: idSchema.nullable(),
    eventType: eventTypeSchema.nullable(),
  }),
});
export type WebhookPayload = z.infer<typeof webhookPayloadSchema>;
