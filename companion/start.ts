import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { createApp } from './app';
import { Desk, type DeskOptions } from './desk';
import { ownPageOnly } from './own-page-only';

interface Companion {
  /** It holds a secret, which keeps out the other users and programs of this computer. */
  url: string;
  stop(): void;
}

export async function startCompanion(options: DeskOptions): Promise<Companion> {
  const socket = createServer().listen(0, '127.0.0.1');
  await once(socket, 'listening');
  const { address, port } = socket.address() as AddressInfo;
  const host = `${address}:${port}`;
  const secret = randomBytes(16).toString('hex');
  const app = new Hono().use(ownPageOnly(host)).route(`/${secret}`, createApp(new Desk(options)));
  socket.on('request', getRequestListener(app.fetch));
  return { url: `http://${host}/${secret}/sign`, stop: () => socket.close().closeAllConnections() };
}
