import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { attestationSchema } from '../crypto/attestation';
import { emailSchema, idSchema, instantSchema, lineSchema, oneTimeCodeSchema } from '../fields';
import { languageSchema } from '../language';
import {
  keyRecordSchema,
  passwordRecordSchema,
  passwordSaltSchema,
  sealedSeedSchema,
  signInSecretSchema,
} from './credentials';
import { fullNameSchema } from './fields';
import { roleSchema, userSchema } from './user';

export const mailedCodeMinutes = 10;

const people = ['party', 'court', 'operator'] as const;
const nothing = z.object({});
const deviceName = lineSchema(0, 200).default('');

export const lockedSessionSchema = z.object({
  kind: z.literal('locked'),
  token: z.string(),
  sessionId: idSchema,
  user: userSchema.pick({ id: true, email: true, publicKey: true, signingKey: true }),
  /** The copy under the password is held back: a mailbox must not buy offline guesses at it. */
  seedUnderRecoveryCode: sealedSeedSchema,
});
export type LockedSession = z.infer<typeof lockedSessionSchema>;

const provedAddressSchema = z.object({
  kind: z.literal('new'),
  email: emailSchema,
  ticket: z.string(),
});
export type ProvedAddress = z.infer<typeof provedAddressSchema>;

const signedInDeviceSchema = z.object({
  id: idSchema,
  deviceName: z.string(),
  createdAt: instantSchema,
  lastSeenAt: instantSchema,
  isCurrent: z.boolean(),
});
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;

export const signInEndpoints = {
  sendCode: defineEndpoint({
    name: 'sendSignInCode',
    method: 'post',
    path: '/auth/send-code',
    summary: 'Mail a one-time code, whether or not the address has an account',
    access: 'public',
    input: z.object({ email: emailSchema }),
    output: nothing,
  }),
  verifyCode: defineEndpoint({
    name: 'verifySignInCode',
    method: 'post',
    path: '/auth/verify-code',
    summary: 'Trade a mailed code for a locked session, or for a ticket to sign up',
    access: 'public',
    input: z.object({ email: emailSchema, code: oneTimeCodeSchema, deviceName }),
    output: z.discriminatedUnion('kind', [lockedSessionSchema, provedAddressSchema]),
  }),
  signUp: defineEndpoint({
    name: 'signUp',
    method: 'post',
    path: '/auth/sign-up',
    summary: 'Create the account of a proved address',
    access: 'public',
    input: z.object({
      ticket: z.string().max(100),
      fullName: fullNameSchema,
      language: languageSchema,
      keys: keyRecordSchema,
      deviceName,
    }),
    output: z.object({ token: z.string(), user: userSchema }),
  }),
  getSalt: defineEndpoint({
    name: 'getPasswordSalt',
    method: 'post',
    path: '/auth/salt',
    summary: 'Get the salt with which to stretch a password; every address has one',
    access: 'public',
    input: z.object({ email: emailSchema }),
    output: z.object({ passwordSalt: passwordSaltSchema }),
  }),
  signIn: defineEndpoint({
    name: 'signIn',
    method: 'post',
    path: '/auth/sign-in',
    summary: 'Sign in with the secret that the password gives',
    access: 'public',
    input: z.object({ email: emailSchema, signInSecret: signInSecretSchema, deviceName }),
    output: z.object({ token: z.string(), user: userSchema, seedUnderPassword: sealedSeedSchema }),
  }),
  unlock: defineEndpoint({
    name: 'unlockSession',
    method: 'post',
    path: '/auth/unlock',
    summary: 'Prove the account key, after signing in with a code',
    access: 'locked',
    input: z.object({ attestation: attestationSchema }),
    output: userSchema,
  }),
  replaceKeys: defineEndpoint({
    name: 'replaceKeys',
    method: 'post',
    path: '/auth/replace-keys',
    summary: 'Start again with new keys, after losing both password and recovery code',
    access: 'locked',
    input: z.object({ keys: keyRecordSchema }),
    output: userSchema,
  }),
  signOut: defineEndpoint({
    name: 'signOut',
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'locked',
    input: nothing,
    output: nothing,
  }),
};

export const accountEndpoints = {
  get: defineEndpoint({
    name: 'getAccount',
    method: 'get',
    path: '/account',
    summary: 'Read your own account, and keep this session alive',
    access: roleSchema.options,
    input: nothing,
    output: userSchema,
  }),
  updateProfile: defineEndpoint({
    name: 'updateProfile',
    method: 'put',
    path: '/account/profile',
    summary: 'Change your name, or the language of your mail',
    access: people,
    input: z.object({ fullName: fullNameSchema, language: languageSchema }).partial(),
    output: userSchema,
  }),
  setPassword: defineEndpoint({
    name: 'setPassword',
    method: 'put',
    path: '/account/password',
    summary: 'Change or reset the password, and sign every other device out',
    access: people,
    input: z.object({
      password: passwordRecordSchema,
      attestation: attestationSchema,
      /** Left out for a reset, which needs a session that has just begun with a mailed code. */
      currentSignInSecret: signInSecretSchema.optional(),
    }),
    output: nothing,
  }),
  setRecoveryCode: defineEndpoint({
    name: 'setRecoveryCode',
    method: 'put',
    path: '/account/recovery-code',
    summary: 'Replace the recovery code',
    access: people,
    input: z.object({ seedUnderRecoveryCode: sealedSeedSchema, attestation: attestationSchema }),
    output: nothing,
  }),
  listSessions: defineEndpoint({
    name: 'listSessions',
    method: 'get',
    path: '/account/sessions',
    summary: 'List the devices that are signed in',
    access: people,
    input: nothing,
    output: z.object({ items: z.array(signedInDeviceSchema) }),
  }),
  endSession: defineEndpoint({
    name: 'endSession',
    method: 'delete',
    path: '/account/sessions/{sessionId}',
    summary: 'Sign one of your devices out',
    access: people,
    input: z.object({ sessionId: idSchema }),
    output: nothing,
  }),
};
