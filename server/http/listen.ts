import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SetupError } from '../setup-error';

/** Port 0 takes a free one. */
export async function listen(
  host: string,
  port: number,
  settings = 'PORT or HOST',
): Promise<{ socket: Server; port: number }> {
  // Longer than proxies keep an idle connection, so that none is closed just as it is reused.
  const socket = createServer({ keepAliveTimeout: 125_000, requestTimeout: 120_000 });
  await once(socket.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot listen on ${host}:${port} (${error.code}). Set another ${settings}.`,
    );
  });
  return { socket, port: (socket.address() as AddressInfo).port };
}
