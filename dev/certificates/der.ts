import { value } from '@giaplai/core/certificates/write-der';

// Test data is written without pkijs, so that it does not share the reader's mistakes.
export * from '@giaplai/core/certificates/write-der';

export const nothing = new Uint8Array();
export const yes = value(0x01, Buffer.of(0xff));

export const bits = (bytes: Uint8Array, unused = 0): Uint8Array =>
  value(0x03, Buffer.of(unused), bytes);
export const enumerated = (choice: number): Uint8Array => value(0x0a, Buffer.of(choice));
export const uri = (address: string): Uint8Array => value(0x86, Buffer.from(address));

/** Given as its octets in hex. */
export const integer = (digits: string): Uint8Array =>
  value(0x02, Buffer.from(digits.length % 2 ? `0${digits}` : digits, 'hex'));

const timeText = (date: Date): string => date.toISOString().replace(/[-:T]|\.\d+/g, '');

export const generalizedTime = (date: Date): Uint8Array => value(0x18, Buffer.from(timeText(date)));

export const time = (date: Date): Uint8Array =>
  date.getUTCFullYear() < 2050
    ? value(0x17, Buffer.from(timeText(date).slice(2)))
    : generalizedTime(date);
