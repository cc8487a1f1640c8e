import { postComment } from '@giaplai/client/contracts/comments';
import { grantCourtAccess } from '@giaplai/client/contracts/court';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import type { Device } from '@giaplai/client/device';
import type { Endpoint } from '@giaplai/core/api/endpoint';
import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { partyOf } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import { DAY } from '@giaplai/server/clock';
import { subjects } from '@giaplai/server/subjects';
import { describe, expect, test } from 'vitest';
import {
  agreeContract,
  concludeContract,
  draftContract,
  recordEvent,
} from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { exampleOf } from '../../support/example-input';
import { outcomeOf, textFile } from './helpers';

const endpoints = subjects.flatMap(({ routes = [] }) => routes.map(({ endpoint }) => endpoint));
const guarded = endpoints.filter(({ access }) => typeof access !== 'string');
// Marking one's own notices is the one call that names a contract and tells nothing of it.
const onContract = endpoints.filter(
  ({ input, name }) => 'contractId' in input.shape && name !== 'openNotices',
);

const server = await serverForTests();
const [an, binh, viewer, leaver, stranger, locked] = await Promise.all(
  Array.from({ length: 6 }, () => server.signUp()),
);
const [granted, ungranted, expired, revoked] = await Promise.all(
  Array.from({ length: 4 }, () => server.signUp({ role: 'court' })),
);
const operator = await server.signUp({ role: 'operator' });

const title = 'Hợp đồng không ai khác được biết';
const sketch = { terms: { title }, viewers: [viewer, leaver], attachments: [textFile('Bảng giá')] };

async function dispute(state: ContractState): Promise<ContractState> {
  const contractId = state.contract.id;
  await postComment(an, state, { versionId: state.versions[0].id, text: 'Đã xem.' });
  await recordEvent([an], state, { terms: { type: 'breach_claim' } });
  for (const [{ user }, days] of [
    [granted, 180],
    [expired, 1],
    [revoked, 180],
  ] as const)
    state = await grantCourtAccess(an, contractId, {
      reviewerEmail: user.email,
      caseNumber: '1',
      days,
    });
  await an.api.call(commandEndpoints.revokeCourtAccess, {
    contractId,
    grantId: state.grants[2].id,
  });
  const partyId = partyOf(state, leaver.user.id)!.id;
  return an.api.call(commandEndpoints.removeViewer, { contractId, partyId });
}

const draft = await draftContract([an, binh], sketch);
const contracts = [
  await dispute(await agreeContract([an, binh], sketch)),
  await dispute(
    await recordEvent([an], await concludeContract([an, binh], sketch), {
      terms: { type: 'suspension' },
    }),
  ),
];

/** A valid request that names the contract's real records, so only access can refuse it. */
function attempt({ api }: Pick<Device, 'api'>, endpoint: Endpoint, state: ContractState) {
  const input = exampleOf(endpoint.input, {
    contractId: state.contract.id,
    nonce: state.contract.nonce,
    versionId: state.versions[0]?.id,
    statement: (state.events.find((event) => event.state === 'pending') ?? state.versions[0])
      ?.statement,
    eventId: state.events.find((event) => event.state === 'pending')?.id,
    partyId: state.parties[1]?.id,
    anchorId: state.anchors[0]?.id,
    grantId: state.grants[0]?.id,
    ...(endpoint.name !== 'comment' && { commentId: state.comments[0]?.id }),
    ...(endpoint.method === 'get' && {
      fileId: state.versions[0]?.encryptedBodyRef ?? state.drafts[0].fileIds[0],
    }),
    part: 0,
  });
  const bytes = endpoint.binary === 'request' ? new Uint8Array(100) : undefined;
  return api.call(endpoint, endpoint.input.parse(input), { bytes });
}

async function admittedTo(person: Device, state: ContractState): Promise<string[]> {
  const admitted = [];
  for (const endpoint of onContract) {
    const outcome = await outcomeOf(attempt(person, endpoint, state));
    expect(outcome, endpoint.name).not.toMatch(/invalid_input|server_error|unreachable/);
    if (outcome === 'ok') admitted.push(endpoint.name);
  }
  return admitted;
}

