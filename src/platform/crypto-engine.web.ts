import { webPrimitives } from '@giaplai/client/web-primitives';
import type { CryptoEngine } from './types';

export const cryptoEngine: CryptoEngine = webPrimitives(crypto);
