import { scrypt } from 'node:crypto';
import { webPrimitives } from '@giaplai/client/web-primitives';
import type { Primitives } from '@giaplai/core/crypto/primitives';

export const nodePrimitives: Primitives = {
  ...webPrimitives(crypto),
  scrypt: (secret, salt, cost, length) =>
    new Promise((resolve, reject) => {
      scrypt(secret, salt, length, { ...cost, maxmem: 2 ** 28 }, (error, key) =>
        error ? reject(error) : resolve(new Uint8Array(key)),
      );
    }),
};
