import type { Primitives } from '@giaplai/core/crypto/primitives';
import { base64 } from '@scure/base';
import { openEnvelope, sealEnvelope, type Place } from '../sealing/envelope';

const place: Place = { contractId: null, recordId: 'account', purpose: 'seed' };

export async function sealSeed(
  crypto: Primitives,
  key: Uint8Array,
  seed: Uint8Array,
): Promise<string> {
  return base64.encode(await sealEnvelope(crypto, key, place, seed));
}

export function openSeed(crypto: Primitives, key: Uint8Array, sealed: string): Promise<Uint8Array> {
  return openEnvelope(crypto, key, place, base64.decode(sealed));
}
