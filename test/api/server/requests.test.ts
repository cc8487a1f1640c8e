import { pathFieldPattern } from '@giaplai/core/api/transport';
import { subjects } from '@giaplai/server/subjects';
import { expect, test } from 'vitest';
import { serverForTests } from '../../support/api-server';
import { callRaw } from '../../support/network';
import { proveAddress } from '../../support/sign-in';

const server = await serverForTests();
const endpoints = subjects.flatMap(({ routes = [] }) => routes.map(({ endpoint }) => endpoint));
const bearer = (token: string) => ({ Authorization: `Bearer ${token}` });
const people = await Promise.all(
  (['party', 'court', 'operator'] as const).map((role) => server.signUp({ role })),
);
const locked = await proveAddress(server, people[0].user.email);

test.each(endpoints.filter(({ access }) => access !== 'public'))(
  '$name refuses no token, a false one, a locked session and other roles',
  async ({ method, path, access }) => {
    const filledIn = path.replace(pathFieldPattern, crypto.randomUUID());
    const codeFor = async (headers = {}) =>
      (await callRaw(server, method, filledIn, undefined, headers)).body.code;

    expect(await codeFor()).toBe('unauthenticated');
    expect(await codeFor(bearer('made-up'))).toBe('unauthenticated');
    if (access === 'locked') return;
    expect(await codeFor(bearer(locked.token))).toBe('session_locked');
    for (const { token } of people.filter(({ user }) => !access.includes(user.role))) {
      expect(await codeFor(bearer(token))).toBe('forbidden');
    }
  },
);

test('a refusal has a code, the field, and words in the language asked for', async () => {
  const ask = (headers = {}) => callRaw(server, 'POST', '/auth/salt', { email: 'an' }, headers);

  expect(await ask({ 'Accept-Language': 'en-GB,en;q=0.9' })).toMatchObject({
    status: 422,
    body: {
      code: 'email_invalid',
      message: 'Enter a valid e-mail address.',
      details: { field: 'email' },
    },
  });
  expect((await ask()).body.message).toBe('Địa chỉ email không hợp lệ.');
});

test.each([
  ['', 422, 'email_invalid'],
  ['{"email":', 400, 'body_not_json'],
  ['null', 400, 'body_not_json'],
  ['["an@example.test"]', 400, 'body_not_json'],
  ['{"email":"an@example-.test"}', 422, 'email_invalid'],
  ['{"email":{"$ne":null}}', 422, 'email_invalid'],
])('the body %j is refused', async (body, status, code) => {
  expect(await callRaw(server, 'POST', '/auth/salt', body)).toMatchObject({
    status,
    body: { code },
  });
});

test('text that PostgreSQL cannot hold is refused as input, not met as a fault', async () => {
  const answer = await callRaw(
    server,
    'GET',
    '/contracts?cursor=a%00b',
    undefined,
    bearer(people[0].token),
  );
  expect(answer).toMatchObject({ status: 422, body: { details: { field: 'cursor' } } });
});

test('a body over the limit is refused, whether or not it declares its length', async () => {
  const body = ' '.repeat(1024 * 1024 + 1);
  const streamed = { method: 'POST', body: new Blob([body]).stream(), duplex: 'half' };

  expect((await callRaw(server, 'POST', '/auth/salt', body)).body.code).toBe('request_too_large');
  expect((await fetch(`${server.url}/api/v1/auth/salt`, streamed)).status).toBe(413);
  const small = { ...streamed, body: new Blob(['{"email":"an@example.test"}']).stream() };
  expect((await fetch(`${server.url}/api/v1/auth/salt`, small)).status).toBe(200);
});

test('an unknown address gets a refusal in the same form', async () => {
  expect(await callRaw(server, 'GET', '/nothing')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

test('the log names the operation and nothing that was asked for', async () => {
  await callRaw(server, 'GET', '/contracts?search=merger', undefined, bearer(people[0].token));

  expect(server.logs.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ operation: 'listContracts', status: 200 }),
  );
  expect(server.logs.join('')).not.toContain('merger');
});

test('/openapi.json describes every route once', async () => {
  const { paths, components, webhooks } = await (await fetch(`${server.url}/openapi.json`)).json();

  expect(new Set(endpoints.map(({ name }) => name)).size).toBe(endpoints.length);
  for (const { name, method, path } of endpoints)
    expect(paths[`/api/v1${path}`][method].operationId).toBe(name);
  const part = paths['/api/v1/contracts/{contractId}/files/{fileId}/parts/{part}'].put;
  expect(part.parameters).toContainEqual(expect.objectContaining({ name: 'parts', in: 'query' }));
  expect(part.requestBody.content).toHaveProperty(['application/octet-stream']);
  expect(components.schemas.User.required).toContain('kycStatus');
  expect(JSON.stringify([paths, components])).not.toContain('"additionalProperties":false');
  expect(paths['/api/v1/chain'].get.security).toEqual([]);
  expect(paths['/api/v1/call/seat'].get).not.toHaveProperty('security');
  const { $ref } = webhooks.contract.post.requestBody.content['application/json'].schema;
  expect(components.schemas[$ref.split('/').at(-1)].required).toContain('data');
});

test('/health answers while the database does', async () => {
  expect(await (await fetch(`${server.url}/health`)).json()).toEqual({ status: 'ok' });
});
