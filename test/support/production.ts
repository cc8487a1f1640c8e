import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { startLocalChain } from '../../dev/chain/local-chain';
import { startInbox } from '../../dev/mail/inbox';
import { nodePrimitives as crypto } from '../../dev/node-primitives';
import { projectRoot } from '../../scripts/expo';
import { apiAt } from './balancer';
import { createTestDatabase } from './database';
import { steadyPort } from './network';
import { buildRelease, localSettings } from './server-process';

/** The built server with the exported web app. */
export async function startProduction() {
  const [release, database, inbox, node, port] = await Promise.all([
    buildRelease(),
    createTestDatabase({ empty: true }),
    startInbox(),
    startLocalChain({ blockMs: 500 }),
    steadyPort(),
  ]);
  await cp(join(projectRoot, 'dist/web'), join(release.folder, 'web'), { recursive: true });
  const url = `http://127.0.0.1:${port}`;
  const settings = {
    ...localSettings({ publicUrl: url, mailPort: inbox.port, chainUrl: node.url }),
    DATABASE_URL: database.url,
    PORT: String(port),
    FILES_DIR: join(release.folder, 'files'),
  };
  const server = await release.start(settings);

  return {
    url,
    inbox,
    crypto,
    api: apiAt(url),
    admin: (...args: string[]) => release.admin(settings, ...args),
    async stop() {
      await server.end();
      await Promise.all([database.drop(), inbox.stop(), node.stop(), release.remove()]);
    },
  };
}
