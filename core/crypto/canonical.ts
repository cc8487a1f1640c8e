import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { hex } from '@scure/base';
import canonicalize from 'canonicalize';

/** RFC 8785 JSON as UTF-8: the form in which everything is hashed and signed. */
export function canonicalBytes(value: object): Uint8Array {
  return utf8ToBytes(canonicalize(value) as string);
}

export function canonicalHash(value: object): string {
  return hex.encode(sha256(canonicalBytes(value)));
}

export function isSameJson(first: unknown, second: unknown): boolean {
  return canonicalize(first) === canonicalize(second);
}
