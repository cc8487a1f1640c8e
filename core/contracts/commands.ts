import { z } from 'zod';
import { attestationSchema } from '../crypto/attestation';
import { base64Schema, failsAs, hashSchema, idSchema, lineSchema } from '../fields';
import { limits } from '../limits';
import { signingSchema } from './acts';
import { inviteLinkSchema, pinSchema, wrappedKeySchema } from './records/access';
import type { Inclusion } from './records/anchor';
import { subjectFields } from './records/contract';
import type { CertificateDetails } from './records/signature';
import { eventStatementSchema, versionStatementSchema } from './statements';
import { capacitySchema, inviteeSchema, termsSchema } from './terms';

export const defaultGrantDays = 180;
export const keysPerRequest = 2000;

const sealedTextSchema = base64Schema(128 * 1024);
const mostFiles = limits.attachments + limits.images + 2;
const sealedManifestSchema = base64Schema(mostFiles * 2 * 1024);
const fileIdsSchema = z.array(idSchema).max(mostFiles, failsAs('too_many_images'));
const pinsSchema = z.array(pinSchema.pick({ userId: true, act: true })).max(2 * limits.parties);
const keysSchema = z
  .array(
    wrappedKeySchema
      .pick({ versionId: true, eventId: true, userId: true, encryptedKey: true })
      .extend({ fingerprint: hashSchema }),
  )
  .max(keysPerRequest);
const viewerSchema = z.object({ capacity: capacitySchema, admission: attestationSchema });
const declarationSchema = z.object({
  organisationId: idSchema,
  act: attestationSchema,
  /** One for each of the organisation's stewards. */
  admissions: z
    .array(z.object({ email: capacitySchema.shape.email, admission: attestationSchema }))
    .max(limits.parties),
});
const grantDaysSchema = z.int().min(1).max(730).default(defaultGrantDays);
export const caseNumberSchema = lineSchema(1, 100);

export type PinInput = z.infer<typeof pinsSchema>[number];
export type KeyInput = z.infer<typeof keysSchema>[number];
export type ViewerInput = z.output<typeof viewerSchema>;

/** What a device may ask directly. */
export const commandInputs = {
  saveDraft: z.object({
    nonce: hashSchema,
    saveId: idSchema,
    replaces: idSchema.nullable(),
    terms: termsSchema,
    externalRef: lineSchema(1, 200).nullable().default(null),
    parties: z.array(inviteeSchema).max(limits.parties, failsAs('too_many_parties')),
    sealedContent: base64Schema(limits.writtenBodyBytes + 128 * 1024),
    fileIds: fileIdsSchema,
  }),
  propose: z.object({
    basedOn: idSchema.nullable(),
    statement: versionStatementSchema,
    act: attestationSchema,
    encryptedBodyRef: idSchema,
    sealedManifest: sealedManifestSchema,
    fileIds: fileIdsSchema,
    newViewers: z.array(viewerSchema).max(limits.parties, failsAs('too_many_parties')),
    pins: pinsSchema,
    keys: keysSchema,
    actingFor: declarationSchema.optional(),
  }),
  approve: z.object({ versionId: idSchema, act: attestationSchema }),
  decline: z.object({}),
  withdraw: z.object({}),
  remind: z.object({ partyId: idSchema }),
  comment: z.object({
    ...subjectFields,
    commentId: idSchema,
    clauseAnchor: z
      .string()
      .regex(/^[\w:-]{1,64}$/)
      .nullable(),
    parentId: idSchema.nullable(),
    text: sealedTextSchema,
  }),
  resolveComment: z.object({ commentId: idSchema, resolved: z.boolean() }),
  addViewer: viewerSchema,
  removeViewer: z.object({ partyId: idSchema }),
  actForOrganisation: declarationSchema,
  moveOwnership: z.object({ partyId: idSchema }),
  shareKeys: z.object({ pins: pinsSchema, keys: keysSchema }),
  createLink: inviteLinkSchema
    .pick({ email: true, signingKey: true, act: true })
    .extend({ keys: inviteLinkSchema.shape.keys.max(keysPerRequest) }),
  redeemLink: z.object({ act: attestationSchema, keys: keysSchema }),
  declineEvent: z.object({ eventId: idSchema }),
  withdrawEvent: z.object({ eventId: idSchema }),
  retryAnchor: z.object({ anchorId: idSchema }),
  grantCourtAccess: z.object({
    grantId: idSchema,
    reviewerEmail: capacitySchema.shape.email,
    caseNumber: caseNumberSchema,
    days: grantDaysSchema,
    act: attestationSchema,
  }),
  renewCourtAccess: z.object({ grantId: idSchema, days: grantDaysSchema }),
  revokeCourtAccess: z.object({ grantId: idSchema }),
};

/** A signature on a version or an event. An event comes into being with its proposer's. */
export const signatureInputSchema = z.object({
  ...subjectFields,
  newEvent: z
    .object({
      statement: eventStatementSchema,
      reason: sealedTextSchema,
      fileIds: fileIdsSchema,
      keys: keysSchema,
    })
    .nullable(),
  signing: signingSchema,
  act: attestationSchema,
});
export type SignatureInput = z.output<typeof signatureInputSchema>;

/** What only the server issues, after checks of its own. */
interface ServerCommands {
  /** After the signing code, or the certificate and its signature, has been checked. */
  sign: SignatureInput & { signatureBlobRef: string; certificate: CertificateDetails | null };
  /** Someone has left this organisation or, with none, closed their account. */
  vacateSeat: {
    userId: string;
    organisation: { id: string; taxCode: string } | null;
    /** The first of these who is on their side takes over as owner. */
    heirIds: string[];
  };
  endStewardship: { userId: string };
  confirmAnchor: { anchorId: string; txId: string; blockTime: string; inclusion: Inclusion };
  failAnchor: { anchorId: string };
  /** Asks nothing itself: every decision first applies what time and new accounts have changed. */
  catchUp: object;
}

export type DeviceCommandName = keyof typeof commandInputs;
export type CommandInputs = ServerCommands & {
  [Name in DeviceCommandName]: z.output<(typeof commandInputs)[Name]>;
};
export type Command<Name extends keyof CommandInputs = keyof CommandInputs> = {
  [N in Name]: { type: N } & CommandInputs[N];
}[Name];
