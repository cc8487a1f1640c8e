import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createHttpApi } from '@giaplai/client/api/http-api';
import { startLocalChain } from '../../dev/chain/local-chain';
import { localNetwork } from '../../dev/chain/local-network';
import { projectRoot } from '../../dev/expo';
import { freePort } from '../../dev/free-port';
import { startInbox } from '../../dev/mail/inbox';
import { nodePrimitives as crypto } from '../../dev/node-primitives';
import { buildServer } from '../../scripts/build/server';
import { createTestDatabase } from './database';

/** The built server and web app in a process of their own, which is given nothing but settings. */
export async function startProduction() {
  const dist = await mkdtemp(join(projectRoot, 'dist/test-'));
  const [database, inbox, node, port] = await Promise.all([
    createTestDatabase({ empty: true }),
    startInbox(),
    startLocalChain({ blockMs: 500 }),
    freePort(0),
    buildServer(join(dist, 'server')),
    cp(join(projectRoot, 'dist/web'), join(dist, 'web'), { recursive: true }),
  ]);
  const url = `http://127.0.0.1:${port}`;
  const env = {
    DATABASE_URL: database.url,
    PUBLIC_URL: url,
    PORT: String(port),
    SERVER_SECRET: randomBytes(32).toString('base64'),
    FILES_DIR: join(dist, 'files'),
    SMTP_URL: `smtp+plain://127.0.0.1:${inbox.port}`,
    MAIL_FROM: 'no-reply@example.test',
    CHAIN_NAME: localNetwork.name,
    CHAIN_ID: String(localNetwork.chainId),
    CHAIN_RPC_URL: node.url,
    CHAIN_PRIVATE_KEY: localNetwork.privateKey,
    CHAIN_CONFIRMATIONS: String(localNetwork.confirmations),
  };
  const child = spawn(process.execPath, [join(dist, 'server/main.js')], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'exit');
  await new Promise((resolve, reject) => {
    child.stdout.on('data', (line) => String(line).includes('listening') && resolve(null));
    ended.then(() => reject(new Error('The built server did not start.')));
  });

  return {
    url,
    inbox,
    crypto,
    api: createHttpApi({ baseUrl: url, crypto, transport: { proxy: false } }),
    admin: (...args: string[]) =>
      promisify(execFile)(process.execPath, [join(dist, 'server/admin/main.js'), ...args], { env }),
    async stop() {
      child.kill();
      await ended;
      await Promise.all([
        database.drop(),
        inbox.stop(),
        node.stop(),
        rm(dist, { recursive: true }),
      ]);
    },
  };
}
