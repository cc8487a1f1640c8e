import { hex } from '@scure/base';
import type { Primitives } from './primitives';

/** A salt or a nonce. */
export function randomHex(crypto: Pick<Primitives, 'randomBytes'>, length = 32): string {
  return hex.encode(crypto.randomBytes(length));
}

export async function sha256Hex(
  crypto: Pick<Primitives, 'sha256'>,
  bytes: Uint8Array,
): Promise<string> {
  return hex.encode(await crypto.sha256(bytes));
}
