import { randomInt } from 'node:crypto';

export interface Codes {
  signingCode(): string;
}

export function randomCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export const randomCodes: Codes = { signingCode: randomCode };
