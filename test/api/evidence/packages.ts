import { createEvidenceTools } from '@giaplai/client/evidence/create-tools';
import { attest } from '@giaplai/client/keys/account-keys';
import { attestationMembers, hashMembers, writeSums } from '@giaplai/core/evidence/manifest';
import { createHash } from 'node:crypto';
import { nodeResources } from '../../../dev/documents/resources';

export const tools = createEvidenceTools(nodeResources());

export const jsonIn = (members, path) => JSON.parse(Buffer.from(members.get(path)).toString());

export const without = (members, prefix) =>
  new Map([...members].filter(([path]) => !path.startsWith(prefix)));

/** What a dishonest exporter can do: change files, and sign a new manifest over them. */
export async function signedAgain(exporter, members, changes = []) {
  const contents = without(without(new Map([...members, ...changes]), 'manifest.'), 'SHA256SUMS');
  const sums = writeSums(await hashMembers(exporter.crypto, contents));
  const manifest = {
    ...jsonIn(members, 'manifest.json'),
    sumsSha256: createHash('sha256').update(sums).digest('hex'),
  };
  return new Map([
    ...contents,
    ['SHA256SUMS', sums],
    ...attestationMembers('manifest', manifest, attest(exporter.keys, manifest)),
  ]);
}
