import { postComment } from '@giaplai/client/contracts/comments';
import { grantCourtAccess } from '@giaplai/client/contracts/court';
import { createApiKey } from '@giaplai/client/integrations/api-keys';
import { connectIntegration } from '@giaplai/client/integrations/connect';
import { createOrganisation } from '@giaplai/client/organisations/organisations';
import fc from 'fast-check';
import pMap from 'p-map';
import { afterAll, expect, test } from 'vitest';
import { startLocalChain } from '../../dev/chain/local-chain';
import * as steps from '../../dev/sample/steps';
import { serverForTests } from '../support/api-server';
import { damagedJson } from './fuzz/damage';
import { valuesFrom } from './fuzz/from-schema';

const REQUESTS = 60;

const node = await startLocalChain({ blockMs: 500 });
afterAll(() => node.stop());
const server = await serverForTests({ services: { chain: node.chain } });
const { paths, components } = await (await fetch(`${server.url}/openapi.json`)).json();

const [an, binh, newcomer, judge, operator] = await Promise.all(
  [{}, {}, { verified: false }, { role: 'court' }, { role: 'operator' }].map(server.signUp),
);
const organisation = await createOrganisation(an, { name: 'Công ty Ví Dụ', taxCode: '0100109106' });
const apiKey = await createApiKey(an, organisation.id, { name: 'ERP', scopes: ['read', 'send'] });
await connectIntegration({ ...an, apiKey, seed: new Uint8Array(32) });

let disputed = await steps.concludeContract([an, binh]);
disputed = await postComment(an, disputed, { versionId: disputed.versions[0].id, text: 'Chậm.' });
for (const type of ['suspension', 'breach_claim'])
  disputed = await steps.recordEvent([an], disputed, { terms: { type } });
const states = [
  await grantCourtAccess(an, disputed.contract.id, {
    reviewerEmail: judge.user.email,
    caseNumber: '1',
  }),
  await steps.draftContract([an, binh]),
  await steps.sendContract([an, binh], { viewers: [newcomer] }),
  await steps.agreeContract([binh, an]),
];

const people = [an, binh, newcomer, judge, operator];
const all = (records: string, field = 'id') =>
  states.flatMap((state) => state[records].map((record) => record[field]));
const valuesOf = valuesFrom(components.schemas, {
  contractId: states.map(({ contract }) => contract.id),
  versionId: all('versions'),
  fileId: all('versions', 'encryptedBodyRef'),
  partyId: all('parties'),
  commentId: all('comments'),
  eventId: all('events'),
  anchorId: all('anchors'),
  grantId: all('grants'),
  organisationId: [organisation.id],
  userId: people.map(({ user }) => user.id),
  email: people.map(({ user }) => user.email),
  waitSeconds: [0],
  url: [`${server.url}/hook`],
});
const callers = [an, ...people, { token: apiKey, user: { role: 'integration' } }];

function requestsFor({ description, parameters, requestBody }) {
  const { 'application/json': json, 'application/octet-stream': binary } =
    requestBody?.content ?? {};
  const inAddress = parameters.filter((parameter) => parameter.in !== 'header');
  const fitting = fc.record({
    fields: valuesOf({
      type: 'object',
      properties: Object.fromEntries(inAddress.map(({ name, schema }) => [name, schema])),
      required: inAddress.filter(({ required }) => required).map(({ name }) => name),
    }),
    ...(json && { json: valuesOf(json.schema) }),
  });
  const admitted = callers.filter(({ user }) => description.includes(user.role));
  return fc.record({
    input: fc.oneof(fitting, fitting.chain(damagedJson)),
    bytes: binary ? fc.uint8Array() : fc.constant(undefined),
    token: fc.constantFrom(...(admitted.length > 0 ? admitted : callers).map(({ token }) => token)),
  });
}

async function send(method: string, path: string, { input, bytes, token }) {
  const query = new URLSearchParams({ ...input.fields });
  const filledIn = path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(query.get(name)!));
  const response = await fetch(`${server.url}${filledIn}?${query}`, {
    method,
    headers: { Authorization: `Bearer ${token}`, 'Idempotency-Key': crypto.randomUUID() },
    body: bytes ?? JSON.stringify(input.json),
  });
  return { status: response.status, answer: await response.text(), input };
}

// What ends a session or a contract comes last, so that the others still find them.
const isEnding = ({ operationId }) => /^(signOut|delete|remove|decline|withdraw)/.test(operationId);
const rank = (operation) =>
  Number(isEnding(operation)) + Number(operation.operationId === 'signOut');
const operations = Object.entries(paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, rest]) => ({ ...rest, method, path })),
  )
  .sort((first, second) => rank(first) - rank(second));

test.each(operations)('$operationId answers no generated request with a 5xx', async (operation) => {
  await server.db.deleteFrom('rateLimits').execute();
  const seed = Number(process.env.FAULT_SEED ?? 1);
  const requests = fc.sample(requestsFor(operation), { seed, numRuns: REQUESTS });
  const answers = await pMap(
    requests,
    (request) => send(operation.method, operation.path, request),
    { concurrency: 6 },
  );

  expect(answers.filter(({ status }) => status >= 500).slice(0, 2)).toEqual([]);
});
