import {
  changePassword,
  replaceRecoveryCode,
  resetPassword,
} from '@giaplai/client/accounts/credentials';
import { openWithRecoveryCode } from '@giaplai/client/accounts/recovery-code';
import {
  signIn,
  unlockWithPassword,
  unlockWithRecoveryCode,
  unlockWithSeed,
} from '@giaplai/client/accounts/sign-in';
import { replaceKeys } from '@giaplai/client/accounts/sign-up';
import { accountEndpoints } from '@giaplai/core/accounts/endpoints';
import { HOUR } from '@giaplai/server/clock';
import { expect, test } from 'vitest';
import { serverForTests } from '../../support/api-server';
import { accountOf, outcomeOf, proveAddress } from '../../support/sign-in';

const server = await serverForTests();
const newPassword = 'a wholly new password';
const otherSeed = new Uint8Array(32);

test('a mailed code gives a locked session, which the recovery code opens however it is typed', async () => {
  const an = await server.signUp();
  const locked = await proveAddress(server, an.user.email);
  const attempt = (code: string) => outcomeOf(unlockWithRecoveryCode(server, locked, code));

  expect(JSON.stringify(locked)).not.toMatch(/seedUnderPassword|fullName/);
  expect(await outcomeOf(accountOf(server, locked))).toBe('session_locked');
  expect(await attempt(an.recoveryCode.slice(1))).toBe('recovery_code_format');
  expect(await attempt('7'.repeat(40))).toBe('recovery_code_wrong');

  const session = await unlockWithRecoveryCode(
    server,
    locked,
    ` ${an.recoveryCode.replaceAll(' ', '–')}\n`,
  );
  expect(session.seed).toEqual(an.seed);
  expect(await accountOf(server, locked)).toEqual(an.user);
});

test('the password or the seed unlocks too, but no other key and no proof for another session', async () => {
  const an = await server.signUp();
  const earlier = await proveAddress(server, an.user.email);
  const locked = await proveAddress(server, an.user.email);

  expect(await outcomeOf(unlockWithPassword(server, locked, 'not the one'))).toBe('password_wrong');
  expect((await unlockWithPassword(server, locked, an.password)).seed).toEqual(an.seed);
  expect(await outcomeOf(unlockWithSeed(server, locked, otherSeed))).toBe('signature_invalid');
  expect(
    await outcomeOf(unlockWithSeed(server, { ...earlier, token: locked.token }, an.seed)),
  ).toBe('signature_invalid');
  expect((await unlockWithSeed(server, locked, an.seed)).user).toEqual(an.user);
});

test('changing the password keeps the keys, ends other sessions and tells the owner', async () => {
  const an = await server.signUp({ language: 'vi' });
  const { email } = an.user;
  const laptop = await signIn(server, { email, password: an.password });

  expect(
    await outcomeOf(changePassword(server, an, { currentPassword: 'guess', newPassword })),
  ).toBe('password_wrong');
  await changePassword(server, an, { currentPassword: an.password, newPassword });

  expect(await outcomeOf(accountOf(server, an))).toBe('done');
  expect(await outcomeOf(accountOf(server, laptop))).toBe('unauthenticated');
  expect(await outcomeOf(signIn(server, { email, password: an.password }))).toBe(
    'credentials_wrong',
  );
  expect((await signIn(server, { email, password: newPassword })).seed).toEqual(an.seed);
  expect((await server.inbox.waitFor(email)).subject).toBe('Mật khẩu của bạn đã được đổi');
});

test('a reset needs both a fresh mailed code and the account key', async () => {
  const an = await server.signUp();
  const locked = await proveAddress(server, an.user.email);

  expect(await outcomeOf(resetPassword(server, an, newPassword))).toBe('address_not_proved');
  expect(await outcomeOf(resetPassword(server, { ...an, token: locked.token }, newPassword))).toBe(
    'session_locked',
  );
  const session = await unlockWithRecoveryCode(server, locked, an.recoveryCode);
  await resetPassword(server, session, newPassword);
  expect((await signIn(server, { email: an.user.email, password: newPassword })).seed).toEqual(
    an.seed,
  );

  await server.advance(HOUR);
  expect(await outcomeOf(resetPassword(server, session, newPassword))).toBe('address_not_proved');
});

test('a session token alone changes no way in', async () => {
  const an = await server.signUp();
  const withoutKey = { ...an, seed: otherSeed };
  const locked = await proveAddress(server, an.user.email);

  expect(
    await outcomeOf(
      changePassword(server, withoutKey, { currentPassword: an.password, newPassword }),
    ),
  ).toBe('signature_invalid');
  expect(await outcomeOf(replaceRecoveryCode(server, withoutKey))).toBe('signature_invalid');
  expect(await outcomeOf(replaceKeys(server, { ...locked, token: an.token }, newPassword))).toBe(
    'address_not_proved',
  );
});

test('a new recovery code replaces the old one', async () => {
  const an = await server.signUp();
  const recoveryCode = await replaceRecoveryCode(server, an);
  const locked = await proveAddress(server, an.user.email);

  expect(await outcomeOf(unlockWithRecoveryCode(server, locked, an.recoveryCode))).toBe(
    'recovery_code_wrong',
  );
  expect((await unlockWithRecoveryCode(server, locked, recoveryCode)).seed).toEqual(an.seed);
});

test('with both lost, new keys begin, the old are kept, and identity must be shown again', async () => {
  const an = await server.signUp();
  const { id, email, publicKey, signingKey } = an.user;

  const renewed = await replaceKeys(server, await proveAddress(server, email), newPassword);

  expect(await accountOf(server, renewed)).toMatchObject({
    id,
    kycStatus: 'none',
    kycMethod: null,
    kycVerifiedAt: null,
  });
  expect(renewed.user.signingKey).not.toBe(signingKey);
  expect((await signIn(server, { email, password: newPassword })).seed).toEqual(renewed.seed);
  expect(await outcomeOf(accountOf(server, an))).toBe('unauthenticated');
  const rename = server.api
    .withToken(renewed.token)
    .call(accountEndpoints.updateProfile, { fullName: 'Someone Else' });
  expect(await outcomeOf(rename)).toBe('name_locked');

  const retired = await server.db
    .selectFrom('retiredKeys')
    .selectAll()
    .where('userId', '=', id)
    .executeTakeFirstOrThrow();
  expect(retired).toMatchObject({ publicKey, signingKey });
  expect(
    await openWithRecoveryCode(server.crypto, retired.seedUnderRecoveryCode, an.recoveryCode),
  ).toEqual(an.seed);
  expect((await server.inbox.waitFor(email, /keys/)).subject).toBe('Your account has new keys');
});

test('staff get new keys only after a new invitation', async () => {
  const { email, createdAt } = (await server.signUp({ role: 'operator' })).user;
  const locked = await proveAddress(server, email);

  expect(await outcomeOf(replaceKeys(server, locked, newPassword))).toBe('staff_invitation_needed');
  await server.db
    .insertInto('staffInvitations')
    .values({ email, role: 'operator', createdAt })
    .execute();
  expect((await replaceKeys(server, locked, newPassword)).user.role).toBe('operator');
});
