import { ObjectIdentifier } from 'asn1js';

// Test data is written without pkijs, so that it does not share the reader's mistakes.

const wholeBytes = (digits: string): Buffer =>
  Buffer.from(digits.length % 2 ? `0${digits}` : digits, 'hex');

export function value(tag: number, ...parts: Uint8Array[]): Buffer {
  const content = Buffer.concat(parts);
  const length = wholeBytes(content.length.toString(16));
  const header = content.length < 0x80 ? [tag] : [tag, 0x80 + length.length];
  return Buffer.concat([Buffer.from(header), length, content]);
}

export const nothing = Buffer.alloc(0);
export const yes = value(0x01, Buffer.of(0xff));
export const nil = value(0x05);

export const sequence = (...members: Uint8Array[]): Buffer => value(0x30, ...members);
export const set = (...members: Buffer[]): Buffer => value(0x31, ...members.sort(Buffer.compare));
export const tagged = (tag: number, ...members: Uint8Array[]): Buffer =>
  value(0xa0 + tag, ...members);
export const octets = (bytes: Uint8Array): Buffer => value(0x04, bytes);
export const bits = (bytes: Uint8Array, unused = 0): Buffer =>
  value(0x03, Buffer.of(unused), bytes);
export const oid = (id: string): Buffer => Buffer.from(new ObjectIdentifier({ value: id }).toBER());
export const enumerated = (choice: number): Buffer => value(0x0a, Buffer.of(choice));
export const uri = (address: string): Buffer => value(0x86, Buffer.from(address));

/** Given as its octets in hex. */
export const integer = (digits: string): Buffer => value(0x02, wholeBytes(digits));

const timeText = (date: Date): string => date.toISOString().replace(/[-:T]|\.\d+/g, '');

export const generalizedTime = (date: Date): Buffer => value(0x18, Buffer.from(timeText(date)));

export const time = (date: Date): Buffer =>
  date.getUTCFullYear() < 2050
    ? value(0x17, Buffer.from(timeText(date).slice(2)))
    : generalizedTime(date);
