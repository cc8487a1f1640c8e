import { scryptSync } from 'node:crypto';
import { sendCode, signIn, verifyCode } from '@giaplai/client/accounts/sign-in';
import { signUp } from '@giaplai/client/accounts/sign-up';
import { keysFromSeed } from '@giaplai/client/keys/account-keys';
import {
  accountEndpoints,
  signInEndpoints,
  type ProvedAddress,
} from '@giaplai/core/accounts/endpoints';
import { userSchema } from '@giaplai/core/accounts/user';
import { HOUR } from '@giaplai/server/clock';
import { expect, test } from 'vitest';
import { nodePrimitives } from '../../../dev/node-primitives';
import { serverForTests } from '../../support/api-server';
import { accountOf, mailedCode, outcomeOf, proveAddress } from '../../support/sign-in';

const server = await serverForTests();
const details = {
  fullName: 'Nguyễn Văn An',
  password: 'mưa phùn tháng giêng',
  language: 'vi',
} as const;
const prove = (email: string) => proveAddress<ProvedAddress>(server, email);

test('a proved address signs up, and its password opens the same keys on another device', async () => {
  const typedName = '  Nguyễn   Văn An '.normalize('NFD');
  const first = await signUp(server, await prove('an@example.test'), {
    ...details,
    fullName: typedName,
  });

  expect(userSchema.strict().parse(first.user)).toMatchObject({
    fullName: 'Nguyễn Văn An',
    role: 'party',
    kycStatus: 'none',
    publicKey: keysFromSeed(first.seed).publicKey,
  });
  expect(first.recoveryCode).toMatch(/^(\d{5} ){7}\d{5}$/);
  const second = await signIn(server, {
    email: 'an@example.test',
    password: details.password.normalize('NFD'),
  });
  expect(second.seed).toEqual(first.seed);
  expect(await accountOf(server, second)).toEqual(first.user);
});

test('Field report: E-mail letter case locks the invitee out (one account)', async () => {
  await sendCode(server, 'An.Nguyen@Example.test ');
  const { code } = await server.inbox.waitFor('an.nguyen@example.test');
  const spaced = code!.replace(/^.../, '$& ');
  const proved = await verifyCode(server, { email: ' AN.NGUYEN@example.test', code: spaced });
  const { user } = await signUp(server, proved as ProvedAddress, details);

  const again = await signIn(server, {
    email: 'An.Nguyen@EXAMPLE.test ',
    password: details.password,
  });
  expect(again.user).toMatchObject({ id: user.id, email: 'an.nguyen@example.test' });
});

test('the sign-in secret is the first half of scrypt(N=2^16, r=8, p=2)', async () => {
  const email = 'scrypt@example.test';
  await signUp({ ...server, crypto: nodePrimitives }, await prove(email), details);

  const { passwordSalt } = await server.api.call(signInEndpoints.getSalt, { email });
  const cost = { N: 65_536, r: 8, p: 2, maxmem: 2 ** 28 };
  const signInSecret = scryptSync(
    details.password,
    Buffer.from(passwordSalt, 'base64'),
    32,
    cost,
  ).toString('base64');
  expect((await server.api.call(signInEndpoints.signIn, { email, signInSecret })).user.email).toBe(
    email,
  );
});

test('there is no account without a live ticket for that very address', async () => {
  const proved = await prove('late@example.test');

  expect(await outcomeOf(signUp(server, { ...proved, ticket: 'made-up' }, details))).toBe(
    'address_not_proved',
  );
  expect(await outcomeOf(signUp(server, { ...proved, email: 'other@example.test' }, details))).toBe(
    'signature_invalid',
  );
  await server.advance(HOUR);
  expect(await outcomeOf(signUp(server, proved, details))).toBe('address_not_proved');
});

test.each([
  [{ password: 'ngắn quá' }, 'password_too_short'],
  [{ password: '0912345678' }, 'password_too_simple'],
  [{ password: 'abababababab' }, 'password_too_simple'],
  [{ fullName: ' ' }, 'name_length'],
  [{ fullName: 'A'.repeat(101) }, 'name_length'],
])('signing up with %o is refused', async (fault, code) => {
  const proved = await prove(`${crypto.randomUUID()}@example.test`);
  expect(await outcomeOf(signUp(server, proved, { ...details, ...fault }))).toBe(code);
  expect(await outcomeOf(signUp(server, proved, details))).toBe('done');
});

test('trying again after a lost answer gives the one account, and never replaces it', async () => {
  const proved = await prove('twice@example.test');
  const lost = await signUp(server, proved, details);

  expect((await signUp(server, proved, details)).seed).toEqual(lost.seed);
  expect(
    await outcomeOf(signUp(server, proved, { ...details, password: 'another password' })),
  ).toBe('account_exists');
});

test('an invited reviewer gets the role and the court by signing up', async () => {
  const { user } = await server.signUp({ role: 'court', courtName: 'TAND Đà Nẵng' });

  expect(user).toMatchObject({ role: 'court', courtName: 'TAND Đà Nẵng' });
  expect(await server.db.selectFrom('staffInvitations').selectAll().execute()).toEqual([]);
});

test('a name can be changed until it is verified, and the language always', async () => {
  const { updateProfile } = accountEndpoints;
  const unverified = await server.signUp({ verified: false });
  const verified = await server.signUp();

  await unverified.api.call(updateProfile, { fullName: 'Lê Thị Hoa' });
  expect(await accountOf(server, unverified)).toMatchObject({
    fullName: 'Lê Thị Hoa',
    language: 'en',
  });
  expect(await outcomeOf(verified.api.call(updateProfile, { fullName: 'Lê Thị Hoa' }))).toBe(
    'name_locked',
  );
  await verified.api.call(updateProfile, { fullName: verified.user.fullName, language: 'vi' });
  expect((await accountOf(server, verified)).language).toBe('vi');
});

test('no secret of an account is in the database or the logs', async () => {
  const email = 'secrets@example.test';
  const sent: string[] = [];
  const api = {
    ...server.api,
    call(endpoint, input) {
      if (input.keys) sent.push(input.keys.password.signInSecret);
      return server.api.call(endpoint, input);
    },
  };
  const proved = await prove(email);
  const { token, seed, recoveryCode } = await signUp({ ...server, api }, proved, details);
  const code = await mailedCode(server, email);

  const kept = (await server.dump()) + server.logs.join('');
  expect(kept).toContain(email);
  expect(sent).toHaveLength(1);
  const texts = [
    ...sent,
    token,
    proved.ticket,
    details.password,
    recoveryCode,
    recoveryCode.replaceAll(' ', ''),
  ];
  for (const bytes of [...texts.map((text) => Buffer.from(text)), Buffer.from(seed)]) {
    for (const form of ['utf8', 'hex', 'base64'] as const)
      expect(kept).not.toContain(bytes.toString(form));
  }
  expect(kept).not.toMatch(
    new RegExp(`(?<![\\w.])${code}\\b|${Buffer.from(code).toString('hex')}`),
  );
  expect(server.logs.join('')).not.toContain(email);
});
