import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, HOUR } from '@giaplai/server/clock';
import { openFileStore } from '@giaplai/server/files/open-store';
import { clientAddress } from '@giaplai/server/http/client-address';
import { spendAttempt } from '@giaplai/server/http/rate-limit';
import { invitationLimits } from '@giaplai/server/notices/invitation-limit';
import { expect, test } from 'vitest';
import { sendContract } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { departureOf } from '../../support/documented-answers';
import { callRaw } from '../../support/network';
import { listOf, outcomeOf } from '../contracts/helpers';

const server = await serverForTests();

test('the reference page shows every operation, loads nothing, and has no dead link', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const response = await fetch(`${server.url}/api/docs`);
  const page = await response.text();

  const operations = Object.values(paths)
    .flatMap(Object.values)
    .map(({ operationId }) => operationId);
  const targets = new Set([...operations, ...page.match(/(?<=href="#)[^"]+/g)!]);
  expect([...targets].filter((id) => !page.includes(`id="${id}"`))).toEqual([]);
  expect(page).toContain('409: ');
  expect(response.headers.get('content-security-policy')).toContain("default-src 'none'");
});

test('the check on every answer in these tests tells a right one from a wrong one', () => {
  const check = (status: number, body: object) =>
    departureOf('GET /api/v1/contracts?limit=1', status, JSON.stringify(body));

  expect(check(200, { items: [], next: null })).toBeNull();
  expect(check(200, { items: [] })).toContain('next');
  expect(check(200, { items: [], next: null, leaked: 1 })).toContain('leaked');
  expect(check(404, { code: 'not_found', message: '', details: {} })).toBeNull();
  expect(check(404, { code: 'made_up', message: '', details: {} })).toContain('/code');
});

test('answers and refusals alike carry the security headers', async () => {
  for (const path of ['/chain', '/contracts', '/nothing']) {
    expect(Object.fromEntries((await callRaw(server, 'GET', path)).headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
    });
  }
});

test.each([
  [0, '203.0.113.9', '127.0.0.1'],
  [1, 'forged, 203.0.113.9', '203.0.113.9'],
  [2, 'forged, 203.0.113.9, 10.0.0.1', '203.0.113.9'],
  [2, '203.0.113.9', '127.0.0.1'],
  [1, '203.0.113.9:51234', '203.0.113.9'],
  [1, '[2001:db8::7]:51234', '2001:db8:0:0::/64'],
])('behind %i proxies, "%s" is a call from %s', (hops, forwarded, address) => {
  const socket = { remoteAddress: '::ffff:127.0.0.1' };
  const context = { req: { header: () => forwarded }, env: { incoming: { socket } } };
  expect(clientAddress(context, hops)).toBe(address);
});

test('one file store must be named, and a folder is cleared of old half-written files', async () => {
  const FILES_DIR = join(server.dataDir, 'other');
  const S3_URL = `${server.url}/bucket`;
  await expect(openFileStore({})).rejects.toThrow('FILES_DIR, S3_URL: set one');
  await expect(openFileStore({ FILES_DIR, S3_URL })).rejects.toThrow('FILES_DIR, S3_URL: set one');
  await expect(openFileStore({ S3_URL })).rejects.toThrow('S3_ACCESS_KEY_ID');

  const unfinished = join(FILES_DIR, 'unfinished');
  const names = [`${Date.now() - 2 * HOUR}-old`, `${Date.now()}-being-written`];
  await mkdir(unfinished, { recursive: true });
  for (const name of names) await writeFile(join(unfinished, name), '');
  await openFileStore({ FILES_DIR });
  expect(await readdir(unfinished)).toEqual([names[1]]);
});

test("past the day's invitations a contract stays a draft, and nothing is mailed or counted", async () => {
  const [an, binh] = [await server.signUp(), await server.signUp()];
  const invite = (sender, ...emails: string[]) => {
    const parties = [sender.user.email, ...emails].map((email, at) => ({
      email,
      role: 'signer',
      side: 'ABC'[at],
    }));
    return outcomeOf(sendContract([sender], { parties }));
  };
  await spendAttempt(server.services, invitationLimits.newcomersByPerson, an.user.id, 199);

  expect(await invite(an, 'x@example.test', 'y@example.test')).toBe('invitation_limit_reached');
  expect(await listOf(an)).toMatchObject([{ status: 'draft' }]);
  expect(await invite(an, 'x@example.test')).toBe('ok');
  expect(await invite(an, 'y@example.test')).toBe('invitation_limit_reached');
  expect([await invite(an, binh.user.email), await invite(binh, 'z@example.test')]).toEqual([
    'ok',
    'ok',
  ]);

  await server.advance(DAY);
  expect(server.inbox.to('y@example.test')).toEqual([]);
  expect(await invite(an, 'y@example.test')).toBe('ok');
});
