import http from 'node:http';
import https from 'node:https';
import { isIP, type LookupFunction } from 'node:net';
import { isRefusal } from '@giaplai/core/errors/refusal';
import type { WebhookDelivery } from '@giaplai/core/webhooks/endpoints';
import { permittedAddresses } from './addresses';
import type { WebhookReach } from './reach';

export type Outcome = Pick<WebhookDelivery, 'responseStatus' | 'failure'>;

interface Message {
  headers: Record<string, string>;
  body: string;
}

/** The socket gets the very addresses that were checked, so a second DNS answer cannot swap them. */
function only(addresses: string[]): LookupFunction {
  const [first = ''] = addresses;
  return (_host, { all }, answer) =>
    all
      ? answer(
          null,
          addresses.map((address) => ({ address, family: isIP(address) })),
        )
      : answer(null, first, isIP(first));
}

/** Follows no redirect, uses no proxy, and reads nothing of the answer but its status. */
export async function post(
  reach: WebhookReach,
  url: URL,
  { headers, body }: Message,
): Promise<Outcome> {
  const signal = AbortSignal.timeout(reach.timeoutMs);
  try {
    const lookup = only(await permittedAddresses(reach, url));
    const { request } = url.protocol === 'https:' ? https : http;
    const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
      request(url, { method: 'POST', headers, lookup, signal, agent: false }, resolve)
        .on('error', reject)
        .on('close', reject)
        .end(body);
    });
    response.destroy();
    return { responseStatus: response.statusCode ?? null, failure: null };
  } catch (error) {
    const isRefused = isRefusal(error, 'webhook_address_refused', 'webhook_url_invalid');
    return {
      responseStatus: null,
      failure: isRefused ? 'address_refused' : signal.aborted ? 'timed_out' : 'unreachable',
    };
  }
}
