import { z } from 'zod';
import { base64Schema, hashSchema, instantSchema } from '../fields';

/** DER, in base64. */
export const certificateSchema = base64Schema(8 * 1024);

/** Only `valid` signs. */
const certificateStatusSchema = z.enum([
  'valid',
  'not_yet_valid',
  'expired',
  'suspended',
  'revoked',
  'untrusted',
  'unknown',
]);
export type CertificateStatus = z.output<typeof certificateStatusSchema>;

export const certificateDescriptionSchema = z.object({
  serial: z.string(),
  subject: z.string(),
  organisation: z.string().nullable(),
  taxCode: z.string().nullable(),
  issuer: z.string(),
  notBefore: instantSchema,
  notAfter: instantSchema,
});
export type CertificateDescription = z.output<typeof certificateDescriptionSchema>;

/** A certificate as it is offered to a signer. */
export const certificateSummarySchema = certificateDescriptionSchema.extend({
  sha256: hashSchema,
  status: certificateStatusSchema,
  /** It carries the signer's verified ID number, or their party's tax code. */
  isOwn: z.boolean(),
});
export type CertificateSummary = z.output<typeof certificateSummarySchema>;
