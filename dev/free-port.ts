import { once } from 'node:events';
import { listen } from '@giaplai/server/http/listen';

/** The preferred port, or any free one if that is taken. */
export async function freePort(preferred: number): Promise<number> {
  const { socket, port } = await listen('127.0.0.1', preferred).catch(() => listen('127.0.0.1', 0));
  await once(socket.close(), 'close');
  return port;
}
