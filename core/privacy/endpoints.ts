import { z } from 'zod';
import { signInSecretSchema } from '../accounts/credentials';
import { kycMethodSchema, userSchema } from '../accounts/user';
import { defineEndpoint } from '../api/endpoint';
import { partySchema } from '../contracts/records/contract';
import { signatureSchema } from '../contracts/records/signature';
import { idSchema, instantSchema } from '../fields';
import { cardHolderSchema, checkSchema } from '../identity/findings';

const identityCheckSchema = z.object({
  method: kycMethodSchema,
  stage: z.string(),
  fullName: z.string(),
  consentVersion: z.int(),
  consentLanguage: z.string(),
  createdAt: instantSchema,
  checks: z.array(checkSchema),
  reason: z.string().nullable(),
  note: z.string().nullable(),
  decidedAt: instantSchema.nullable(),
  eraseAt: instantSchema.nullable(),
  card: cardHolderSchema.nullable(),
  pictures: z.array(z.object({ id: idSchema, kind: z.string() })),
  views: z.array(z.object({ kind: z.string(), viewedAt: instantSchema })),
});

export const personalDataSchema = z.object({
  account: userSchema,
  devices: z.array(
    z.object({ deviceName: z.string(), createdAt: instantSchema, lastSeenAt: instantSchema }),
  ),
  identityChecks: z.array(identityCheckSchema),
  organisations: z.array(
    z.object({
      name: z.string(),
      taxCode: z.string(),
      role: z.string(),
      joinedAt: instantSchema,
      leftAt: instantSchema.nullable(),
    }),
  ),
  seats: z.array(
    partySchema.pick({
      contractId: true,
      role: true,
      side: true,
      name: true,
      organisation: true,
      taxCode: true,
      jobTitle: true,
      authority: true,
      invitedAt: true,
    }),
  ),
  signatures: z.array(
    signatureSchema.pick({
      contractId: true,
      eventId: true,
      method: true,
      certSerial: true,
      signedAt: true,
    }),
  ),
});
export type PersonalData = z.output<typeof personalDataSchema>;

const looseEndsSchema = z.object({
  /** The first few of those that have to be ended or handed over. */
  contracts: z.array(z.object({ id: idSchema, title: z.string() })),
  contractCount: z.int(),
  /** Those that would be left without an administrator. */
  organisations: z.array(z.object({ id: idSchema, name: z.string() })),
});
export type LooseEnds = z.output<typeof looseEndsSchema>;

export const privacyEndpoints = {
  data: defineEndpoint({
    name: 'getPersonalData',
    method: 'get',
    path: '/account/data',
    summary: 'Read what the server holds about you',
    access: ['party'],
    input: z.object({}),
    output: personalDataSchema,
  }),
  picture: defineEndpoint({
    name: 'getOwnCapture',
    method: 'get',
    path: '/account/data/pictures/{captureId}',
    summary: 'Download a picture from one of your own identity checks',
    access: ['party'],
    binary: 'response',
    input: z.object({ captureId: idSchema }),
    output: z.custom<Uint8Array>(),
  }),
  looseEnds: defineEndpoint({
    name: 'listLooseEnds',
    method: 'get',
    path: '/account/loose-ends',
    summary: 'List what must be settled before the account can be closed',
    access: ['party'],
    input: z.object({}),
    output: looseEndsSchema,
  }),
  close: defineEndpoint({
    name: 'closeAccount',
    method: 'post',
    path: '/account/close',
    summary: 'Close the account for good',
    access: ['party'],
    input: z.object({ signInSecret: signInSecretSchema }),
    output: z.object({}),
  }),
};
