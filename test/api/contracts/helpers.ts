import type { Device } from '@giaplai/client/device';
import type { InputOf } from '@giaplai/core/api/endpoint';
import { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import type { HappeningKind } from '@giaplai/core/contracts/happenings';
import { isRefusal, Refusal } from '@giaplai/core/errors/refusal';
import { noticeEndpoints } from '@giaplai/core/notices/endpoints';

/** `ok`, or the code of the refusal. */
export function outcomeOf(attempt: Promise<unknown>): Promise<string> {
  return attempt.then(
    () => 'ok',
    (error) => (isRefusal(error) ? error.code : Promise.reject(error)),
  );
}

export async function listOf({ api }: Device, filter: InputOf<typeof contractEndpoints.list> = {}) {
  return (await api.call(contractEndpoints.list, { limit: 200, ...filter })).items;
}

export async function listedIds(device: Device, filter?: InputOf<typeof contractEndpoints.list>) {
  return (await listOf(device, filter)).map(({ id }) => id);
}

/** Oldest first. */
export async function historyOf({ api }: Device, contractId: string, kind?: HappeningKind) {
  const { items } = await api.call(contractEndpoints.history, { contractId, kind, limit: 200 });
  return items.reverse();
}

/** Oldest first. */
export async function noticesOf({ api }: Device, contractId: string, kind?: HappeningKind) {
  const { items } = await api.call(noticeEndpoints.list, { limit: 200 });
  return items
    .filter((notice) => notice.contractId === contractId && notice.kind === (kind ?? notice.kind))
    .reverse();
}

export function textFile(text: string, name = 'ghi-chu.txt') {
  return { name, mediaType: 'text/plain', bytes: new TextEncoder().encode(text) };
}

/** The same device, with its calls to one endpoint passing through `around`. */
export function intercepting<D extends Device>(
  device: D,
  name: string,
  around: (send: (change?: object) => Promise<unknown>, input: never) => Promise<unknown>,
): D {
  const { api } = device;
  const call: typeof api.call = (endpoint, input, options) =>
    endpoint.name === name
      ? (around(
          (change) => api.call(endpoint, { ...input, ...change }, options),
          input as never,
        ) as never)
      : api.call(endpoint, input, options);
  return { ...device, api: { ...api, call } };
}

/** The server carries the call out, and its answer never arrives. */
export function losingReplies<D extends Device>(device: D, name: string): D {
  return intercepting(device, name, async (send) => {
    await send();
    throw new Refusal('timed_out');
  });
}
