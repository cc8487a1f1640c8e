import { changePassword } from '@giaplai/client/accounts/credentials';
import { sendCode, signIn, verifyCode } from '@giaplai/client/accounts/sign-in';
import { signInEndpoints } from '@giaplai/core/accounts/endpoints';
import { MINUTE } from '@giaplai/server/clock';
import { expect, test } from 'vitest';
import { serverForTests } from '../../support/api-server';
import { callRaw } from '../../support/network';
import { mailedCode, outcomeOf } from '../../support/sign-in';

const server = await serverForTests({ proxyHops: 1 });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const twenty = (attempt: () => Promise<unknown>) =>
  Promise.all(Array.from({ length: 20 }, () => outcomeOf(attempt())));
const count = (outcomes: string[], code: string) =>
  outcomes.filter((outcome) => outcome === code).length;

test('a code works once, for its own address, for ten minutes, until the next is sent', async () => {
  const email = 'codes@example.test';
  const attempt = (code: string, address = email) =>
    outcomeOf(verifyCode(server, { email: address, code }));

  const replaced = await mailedCode(server, email);
  const code = await mailedCode(server, email);
  expect(await attempt(replaced)).toBe('mailed_code_wrong');
  expect(await attempt(code, 'other@example.test')).toBe('mailed_code_wrong');
  await server.advance(9 * MINUTE);
  expect((await Promise.all([attempt(code), attempt(code)])).sort()).toEqual([
    'done',
    'mailed_code_wrong',
  ]);

  const expired = await mailedCode(server, email);
  await server.advance(10 * MINUTE);
  expect(await attempt(expired)).toBe('mailed_code_wrong');
});

test('twenty parallel wrong codes get five tries', async () => {
  const email = 'guessed@example.test';
  const code = await mailedCode(server, email);

  const outcomes = await twenty(() => verifyCode(server, { email, code: otherThan(code) }));
  expect([count(outcomes, 'mailed_code_wrong'), count(outcomes, 'rate_limited')]).toEqual([5, 15]);
  expect(await outcomeOf(verifyCode(server, { email, code }))).toBe('rate_limited');

  await server.advance(15 * MINUTE);
  expect(
    await outcomeOf(verifyCode(server, { email, code: await mailedCode(server, email) })),
  ).toBe('done');
});

test('guesses from many networks share one daily allowance', async () => {
  const guess = { email: 'spread@example.test', code: '123456' };
  const codes: string[] = [];
  for (let network = 0; network < 22; network++) {
    const from = { 'X-Forwarded-For': `192.0.2.${network}` };
    codes.push((await callRaw(server, 'POST', '/auth/verify-code', guess, from)).body.code);
  }
  expect([count(codes, 'mailed_code_wrong'), count(codes, 'rate_limited')]).toEqual([20, 2]);
});

test('wrong passwords are limited across servers, and right ones cost nothing', async () => {
  const { user, password } = await server.signUp();
  const other = await server.startAnother();
  for (let time = 0; time < 11; time++) await signIn(server, { email: user.email, password });

  const outcomes = await twenty(() =>
    signIn(server, { email: user.email, password: 'not the one' }),
  );
  expect([count(outcomes, 'credentials_wrong'), count(outcomes, 'rate_limited')]).toEqual([10, 10]);
  expect(await outcomeOf(signIn(other, { email: user.email, password }))).toBe('rate_limited');

  await server.advance(15 * MINUTE);
  expect(await outcomeOf(signIn(other, { email: user.email, password }))).toBe('done');
});

test('a network is limited by the address that our own proxy saw', async () => {
  const ask = (forwarded: string) =>
    callRaw(
      server,
      'POST',
      '/auth/send-code',
      { email: 'flooded@example.test' },
      { 'X-Forwarded-For': forwarded },
    );
  for (let time = 1; time <= 5; time++) await ask(`192.0.2.${time}, 2001:db8::${time}`);

  const refused = await ask('192.0.2.99, 2001:db8:0:0:1:2:3:4');
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(server.inbox.to('flooded@example.test')).toHaveLength(5);
  expect((await ask('2001:db8:0:1::1')).status).toBe(200);
});

test('Field report: The code never arrives (signing in)', async () => {
  const email = 'waiting@example.test';
  const earlier = await mailedCode(server, email);

  server.inbox.refusing = true;
  for (let time = 0; time < 6; time++)
    expect(await outcomeOf(sendCode(server, email))).toBe('code_not_sent');
  server.inbox.refusing = false;

  expect(await outcomeOf(verifyCode(server, { email, code: earlier }))).toBe('done');
  expect(
    await outcomeOf(verifyCode(server, { email, code: await mailedCode(server, email) })),
  ).toBe('done');
});

test('no answer and no mail tells whether an address has an account', async () => {
  async function allThatShows(email: string) {
    const ask = async (path: string, more = {}) => {
      const { status, body } = await callRaw(server, 'POST', `/auth/${path}`, { email, ...more });
      return { status, body };
    };
    const salts = [(await ask('salt')).body.passwordSalt, (await ask('salt')).body.passwordSalt];
    const sent = await ask('send-code');
    const { text, code } = await server.inbox.waitFor(email);
    server.inbox.refusing = true;
    const unsent = await ask('send-code');
    server.inbox.refusing = false;
    return {
      salt: { length: salts[0].length, isStable: salts[0] === salts[1] },
      sent,
      unsent,
      mail: text.replace(code!, ''),
      wrongCode: await ask('verify-code', { code: otherThan(code!) }),
      wrongPassword: await ask('sign-in', { signInSecret: Buffer.alloc(32).toString('base64') }),
    };
  }

  const known = await allThatShows((await server.signUp()).user.email);
  expect(await allThatShows('nobody@example.test')).toEqual(known);
  expect(known).toMatchObject({
    salt: { isStable: true },
    sent: { status: 200 },
    wrongPassword: { body: { code: 'credentials_wrong' } },
  });
});

test('someone who watches an address’s salt sees neither its sign-up nor a new password', async () => {
  const email = 'watched@example.test';
  const saltOf = (address: string) => server.api.call(signInEndpoints.getSalt, { email: address });
  const before = await saltOf(email);
  const owner = await server.signUp({ email });
  expect(await saltOf(email)).toEqual(before);
  const newPassword = 'một mật khẩu khác hẳn';
  await changePassword(server, owner, { currentPassword: owner.password, newPassword });
  expect(await saltOf(email)).toEqual(before);
  expect(await saltOf('other@example.test')).not.toEqual(before);
});
