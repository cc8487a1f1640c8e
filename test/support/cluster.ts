import { join } from 'node:path';
import { systemClock } from '@giaplai/server/clock';
import { connectDatabase } from '@giaplai/server/database/connect';
import { createLog } from '@giaplai/server/log';
import { startLocalChain } from '../../dev/chain/local-chain';
import { startInbox } from '../../dev/mail/inbox';
import { signUpPerson, type PersonSketch } from '../../dev/people';
import { apiAt, withMailedCodes } from './balancer';
import { createTestDatabase } from './database';
import { steadyPort } from './network';
import { quickScrypt } from './quick-scrypt';
import { buildRelease, localSettings, type ServerProcess } from './server-process';

/** Two production servers on one new database. Change `settings` as needed, then `start` them. */
export async function prepareCluster() {
  const [release, database, inbox, node, ...ports] = await Promise.all([
    buildRelease(),
    createTestDatabase({ empty: true }),
    startInbox(),
    startLocalChain({ blockMs: 500 }),
    steadyPort(),
    steadyPort(),
  ]);
  const { db, pool } = await connectDatabase(database.url, createLog('silent'));
  const urls = ports.map((port) => `http://127.0.0.1:${port}`);
  const publicUrl = urls[0]!;
  const settings: Record<string, string> = {
    ...localSettings({ publicUrl, mailPort: inbox.port, chainUrl: node.url }),
    DATABASE_URL: database.url,
    FILES_DIR: join(release.folder, 'files'),
    PGAPPNAME: 'giaplai server',
  };
  const servers: ServerProcess[] = [];
  const start = async (index: number) => {
    servers[index] = await release.start({ ...settings, PORT: String(ports[index]) });
  };
  const codeMailedTo = (email: string) =>
    inbox.mails.findLast(({ to, code }) => to === email && code)?.code;

  return {
    urls,
    settings,
    servers,
    pool,
    inbox,
    node,
    codeMailedTo,
    start,
    startBoth: () => Promise.all([0, 1].map(start)),
    admin: (...args: string[]) => release.admin(settings, ...args),
    async signUp(sketch?: PersonSketch, api = apiAt(publicUrl)) {
      const services = {
        db,
        clock: systemClock,
        secret: settings.SERVER_SECRET!,
        publicUrl,
      };
      const person = await signUpPerson({ api, crypto: quickScrypt, services }, sketch);
      return withMailedCodes(person, codeMailedTo);
    },
    async stop() {
      await Promise.all([pool.end(), ...servers.map((server) => server.end('SIGKILL'))]);
      await Promise.all([database.drop(), inbox.stop(), node.stop(), release.remove()]);
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof prepareCluster>>;
