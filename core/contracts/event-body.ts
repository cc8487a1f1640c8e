import { z } from 'zod';
import { dateSchema, hashSchema, proseSchema } from '../fields';
import { limits } from '../limits';
import { eventTermsSchema } from './statements';

export const reasonSchema = proseSchema(limits.reasonCharacters, 'reason_length');

/** An event's `bodySha256` is the canonical hash of this. The salt keeps a reason from being guessed. */
export const eventBodySchema = z.object({
  format: z.literal('giaplai-event-1'),
  terms: eventTermsSchema,
  effectiveDate: dateSchema,
  reason: reasonSchema,
  salt: hashSchema,
});
export type EventBody = z.output<typeof eventBodySchema>;
