import { z } from 'zod';
import { attestationSchema } from '../../crypto/attestation';
import { emailSchema, idSchema, instantSchema } from '../../fields';
import { capacitySchema, inviteeSchema, partyRoleSchema, termFields } from '../terms';

export const statusSchema = z.enum([
  'draft',
  'negotiating',
  'agreed',
  'signing',
  'in_force',
  'suspended',
  'terminated',
  'cancelled',
  'disputed',
]);
export type Status = z.infer<typeof statusSchema>;

const baseStatusSchema = statusSchema.exclude(['disputed']);
export type BaseStatus = z.infer<typeof baseStatusSchema>;

/** The terms are the current ones; those first signed stay in the version's statement. */
export const contractSchema = z.object({
  id: idSchema,
  ...termFields,
  status: statusSchema,
  /** The status underneath an open dispute. */
  baseStatus: baseStatusSchema,
  timeline: z.array(z.object({ status: statusSchema, at: instantSchema })),
  /** Why it was cancelled before the last signature. */
  abandonedBecause: z.enum(['declined', 'withdrawn', 'deadline_passed']).nullable(),
  termEnded: z.boolean(),
  ownerId: idSchema,
  founderKey: z.string(),
  nonce: z.string(),
  externalRef: z.string().nullable(),
  currentVersionId: idSchema.nullable(),
  /** The date on which the latest reminder of the end date fell due. */
  remindedOn: z.string().nullable(),
  /** When time alone next changes something. */
  dueAt: instantSchema.nullable(),
  /** Counts changes, so that a device can tell the newer of two copies. */
  revision: z.int(),
  concludedAt: instantSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Contract = z.output<typeof contractSchema>;

export const recordFields = { id: idSchema, contractId: idSchema };

/** The version or event that a record belongs to. An event's version is the one then current. */
export const subjectFields = { versionId: idSchema, eventId: idSchema.nullable() };
export interface Subject {
  versionId: string;
  eventId: string | null;
}

export const partySchema = capacitySchema.omit({ email: true }).extend({
  ...recordFields,
  /** Null until an account has proved the address. */
  userId: idSchema.nullable(),
  inviteEmail: emailSchema,
  role: partyRoleSchema,
  /** The organisation on this server for which the seat is held. */
  organisationId: idSchema.nullable(),
  /** A member's signed word that the contract is that organisation's. */
  affiliation: attestationSchema.nullable(),
  /** On the contract as its administrator, or as an integration that reads all its contracts. */
  isSteward: z.boolean(),
  /** A viewer's addition, signed by the party who made it. Signers are in the statement. */
  admission: attestationSchema.nullable(),
  approvedVersionId: idSchema.nullable(),
  signedAt: instantSchema.nullable(),
  invitedAt: instantSchema,
  remindedAt: instantSchema.nullable(),
  /** When its holder left the organisation or closed their account, and lost all access. */
  leftAt: instantSchema.nullable(),
  removedAt: instantSchema.nullable(),
});
export type Party = z.output<typeof partySchema>;

/** The owner's latest save of a contract that has not been sent. Its id names the save. */
export const draftSchema = z.object({
  ...recordFields,
  parties: z.array(inviteeSchema),
  sealedContent: z.string(),
  fileIds: z.array(idSchema),
});