const isWrite = (name: string) =>
  endpoints.some((one) => one.name === name && one.method !== 'get');

async function expectNothingFor(person: typeof an, except?: string): Promise<void> {
  for (const state of [draft, ...contracts]) {
    for (const endpoint of onContract) {
      const refusal = endpoint.access.includes(person.user.role) ? 'not_found' : 'forbidden';
      expect(await outcomeOf(attempt(person, endpoint, state)), endpoint.name).toBe(refusal);
    }
  }
  for (const endpoint of guarded.filter(
    ({ method, name }) => method === 'get' && name !== except,
  )) {
    const answer = await attempt(person, endpoint, contracts[1]).catch(({ code }) => code);
    expect(JSON.stringify(answer), endpoint.name).not.toMatch(
      new RegExp([title, an.user.email, contracts[1].contract.id, 'server_error'].join('|')),
    );
  }
}

test('no route that names a contract is open', () => {
  expect(onContract.length).toBeGreaterThan(25);
  expect(guarded).toEqual(expect.arrayContaining(onContract));
});

describe('every route that is not public refuses', () => {
  test.each([
    ['no token', server.api],
    ['a made-up token', server.api.withToken('made-up')],
  ])('%s', async (_, api) => {
    for (const endpoint of endpoints.filter(({ access }) => access !== 'public'))
      expect(await outcomeOf(api.call(endpoint, {})), endpoint.name).toBe('unauthenticated');
  });

  test('a session that has not proved the account key', async () => {
    await server.db
      .updateTable('sessions')
      .set({ unlocked: false })
      .where('userId', '=', locked.user.id)
      .execute();
    for (const endpoint of guarded)
      expect(await outcomeOf(locked.api.call(endpoint, {})), endpoint.name).toBe('session_locked');
  });

  test('a role that it does not name', async () => {
    for (const { api, user } of [an, granted, operator]) {
      for (const endpoint of guarded.filter(({ access }) => !access.includes(user.role)))
        expect(await outcomeOf(api.call(endpoint, {})), endpoint.name).toBe('forbidden');
    }
  });
});

describe('no route gives anything of a contract to', () => {
  test.each([
    ['a stranger', stranger],
    ['an operator', operator],
    ['a reviewer without a grant', ungranted],
    ['a reviewer whose grant was revoked', revoked],
  ])('%s', (_, person) => expectNothingFor(person));

  test('a removed viewer, who keeps only their own notices', () =>
    expectNothingFor(leaver, 'listNotices'));

  test('someone named in a draft', async () => {
    expect(await admittedTo(binh, draft)).toEqual([]);
  });

  test('a reviewer whose grant has just expired, before any sweep', async () => {
    expect(await admittedTo(expired, contracts[1])).toContain('downloadFilePart');
    server.clock.offsetMs += DAY;
    await expectNothingFor(expired);
  });
});

test('a reviewer with a grant reads, and writes nothing', async () => {
  for (const state of contracts) {
    const admitted = await admittedTo(granted, state);
    expect(admitted).toEqual(
      expect.arrayContaining(['getContract', 'listHistory', 'downloadFilePart']),
    );
    expect(admitted.filter(isWrite)).toEqual([]);
  }
});

test('a viewer reads, comments and passes keys on, and changes nothing else', async () => {
  const substance = async (contractId: string) => {
    const { comments, contract, ...records } = await fetchContract(an, contractId);
    return { ...records, contract: { ...contract, revision: 0, updatedAt: '' } };
  };
  for (const state of contracts) {
    const before = await substance(state.contract.id);
    const admitted = await admittedTo(viewer, state);
    expect(admitted).toEqual(
      expect.arrayContaining(['getContract', 'listHistory', 'downloadFilePart']),
    );
    expect(admitted.filter(isWrite)).toEqual([
      'comment',
      'resolveComment',
      'shareKeys',
      'uploadFilePart',
    ]);
    expect(await substance(state.contract.id)).toEqual(before);
  }
});
