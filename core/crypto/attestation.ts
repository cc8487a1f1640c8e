import { ed25519 } from '@noble/curves/ed25519.js';
import { base64 } from '@scure/base';
import { z } from 'zod';
import { canonicalBytes } from './canonical';
import { fromPem, publicKeysSchema } from './public-keys';

/** Something that an account key signs. The kind keeps one use from passing as another. */
export interface Claim {
  kind: string;
  [field: string]: unknown;
}

export const attestationSchema = z.object({
  signingKey: publicKeysSchema.shape.signingKey,
  signature: z.string().regex(/^[A-Za-z0-9+/]{85}[AQgw]==$/),
});
export type Attestation = z.infer<typeof attestationSchema>;

export function attestedBytes(claim: Claim, signingKey: string): Uint8Array {
  return canonicalBytes({ ...claim, format: 'giaplai-act-1', signingKey });
}

export function isAttested(claim: Claim, { signingKey, signature }: Attestation): boolean {
  // Strict RFC 8032 checking, so that whatever passes here passes OpenSSL too.
  return ed25519.verify(
    base64.decode(signature),
    attestedBytes(claim, signingKey),
    fromPem(signingKey),
    { zip215: false },
  );
}

/** Whether `isAttested` can ever hold for this key: rightly encoded, and not of small order. */
export function isSoundKey(signingKey: string): boolean {
  const key = fromPem(signingKey);
  return ed25519.utils.isValidPublicKey(key, false) && !ed25519.Point.fromBytes(key).isSmallOrder();
}
