import { signIn, signOut, unlockWithSeed } from '@giaplai/client/accounts/sign-in';
import { accountEndpoints } from '@giaplai/core/accounts/endpoints';
import { DAY, HOUR } from '@giaplai/server/clock';
import { expect, test } from 'vitest';
import { serverForTests } from '../../support/api-server';
import { accountOf, outcomeOf, proveAddress } from '../../support/sign-in';

const server = await serverForTests();
const wait = (ms: number) => server.advance(ms, { sessionsAge: true });

test('only its owner signs a device out, and every server refuses it at once', async () => {
  const [an, stranger, other] = await Promise.all([
    server.signUp(),
    server.signUp(),
    server.startAnother(),
  ]);
  const phone = await signIn(
    { ...server, deviceName: 'iPhone của An' },
    { email: an.user.email, password: an.password },
  );

  const { items } = await an.api.call(accountEndpoints.listSessions, {});
  expect(items).toMatchObject([
    { deviceName: 'iPhone của An', isCurrent: false },
    { isCurrent: true },
  ]);
  await stranger.api.call(accountEndpoints.endSession, { sessionId: items[0].id });
  expect(await outcomeOf(accountOf(other, phone))).toBe('done');
  await an.api.call(accountEndpoints.endSession, { sessionId: items[0].id });
  expect(await outcomeOf(accountOf(other, phone))).toBe('unauthenticated');
});

test('signing out ends the session, and doing it twice is no error', async () => {
  const an = await server.signUp();
  await signOut(server, an);
  await signOut(server, an);
  expect(await outcomeOf(accountOf(server, an))).toBe('unauthenticated');
});

test('a locked session lasts an hour, unless it is unlocked', async () => {
  const an = await server.signUp();
  const left = await proveAddress(server, an.user.email);
  const opened = await unlockWithSeed(server, await proveAddress(server, an.user.email), an.seed);

  await wait(HOUR);
  expect(await outcomeOf(unlockWithSeed(server, left, an.seed))).toBe('unauthenticated');
  expect(await outcomeOf(accountOf(server, opened))).toBe('done');
});

test('a session ends after 30 idle days or 90 in all, and is then deleted', async () => {
  const [idle, busy] = await Promise.all([server.signUp(), server.signUp()]);

  await wait(29 * DAY);
  await accountOf(server, busy);
  await wait(DAY);
  expect(await outcomeOf(accountOf(server, idle))).toBe('unauthenticated');
  for (const days of [28, 29, 2]) {
    await wait(days * DAY);
    await accountOf(server, busy);
  }
  await wait(DAY + 2 * HOUR);
  expect(await outcomeOf(accountOf(server, busy))).toBe('unauthenticated');
  expect(await server.db.selectFrom('sessions').select('id').execute()).toEqual([]);
});
