import { recoveryCodeDigits, recoveryCodeSchema } from '@giaplai/core/accounts/fields';
import { randomHex } from '@giaplai/core/crypto/hex';
import type { Primitives } from '@giaplai/core/crypto/primitives';
import { isRefusal, parseOrRefuse, Refusal } from '@giaplai/core/errors/refusal';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { openSeed, sealSeed } from './sealed-seed';

/** Forty random digits are over 132 bits, so unlike a password they need no stretching. */
const keyOf = (typed: string): Uint8Array => utf8ToBytes(parseOrRefuse(recoveryCodeSchema, typed));

export async function makeRecoveryCode(
  crypto: Primitives,
  seed: Uint8Array,
): Promise<{ recoveryCode: string; seedUnderRecoveryCode: string }> {
  const recoveryCode = BigInt(`0x1${randomHex(crypto)}`)
    .toString()
    .slice(-recoveryCodeDigits)
    .replace(/\d{5}\B/g, '$& ');
  return { recoveryCode, seedUnderRecoveryCode: await sealSeed(crypto, keyOf(recoveryCode), seed) };
}

export async function openWithRecoveryCode(
  crypto: Primitives,
  sealed: string,
  typed: string,
): Promise<Uint8Array> {
  try {
    return await openSeed(crypto, keyOf(typed), sealed);
  } catch (error) {
    throw isRefusal(error, 'content_altered') ? new Refusal('recovery_code_wrong') : error;
  }
}
