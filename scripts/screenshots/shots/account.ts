import { randomUUID } from 'node:crypto';
import { testPassword } from '../../../dev/people';
import type { Scene, Shots } from '../shot';

const newAddress = (): string => `lan.${randomUUID().slice(0, 4)}@giaplai.test`;

async function typeMailedCode({ page, server, words, press }: Scene, email: string): Promise<void> {
  await page.getByRole('textbox').fill(email);
  await press(words.account.sendCode);
  const field = page.getByLabel(words.account.code);
  await field.waitFor();
  await field.fill(server.inbox.to(email).findLast(({ code }) => code)?.code ?? '');
}

async function proveAddress(scene: Scene, email: string): Promise<void> {
  await typeMailedCode(scene, email);
  await scene.press(scene.words.common.continue);
}

export const account: Shots = {
  'sign-in': { path: '/sign-in' },
  'sign-in-invited': { path: '/invite/{invited}' },
  'sign-in-code': { path: '/sign-in/code' },
  reset: { path: '/sign-in/reset' },
  'not-found': { path: '/nowhere' },
  'sign-up': { path: '/sign-up' },
  'mailed-code': { path: '/sign-up', prepare: (scene) => typeMailedCode(scene, newAddress()) },
  'recovery-code': {
    path: '/sign-up',
    async prepare(scene) {
      const { page, words, press } = scene;
      await proveAddress(scene, newAddress());
      await page.getByLabel(words.account.fullName).fill('Đặng Thị Lan');
      await page.getByLabel(words.account.password).fill(testPassword);
      await press(words.account.create);
      await page.getByText(words.account.recoveryWarning).waitFor();
    },
  },
  unlock: {
    path: '/sign-in/reset',
    async prepare(scene) {
      await proveAddress(scene, scene.sample.people.binh.user.email);
      await scene.page.getByText(scene.words.account.bothLost).waitFor();
    },
  },
  'both-lost': {
    path: '/sign-in/reset',
    async prepare(scene) {
      await proveAddress(scene, scene.sample.people.duc.user.email);
      await scene.press(scene.words.account.bothLost);
    },
  },
  settings: { as: 'an', path: '/settings' },
  profile: { as: 'an', path: '/account/profile' },
  fingerprint: { as: 'an', path: '/account/fingerprint' },
  password: { as: 'an', path: '/account/password' },
  'new-recovery-code': { as: 'an', path: '/account/recovery-code' },
  devices: { as: 'duc', path: '/account/devices' },
};
