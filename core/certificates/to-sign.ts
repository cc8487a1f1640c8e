import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';
import { acts, type Signing } from '../contracts/acts';
import type { Statement } from '../contracts/statements';
import { attestedBytes, type Attestation } from '../crypto/attestation';
import { signedAttributesFor } from './cms';

interface SignedHashes {
  bodySha256: string;
  /** The act covers the whole statement, so the signature fits no other version of the same text. */
  actSha256: string;
  pdfDigest: string | null;
}

interface ToSign extends SignedHashes {
  /** DER. */
  certificate: Uint8Array;
}

export function signedHashesOf(
  statement: Statement,
  { signing, act }: { signing: Signing; act: Attestation },
): SignedHashes {
  return {
    bodySha256: statement.bodySha256,
    actSha256: hex.encode(sha256(attestedBytes(acts.sign(statement, signing), act.signingKey))),
    pdfDigest: signing.method === 'certificate' ? (signing.pdf?.digest ?? null) : null,
  };
}

/** The signed attributes for the body, then those for the PDF if there is one. */
export function attributesToSign(toSign: ToSign): Uint8Array[] {
  const { certificate, bodySha256, actSha256, pdfDigest } = toSign;
  return [
    signedAttributesFor(hex.decode(bodySha256), certificate, hex.decode(actSha256)),
    ...(pdfDigest ? [signedAttributesFor(hex.decode(pdfDigest), certificate)] : []),
  ];
}

export function digestsToSign(toSign: ToSign): Uint8Array[] {
  return attributesToSign(toSign).map((attributes) => sha256(attributes));
}
