import { accountClaims } from '@giaplai/core/accounts/credentials';
import {
  signInEndpoints,
  type LockedSession,
  type ProvedAddress,
} from '@giaplai/core/accounts/endpoints';
import { areSameKeys } from '@giaplai/core/crypto/public-keys';
import { isRefusal, Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { attest, keysFromSeed } from '../keys/account-keys';
import { stretchCurrentPassword } from './password';
import { openWithRecoveryCode } from './recovery-code';
import { openSeed } from './sealed-seed';
import type { Session, Visitor } from './session';

/** The server must name the very keys that the seed gives, since others wrap to what it names. */
function checked(session: Session): Session {
  refuseUnless(areSameKeys(keysFromSeed(session.seed), session.user), 'content_altered');
  return session;
}

export async function signIn(
  visitor: Visitor,
  { email, password }: { email: string; password: string },
): Promise<Session> {
  const { api, crypto, deviceName } = visitor;
  const { signInSecret, sealingKey } = await stretchCurrentPassword(visitor, email, password);
  const { token, user, seedUnderPassword } = await api.call(signInEndpoints.signIn, {
    email,
    signInSecret,
    deviceName,
  });
  return checked({ token, user, seed: await openSeed(crypto, sealingKey, seedUnderPassword) });
}

/** The first step of signing up, of signing in without a password, and of resetting one. */
export async function sendCode({ api }: Visitor, email: string): Promise<void> {
  await api.call(signInEndpoints.sendCode, { email });
}

export function verifyCode(
  { api, deviceName }: Visitor,
  { email, code }: { email: string; code: string },
): Promise<LockedSession | ProvedAddress> {
  return api.call(signInEndpoints.verifyCode, { email, code, deviceName });
}

/** For a device that still holds the seed. */
export async function unlockWithSeed(
  { api }: Visitor,
  { token, sessionId }: LockedSession,
  seed: Uint8Array,
): Promise<Session> {
  const attestation = attest(keysFromSeed(seed), accountClaims.unlock(sessionId));
  const user = await api.withToken(token).call(signInEndpoints.unlock, { attestation });
  return checked({ token, user, seed });
}

export async function unlockWithRecoveryCode(
  visitor: Visitor,
  locked: LockedSession,
  recoveryCode: string,
): Promise<Session> {
  const seed = await openWithRecoveryCode(
    visitor.crypto,
    locked.seedUnderRecoveryCode,
    recoveryCode,
  );
  return unlockWithSeed(visitor, locked, seed);
}

/** An ordinary sign-in, so that the server counts each guess. */
export async function unlockWithPassword(
  visitor: Visitor,
  locked: LockedSession,
  password: string,
): Promise<Session> {
  try {
    return await signIn(visitor, { email: locked.user.email, password });
  } catch (error) {
    throw isRefusal(error, 'credentials_wrong') ? new Refusal('password_wrong') : error;
  }
}

export async function signOut({ api }: Visitor, { token }: { token: string }): Promise<void> {
  try {
    await api.withToken(token).call(signInEndpoints.signOut, {});
  } catch (error) {
    if (!isRefusal(error, 'unauthenticated')) throw error;
  }
}
