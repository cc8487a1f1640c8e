import { drawSignature } from '../../../test/support/signing-screens';
import type { Scene, Shots } from '../shot';

const pressRow = ({ page }: Scene, text: string): Promise<void> =>
  page.getByRole('button', { name: text }).first().click();

const scrollTo = ({ page }: Scene, name: string): Promise<void> =>
  page.getByRole('heading', { name, exact: true }).evaluate((section) => section.scrollIntoView());

/** So that it is ready when the window grows to a desk's size. */
async function loadDocument({ page, words }: Scene): Promise<void> {
  await page.getByRole('tab', { name: words.sign.document }).click();
  await page.getByRole('document').getByText(/Điều/).first().waitFor({ timeout: 120_000 });
  await page.getByRole('tab', { name: words.sign.summary }).click();
}

async function draw({ page, press, words }: Scene): Promise<void> {
  await page.getByRole('checkbox').check();
  await press(words.electronic.start);
  await drawSignature(page);
}

export const contracts: Shots = {
  list: { as: 'an', path: '/' },
  'list-beside': {
    as: 'an',
    path: '/?contract={inForce}',
    prepare: ({ page, words }) => page.getByRole('tab', { name: words.contracts.in_force }).click(),
  },
  'list-filters': {
    as: 'an',
    path: '/',
    prepare: ({ press, words }) => press(words.contracts.filters),
  },
  'list-no-match': {
    as: 'an',
    path: '/',
    prepare: ({ page }) => page.getByRole('searchbox').fill('cao su thiên nhiên'),
  },
  'list-empty-tab': {
    as: 'duc',
    path: '/',
    prepare: ({ page, words }) => page.getByRole('tab', { name: words.contracts.drafts }).click(),
  },
  'list-failed': {
    as: 'duc',
    path: '/',
    async prepare({ page, words }) {
      await page.route(/search=/, (route) => route.fulfill({ status: 502 }));
      await page.getByRole('searchbox').fill('thuê kho');
      await page.getByText(words.common.loadFailed).waitFor();
    },
  },
  'list-unverified': { as: 'cuong', path: '/' },
  'list-reviewer': { as: 'court', path: '/?contract={disputed}' },
  inbox: { as: 'binh', path: '/inbox' },

  'detail-signing': { as: 'an', path: '/contracts/{signing}' },
  'detail-invited': { as: 'cuong', path: '/contracts/{invited}' },
  'detail-disputed': { as: 'duc', path: '/contracts/{disputed}' },
  'detail-evidence': {
    as: 'an',
    path: '/contracts/{inForce}',
    prepare: (scene) => scrollTo(scene, scene.words.signature.section),
  },
  'detail-party': {
    as: 'an',
    path: '/contracts/{inForce}',
    prepare: (scene) => pressRow(scene, scene.words.role.signer),
  },
  'detail-signature': {
    as: 'an',
    path: '/contracts/{inForce}',
    prepare: (scene) => pressRow(scene, scene.words.signature.of.replace('{{name}}', '')),
  },
  history: { as: 'an', path: '/contracts/{disputed}/history' },

  sign: { as: 'an', path: '/contracts/{agreed}/sign', prepare: loadDocument },
  'sign-drawing': { as: 'an', path: '/contracts/{signing}/sign', prepare: draw },
  'sign-code': {
    as: 'an',
    path: '/contracts/{signing}/sign',
    prepare: (scene) => draw(scene).then(() => scene.press(scene.words.electronic.sendCode)),
  },
  'sign-offline': {
    as: 'an',
    path: '/contracts/{agreed}/sign',
    spoilsPage: true,
    async prepare(scene) {
      await loadDocument(scene);
      await scene.page.context().setOffline(true);
      await scene.page.getByText(scene.words.common.offline).last().waitFor();
    },
  },
  'sign-result': { as: 'an', path: '/contracts/{inForce}/sign' },

  'event-types': { as: 'an', path: '/contracts/{disputed}/events/new' },
  'event-form': { as: 'an', path: '/contracts/{inForce}/events/new?type=appendix' },
  'event-review': {
    as: 'an',
    path: '/contracts/{disputed}/events/new?type=unilateral_termination',
    async prepare({ page, press, words }) {
      await page
        .getByLabel(words.events.reason)
        .fill('Bên A không sửa mái kho sau hai lần được yêu cầu.');
      await press(words.events.review);
    },
  },
  'event-claim': {
    as: 'an',
    path: '/contracts/{disputed}',
    prepare: ({ press, words }) => press(words.nextStep.toClaim),
  },
  court: { as: 'an', path: '/contracts/{disputed}/court' },
  'court-grant': {
    as: 'duc',
    path: '/contracts/{disputed}/court',
    prepare: (scene) =>
      scene
        .press(scene.words.court.newGrant)
        .then(() => scrollTo(scene, scene.words.court.newGrant)),
  },
};
