import { z } from 'zod';
import { publicKeysSchema } from '../crypto/public-keys';
import { emailSchema, idSchema, instantSchema } from '../fields';
import { languageSchema } from '../language';

export const roleSchema = z.enum(['party', 'court', 'operator', 'integration']);
export type Role = z.infer<typeof roleSchema>;

const kycStatusSchema = z.enum(['none', 'pending', 'verified', 'rejected']);
export type KycStatus = z.infer<typeof kycStatusSchema>;

export const kycMethodSchema = z.enum(['ekyc', 'video']);
export type KycMethod = z.infer<typeof kycMethodSchema>;

/** A user as the other people on a contract see them. */
export const personSchema = publicKeysSchema.extend({
  id: idSchema,
  email: emailSchema,
  fullName: z.string(),
  role: roleSchema,
  kycStatus: kycStatusSchema,
  kycMethod: kycMethodSchema.nullable(),
  kycVerifiedAt: instantSchema.nullable(),
  /** The court that a reviewer serves. */
  courtName: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;

export const userSchema = personSchema.extend({
  phone: z.string().nullable(),
  language: languageSchema,
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;
