import type { Primitives } from '@giaplai/core/crypto/primitives';
import { nodePrimitives } from '../../dev/node-primitives';

export const quickScrypt: Primitives = {
  ...nodePrimitives,
  scrypt: (secret, salt, cost, length) =>
    nodePrimitives.scrypt(secret, salt, { ...cost, N: 16 }, length),
};
