import { randomInt } from 'node:crypto';
import { apiPrefix } from '@giaplai/core/api/endpoint';
import { freePort } from '../../dev/free-port';

/** Below the ports of outgoing connections, so that none takes it while its server is starting. */
export const steadyPort = (): Promise<number> => freePort(randomInt(10_000, 32_000));

export interface RawAnswer {
  status: number;
  headers: Headers;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
}

/** A call as other software would make it, without the project's client. */
export async function callRaw(
  { url }: { url: string },
  method: string,
  path: string,
  body?: object | string,
  headers: Record<string, string> = {},
): Promise<RawAnswer> {
  const response = await fetch(url + apiPrefix + path, {
    method,
    headers,
    body: typeof body === 'object' ? JSON.stringify(body) : body,
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}
