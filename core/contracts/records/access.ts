import { z } from 'zod';
import { attestationSchema } from '../../crypto/attestation';
import { publicKeysSchema } from '../../crypto/public-keys';
import { emailSchema, idSchema, instantSchema } from '../../fields';
import { sideSchema } from '../terms';
import { recordFields, subjectFields } from './contract';

/** Format number, HPKE encapsulation, key and tag. */
export const encryptedKeySchema = z.base64().length(((1 + 32 + 32 + 16) / 3) * 4);

/** A party's signed word that these keys belong to this address. */
export const pinSchema = publicKeysSchema.extend({
  ...recordFields,
  userId: idSchema,
  email: emailSchema,
  isReviewer: z.boolean(),
  act: attestationSchema,
  createdAt: instantSchema,
});
export type Pin = z.output<typeof pinSchema>;

export const wrappedKeySchema = z.object({
  ...recordFields,
  ...subjectFields,
  userId: idSchema,
  pinId: idSchema,
  encryptedKey: encryptedKeySchema,
  /** Null when a viewer wrapped it. */
  wrappedBySide: sideSchema.nullable(),
});
export type WrappedKey = z.output<typeof wrappedKeySchema>;

/** Content keys wrapped to a key pair whose seed is in the fragment of a shared link. */
export const inviteLinkSchema = z.object({
  ...recordFields,
  email: emailSchema,
  signingKey: publicKeysSchema.shape.signingKey,
  /** Emptied once the link is used, replaced or expired. */
  keys: z.array(z.object({ ...subjectFields, encryptedKey: encryptedKeySchema })),
  act: attestationSchema,
  expiresAt: instantSchema,
});
export type InviteLink = z.output<typeof inviteLinkSchema>;

export const courtGrantSchema = z.object({
  ...recordFields,
  courtUserId: idSchema,
  reviewerEmail: emailSchema,
  courtName: z.string(),
  caseNumber: z.string(),
  grantedBy: idSchema,
  side: sideSchema,
  act: attestationSchema,
  state: z.enum(['active', 'revoked', 'expired']),
  expiresAt: instantSchema,
  createdAt: instantSchema,
});
export type CourtGrant = z.output<typeof courtGrantSchema>;
