import { fork } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@giaplai/server/clock';
import { listen } from '@giaplai/server/http/listen';
import pMap from 'p-map';
import type { Cluster } from '../../support/cluster';

const PROCESSES = 2;
/** Fewer than any contract takes, so that the last fault too comes while clients are at work. */
const WRITES_A_CONTRACT = 13;

function forkClients(onWrite: () => void) {
  const child = fork(new URL('clients-process.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  let awaited;
  child.on('message', ({ result }) => (result ? awaited.resolve(result) : onWrite()));
  child.on('exit', () => awaited.reject(new Error('A process of clients ended.')));
  const nextResult = () => new Promise((resolve, reject) => (awaited = { resolve, reject }));
  const ready = nextResult();
  return {
    ask: (order: object) => ready.then(() => (child.send(order), nextResult())),
    stop: () => child.kill(),
  };
}

/**
 * Waits for the anchors and the mail. Only waiting is cut short: the back-off of what failed, and the
 * ten minutes for which a killed server's jobs stay locked. Nothing is repaired.
 */
async function settle({ pool }: Cluster, patienceMs: number) {
  for (const deadline = Date.now() + patienceMs; Date.now() < deadline; await sleep(2000)) {
    const { rowCount } = await pool.query(`
      select from anchors where status = 'pending'
      union all select from notices where mail_status in ('queued', 'failed') limit 1`);
    if (!rowCount) return;
    await pool.query(
      `update anchor_attempt set made_at = made_at - interval '30 minutes' where fault is not null`,
    );
    await pool.query(`
      select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs
      where run_at > now() and (last_error is not null or task_identifier = 'advance-anchors')`);
    await pool.query(`
      update graphile_worker._private_jobs set locked_at = locked_at - interval '10 minutes'
      where locked_at < now() - interval '20 seconds'`);
  }
}

const merged = (parts) =>
  Object.fromEntries(Object.keys(parts[0]).map((key) => [key, parts.flatMap((part) => part[key])]));

/** Drives the contracts through the faults, lets the servers catch up, and has the clients audit them. */
export async function runStorm(
  cluster: Cluster,
  faults: object,
  size: { contracts: number; clients: number },
) {
  let writes = 0;
  const children = Array.from({ length: PROCESSES }, () => forkClients(() => writes++));
  const codes = await listen('127.0.0.1', 0);
  codes.socket.on('request', ({ url }, response) =>
    response.end(cluster.codeMailedTo(url!.slice(1))),
  );

  /** By progress and not by the clock, so that a fast machine and a slow one meet them all. */
  async function inflict(fault: () => Promise<void>, place: number, { length: kinds }: unknown[]) {
    const rounds = Math.ceil(size.contracts / 250);
    for (let round = 0; round < rounds; round++) {
      const due =
        ((round * kinds + place + 0.5) / (rounds * kinds)) * size.contracts * WRITES_A_CONTRACT;
      while (writes < due) await sleep(20);
      if (writes < Infinity) await fault();
    }
  }

  try {
    const signUp = () => cluster.signUp().then(({ user, token, seed }) => ({ user, token, seed }));
    const share = <Item>(items: Item[], index: number, shares: number) =>
      items.filter((_, at) => at % shares === index);
    const clients = await pMap(
      Array(size.clients).keys(),
      async (index) => ({
        sessions: [await signUp(), await signUp()],
        numbers: share([...Array(size.contracts).keys()], index, size.clients),
      }),
      { concurrency: 4 },
    );
    const addresses = { urls: cluster.urls, codesUrl: `http://127.0.0.1:${codes.port}` };
    const driving = children.map((child, index) =>
      child.ask({ ...addresses, clients: share(clients, index, PROCESSES) }),
    );
    const [driven] = await Promise.all([
      Promise.all(driving).finally(() => (writes = Infinity)),
      ...Object.values(faults).map(inflict),
    ]);

    await settle(cluster, 3 * MINUTE + size.contracts * SECOND);
    const chain = {
      rpc: cluster.node.url,
      sender: await cluster.node.rpc('eth_accounts'),
      confirmations: 2,
    };
    return {
      ...merged(driven),
      ...merged(await Promise.all(children.map((child) => child.ask(chain)))),
    };
  } finally {
    children.forEach((child) => child.stop());
    codes.socket.close();
  }
}
