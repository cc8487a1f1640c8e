import { bytesToNumberLE } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base64, hex } from '@scure/base';
import { z } from 'zod';

/** Each curve's fixed SubjectPublicKeyInfo header (RFC 8410): 12 bytes, so whole in base64. */
const headers = { x25519: 'MCowBQYDK2VuAyEA', ed25519: 'MCowBQYDK2VwAyEA' } as const;
type Curve = keyof typeof headers;

const armour = (text: string): string =>
  `-----BEGIN PUBLIC KEY-----\n${text}\n-----END PUBLIC KEY-----\n`;

export function toPem(curve: Curve, key: Uint8Array): string {
  return armour(headers[curve] + base64.encode(key));
}

export function fromPem(pem: string): Uint8Array {
  return base64.decode(pem.split('\n')[1] ?? '').slice(-32);
}

// One spelling for each key, so that keys compare as text.
const pemSchema = (curve: Curve): z.ZodString =>
  z
    .string()
    .regex(new RegExp(`^${armour(`${headers[curve]}[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=`)}$`), {
      abort: true,
    });

const FIELD = (1n << 255n) - 19n;
const smallOrderPoints = [
  0n,
  1n,
  FIELD - 1n,
  325606250916557431795983626356110631294008115727848805560023387167927233504n,
  39382357235489614581723060781553021112529911719440698176882885853963445705823n,
];

/** Nothing can be wrapped to the others, so one reader with such a key would stop every author. */
function takesWrappedKeys(pem: string): boolean {
  return !smallOrderPoints.includes((bytesToNumberLE(fromPem(pem)) % (1n << 255n)) % FIELD);
}

export const publicKeysSchema = z.object({
  /** X25519: content keys are wrapped to it. */
  publicKey: pemSchema('x25519').refine(takesWrappedKeys),
  /** Ed25519: acts are signed with it. */
  signingKey: pemSchema('ed25519'),
});
export type PublicKeys = z.infer<typeof publicKeysSchema>;

export function fingerprintOf({ publicKey, signingKey }: PublicKeys): string {
  return hex.encode(sha256(concatBytes(fromPem(publicKey), fromPem(signingKey))));
}

export function areSameKeys(first: PublicKeys, second: PublicKeys): boolean {
  return first.publicKey === second.publicKey && first.signingKey === second.signingKey;
}
