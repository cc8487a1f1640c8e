import type { GcmInput, Primitives } from '@giaplai/core/crypto/primitives';
import { scryptAsync } from '@noble/hashes/scrypt.js';

/** The primitives of any runtime that has WebCrypto, such as Node. */
export function webPrimitives(webCrypto: Crypto): Primitives {
  const { subtle } = webCrypto;
  const gcm = (use: 'encrypt' | 'decrypt') => async (input: GcmInput, data: Uint8Array) => {
    const key = await subtle.importKey('raw', input.key as BufferSource, 'AES-GCM', false, [use]);
    const settings = { name: 'AES-GCM', iv: input.nonce, additionalData: input.additionalData };
    return new Uint8Array(await subtle[use](settings, key, data as BufferSource));
  };
  return {
    subtle,
    randomBytes: (length) => webCrypto.getRandomValues(new Uint8Array(length)),
    sha256: async (bytes) => new Uint8Array(await subtle.digest('SHA-256', bytes as BufferSource)),
    encryptGcm: gcm('encrypt'),
    decryptGcm: gcm('decrypt'),
    scrypt: (secret, salt, cost, dkLen) => scryptAsync(secret, salt, { ...cost, dkLen }),
  };
}
