import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { listen } from '@giaplai/server/http/listen';

/** Passes connections on to a local port, except while it is down. */
export async function startRelay(
  target: number,
  ...onTheWay: ((sent: AsyncIterable<Buffer>) => AsyncIterable<Buffer>)[]
) {
  const open = new Set<Socket>();
  let isDown = false;
  const server = createServer({ noDelay: true }, (socket) => {
    if (isDown) return void socket.resetAndDestroy();
    open.add(socket);
    const onward = connect({ host: '127.0.0.1', port: target, noDelay: true });
    pipeline(socket, ...onTheWay, onward, socket, () => open.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    setDown(down: boolean) {
      isDown = down;
      if (down) open.forEach((socket) => socket.destroy());
    },
    stop: () => server.close(),
  };
}

/** As much of S3 as the server uses, in memory, so that it can go down or fill up at will. */
export async function startBucket() {
  const { socket, port } = await listen('127.0.0.1', 0);
  const blobs = new Map<string, Buffer>();
  const bucket = {
    url: `http://127.0.0.1:${port}/bucket`,
    isDown: false,
    isFull: false,
    stop: () => socket.close(),
  };

  socket.on('request', async (request, response) => {
    const { method, url: key = '' } = request;
    const body = await buffer(request).catch(() => null);
    if (!body || bucket.isDown) return request.socket.destroy();
    if (method === 'PUT' && bucket.isFull) return response.writeHead(507).end();
    if (method === 'GET') return response.writeHead(blobs.has(key) ? 200 : 404).end(blobs.get(key));
    if (method === 'PUT') blobs.set(key, body);
    else blobs.delete(key);
    response.end();
  });
  return bucket;
}
