import { signOut } from '@giaplai/client/accounts/sign-in';
import { accountEndpoints, signInEndpoints } from '@giaplai/core/accounts/endpoints';
import { DAY, HOUR, MINUTE } from '@giaplai/server/clock';
import { expect, test } from 'vitest';
import { serverForTests } from '../../support/api-server';
import { accountOf, mailedCode, outcomeOf } from '../../support/sign-in';

const server = await serverForTests();
const { sendCode, verifyCode } = signInEndpoints;
const { updateProfile } = accountEndpoints;
const newKey = () => ({ idempotencyKey: crypto.randomUUID() });

test('parallel repeats on two servers all get the one first answer', async () => {
  const other = await server.startAnother();
  const email = 'parallel@example.test';
  const input = { email, code: await mailedCode(server, email) };
  const key = newKey();

  const answers = await Promise.all(
    [server, other, server, other].map(({ api }) => api.call(verifyCode, input, key)),
  );
  expect(answers).toEqual(Array(4).fill(answers[0]));
  expect(await outcomeOf(server.api.call(verifyCode, input))).toBe('mailed_code_wrong');
});

test('a late repeat gets the first answer and undoes nothing', async () => {
  const an = await server.signUp();
  const key = newKey();
  const first = await an.api.call(updateProfile, { language: 'vi' }, key);
  await an.api.call(updateProfile, { language: 'en' });

  expect(await an.api.call(updateProfile, { language: 'vi' }, key)).toEqual(first);
  expect((await accountOf(server, an)).language).toBe('en');
});

test('a key serves one request of one caller, and only while they are signed in', async () => {
  const [an, binh] = await Promise.all([server.signUp(), server.signUp()]);
  const key = newKey();
  await an.api.call(updateProfile, { language: 'vi' }, key);

  expect(await outcomeOf(an.api.call(updateProfile, { language: 'en' }, key))).toBe(
    'idempotency_key_reused',
  );
  expect((await binh.api.call(updateProfile, { language: 'vi' }, key)).id).toBe(binh.user.id);
  await signOut(server, an);
  expect(await outcomeOf(an.api.call(updateProfile, { language: 'vi' }, key))).toBe(
    'unauthenticated',
  );
});

test('a request that failed can be tried again with its key', async () => {
  const input = { email: 'again@example.test' };
  const key = newKey();
  server.inbox.refusing = true;
  expect(await outcomeOf(server.api.call(sendCode, input, key))).toBe('code_not_sent');
  server.inbox.refusing = false;

  await server.api.call(sendCode, input, key);
  expect(server.inbox.to(input.email)).toHaveLength(1);
});

test('after a lost answer, the client repeats its key by itself', async () => {
  const input = { email: 'lost@example.test' };
  server.socket.prependOnceListener('request', (request, response) => {
    response.end = () => request.socket.destroy();
  });
  expect(await outcomeOf(server.api.call(sendCode, input))).toBe('unreachable');

  await server.api.call(sendCode, input);
  expect(server.inbox.to(input.email)).toHaveLength(1);
  await server.api.call(sendCode, input);
  expect(server.inbox.to(input.email)).toHaveLength(2);
});

test('the key of a server that died is taken over, and old keys are deleted', async () => {
  const input = { email: 'died@example.test' };
  const key = newKey();
  await server.api.call(sendCode, input, key);
  await server.db.updateTable('idempotencyKeys').set({ answer: null }).execute();

  await server.advance(3 * MINUTE);
  await server.api.call(sendCode, input, key);
  expect(server.inbox.to(input.email)).toHaveLength(2);

  await server.advance(DAY + HOUR);
  expect(await server.db.selectFrom('idempotencyKeys').select('id').execute()).toEqual([]);
});
