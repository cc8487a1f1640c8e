import * as asn1 from 'asn1js';

export const derOf = (value: asn1.BaseBlock): Uint8Array => new Uint8Array(value.toBER());

export const octets = (bytes: Uint8Array): asn1.OctetString =>
  new asn1.OctetString({ valueHex: bytes });

/** Null for what a parser throws on. */
export function ifReadable<Value>(read: () => Value): Value | null {
  try {
    return read();
  } catch {
    return null;
  }
}

/** Where one value lies in some DER: its header from `at`, and its content from `start`. */
export interface Span {
  tag: number;
  at: number;
  start: number;
  end: number;
}

export function spanOf(der: Uint8Array, at = 0, limit = der.length): Span {
  const first = der[at + 1] ?? 0;
  const start = at + 2 + (first > 0x80 ? first - 0x80 : 0);
  let length = first < 0x80 ? first : 0;
  for (let next = at + 2; next < start; next++) length = length * 256 + (der[next] ?? 0);
  const end = start + length;
  if (first === 0x80 || end > limit) throw new Error('Malformed DER');
  return { tag: der[at] ?? 0, at, start, end };
}

/**
 * Steps over a value's members without decoding them. asn1js builds a tree of objects, and stops
 * at 10,000 of them, which a list of a few thousand revoked certificates already passes.
 */
export function membersOf(der: Uint8Array, parent: Span): Span[] {
  const members: Span[] = [];
  for (let at = parent.start; at < parent.end;) {
    const member = spanOf(der, at, parent.end);
    members.push(member);
    at = member.end;
  }
  return members;
}
