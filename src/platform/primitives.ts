import type { Primitives } from '@giaplai/core/crypto/primitives';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';
import { cryptoEngine } from './crypto-engine';

const TAG_BYTES = 16;

export const primitives: Primitives = {
  subtle: cryptoEngine.subtle,
  scrypt: cryptoEngine.scrypt,
  // Not getRandomBytes, which falls back to Math.random in development builds.
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  sha256: async (bytes) =>
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource)),
  async encryptGcm({ key, nonce, additionalData }, plaintext) {
    const sealed = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
      nonce: { bytes: nonce },
      additionalData,
    });
    return (await sealed.combined()).subarray(nonce.length);
  },
  async decryptGcm({ key, nonce, additionalData }, ciphertext) {
    const sealed = AESSealedData.fromParts(nonce, ciphertext, TAG_BYTES);
    const plaintext = await aesDecryptAsync(sealed, await AESEncryptionKey.import(key), {
      additionalData,
    });
    // On Android this is the whole buffer that the cipher asked for, which may be longer.
    return plaintext.subarray(0, ciphertext.length - TAG_BYTES);
  },
};
