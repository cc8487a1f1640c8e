import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** Listens on the loopback address. With a null status it never answers. */
export async function startReceiver(status: number | null = 204, headers = {}) {
  const socket = createServer(async (request, response) => {
    receiver.requests.push({
      headers: request.headers as Record<string, string>,
      body: await text(request),
    });
    if (receiver.status) response.writeHead(receiver.status, headers).end();
  });
  await once(socket.listen(0, '127.0.0.1'), 'listening');
  const { port } = socket.address() as AddressInfo;
  const receiver = {
    status,
    port,
    url: `http://127.0.0.1:${port}/hook`,
    requests: [] as { headers: Record<string, string>; body: string }[],
    stop: () => socket.close().closeAllConnections(),
  };
  return receiver;
}
