import { fetchContract } from '@giaplai/client/contracts/sharing';
import { createEvidenceTools } from '@giaplai/client/evidence/create-tools';
import { exportPackage } from '@giaplai/client/evidence/export-package';
import { openPackage } from '@giaplai/client/evidence/open-package';
import { paths, type Member } from '@giaplai/core/evidence/layout';
import { nodeResources } from '../../../dev/documents/resources';
import type { Scene, Shots } from '../shot';

const tools = createEvidenceTools(nodeResources());

async function choosePackage(
  { page, sample, words, press }: Scene,
  changes: Member[] = [],
): Promise<void> {
  const { an } = sample.people;
  const state = await fetchContract(an, sample.contracts.suspended.contract.id);
  const { name, mediaType, bytes } = await exportPackage(an, state, tools);
  const zip = await tools.zip([...(await openPackage(bytes, tools)), ...changes]);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(words.verify.choose),
  ]);
  await chooser.setFiles({ name, mimeType: mediaType, buffer: Buffer.from(zip) });
  await page.getByRole('heading', { name: words.proof.result }).waitFor({ timeout: 120_000 });
}

export const evidence: Shots = {
  share: {
    as: 'an',
    path: '/contracts/{inForce}/proof',
    prepare: ({ press, words }) => press(words.exporting.share),
  },
  'export-many': {
    as: 'an',
    path: '/',
    prepare: ({ press, words }) => press(words.exporting.many),
  },
  scan: { path: '/verify/scan' },
  verify: { path: '/verify' },
  'package-matches': { path: '/verify', prepare: (scene) => choosePackage(scene) },
  'package-differs': {
    path: '/verify',
    prepare: (scene) => choosePackage(scene, [[paths.signedPdf, Buffer.from('%PDF-')]]),
  },
};
