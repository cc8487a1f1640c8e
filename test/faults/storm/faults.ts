import { setTimeout as sleep } from 'node:timers/promises';
import type { Cluster } from '../../support/cluster';
import { startBucket, startRelay } from './outages';

/** Switches something on for a while. */
const lasting = (ms: number, set: (isOn: boolean) => unknown) => async () => {
  await set(true);
  await sleep(ms);
  await set(false);
};

/** Puts itself between the servers and all that they use. Each fault resolves once it has healed. */
export async function rigFaults(cluster: Cluster) {
  const { inbox, node, pool, servers, settings } = cluster;
  const [mail, chain, bucket, [sender]] = await Promise.all([
    startRelay(inbox.port),
    startRelay(Number(new URL(node.url).port)),
    startBucket(),
    node.rpc<string[]>('eth_accounts'),
  ]);
  Object.assign(settings, {
    SMTP_URL: `smtp+plain://127.0.0.1:${mail.port}`,
    CHAIN_RPC_URL: `http://127.0.0.1:${chain.port}`,
    FILES_DIR: '',
    S3_URL: bucket.url,
    S3_ACCESS_KEY_ID: 'any',
    S3_SECRET_ACCESS_KEY: 'any',
  });

  /** The exit codes of servers that had ended before they were killed. */
  const deaths: number[] = [];
  const kill = (index: number) => async () => {
    const exitCode = await servers[index].end('SIGKILL');
    if (exitCode !== null) deaths.push(exitCode);
    await restart(index);
  };
  /** As a supervisor would: a server refuses to start while its store or its database is out. */
  const restart = (index: number, tries = 10): Promise<void> =>
    cluster
      .start(index)
      .catch((error) => (tries > 1 ? restart(index, tries - 1) : Promise.reject(error)));

  async function cutConnections() {
    for (let cuts = 0; cuts < 10; cuts++) {
      await pool.query(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and application_name = $1`,
        [settings.PGAPPNAME],
      );
      await sleep(300);
    }
  }

  return {
    faults: {
      'the store is down': lasting(2000, (isOn) => (bucket.isDown = isOn)),
      'the first server is killed': kill(0),
      'mail is down': lasting(2000, mail.setDown),
      'the chain is down': lasting(6000, chain.setDown),
      'connections are cut': cutConnections,
      'the store is full': lasting(2000, (isOn) => (bucket.isFull = isOn)),
      'mail is refused': lasting(2000, (isOn) => (inbox.refusing = isOn)),
      'the second server is killed': kill(1),
      'the funds run out': lasting(6000, (isOn) =>
        node.rpc('anvil_setBalance', sender, isOn ? '0x0' : `0x${'f'.repeat(18)}`),
      ),
    },
    deaths,
    stop: () => [mail, chain, bucket].forEach((part) => part.stop()),
  };
}
