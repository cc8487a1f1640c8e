import { z } from 'zod';
import { namedHappeningSchema } from '../contracts/happenings';
import { emailSchema, idSchema, instantSchema } from '../fields';

/** An item of one user's inbox. */
export const noticeSchema = namedHappeningSchema.extend({
  id: idSchema,
  contractId: idSchema,
  /** As it was then, since the recipient may since have left the contract. */
  contractTitle: z.string(),
  openedAt: instantSchema.nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

/** `grouped`: a recent mail about another comment stands for this one too. */
const mailStatusSchema = z.enum(['queued', 'sent', 'failed', 'grouped']);

/** How far a notice has got, as the contract's readers see it. */
export const deliverySchema = noticeSchema.extend({
  recipientEmail: emailSchema,
  /** When it could first be read in their account. Null while they have none. */
  availableAt: instantSchema.nullable(),
  mailStatus: mailStatusSchema,
  /** When the mail server accepted it. */
  mailedAt: instantSchema.nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;
