import { z } from 'zod';
import { personSchema } from '../../accounts/user';
import { signatureSchemeSchema } from '../../certificates/scheme';
import { certificateDescriptionSchema } from '../../certificates/summary';
import { attestationSchema } from '../../crypto/attestation';
import { hashSchema, idSchema, instantSchema } from '../../fields';
import { signingSchema } from '../acts';
import { recordFields, subjectFields } from './contract';

/** What the server found when it checked a signer's certificate. */
const certificateDetailsSchema = certificateDescriptionSchema.extend({
  provider: z.string(),
  scheme: signatureSchemeSchema,
  timestampedAt: instantSchema.nullable(),
  /** Of the file at `signatureBlobRef`. */
  evidenceSha256: hashSchema,
  evidenceSize: z.int().min(1),
});
export type CertificateDetails = z.output<typeof certificateDetailsSchema>;

export const signatureSchema = z.object({
  ...recordFields,
  ...subjectFields,
  partyId: idSchema,
  method: z.enum(['certificate', 'electronic']),
  provider: z.string().nullable(),
  certSerial: z.string().nullable(),
  /** The sealed drawing, or the CMS signatures with their chain and revocation evidence. */
  signatureBlobRef: idSchema,
  signing: signingSchema,
  act: attestationSchema,
  certificate: certificateDetailsSchema.nullable(),
  /** As the server knew them when they signed. */
  signer: personSchema.pick({ email: true, fullName: true, kycMethod: true }),
  signedAt: instantSchema,
  /** When a new version took the place of the one signed. */
  replacedAt: instantSchema.nullable(),
});
export type Signature = z.output<typeof signatureSchema>;
