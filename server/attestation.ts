import { verify } from 'node:crypto';
import {
  attestedBytes,
  isSoundKey,
  type Attestation,
  type Claim,
} from '@giaplai/core/crypto/attestation';

/**
 * The devices' `isAttested`, on OpenSSL. It must pass nothing that they would refuse, and OpenSSL
 * alone takes weak keys, under which one signature fits every claim.
 */
export function isAttested(claim: Claim, { signingKey, signature }: Attestation): boolean {
  return (
    isSoundKey(signingKey) &&
    verify(null, attestedBytes(claim, signingKey), signingKey, Buffer.from(signature, 'base64'))
  );
}
