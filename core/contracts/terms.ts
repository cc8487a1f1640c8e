import { z } from 'zod';
import { dateSchema, emailSchema, failsAs, hashSchema, lineSchema } from '../fields';

/** The types that the app names in both languages. Any other text is a type too. */
export const contractTypes = [
  'sale',
  'service',
  'lease',
  'nda',
  'framework',
  'loan',
  'employment',
  'land',
  'housing',
  'other',
] as const;

export const valueSchema = z.int(failsAs('value_invalid')).min(0, failsAs('value_invalid'));

export const termFields = {
  title: lineSchema(3, 200, 'title_length'),
  type: lineSchema(1, 60),
  number: lineSchema(1, 100).nullable().default(null),
  valueVnd: valueSchema.nullable().default(null),
  startDate: dateSchema,
  endDate: dateSchema.nullable().default(null),
  /** The last day on which it can be signed. */
  deadline: dateSchema.nullable().default(null),
  signInOrder: z.boolean().default(false),
  requireVideoKyc: z.boolean().default(false),
  requireVerifiedViewers: z.boolean().default(false),
};

export const termsSchema = z
  .object(termFields)
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    ...failsAs('end_before_start'),
    path: ['endDate'],
  });
export type Terms = z.output<typeof termsSchema>;
export type TermsInput = z.input<typeof termsSchema>;

/** Bên A, Bên B and so on. */
export const sideSchema = z.string().regex(/^[A-Z]$/);

export const taxCodeSchema = z
  .string(failsAs('tax_code_invalid'))
  .overwrite((text) => text.replace(/[\s.\p{Pd}]/gu, '').replace(/^(\d{10})(\d{3})$/, '$1-$2'))
  .regex(/^(\d{10}(-\d{3})?|\d{12})$/, failsAs('tax_code_invalid'));

export const authoritySchema = z.discriminatedUnion('basis', [
  z.object({ basis: z.literal('legal_representative') }),
  z.object({
    basis: z.literal('power_of_attorney'),
    reference: lineSchema(1, 100),
    issuedOn: dateSchema,
    expiresOn: dateSchema.nullable().default(null),
    /** The attachment that holds the power of attorney. */
    sha256: hashSchema.nullable().default(null),
  }),
]);
export type Authority = z.output<typeof authoritySchema>;

/** Who someone is on a contract, and for whom they act. */
export const capacitySchema = z.object({
  email: emailSchema,
  side: sideSchema,
  /** As the proposer typed it. The verified name is the account's. */
  name: lineSchema(1, 120).nullable().default(null),
  organisation: lineSchema(1, 200).nullable().default(null),
  taxCode: taxCodeSchema.nullable().default(null),
  jobTitle: lineSchema(1, 120).nullable().default(null),
  authority: authoritySchema.nullable().default(null),
  requireCertificate: z.boolean().default(false),
});
export type Capacity = z.output<typeof capacitySchema>;
export type CapacityInput = z.input<typeof capacitySchema>;

export const partyRoleSchema = z.enum(['signer', 'viewer']);
export type PartyRole = z.infer<typeof partyRoleSchema>;

export const inviteeSchema = capacitySchema.extend({ role: partyRoleSchema });
export type Invitee = z.output<typeof inviteeSchema>;
export type InviteeInput = z.input<typeof inviteeSchema>;
