import { z } from 'zod';

/**
 * How a key signs a SHA-256 digest. PSS uses MGF1 with SHA-256 and a salt of 32 bytes.
 * An ECDSA signature may come as DER or as r and s side by side.
 */
export const signatureSchemeSchema = z.enum(['rsa-pkcs1', 'rsa-pss', 'ecdsa']);
export type SignatureScheme = z.output<typeof signatureSchemeSchema>;
