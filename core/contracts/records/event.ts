import { z } from 'zod';
import { dateSchema, idSchema, instantSchema } from '../../fields';
import { eventStatementSchema, eventTypeSchema } from '../statements';
import { sideSchema } from '../terms';
import { recordFields } from './contract';

const eventStateSchema = z.enum([
  'pending',
  'scheduled',
  'effective',
  'declined',
  'withdrawn',
  'lapsed',
]);
export type EventState = z.infer<typeof eventStateSchema>;

export const contractEventSchema = z.object({
  ...recordFields,
  type: eventTypeSchema,
  state: eventStateSchema,
  effectiveDate: dateSchema,
  /** The sealed manifest: the body with its reason, and the names and keys of attachments. */
  reason: z.string(),
  attachmentRef: idSchema.nullable(),
  statement: eventStatementSchema,
  createdBy: idSchema,
  side: sideSchema,
  counterSignedBy: z.array(idSchema),
  anchorId: idSchema.nullable(),
  /** The later of its date and its last signature. */
  tookEffectAt: instantSchema.nullable(),
  /** For a claim, its withdrawal or settlement; for an event called off, the call-off. */
  closedByEventId: idSchema.nullable(),
  createdAt: instantSchema,
});
export type ContractEvent = z.output<typeof contractEventSchema>;
