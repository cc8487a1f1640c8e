import {
  attestedBytes,
  isAttested,
  type Attestation,
  type Claim,
} from '@giaplai/core/crypto/attestation';
import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';

const MOST_REMEMBERED = 5000;
const passed = new Set<string>();

/** Each answer about a contract repeats its earlier acts, and checking one is slow without a JIT. */
export function isAttestedOnce(claim: Claim, act: Attestation): boolean {
  // The signed bytes name the key too.
  const name = hex.encode(sha256(attestedBytes(claim, act.signingKey))) + act.signature;
  if (passed.has(name)) return true;
  if (!isAttested(claim, act)) return false;
  if (passed.size >= MOST_REMEMBERED) passed.clear();
  passed.add(name);
  return true;
}
