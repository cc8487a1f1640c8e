import { z } from 'zod';
import { personSchema } from '../accounts/user';
import { taxCodeSchema } from '../contracts/terms';
import { attestationSchema } from '../crypto/attestation';
import { emailSchema, failsAs, hashSchema, idSchema, instantSchema, lineSchema } from '../fields';
import { hasValidCheckDigit } from '../text/tax-code';

/** Each takes one of a contract's places for parties. */
export const mostStewards = 10;
export const memberInvitationDays = 14;

export const organisationFieldsSchema = z.object({
  name: lineSchema(2, 200),
  taxCode: taxCodeSchema.refine(hasValidCheckDigit, failsAs('tax_code_check_digit')),
});

const memberSchema = personSchema
  .pick({ email: true, fullName: true, kycStatus: true, signingKey: true })
  .extend({
    userId: idSchema,
    role: z.enum(['administrator', 'member', 'integration']),
    /** Joins all the organisation's contracts: an administrator, or an integration that reads. */
    isSteward: z.boolean(),
  });
export type Member = z.output<typeof memberSchema>;

/** An administrator's signed word that an address is a steward's. */
const appointmentSchema = z.object({
  email: emailSchema,
  /** With which a new administrator appoints others. Null for an integration. */
  signingKey: personSchema.shape.signingKey.nullable(),
  act: attestationSchema,
});
export type Appointment = z.output<typeof appointmentSchema>;

export const organisationSchema = z.object({
  id: idSchema,
  name: z.string(),
  taxCode: z.string(),
  /** When a member first signed for it with a certificate that carries the tax code. */
  taxCodeConfirmedAt: instantSchema.nullable(),
  founderKey: z.string(),
  nonce: hashSchema,
  members: z.array(memberSchema),
  appointments: z.array(appointmentSchema),
});
export type Organisation = z.output<typeof organisationSchema>;

export const memberInvitationSchema = organisationSchema
  .pick({ name: true, taxCode: true, taxCodeConfirmedAt: true })
  .extend({
    id: idSchema,
    email: emailSchema,
    inviterName: z.string(),
    inviterEmail: emailSchema,
    expiresAt: instantSchema,
  });
export type MemberInvitation = z.output<typeof memberInvitationSchema>;

export function memberOf({ members }: Organisation, userId: string | null): Member | undefined {
  return members.find((member) => member.userId === userId);
}

export function administratorsOf({ members }: Organisation): Member[] {
  return members.filter(({ role }) => role === 'administrator');
}

export function stewardsOf({ members }: Organisation): Member[] {
  return members.filter(({ isSteward }) => isSteward);
}

export function isAdministrator(organisation: Organisation, userId: string): boolean {
  return memberOf(organisation, userId)?.role === 'administrator';
}

export function isLastAdministrator(organisation: Organisation, userId: string): boolean {
  return administratorsOf(organisation).every((member) => member.userId === userId);
}
