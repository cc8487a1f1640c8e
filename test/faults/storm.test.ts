import { MINUTE, SECOND } from '@giaplai/server/clock';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { prepareCluster } from '../support/cluster';
import { rigFaults } from './storm/faults';
import { runStorm } from './storm/run-storm';

const { FAULT_CONTRACTS: contracts } = z
  .object({ FAULT_CONTRACTS: z.coerce.number().int().min(20).default(1000) })
  .parse(process.env);
const clients = Math.min(50, Math.ceil(contracts / 4));

const cluster = await prepareCluster();
const rig = await rigFaults(cluster);
afterAll(() => cluster.stop().finally(rig.stop));
const rowsOf = async (query: string) => (await cluster.pool.query(query)).rows;

let outcome;
beforeAll(
  async () => {
    await cluster.startBoth();
    outcome = await runStorm(cluster, rig.faults, { contracts, clients });
  },
  10 * MINUTE + contracts * 3 * SECOND,
);

test(`${clients} clients take ${contracts} contracts to the end through the faults`, () => {
  const retries = {};
  for (const cause of outcome.setbacks) retries[cause] = (retries[cause] ?? 0) + 1;
  console.log('Requests sent again, by cause:', retries);

  expect(outcome.unfinished).toEqual([]);
  expect(outcome.audited).toHaveLength(contracts);
  expect(Object.keys(retries)).toEqual(
    expect.arrayContaining(['reply_dropped', 'unreachable', 'server_error']),
  );
});

test('no acknowledged write is lost', () => {
  expect(outcome.lost).toEqual([]);
});

test('no contract, record, history entry or notice is doubled', async () => {
  expect(outcome.doubled).toEqual([]);
  expect(await rowsOf('select count(*) from contracts')).toEqual([{ count: contracts }]);
  const repeated = (table: string, columns: string) =>
    rowsOf(`select ${columns} from ${table} group by ${columns} having count(*) > 1`);
  expect(await repeated('history', 'contract_id, kind, actor_id, detail::text')).toEqual([]);
  expect(
    await repeated('notices', 'contract_id, kind, actor_id, detail::text, recipient_email'),
  ).toEqual([]);
});

test('no contract is fully signed yet not in force', () => {
  expect(outcome.stuck).toEqual([]);
});

test('every anchor is confirmed', async () => {
  expect(await rowsOf('select distinct status from anchors')).toEqual([{ status: 'confirmed' }]);
});

test('every notice is mailed', async () => {
  const [{ count, ...first }, ...others] = await rowsOf(
    'select mail_status, count(*) from notices group by 1',
  );
  expect([first, ...others]).toEqual([{ mail_status: 'sent' }]);
  expect(cluster.inbox.mails.filter(({ code }) => !code).length).toBeGreaterThanOrEqual(count);
});

test('every evidence package verifies', () => {
  expect(outcome.unproven).toEqual([]);
});

test('neither server has died by itself, and both stop cleanly', async () => {
  expect(rig.deaths).toEqual([]);
  expect(await Promise.all(cluster.servers.map((server) => server.end()))).toEqual([0, 0]);
});
