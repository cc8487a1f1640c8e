import { z } from 'zod';
import { kycMethodSchema } from '../accounts/user';
import { failsAs, idSchema, instantSchema } from '../fields';
import { languageSchema } from '../language';
import { kycReasonSchema } from './reasons';

export const kycSessionSchema = z.object({
  id: idSchema,
  userId: idSchema,
  method: kycMethodSchema,
  /** Null until the picture is taken, and again once it has been deleted. */
  docFrontRef: idSchema.nullable(),
  docBackRef: idSchema.nullable(),
  selfieRef: idSchema.nullable(),
  /** Who or what made the check. */
  providerRef: z.string(),
  status: z.enum(['pending', 'verified', 'rejected']),
  /** What a pending session is waiting for. */
  awaiting: z.enum(['checks', 'operator', 'call']).nullable(),
  reason: kycReasonSchema.nullable(),
  /** The operator's own words, beside the reason. */
  note: z.string().nullable(),
  createdAt: instantSchema,
  decidedAt: instantSchema.nullable(),
});
export type KycSession = z.infer<typeof kycSessionSchema>;

/** Raise it whenever the consent wording in the app changes what is agreed to. */
export const kycConsentVersion = 1;

export const kycConsentSchema = z.object(
  {
    version: z.literal(kycConsentVersion, failsAs('kyc_consent_outdated')),
    language: languageSchema,
  },
  failsAs('kyc_consent_required'),
);
export type KycConsent = z.infer<typeof kycConsentSchema>;
