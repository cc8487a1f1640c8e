import { accountClaims } from '@giaplai/core/accounts/credentials';
import { accountEndpoints } from '@giaplai/core/accounts/endpoints';
import { attest, keysFromSeed } from '../keys/account-keys';
import { makePasswordRecord, stretchCurrentPassword } from './password';
import { makeRecoveryCode } from './recovery-code';
import type { Session, Visitor } from './session';

async function setPassword(
  visitor: Visitor,
  { token, user, seed }: Session,
  newPassword: string,
  currentSignInSecret?: string,
): Promise<void> {
  const password = await makePasswordRecord(visitor, user.email, seed, newPassword);
  const attestation = attest(keysFromSeed(seed), accountClaims.setPassword(user.id, password));
  await visitor.api
    .withToken(token)
    .call(accountEndpoints.setPassword, { password, attestation, currentSignInSecret });
}

export async function changePassword(
  visitor: Visitor,
  session: Session,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
): Promise<void> {
  const { signInSecret } = await stretchCurrentPassword(
    visitor,
    session.user.email,
    currentPassword,
  );
  await setPassword(visitor, session, newPassword, signInSecret);
}

/** For a session that began with a mailed code within the hour, and has been unlocked. */
export function resetPassword(
  visitor: Visitor,
  session: Session,
  newPassword: string,
): Promise<void> {
  return setPassword(visitor, session, newPassword);
}

/** Returns the new code. The old one stops working. */
export async function replaceRecoveryCode(
  { api, crypto }: Visitor,
  { token, user, seed }: Session,
): Promise<string> {
  const { recoveryCode, seedUnderRecoveryCode } = await makeRecoveryCode(crypto, seed);
  const attestation = attest(
    keysFromSeed(seed),
    accountClaims.setRecoveryCode(user.id, seedUnderRecoveryCode),
  );
  await api
    .withToken(token)
    .call(accountEndpoints.setRecoveryCode, { seedUnderRecoveryCode, attestation });
  return recoveryCode;
}
