import type { Scene, Shots } from '../shot';

const signing = { as: 'duc', path: '/contracts/{agreed}/sign' } as const;

const pressRow = ({ page }: Scene, name: string): Promise<void> =>
  page.getByRole('button', { name }).first().click();

async function chooseWay({ page, press, words }: Scene): Promise<void> {
  await page.getByRole('checkbox').check();
  await press(words.certificate.start);
}

export const certificates: Shots = {
  'certificate-ways': { ...signing, prepare: chooseWay },
  'certificate-account': {
    ...signing,
    prepare: (scene) => chooseWay(scene).then(() => pressRow(scene, 'MISA')),
  },
  'certificate-list': {
    ...signing,
    async prepare(scene) {
      const { page, press, words, sample } = scene;
      await chooseWay(scene);
      await pressRow(scene, 'Viettel');
      await page.getByRole('textbox').fill(sample.people.duc.user.email);
      await press(words.certificate.find);
      await page.getByRole('radiogroup').waitFor();
    },
  },
  'certificate-hand-off': {
    ...signing,
    async prepare(scene) {
      const { page, words, server } = scene;
      await chooseWay(scene);
      // The page must not learn that its request was taken away for the next shot's sake.
      await page.route('**/signing-request', () => {});
      await pressRow(scene, words.certificate.withToken);
      await page.getByRole('img', { name: words.certificate.qr }).waitFor();
      await server.db.deleteFrom('signingRequests').execute();
    },
  },
  'certificate-details': {
    as: 'an',
    path: '/contracts/{signing}',
    async prepare(scene) {
      await pressRow(scene, scene.words.signature.of.replace('{{name}}', ''));
      await scene.page.getByText(scene.words.certificate.valid).waitFor();
    },
  },
};
