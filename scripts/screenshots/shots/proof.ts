import { lookUpUrl } from '@giaplai/core/anchors/look-up';
import type { Scene, Shots } from '../shot';

async function verify({ page, words, press }: Scene): Promise<void> {
  await page.getByRole('heading', { name: words.anchorStatus.confirmed }).waitFor();
  await press(words.proof.verify);
  await page.getByRole('heading', { name: words.proof.all_valid }).waitFor();
}

export const proof: Shots = {
  proof: { as: 'an', path: '/contracts/{inForce}/proof' },
  verified: { as: 'an', path: '/contracts/{inForce}/proof', prepare: verify },
  'proof-details': {
    as: 'an',
    path: '/contracts/{inForce}/proof',
    prepare: ({ page, words }) => page.getByRole('tab', { name: words.proof.details }).click(),
  },
  'look-up': {
    path: '/sign-in',
    async prepare({ page, server, words }) {
      const signed = await server.db
        .selectFrom('anchors')
        .select(['contractId', 'versionId'])
        .where('eventId', 'is', null)
        .executeTakeFirstOrThrow();
      await page.goto(lookUpUrl(server.url, signed));
      await page.getByText(words.proof.documentHash).waitFor();
    },
  },
};
