import { z } from 'zod';
import { kycReasonSchema, type KycReason } from './reasons';

const checkNameSchema = z.enum([
  'qr',
  'mrz',
  'agreement',
  'number',
  'name',
  'expiry',
  'age',
  'portrait',
  'face',
  'poses',
  'live',
  'same_person',
  'duplicate',
]);
type CheckName = z.infer<typeof checkNameSchema>;

export const checkSchema = z.object({
  name: checkNameSchema,
  /** `unsure` always goes to an operator. `skipped` lacked what an earlier check failed to read. */
  outcome: z.enum(['passed', 'unsure', 'failed', 'skipped']),
  reason: kycReasonSchema.optional(),
  /** A model's figure, from 0 to 1. */
  score: z.number().optional(),
});
export type Check = z.infer<typeof checkSchema>;

/** What a card says of its holder. Dates are YYYY-MM-DD. */
export const cardHolderSchema = z.object({
  idNumber: z.string(),
  /** The nine-digit number of an earlier card, which older certificates name. */
  formerNumber: z.string().nullable(),
  fullName: z.string(),
  birthDate: z.string(),
  sex: z.enum(['male', 'female']),
  issueDate: z.string(),
  /** Null on a card that never expires. */
  expiryDate: z.string().nullable(),
});
export type CardHolder = z.infer<typeof cardHolderSchema>;

export interface Findings {
  holder: CardHolder | null;
  checks: Check[];
}

export function checkThat(name: CheckName, holds: boolean, reason: KycReason): Check {
  return holds ? { name, outcome: 'passed' } : { name, outcome: 'failed', reason };
}

export function skipChecks(...names: CheckName[]): Check[] {
  return names.map((name) => ({ name, outcome: 'skipped' }));
}

/** The doubts about who the person is. Only an operator's express word gets past one. */
export function doubtsOfPerson(checks: Check[]): ('face' | 'same_person')[] {
  return (['face', 'same_person'] as const).filter((doubt) =>
    checks.some(({ name, outcome }) => name === doubt && outcome === 'unsure'),
  );
}
