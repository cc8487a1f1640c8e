import { canonicalBytes } from '@giaplai/core/crypto/canonical';
import type { Primitives } from '@giaplai/core/crypto/primitives';
import { Refusal } from '@giaplai/core/errors/refusal';
import { base64 } from '@scure/base';
import type { z } from 'zod';
import { openEnvelope, sealEnvelope, type Place } from './envelope';

/** Decrypted bytes come from another party, so they are checked like any other input. */
export function parseJsonBytes<Schema extends z.ZodType>(
  schema: Schema,
  bytes: Uint8Array,
): z.output<Schema> {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    throw new Refusal('content_altered');
  }
}

export async function sealJson(
  crypto: Primitives,
  key: Uint8Array,
  place: Place,
  value: object,
): Promise<string> {
  return base64.encode(await sealEnvelope(crypto, key, place, canonicalBytes(value)));
}

export async function openJson<Schema extends z.ZodType>(
  crypto: Primitives,
  key: Uint8Array,
  place: Place,
  sealed: string,
  schema: Schema,
): Promise<z.output<Schema>> {
  return parseJsonBytes(schema, await openEnvelope(crypto, key, place, base64.decode(sealed)));
}
