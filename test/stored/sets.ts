import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Verifier } from '@giaplai/client/evidence/verify-package';
import { nodePrimitives as crypto } from '../../dev/node-primitives';

// From the project's root, because Jest has no `import.meta`.
const folder = resolve('test/stored');

export function storedSet(version: string) {
  const path = (name: string) => resolve(folder, version, name);
  return { version, path, json: (name: string) => JSON.parse(readFileSync(path(name), 'utf8')) };
}
export type StoredSet = ReturnType<typeof storedSet>;

/** What each released version left behind. Every later version must open all of it. */
export function storedSets(): StoredSet[] {
  return readdirSync(folder)
    .filter((name) => /^\d/.test(name))
    .map(storedSet);
}

/** With the chain and the trusted roots as they were when the set was made. */
export function verifierFor(set: StoredSet, tools: Verifier['tools']): Verifier {
  const { network, readings, roots } = set.json('facts.json');
  return {
    crypto,
    tools,
    expected: { chain: network, certificates: { roots, subtle: crypto.subtle } },
    readChain: async (txId) => readings[txId] ?? null,
  };
}
