import { accountClaims, type KeyRecord } from '@giaplai/core/accounts/credentials';
import {
  signInEndpoints,
  type LockedSession,
  type ProvedAddress,
} from '@giaplai/core/accounts/endpoints';
import { isRefusal } from '@giaplai/core/errors/refusal';
import type { Language } from '@giaplai/core/language';
import { attest, keysFromSeed } from '../keys/account-keys';
import { replaceRecoveryCode } from './credentials';
import { makePasswordRecord } from './password';
import { makeRecoveryCode } from './recovery-code';
import type { NewKeysSession, Visitor } from './session';
import { signIn } from './sign-in';

async function makeKeys(
  visitor: Visitor,
  email: string,
  password: string,
): Promise<{ keys: KeyRecord; seed: Uint8Array; recoveryCode: string }> {
  const { crypto } = visitor;
  const seed = crypto.randomBytes(32);
  const own = keysFromSeed(seed);
  const { recoveryCode, seedUnderRecoveryCode } = await makeRecoveryCode(crypto, seed);
  const keys = {
    publicKey: own.publicKey,
    signingKey: own.signingKey,
    password: await makePasswordRecord(visitor, email, seed, password),
    seedUnderRecoveryCode,
    attestation: attest(own, accountClaims.ownKeys(email, own)),
  };
  return { keys, seed, recoveryCode };
}

export async function signUp(
  visitor: Visitor,
  { email, ticket }: ProvedAddress,
  { fullName, password, language }: { fullName: string; password: string; language: Language },
): Promise<NewKeysSession> {
  const { api, deviceName } = visitor;
  const { keys, seed, recoveryCode } = await makeKeys(visitor, email, password);
  try {
    const made = await api.call(signInEndpoints.signUp, {
      ticket,
      fullName,
      language,
      keys,
      deviceName,
    });
    return { ...made, seed, recoveryCode };
  } catch (error) {
    if (!isRefusal(error, 'account_exists')) throw error;
    // An earlier try got through but its answer did not, so its recovery code was never shown.
    const session = await signIn(visitor, { email, password }).catch(() => Promise.reject(error));
    return { ...session, recoveryCode: await replaceRecoveryCode(visitor, session) };
  }
}

/** "Both lost": earlier contracts stay shut until another party confirms the new keys. */
export async function replaceKeys(
  visitor: Visitor,
  locked: LockedSession,
  newPassword: string,
): Promise<NewKeysSession> {
  const { keys, seed, recoveryCode } = await makeKeys(visitor, locked.user.email, newPassword);
  const user = await visitor.api
    .withToken(locked.token)
    .call(signInEndpoints.replaceKeys, { keys });
  return { token: locked.token, user, seed, recoveryCode };
}
