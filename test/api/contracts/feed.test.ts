import { postComment } from '@giaplai/client/contracts/comments';
import type { Device } from '@giaplai/client/device';
import { commandEndpoints, contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { partyOf } from '@giaplai/core/contracts/lookups';
import { feedEndpoints } from '@giaplai/core/feed/endpoints';
import { announceAccountChange } from '@giaplai/server/contracts/account-changes';
import { applyCommand } from '@giaplai/server/contracts/apply-command';
import { bellOf } from '@giaplai/server/feed/listener';
import { expect, test } from 'vitest';
import { deviceFor, type TestPerson } from '../../../dev/people';
import { draftContract, sendContract } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';

const server = await serverForTests();
const otherServer = await server.startAnother();
const [an, binh] = [await server.signUp(), await server.signUp()];

/** Each call gives what has changed since the one before. */
async function follow({ api }: Device) {
  let { cursor } = await api.call(feedEndpoints.changes, {});
  return async (options = {}) => {
    const changes = await api.call(feedEndpoints.changes, { cursor, waitSeconds: 0, ...options });
    ({ cursor } = changes);
    return changes;
  };
}

async function waitOnOtherServer(person: TestPerson) {
  const next = await follow(deviceFor(otherServer, person));
  const answer = next({ waitSeconds: 10 });
  const waiting = () => bellOf(otherServer.services).listenerCount(person.user.id);
  await expect.poll(waiting, { timeout: 5000 }).toBe(1);
  return { answer };
}

test('it tells each reader of a change once, and a stranger nothing', async () => {
  const [own, theirs, strangers] = await Promise.all([an, binh, await server.signUp()].map(follow));
  const { contract } = await sendContract([an, binh]);
  const contracts = [{ id: contract.id, revision: contract.revision, lost: false }];
  expect(await own()).toMatchObject({ contracts, notices: false, account: false });
  expect(await theirs()).toMatchObject({ contracts, notices: true });
  expect(await theirs({ waitSeconds: 1 })).toMatchObject({ contracts: [], notices: false });
  expect(await strangers()).toMatchObject({ contracts: [], notices: false });
});

test('a deleted draft and a lost seat are reported as lost', async () => {
  const viewer = await server.signUp();
  const draft = await draftContract([viewer]);
  const sent = await sendContract([an, binh], { viewers: [viewer] });
  const next = await follow(viewer);
  await viewer.api.call(contractEndpoints.deleteDraft, { contractId: draft.contract.id });
  expect((await next()).contracts).toMatchObject([{ id: draft.contract.id, lost: true }]);
  const partyId = partyOf(sent, viewer.user.id)!.id;
  await an.api.call(commandEndpoints.removeViewer, { contractId: sent.contract.id, partyId });
  expect((await next()).contracts).toMatchObject([{ id: sent.contract.id, lost: true }]);
});

test('a change of account wakes its own devices and the other parties', async () => {
  const person = await server.signUp();
  const { contract } = await sendContract([an, person]);
  const [own, theirs] = await Promise.all([person, an].map(follow));
  await announceAccountChange(server.db, person.user.id);
  await server.runDueJobs();
  expect((await own()).account).toBe(true);
  expect(await theirs()).toMatchObject({
    account: false,
    contracts: [{ id: contract.id, revision: contract.revision + 1 }],
  });
});

test('a transaction that began first and commits last is not skipped', async () => {
  const [slow, quick] = [await sendContract([an, binh]), await sendContract([an, binh])];
  const next = await follow(binh);
  await server.db.transaction().execute(async (trx) => {
    const order = {
      contractId: slow.contract.id,
      command: { type: 'withdraw' },
      actor: an.user,
    } as const;
    await applyCommand(server.services, order, trx);
    await an.api.call(commandEndpoints.withdraw, { contractId: quick.contract.id });
    expect((await next()).contracts).toMatchObject([{ id: quick.contract.id }]);
  });
  expect((await next()).contracts).toMatchObject([{ id: slow.contract.id }]);
});

test('two devices reading in small pages during a burst both end with every last revision', async () => {
  const states = await Promise.all(Array.from({ length: 6 }, () => sendContract([an, binh])));
  const feeds = await Promise.all([binh, deviceFor(otherServer, binh)].map(follow));
  let isWriting = true;
  const readers = feeds.map(async (next) => {
    const seen: Record<string, number> = {};
    for (;;) {
      const isLastLook = !isWriting;
      const { contracts, notices } = await next({ limit: 2 });
      for (const { id, revision } of contracts) seen[id] = revision;
      if (isLastLook && contracts.length === 0 && !notices) return seen;
    }
  });
  const writers = [an, binh, deviceFor(otherServer, an), deviceFor(otherServer, binh)];
  await Promise.all(
    states.flatMap((state) =>
      writers.map((writer) =>
        postComment(writer, state, { versionId: state.versions[0].id, text: 'Ý kiến' }),
      ),
    ),
  ).finally(() => (isWriting = false));
  const latest = Object.fromEntries(
    states.map(({ contract }) => [contract.id, contract.revision + 4]),
  );
  expect(await Promise.all(readers)).toEqual([latest, latest]);
});

test('a cursor from before a restored backup starts again from the beginning', async () => {
  const person = await server.signUp();
  const { contract } = await draftContract([person]);
  const next = await follow(person);
  expect((await next({ cursor: '999999999' })).contracts).toMatchObject([{ id: contract.id }]);
});

test('a long poll on one server is woken by a write on another', async () => {
  const { answer } = await waitOnOtherServer(an);
  const { contract } = await draftContract([an]);
  expect((await answer).contracts).toMatchObject([{ id: contract.id }]);
});

test('it is woken too when the listening connection was cut meanwhile', async () => {
  const { answer } = await waitOnOtherServer(an);
  const cut = await server.services.pool.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'listen feed'`);
  expect(cut.rowCount).toBe(2);
  const { contract } = await draftContract([an]);
  expect((await answer).contracts).toMatchObject([{ id: contract.id }]);
});

test('a server that stops answers its long polls', async () => {
  const { answer } = await waitOnOtherServer(an);
  await otherServer.stop();
  expect((await answer).contracts).toEqual([]);
});
