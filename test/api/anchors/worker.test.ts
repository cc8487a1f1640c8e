import { verifyContract } from '@giaplai/client/verification/verify-contract';
import { commandEndpoints, contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { latestAttempt } from '@giaplai/server/anchors/attempts';
import { ChainFault } from '@giaplai/server/anchors/chain';
import { sendBatch } from '@giaplai/server/anchors/send-batch';
import { anchorStatus } from '@giaplai/server/anchors/status-command';
import { advanceAnchors } from '@giaplai/server/anchors/worker';
import { DAY, HOUR, MINUTE } from '@giaplai/server/clock';
import { describe, expect, test } from 'vitest';
import { stage } from './stage';

const ether = `0x${(10n ** 18n).toString(16)}`;

/** Confirmed in a way that a device accepts, with this many transactions paid for in all. */
async function expectConfirmed(day, state, transactions = 1) {
  const latest = await day.reload(state);
  expect(latest.anchors[0].status).toBe('confirmed');
  expect((await verifyContract(day.signers[1], latest)).chain).toEqual({
    verdict: 'valid',
    findings: [],
  });
  expect(await day.chain.nextNonce()).toBe(transactions);
  return latest.anchors[0];
}

test('an anchor goes out at once, and is confirmed only after the set number of blocks', async () => {
  const day = await stage();
  const state = await day.conclude();
  const [txId] = await day.waitingTransactions();
  await day.mine(2);
  expect(await day.anchorOf(state)).toMatchObject({ status: 'pending', txId: null });
  await day.mine(1);
  expect(await expectConfirmed(day, state)).toMatchObject({
    txId,
    inclusion: { chainId: 31337, blockNumber: 1, treeSize: 1 },
  });
});

test('an anchor that comes just after a confirmation goes out at once too', async () => {
  const day = await stage();
  await day.conclude();
  await day.mine();
  await day.conclude();
  expect(await day.waitingTransactions()).toHaveLength(1);
});

test('anchors that fall due meanwhile share the next root, however many servers work on them', async () => {
  const day = await stage();
  const servers = [day.server, await day.server.startAnother()];
  const race = () =>
    Promise.all([...servers, ...servers].map(({ services }) => advanceAnchors(services)));
  await day.conclude();
  const later = await Promise.all([day.conclude(), day.conclude(), day.conclude()]);
  for (let batch = 0; batch < 2; batch++) {
    expect(await day.waitingTransactions()).toHaveLength(1);
    await day.rpc('anvil_mine', 3);
    await race();
    await day.server.runDueJobs();
  }
  for (const state of later) {
    expect((await expectConfirmed(day, state, 2)).inclusion.treeSize).toBe(3);
    const history = await day.signers[0].api.call(contractEndpoints.history, {
      contractId: state.contract.id,
      kind: 'anchor_confirmed',
    });
    expect(history.items).toHaveLength(1);
  }
});

test('two servers that both believe they have the turn still send one transaction', async () => {
  const day = await stage();
  await day.stopNode();
  const state = await day.conclude();
  await day.startNode();
  await Promise.allSettled([1, 2, 3].map(() => sendBatch(day.server.services)));
  expect(await day.server.db.selectFrom('anchorTransactions').selectAll().execute()).toHaveLength(
    1,
  );
  await day.rpc('anvil_mine', 3);
  await day.server.advance(MINUTE);
  await expectConfirmed(day, state);
});

describe('bad days', () => {
  test('a node that is down is tried again after 1, 5 and 30 minutes, then every 30', async () => {
    const day = await stage();
    await day.stopNode();
    const state = await day.conclude();
    const attemptsBy = {};
    let minute = 0;
    for (const next of [0, 1, 5, 6, 35, 36, 65, 66]) {
      await day.server.advance((next - minute) * MINUTE);
      attemptsBy[(minute = next)] = (await latestAttempt(day.server.db)).number;
    }
    expect(attemptsBy).toEqual({ 0: 1, 1: 2, 5: 2, 6: 3, 35: 3, 36: 4, 65: 4, 66: 5 });

    await day.startNode();
    await day.server.advance(30 * MINUTE);
    await day.mine();
    await expectConfirmed(day, state);
  });

  test('a new anchor does not sit out an older one’s wait, and takes it along', async () => {
    const day = await stage();
    await day.stopNode();
    const older = await day.conclude();
    for (const minutes of [1, 5]) await day.server.advance(minutes * MINUTE);
    await day.startNode();
    await day.conclude();
    await day.mine();
    expect((await expectConfirmed(day, older)).inclusion.treeSize).toBe(2);
  });

  test('without funds the operator is told why, and it goes out once there are some', async () => {
    const day = await stage();
    const { sender } = day.chain.network;
    await day.rpc('anvil_setBalance', sender, '0x0');
    const state = await day.conclude();
    expect(await anchorStatus.run(day.server.services, {})).toMatch(
      new RegExp(`${sender}.*pending: 1.*insufficient funds`, 'is'),
    );
    expect(day.server.logs.join()).toMatch(/insufficient funds/i);
    await day.rpc('anvil_setBalance', sender, ether);
    await day.server.advance(MINUTE);
    await day.mine();
    await expectConfirmed(day, state);
  });

  test('a dropped transaction is sent again as it was', async () => {
    const day = await stage();
    const state = await day.conclude();
    const [txId] = await day.waitingTransactions();
    await day.rpc('anvil_dropTransaction', txId);
    expect(await day.waitingTransactions()).toEqual([]);
    await day.server.advance(MINUTE);
    await day.mine();
    expect((await expectConfirmed(day, state)).txId).toBe(txId);
  });

  async function stuckThenOutbid() {
    const day = await stage();
    const state = await day.conclude();
    const [cheap] = await day.server.db.selectFrom('anchorTransactions').selectAll().execute();
    await day.rpc('anvil_setNextBlockBaseFeePerGas', `0x${(100e9).toString(16)}`);
    await day.mine();
    // Anvil evicts what pays too little, where other nodes keep it waiting: put it back.
    await day.rpc('anvil_setNextBlockBaseFeePerGas', '0x1');
    await day.chain.send(cheap);
    await day.server.advance(MINUTE);
    const waiting = await day.waitingTransactions();
    expect(waiting).toEqual([expect.not.stringContaining(cheap.txId)]);
    return { day, state, cheap, dearer: waiting[0] };
  }

  test('a stuck transaction is replaced by one with a higher fee', async () => {
    const { day, state, dearer } = await stuckThenOutbid();
    await day.mine();
    expect((await expectConfirmed(day, state)).txId).toBe(dearer);
  });

  test('a replaced transaction that is mined after all is the one recorded', async () => {
    const { day, state, cheap, dearer } = await stuckThenOutbid();
    await day.rpc('anvil_dropTransaction', dearer);
    await day.chain.send(cheap);
    await day.mine();
    expect((await expectConfirmed(day, state)).txId).toBe(cheap.txId);
  });

  test('when another transaction from the same key takes its nonce, it gets the next', async () => {
    const day = await stage();
    const state = await day.conclude();
    await day.rpc('anvil_dropAllTransactions');
    await day.chain.send(await day.chain.sign('00', 0));
    await day.mine();
    expect((await day.anchorOf(state)).status).toBe('pending');
    await day.server.advance(MINUTE);
    await day.mine();
    await expectConfirmed(day, state, 2);
  });

  test('after a reorganisation, the anchor names the block that lasted', async () => {
    const day = await stage();
    const state = await day.conclude();
    await day.mine(2);
    await day.rpc('anvil_reorg', 2, []);
    await day.mine();
    expect((await day.anchorOf(state)).status).toBe('pending');
    await day.server.advance(MINUTE);
    await day.mine();
    expect((await expectConfirmed(day, state)).inclusion.blockNumber).toBe(6);
  });

  test.each(['before', 'after'])('a server that dies just %s sending pays once', async (moment) => {
    const day = await stage();
    const { db, pool } = day.server.services;
    const { send } = day.chain;
    let wasRecorded;
    day.chain.send = async (transaction) => {
      wasRecorded = await db.selectFrom('anchorTransactions').select('txId').executeTakeFirst();
      if (moment === 'after') await send(transaction);
      throw new ChainFault('The server stops here.');
    };
    const state = await day.conclude();
    // A dead process would have written neither its attempt nor its next turn.
    await pool.query(`delete from anchor_attempt;
      select graphile_worker.remove_job(key) from graphile_worker.jobs where task_identifier = 'advance-anchors'`);
    await day.restartServer({ chain: day.connect() });
    await day.server.advance(MINUTE);
    await day.mine();
    expect((await expectConfirmed(day, state)).txId).toBe(wasRecorded.txId);
  });

  test('a batch that was waiting goes out from the new key when the key is replaced', async () => {
    const day = await stage();
    await day.rpc('anvil_setBalance', day.chain.network.sender, '0x0');
    const state = await day.conclude();
    Object.assign(day.chain, day.connect({ privateKey: `0x${'11'.repeat(32)}` }));
    await day.rpc('anvil_setBalance', day.chain.network.sender, ether);
    await day.server.advance(MINUTE);
    await day.mine();
    await expectConfirmed(day, state);
  });

  test('a contract that cannot be written holds up no other, and costs no second transaction', async () => {
    const day = await stage();
    const { pool } = day.server.services;
    const [jammed, other] = [await day.conclude(), await day.conclude()];
    await pool.query(
      `alter table anchors add constraint jam check (status = 'pending' or contract_id <> '${jammed.contract.id}')`,
    );
    await day.mine();
    await day.mine();
    await expectConfirmed(day, other, 2);
    expect((await day.anchorOf(jammed)).status).toBe('pending');
    await pool.query('alter table anchors drop constraint jam');
    await day.server.advance(MINUTE);
    await expectConfirmed(day, jammed, 2);
  });

  test('a failed anchor whose transaction is mined late is confirmed without a retry', async () => {
    const day = await stage();
    const state = await day.conclude();
    await day.server.advance(DAY);
    expect((await day.anchorOf(state)).status).toBe('failed');
    await day.rpc('anvil_mine', 3);
    await day.server.advance(MINUTE);
    await expectConfirmed(day, state);
  });
});

test('Field report: Everyone has signed and it stays pending', async () => {
  const day = await stage();
  const {
    server,
    signers: [owner, other],
  } = day;
  await day.stopNode();
  const state = await day.conclude();
  expect(state).toMatchObject({
    contract: { status: 'in_force' },
    anchors: [{ status: 'pending' }],
  });
  await day.restartServer();
  const attempts = () => server.logs.filter((line) => line.includes('could not be sent')).length;
  const alertsTo = ({ user }) =>
    server.inbox.to(user.email).filter(({ text }) => /within\s+24\s+hours/.test(text));

  await server.advance(23 * HOUR);
  expect(attempts()).toBe(2);
  expect((await day.anchorOf(state)).status).toBe('pending');
  await server.advance(HOUR);
  expect(await day.reload(state)).toMatchObject({
    contract: { status: 'in_force' },
    anchors: [{ status: 'failed' }],
  });
  const attemptsWhenFailed = attempts();
  await server.advance(DAY);
  expect(attempts()).toBe(attemptsWhenFailed);
  expect([alertsTo(owner).length, alertsTo(other).length]).toEqual([1, 0]);

  await day.startNode();
  const retried = await owner.api.call(commandEndpoints.retryAnchor, {
    contractId: state.contract.id,
    anchorId: state.anchors[0].id,
  });
  expect(retried.anchors[0].status).toBe('pending');
  await server.runDueJobs();
  await day.mine();
  await expectConfirmed(day, state);
});
