import { equalBytes } from '@noble/curves/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { AES, CipherParams, CTR, NoPadding, WordArray } from 'crypto-es';

const TAG_BYTES = 32;

/** An AES-256 key, a nonce and an HMAC key, in that order. */
export const materialBytes = 32 + 12 + 32;

const keyOf = (material: Uint8Array): WordArray => WordArray.create(material.slice(0, 32));
const settingsOf = (material: Uint8Array): Parameters<typeof AES.encrypt>[2] => ({
  // crypto-es counts in the last 32 bits only. From zero, that agrees with every other CTR.
  iv: WordArray.create(concatBytes(material.slice(32, 44), new Uint8Array(4))),
  mode: CTR,
  padding: NoPadding,
});

/** crypto-es gives bytes back only as text, which takes it four times as long as the cipher. */
function bytesOf({ words, sigBytes }: WordArray): Uint8Array {
  const view = new DataView(new ArrayBuffer(4 * words.length));
  words.forEach((word, at) => view.setInt32(4 * at, word));
  return new Uint8Array(view.buffer.slice(0, sigBytes));
}

// The context is hashed to a fixed length, so that it cannot run into the ciphertext.
const tagOf = (material: Uint8Array, context: Uint8Array, ciphertext: Uint8Array): Uint8Array =>
  hmac.create(sha256, material.slice(44)).update(sha256(context)).update(ciphertext).digest();

export function encrypt(
  material: Uint8Array,
  context: Uint8Array,
  plaintext: Uint8Array,
): Uint8Array {
  const result = AES.encrypt(WordArray.create(plaintext), keyOf(material), settingsOf(material));
  const ciphertext = bytesOf(result.ciphertext as WordArray);
  return concatBytes(ciphertext, tagOf(material, context, ciphertext));
}

export function decrypt(material: Uint8Array, context: Uint8Array, sealed: Uint8Array): Uint8Array {
  const ciphertext = sealed.subarray(0, -TAG_BYTES);
  if (!equalBytes(sealed.subarray(-TAG_BYTES), tagOf(material, context, ciphertext))) {
    throw new Error('The tag does not match');
  }
  const input = new CipherParams({ ciphertext: WordArray.create(ciphertext) });
  return bytesOf(AES.decrypt(input, keyOf(material), settingsOf(material)));
}
