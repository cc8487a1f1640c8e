import type { Attestation, Claim } from '@giaplai/core/crypto/attestation';
import type { PublicKeys } from '@giaplai/core/crypto/public-keys';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { isAttested } from '../attestation';

export function requireKeyProof(
  { signingKey }: PublicKeys,
  claim: Claim,
  attestation: Attestation,
): void {
  refuseUnless(
    attestation.signingKey === signingKey && isAttested(claim, attestation),
    'signature_invalid',
  );
}
