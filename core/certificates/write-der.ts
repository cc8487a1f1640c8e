import { numberToVarBytesBE } from '@noble/curves/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { hex } from '@scure/base';
import { ObjectIdentifier } from 'asn1js';
import { derOf } from './der';

/** Wraps members as they are. asn1js would decode and encode them again, signed ones too. */
export function value(tag: number, ...members: Uint8Array[]): Uint8Array {
  const size = members.reduce((sum, { length }) => sum + length, 0);
  const length = numberToVarBytesBE(size);
  const header = size < 0x80 ? [tag] : [tag, 0x80 + length.length];
  return concatBytes(Uint8Array.from(header), length, ...members);
}

export const nil = value(0x05);

export const octets = (bytes: Uint8Array): Uint8Array => value(0x04, bytes);

export const oid = (id: string): Uint8Array => derOf(new ObjectIdentifier({ value: id }));

export const sequence = (...members: Uint8Array[]): Uint8Array => value(0x30, ...members);

/** DER orders a set by its members' encodings. */
export const set = (...members: Uint8Array[]): Uint8Array =>
  value(
    0x31,
    ...members.sort((first, second) => (hex.encode(first) < hex.encode(second) ? -1 : 1)),
  );

export const tagged = (tag: number, ...members: Uint8Array[]): Uint8Array =>
  value(0xa0 + tag, ...members);
