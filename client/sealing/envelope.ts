import { canonicalBytes } from '@giaplai/core/crypto/canonical';
import type { GcmInput, Primitives } from '@giaplai/core/crypto/primitives';
import { Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

const FORMAT = 1;
const SALT_BYTES = 32;

export type Purpose =
  | 'written-body'
  | 'file'
  | 'manifest'
  | 'draft'
  | 'comment'
  | 'drawing'
  | 'pdf-update'
  | 'template'
  | 'seed'
  | 'cache';

/** Where an envelope belongs. It opens nowhere else. */
export interface Place {
  /** Null for what belongs to an account or a device. */
  contractId: string | null;
  recordId: string;
  purpose: Purpose;
  part?: number;
  parts?: number;
}

const contextOf = ({ contractId, recordId, purpose, part = 0, parts = 1 }: Place): Uint8Array =>
  canonicalBytes({ contractId, recordId, purpose, part, parts });

const derive = (key: Uint8Array, salt: Uint8Array, place: Place, length: number): Uint8Array =>
  hkdf(sha256, key, salt, utf8ToBytes(`giaplai-envelope-${FORMAT} ${place.purpose}`), length);

function gcmInput(key: Uint8Array, salt: Uint8Array, place: Place): GcmInput {
  const material = derive(key, salt, place, 32 + 12);
  return {
    key: material.slice(0, 32),
    nonce: material.slice(32),
    additionalData: contextOf(place),
  };
}

/** Only written bodies use crypto-es, so the sign-in page goes without it. */
const ctrHmacFor = ({ purpose }: Place) =>
  purpose === 'written-body' ? import('./ctr-hmac') : null;

/** Format number, salt, ciphertext, tag. The fresh salt gives each envelope its own key and nonce. */
export async function sealEnvelope(
  crypto: Primitives,
  key: Uint8Array,
  place: Place,
  plaintext: Uint8Array,
): Promise<Uint8Array> {
  const salt = crypto.randomBytes(SALT_BYTES);
  const ctr = await ctrHmacFor(place);
  const sealed = ctr
    ? ctr.encrypt(derive(key, salt, place, ctr.materialBytes), contextOf(place), plaintext)
    : await crypto.encryptGcm(gcmInput(key, salt, place), plaintext);
  return concatBytes(Uint8Array.of(FORMAT), salt, sealed);
}

export async function openEnvelope(
  crypto: Primitives,
  key: Uint8Array,
  place: Place,
  envelope: Uint8Array,
): Promise<Uint8Array> {
  refuseUnless(envelope.length > 1 + SALT_BYTES, 'content_altered');
  refuseUnless(envelope[0] === FORMAT, 'format_unknown');
  const salt = envelope.subarray(1, 1 + SALT_BYTES);
  const sealed = envelope.subarray(1 + SALT_BYTES);
  const ctr = await ctrHmacFor(place);
  try {
    return ctr
      ? ctr.decrypt(derive(key, salt, place, ctr.materialBytes), contextOf(place), sealed)
      : await crypto.decryptGcm(gcmInput(key, salt, place), sealed);
  } catch {
    throw new Refusal('content_altered');
  }
}
