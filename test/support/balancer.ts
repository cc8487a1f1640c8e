import type { Api } from '@giaplai/client/api/api';
import { createHttpApi } from '@giaplai/client/api/http-api';
import type { Device } from '@giaplai/client/device';
import { signingEndpoints } from '@giaplai/core/signing/endpoints';
import { nodePrimitives } from '../../dev/node-primitives';

export const apiAt = (baseUrl: string): Api =>
  createHttpApi({ baseUrl, crypto: nodePrimitives, transport: { proxy: false } });

/** Decides which server gets a call, and whether to send it again. It keeps its idempotency key. */
export type Dispatch = (
  sendTo: (server: number) => Promise<unknown>,
  method: string,
) => Promise<unknown>;

export function balanced(servers: Api[], dispatch: Dispatch): Api {
  return {
    withToken: (token) =>
      balanced(
        servers.map((api) => api.withToken(token)),
        dispatch,
      ),
    call(endpoint, input, options) {
      const keyed = { idempotencyKey: crypto.randomUUID(), ...options };
      return dispatch(
        (server) => servers[server]!.call(endpoint, input, keyed),
        endpoint.method,
      ) as never;
    },
  };
}

/** The sample steps type a fixed signing code. A production server wants the one that it mailed. */
export function withMailedCodes<D extends Device>(
  device: D,
  codeMailedTo: (email: string) => unknown,
): D {
  const { api, user } = device;
  const call: Api['call'] = async (endpoint, input, options) =>
    endpoint.name === signingEndpoints.signElectronically.name
      ? api.call(endpoint, { ...input, code: await codeMailedTo(user.email) }, options)
      : api.call(endpoint, input, options);
  return { ...device, api: { ...api, call } };
}
