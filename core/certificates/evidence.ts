import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { z } from 'zod';
import { instantSchema } from '../fields';
import { ifReadable } from './der';

const der = z.codec(z.string(), z.custom<Uint8Array>(), {
  decode: (text) => base64.decode(text),
  encode: (bytes) => base64.encode(bytes),
});

/** The file kept with a certificate signature: all that is needed to check it with no network. */
const evidenceSchema = z.object({
  format: z.literal('giaplai-certificate-1'),
  /** Detached CMS signatures, over the body and over the PDF's byte ranges. */
  cades: der,
  pades: der.nullable(),
  /** The signer's comes first. */
  certificates: z.array(der).max(32),
  ocspResponses: z.array(der).max(32),
  crls: z.array(der).max(32),
  /** The law has the result kept too. No verifier relies on it. */
  check: z.object({ status: z.literal('valid'), at: instantSchema }),
});
type CertificateEvidence = z.output<typeof evidenceSchema>;

export function encodeEvidence(evidence: CertificateEvidence): Uint8Array {
  return utf8ToBytes(JSON.stringify(evidenceSchema.encode(evidence), null, 2));
}

export function decodeEvidence(file: Uint8Array): CertificateEvidence | null {
  return ifReadable(() => evidenceSchema.parse(JSON.parse(new TextDecoder().decode(file))));
}
