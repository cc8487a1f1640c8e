import { EventEmitter, once } from 'node:events';
import type { RequestListener } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { createHttpApi } from '@giaplai/client/api/http-api';
import { accountEndpoints } from '@giaplai/core/accounts/endpoints';
import { fileEndpoints } from '@giaplai/core/files/endpoints';
import { listen } from '@giaplai/server/http/listen';
import { expect, onTestFinished, test, vi } from 'vitest';
import { nodePrimitives } from '../../../dev/node-primitives';

const onePart = { contractId: 'a/b', fileId: 'c', part: 0 };

async function apiAnsweredBy(listener: RequestListener, transport: object = { timeout: 60_000 }) {
  const { socket, port } = await listen('127.0.0.1', 0);
  socket.on('request', listener);
  onTestFinished(() => socket.close().closeAllConnections());
  return createHttpApi({
    baseUrl: `http://127.0.0.1:${port}/`,
    crypto: nodePrimitives,
    language: () => 'vi',
    transport: { proxy: false, ...transport },
  });
}

test('a server that never answers is a timeout after 15 seconds, in the user’s language', async () => {
  const arrivals = new EventEmitter();
  const api = await apiAnsweredBy((_, response) => arrivals.emit('request', response), {});
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  async function answeredAfter(ms: number) {
    const answer = api.call(accountEndpoints.get, {});
    const [response] = await once(arrivals, 'request');
    vi.advanceTimersByTime(ms);
    response.end('{}');
    return answer;
  }

  expect(await answeredAfter(14_999)).toEqual({});
  await expect(answeredAfter(15_000)).rejects.toMatchObject({
    code: 'timed_out',
    message: expect.stringContaining('Máy chủ không phản hồi'),
  });
});

test.each([200, 401, 502])(
  'a page from a proxy or a Wi-Fi portal (%i) counts as no connection',
  async (status) => {
    const api = await apiAnsweredBy((_, response) => response.writeHead(status).end('<html>'));
    await expect(api.call(accountEndpoints.get, {})).rejects.toMatchObject({ code: 'unreachable' });
    await expect(api.call(fileEndpoints.downloadPart, onePart)).rejects.toMatchObject({
      code: 'unreachable',
    });
  },
);

test('a refusal keeps the server’s words, even with a code that this app does not know', async () => {
  const refusal = { code: 'from_a_newer_server', message: 'Chưa được.', details: {} };
  const api = await apiAnsweredBy((_, response) =>
    response.writeHead(422).end(JSON.stringify(refusal)),
  );
  await expect(api.call(fileEndpoints.downloadPart, onePart)).rejects.toThrow('Chưa được.');
});

test('an upload sends its own bytes and none of the buffer around them', async () => {
  const api = await apiAnsweredBy(async (request, response) => {
    const { url, headers } = request;
    response.end(JSON.stringify({ url, headers, bytes: [...(await buffer(request))] }));
  });
  const bytes = Uint8Array.of(1, 2, 3, 4).subarray(1, 3);

  expect(
    await api.withToken('t').call(fileEndpoints.uploadPart, { ...onePart, parts: 2 }, { bytes }),
  ).toMatchObject({
    url: '/api/v1/contracts/a%2Fb/files/c/parts/0?parts=2',
    headers: { authorization: 'Bearer t', 'accept-language': 'vi' },
    bytes: [2, 3],
  });
});
