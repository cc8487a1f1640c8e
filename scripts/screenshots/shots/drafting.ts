import type { Scene, Shots } from '../shot';

const negotiation = '/contracts/{negotiating}/negotiate';
const draft = '/contracts/{draft}/edit';

const showTab = ({ page }: Scene, name: string): Promise<void> =>
  page.getByRole('tab', { name }).click();

export const drafting: Shots = {
  'new-contract': { as: 'an', path: '/contracts/new' },
  draft: {
    as: 'an',
    path: draft,
    prepare: ({ page, words }) => page.getByText(words.compose.importFile).scrollIntoViewIfNeeded(),
  },
  templates: {
    as: 'an',
    path: draft,
    prepare: ({ press, words }) => press(words.compose.useTemplate),
  },
  'party-form': {
    as: 'an',
    path: draft,
    prepare: ({ page, sample }) =>
      page.getByRole('button', { name: sample.people.an.user.email }).click(),
  },
  revision: { as: 'an', path: '/contracts/{negotiating}/edit' },
  negotiation: {
    as: 'an',
    path: negotiation,
    prepare: ({ page }) => page.locator('[data-discussed]').first().scrollIntoViewIfNeeded(),
  },
  clause: {
    as: 'an',
    path: negotiation,
    prepare: ({ page }) => page.locator('[data-discussed]').first().click(),
  },
  comments: {
    as: 'an',
    path: negotiation,
    prepare: (scene) => showTab(scene, scene.words.negotiation.comments),
  },
  details: {
    as: 'an',
    path: negotiation,
    prepare: (scene) => showTab(scene, scene.words.negotiation.details),
  },
  pdf: {
    as: 'an',
    path: '/contracts/{agreed}/negotiate',
    prepare: ({ page }) => page.locator('canvas').first().waitFor(),
  },
  reviewer: { as: 'court', path: '/contracts/{disputed}/negotiate' },
  compare: { as: 'an', path: '/contracts/{negotiating}/compare' },
  parties: { as: 'an', path: '/contracts/{invited}/parties' },
  'invitation-of-another': { as: 'binh', path: '/invite/{invited}#secret' },
};
