import { equalBytes } from '@noble/curves/utils.js';
import { utf8 } from '@scure/base';
import { z } from 'zod';
import { canonicalBytes } from '../crypto/canonical';
import { Refusal, refuseUnless } from '../errors/refusal';
import { limits } from '../limits';
import { bodyDocumentSchema, type BodyDocument } from './schema';

const format = 'giaplai-body-1';
const bodySchema = z.object({
  format: z.literal(format),
  document: bodyDocumentSchema,
  /** Keeps the hash from being guessed from a template. */
  salt: z.string().max(128),
});

/** The bytes that `Version.sha256` covers. */
export function encodeBody(document: BodyDocument, salt: string): Uint8Array {
  const body = bodySchema.safeParse({ format, document, salt });
  refuseUnless(body.success, 'body_invalid');
  const bytes = canonicalBytes(body.data);
  refuseUnless(bytes.length <= limits.writtenBodyBytes, 'body_too_large');
  return bytes;
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(utf8.encode(bytes));
  } catch {
    throw new Refusal('body_invalid');
  }
}

/** Accepts only what `encodeBody` writes, so that nothing signed is hidden from the reader. */
export function decodeBody(bytes: Uint8Array): BodyDocument {
  refuseUnless(bytes.length <= limits.writtenBodyBytes, 'body_too_large');
  const json = parseJson(bytes);
  // This stops at the first fault, whereas parsing would describe each of a million.
  refuseUnless(z.validate(bodySchema, json), 'body_invalid');
  const body = bodySchema.parse(json);
  refuseUnless(equalBytes(canonicalBytes(body), bytes), 'body_invalid');
  return body.document;
}
