import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { z } from 'zod';
import { attestedBytes, type Attestation, type Claim } from '../crypto/attestation';
import { sha256Hex } from '../crypto/hex';
import type { Primitives } from '../crypto/primitives';
import { emailSchema, hashSchema, idSchema, instantSchema } from '../fields';
import { systemSchema } from './endpoints';
import type { Member, Members } from './layout';

/** What the exporter signs. Through the list of hashes it covers every other file. */
export const manifestSchema = z.object({
  kind: z.literal('export'),
  package: z.literal('giaplai-evidence-1'),
  contractId: idSchema,
  exporter: z.object({ email: emailSchema, fullName: z.string().max(300) }),
  exportedAt: instantSchema,
  system: systemSchema,
  sumsSha256: hashSchema,
});
export type Manifest = z.output<typeof manifestSchema>;

/** The SHA-256 of each path. */
export type Sums = Map<string, string>;

export async function hashMembers(
  crypto: Pick<Primitives, 'sha256'>,
  members: Members,
): Promise<Sums> {
  const sums: Sums = new Map();
  for (const [path, bytes] of members) sums.set(path, await sha256Hex(crypto, bytes));
  return sums;
}

/** As `sha256sum` writes them. */
export function writeSums(sums: Sums): Uint8Array {
  return utf8ToBytes([...sums].map(([path, sha256]) => `${sha256}  ${path}\n`).join(''));
}

export function readSums(file: Uint8Array): Sums {
  const lines = new TextDecoder().decode(file).match(/^[0-9a-f]{64} {2}.+$/gm) ?? [];
  return new Map(lines.map((line) => [line.slice(66), line.slice(0, 64)]));
}

/** The signed bytes, the signature and the key, as OpenSSL takes them. */
export function attestationMembers(
  stem: string,
  claim: Claim,
  { signingKey, signature }: Attestation,
): Member[] {
  return [
    [`${stem}.json`, attestedBytes(claim, signingKey)],
    [`${stem}.sig`, base64.decode(signature)],
    [`${stem}.pem`, utf8ToBytes(signingKey)],
  ];
}
