import { z } from 'zod';
import { attestationSchema, type Claim } from '../crypto/attestation';
import { publicKeysSchema, type PublicKeys } from '../crypto/public-keys';
import { base64Schema } from '../fields';

export const passwordSaltBytes = 18;
export const passwordSaltSchema = z.base64().length((passwordSaltBytes / 3) * 4);

/** The half of the stretched password that the server may see. */
export const signInSecretSchema = z.base64().length(44);

export const sealedSeedSchema = base64Schema(200);

/** What stands for a password on the server. */
export const passwordRecordSchema = z.object({
  passwordSalt: passwordSaltSchema,
  signInSecret: signInSecretSchema,
  seedUnderPassword: sealedSeedSchema,
});
export type PasswordRecord = z.infer<typeof passwordRecordSchema>;

/** A new account key, with both of its sealed copies. */
export const keyRecordSchema = publicKeysSchema.extend({
  password: passwordRecordSchema,
  seedUnderRecoveryCode: sealedSeedSchema,
  attestation: attestationSchema,
});
export type KeyRecord = z.infer<typeof keyRecordSchema>;

/** What the account key signs, so that a stolen session token alone changes no way in. */
export const accountClaims = {
  ownKeys: (email: string, { publicKey }: PublicKeys): Claim => ({
    kind: 'own-keys',
    email,
    publicKey,
  }),
  unlock: (sessionId: string): Claim => ({ kind: 'unlock-session', sessionId }),
  setPassword: (userId: string, password: PasswordRecord): Claim => ({
    kind: 'set-password',
    userId,
    password,
  }),
  setRecoveryCode: (userId: string, seedUnderRecoveryCode: string): Claim => ({
    kind: 'set-recovery-code',
    userId,
    seedUnderRecoveryCode,
  }),
};
