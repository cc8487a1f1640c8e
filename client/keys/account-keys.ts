import { attestedBytes, type Attestation, type Claim } from '@giaplai/core/crypto/attestation';
import { toPem, type PublicKeys } from '@giaplai/core/crypto/public-keys';
import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

export interface AccountKeys extends PublicKeys {
  unwrappingSecret: Uint8Array;
  signingSecret: Uint8Array;
  /** Seals what only this account reads or writes, such as drafts. */
  personalKey: Uint8Array;
}

export function keysFromSeed(seed: Uint8Array): AccountKeys {
  const derive = (use: string): Uint8Array =>
    hkdf(sha256, seed, undefined, utf8ToBytes(`giaplai-account-1 ${use}`), 32);
  const unwrappingSecret = derive('x25519');
  const signingSecret = derive('ed25519');
  return {
    unwrappingSecret,
    signingSecret,
    personalKey: derive('personal'),
    publicKey: toPem('x25519', x25519.getPublicKey(unwrappingSecret)),
    signingKey: toPem('ed25519', ed25519.getPublicKey(signingSecret)),
  };
}

export function attest({ signingKey, signingSecret }: AccountKeys, claim: Claim): Attestation {
  const signature = ed25519.sign(attestedBytes(claim, signingKey), signingSecret);
  return { signingKey, signature: base64.encode(signature) };
}
