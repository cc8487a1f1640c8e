import { randomHex } from './hex';
import type { Primitives } from './primitives';

/** Shapes 16 unpredictable bytes as a version 4 UUID. */
export function uuidFromHex(digits: string): string {
  const variant = ((parseInt(digits.charAt(16), 16) & 0x3) | 0x8).toString(16);
  return digits.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, `$1-$2-4$3-${variant}$4-$5`);
}

export function randomId(crypto: Pick<Primitives, 'randomBytes'>): string {
  return uuidFromHex(randomHex(crypto, 16));
}
