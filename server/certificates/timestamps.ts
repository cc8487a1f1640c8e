import { randomBytes } from 'node:crypto';
import { clockSkewMs } from '@giaplai/core/certificates/revocation';
import {
  openTimestamp,
  timestampRequestFor,
  timestampTokenIn,
} from '@giaplai/core/certificates/timestamp';
import type { ValidationData } from '@giaplai/core/certificates/validation-data';
import { Refusal } from '@giaplai/core/errors/refusal';
import { SECOND } from '../clock';
import type { Services } from '../services';
import { groundsFor } from './examine';

export interface Stamp {
  token: Uint8Array;
  time: Date;
  proof: ValidationData;
}

async function askAuthority(
  services: Services,
  url: string,
  signature: Uint8Array,
): Promise<Stamp> {
  const nonce = randomBytes(8).readBigUInt64BE();
  const answer = await services.pki.fetch({
    url,
    post: { type: 'application/timestamp-query', body: timestampRequestFor(signature, nonce) },
    maxBytes: 64 * 1024,
    timeoutMs: 8 * SECOND,
  });
  const token = timestampTokenIn(answer);
  if (!token) throw new Error('The authority gave no timestamp');

  const grounds = await groundsFor(services, 'timestamps');
  const stamp = await openTimestamp(token, signature, grounds);
  if (stamp?.nonce !== nonce) throw new Error('The timestamp does not answer the request');
  const { time, authority } = stamp;
  if (authority.status !== 'valid')
    throw new Error(`The authority’s certificate: ${authority.fault.code}`);
  if (Math.abs(time.getTime() - grounds.at.getTime()) > clockSkewMs)
    throw new Error(`The authority’s clock says ${time.toISOString()}`);
  return { token, time, proof: authority.proof };
}

/** Gives nothing where no authority is set. Where one is, no signature is kept without its stamp. */
export async function timestamp(
  services: Services,
  signature: Uint8Array,
): Promise<Stamp | undefined> {
  const { pki, log } = services;
  if (!pki.timestampUrl) return undefined;
  return askAuthority(services, pki.timestampUrl, signature).catch((err: unknown) => {
    log.error({ err }, 'signature not timestamped');
    throw new Refusal('timestamp_failed');
  });
}
