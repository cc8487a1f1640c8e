import { z } from 'zod';
import { dateSchema, failsAs, hashSchema, idSchema } from '../fields';
import { limits } from '../limits';
import { capacitySchema, termsSchema, valueSchema } from './terms';

const statementFields = {
  format: z.literal('giaplai-statement-1'),
  contractId: idSchema,
  versionId: idSchema,
  bodySha256: hashSchema,
  attachmentSha256s: z.array(hashSchema).max(limits.attachments, failsAs('too_many_attachments')),
  /** In signing order. */
  signers: z.array(capacitySchema).max(limits.parties, failsAs('too_many_parties')),
};

/** Everything that approving or signing a version commits to. */
export const versionStatementSchema = z.object({
  ...statementFields,
  subject: z.literal('version'),
  versionNumber: z.int().min(1),
  bodyFormat: z.enum(['written', 'pdf']),
  basePdfSha256: hashSchema.nullable(),
  terms: termsSchema,
});
export type VersionStatement = z.output<typeof versionStatementSchema>;

/** Seven events in a contract's life, and four acts that close claims, call events off and change staff. */
export const eventTermsSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('appendix'),
    /** Null leaves the term as it is. */
    newValueVnd: valueSchema.nullable().default(null),
    newEndDate: dateSchema.nullable().default(null),
  }),
  z.object({ type: z.literal('suspension') }),
  z.object({ type: z.literal('resume') }),
  z.object({ type: z.literal('termination') }),
  z.object({ type: z.literal('unilateral_termination') }),
  z.object({ type: z.literal('cancellation') }),
  z.object({ type: z.literal('breach_claim') }),
  z.object({ type: z.literal('claim_withdrawal'), claimId: idSchema }),
  z.object({ type: z.literal('settlement'), claimIds: z.array(idSchema).min(1).max(100) }),
  z.object({ type: z.literal('call_off'), scheduledEventId: idSchema }),
  z.object({
    type: z.literal('representative_change'),
    outgoingEmail: capacitySchema.shape.email,
    successor: capacitySchema.pick({ email: true, name: true, jobTitle: true, authority: true }),
  }),
]);
export type EventTerms = z.output<typeof eventTermsSchema>;
export type EventTermsInput = z.input<typeof eventTermsSchema>;
export type EventType = EventTerms['type'];
export const eventTypeSchema = z.enum(
  eventTermsSchema.options.map(({ shape }) => shape.type.value),
);

export const eventStatementSchema = z.object({
  ...statementFields,
  subject: z.literal('event'),
  eventId: idSchema,
  effectiveDate: dateSchema,
  terms: eventTermsSchema,
});
export type EventStatement = z.output<typeof eventStatementSchema>;

export const statementSchema = z.discriminatedUnion('subject', [
  versionStatementSchema,
  eventStatementSchema,
]);
export type Statement = VersionStatement | EventStatement;

/**
 * Whether a side's duty to sign by certificate applies. An amendment follows the form of the
 * original; a notice must not wait for a new certificate.
 */
export function setsTerms(statement: Statement): boolean {
  return statement.subject === 'version' || statement.terms.type === 'appendix';
}
