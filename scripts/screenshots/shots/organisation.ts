import { fetchOrganisations } from '@giaplai/client/organisations/organisations';
import { webhookEndpoints } from '@giaplai/core/webhooks/endpoints';
import { startReceiver } from '../../../test/support/webhook-receiver';
import type { Scene, Shot, Shots } from '../shot';

/** A screen below the sample organisation's own. */
function within(
  path: string,
  then?: (scene: Scene, organisationId: string) => Promise<unknown>,
): Shot {
  return {
    as: 'an',
    path: '/organisations',
    async prepare(scene) {
      const [{ id = '' } = {}] = await fetchOrganisations(scene.sample.people.an);
      await scene.page.goto(`/organisations/${id}${path}`);
      await then?.(scene, id);
    },
  };
}

async function openWebhook({ page, sample }: Scene, organisationId: string): Promise<void> {
  const { api } = sample.people.an;
  const receiver = await startReceiver();
  const { id } = await api.call(webhookEndpoints.create, { organisationId, url: receiver.url });
  await api.call(webhookEndpoints.switch, { organisationId, webhookId: id, on: false });
  receiver.stop();
  await page.goto(`/organisations/${organisationId}/webhooks/${id}`);
}

export const organisation: Shots = {
  none: { as: 'binh', path: '/organisations' },
  create: {
    as: 'binh',
    path: '/organisations',
    prepare: ({ press, words }) => press(words.organisation.create),
  },
  members: within(''),
  register: within('/register'),
  contracts: within('/contracts'),
  webhook: within('', openWebhook),
  integrations: within('/integrations'),
  'new-key': within('/integrations', ({ press, words }) => press(words.integrations.newKey)),
  'key-made': within('/integrations', async ({ page, press, words }) => {
    await press(words.integrations.newKey);
    await page.getByRole('textbox').fill('Phần mềm bán hàng');
    await press(words.integrations.makeKey);
    await page.getByText(words.integrations.shownOnce).waitFor();
  }),
  invite: within('', async ({ press, words }) => {
    await press(words.organisation.invite);
    await press(words.organisation.sendInvitation);
  }),
  'hand-over': { as: 'an', path: '/contracts/{inForce}/hand-over' },
  'my-data': { as: 'an', path: '/account/data' },
  'close-account': { as: 'an', path: '/account/close' },
};
