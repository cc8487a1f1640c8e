import type { Server } from 'node:http';
import type { Visitor } from '@giaplai/client/accounts/session';
import { createHttpApi } from '@giaplai/client/api/http-api';
import { systemClock } from '@giaplai/server/clock';
import { createServer, type ServerOptions } from '@giaplai/server/create-server';
import { connectDatabase, type Database } from '@giaplai/server/database/connect';
import { listen } from '@giaplai/server/http/listen';
import { createLog } from '@giaplai/server/log';
import type { Services } from '@giaplai/server/services';
import type { Inbox } from './mail/inbox';
import { nodePrimitives } from './node-primitives';
import { standIns } from './stand-ins';

export interface DevServerOptions extends ServerOptions {
  databaseUrl: string;
  dataDir: string;
  inbox: Inbox;
  host?: string;
  /** A free one, when left out. */
  port?: number;
  /** Handed in over the usual stand-ins. */
  services?: Partial<Services>;
}

/** It is also a `Visitor`, so the functions of client/accounts take it as it is. */
export interface DevServer extends Visitor {
  url: string;
  socket: Server;
  services: Services;
  db: Database;
  inbox: Inbox;
  stop(): Promise<void>;
}

/** The real server with stand-ins, as development, tests, benchmarks and screenshots all run it. */
export async function startServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, dataDir, inbox, host = '127.0.0.1' } = options;
  const { socket, port } = await listen(host, options.port ?? 0);
  const url = `http://127.0.0.1:${port}`;
  const { log = createLog('warn'), clock = systemClock, publicUrl = url } = options.services ?? {};
  const basics = { ...(await connectDatabase(databaseUrl, log)), log, clock, publicUrl };
  const services = { ...basics, ...standIns({ ...basics, dataDir, inbox }), ...options.services };
  const server = await createServer(services, options);
  socket.on('request', server.listener);

  async function stop(): Promise<void> {
    socket.close();
    await server.stop();
    socket.closeAllConnections();
    await services.pool.end();
  }
  let stopped: Promise<void> | undefined;

  return {
    url,
    socket,
    services,
    db: services.db,
    inbox,
    crypto: nodePrimitives,
    api: createHttpApi({ baseUrl: url, crypto: nodePrimitives, transport: { proxy: false } }),
    stop: () => (stopped ??= stop()),
  };
}
