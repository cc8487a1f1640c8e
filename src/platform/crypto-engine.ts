import { install, scrypt, subtle } from 'react-native-quick-crypto';
import type { CryptoEngine } from './types';

// Hermes has no WebCrypto, and HPKE and pkijs look for it in the global `crypto`.
install();

export const cryptoEngine: CryptoEngine = {
  subtle: subtle as unknown as SubtleCrypto,
  scrypt: (secret, salt, cost, length) =>
    new Promise((resolve, reject) => {
      // scrypt needs a little over 128·N·r bytes, and the default allows only 32 MiB.
      const maxmem = 256 * cost.N * cost.r;
      scrypt(secret, salt, length, { ...cost, maxmem }, (error, key) =>
        key ? resolve(new Uint8Array(key)) : reject(error),
      );
    }),
};
