import { refuseUnless } from '@giaplai/core/errors/refusal';
import { packageLimits, type Members } from '@giaplai/core/evidence/layout';
import type { EvidenceTools } from './tools';

/** Folders, and what macOS and Windows leave in them. */
const litter = /\/$|^__MACOSX\/(.*\/)?\._[^/]*$|(^|\/)(\.DS_Store|Thumbs\.db|desktop\.ini)$/;
const landmark = /^([^/]+\/)?(?:manifest\.json|SHA256SUMS)$/;

/** Also opens a package that someone has unzipped and zipped again, inside its folder or not. */
export async function openPackage(
  file: Uint8Array,
  { unzip }: Pick<EvidenceTools, 'unzip'>,
): Promise<Members> {
  const entries = (await unzip(file, packageLimits))
    .map(([path, bytes]) => ({ path: path.replaceAll('\\', '/').replace(/^\.\//, ''), bytes }))
    .filter(({ path }) => path && !litter.test(path));
  const found = entries.map(({ path }) => landmark.exec(path)).find(Boolean);
  refuseUnless(
    found,
    entries.some(({ path }) => path.endsWith('.zip')) ? 'several_packages' : 'not_a_package',
  );
  const [, root = ''] = found;
  const members = new Map(
    entries.map(({ path, bytes }) => [
      path.startsWith(root) ? path.slice(root.length) : `../${path}`,
      bytes,
    ]),
  );
  // Of two files with one name, another program might unzip the one that was not checked.
  refuseUnless(members.size === entries.length, 'package_damaged');
  return members;
}
