import { base64 } from '@scure/base';
import { z } from 'zod';
import { ifReadable } from '../certificates/der';
import { attestationSchema, isAttested } from '../crypto/attestation';
import { refuseUnless } from '../errors/refusal';
import { paths } from './layout';
import { attestationMembers, manifestSchema, readSums, type Manifest, type Sums } from './manifest';
import type { PackageReader } from './package-reader';

export interface SignedManifest {
  manifest: Manifest;
  signingKey: string;
}

const anyManifestSchema = z.looseObject({
  kind: z.literal('export'),
  signingKey: attestationSchema.shape.signingKey,
});

/** Null unless it is there and signed by the key that it names. */
export function readManifest(reader: PackageReader): SignedManifest | null {
  const claim = reader.json(`${paths.manifest}.json`, anyManifestSchema);
  const signature = reader.parsed(`${paths.manifest}.sig`, (bytes) =>
    attestationSchema.shape.signature.parse(base64.encode(bytes)),
  );
  reader.bytes(`${paths.manifest}.pem`);
  if (!claim || !signature) return null;
  const attestation = { signingKey: claim.signingKey, signature };
  if (!ifReadable(() => isAttested(claim, attestation))) return null;

  const manifest = manifestSchema.safeParse(claim).data;
  refuseUnless(manifest, 'format_unknown');
  reader.expect(attestationMembers(paths.manifest, manifest, attestation));
  return { manifest, signingKey: claim.signingKey };
}

/** Against a list that was itself changed, the files would take the blame. */
export function checkSums(reader: PackageReader, found: Sums, { sumsSha256 }: Manifest): void {
  const listed = reader.parsed(paths.sums, readSums);
  if (!listed || found.get(paths.sums) !== sumsSha256)
    return reader.note(paths.sums, 'file_differs');
  for (const [path, sha256] of listed) {
    if (found.get(path) !== sha256)
      reader.note(path, found.has(path) ? 'file_differs' : 'file_missing');
  }
  for (const path of found.keys()) {
    const isAboveTheList = path === paths.sums || path.startsWith(`${paths.manifest}.`);
    if (!listed.has(path) && !isAboveTheList) reader.note(path, 'file_unexpected');
  }
}
