import { fetchContract } from '@giaplai/client/contracts/sharing';
import { createApiKey } from '@giaplai/client/integrations/api-keys';
import { connectIntegration } from '@giaplai/client/integrations/connect';
import { appointAdministrator } from '@giaplai/client/organisations/organisations';
import { closeAccount } from '@giaplai/client/privacy/close-account';
import { integrationEndpoints } from '@giaplai/core/integrations/endpoints';
import { organisationEndpoints } from '@giaplai/core/organisations/endpoints';
import { memberOf } from '@giaplai/core/organisations/organisation';
import { webhookEndpoints } from '@giaplai/core/webhooks/endpoints';
import { afterAll, expect, test } from 'vitest';
import { testPassword } from '../../../dev/people';
import {
  addIntegration,
  foundOrganisation,
  organisationOf,
  sendForOrganisation,
} from '../../../dev/sample/organisation-steps';
import { serverForTests } from '../../support/api-server';
import { startReceiver } from '../../support/webhook-receiver';
import { outcomeOf } from '../contracts/helpers';

const server = await serverForTests();
const binh = await server.signUp();
const receiver = await startReceiver(200);
afterAll(() => receiver.stop());
const { removeMember, demote, invite, invitations } = organisationEndpoints;

async function company() {
  const [former, heir] = await Promise.all([server.signUp(), server.signUp()]);
  const organisationId = await foundOrganisation(former, [heir]);
  const organisation = await organisationOf(former, organisationId);
  await appointAdministrator(former, organisationId, memberOf(organisation, heir.user.id)!);
  const addWebhook = (maker, path: string) =>
    maker.api.call(webhookEndpoints.create, {
      organisationId,
      url: `http://127.0.0.1:${receiver.port}/${path}`,
    });
  const listed = async (endpoint) => (await heir.api.call(endpoint, { organisationId })).items;
  return {
    former,
    heir,
    organisationId,
    named: { organisationId, userId: former.user.id },
    addWebhook,
    listed,
  };
}

test.each([
  ['is removed', ({ heir, named }) => heir.api.call(removeMember, named)],
  ['leaves', ({ former, named }) => former.api.call(removeMember, named)],
  ['gives up the role', ({ former, named }) => former.api.call(demote, named)],
  ['closes their account', ({ former }) => closeAccount(server, former, testPassword)],
])('when an administrator %s, what they set up stops and the others are told', async (_, go) => {
  const made = await company();
  const { former, heir, organisationId, addWebhook, listed } = made;
  const erp = await addIntegration(former, organisationId, ['read', 'send'], 'Kho cũ');
  const apiKey = await createApiKey(former, organisationId, { name: 'Dự phòng', scopes: ['read'] });
  const kept = await addIntegration(heir, organisationId, ['read'], 'Lưu trữ');
  const parties = [heir, binh].map(({ user }, at) => ({
    email: user.email,
    role: 'signer' as const,
    side: 'AB'[at],
  }));
  const { contract } = await sendForOrganisation(organisationId, [erp], {
    parties,
    viewers: [erp],
  });
  await addWebhook(former, 'private-token');
  const webhook = await addWebhook(heir, 'kept');
  await former.api.call(invite, { organisationId, email: 'ban@example.test' });
  await heir.api.call(invite, { organisationId, email: 'moi@example.test' });

  await go(made);
  expect(await outcomeOf(fetchContract(erp, contract.id))).toBe('unauthenticated');
  const { api, crypto } = server;
  const holder = { api, crypto, apiKey, knownKeys: new Map(), seed: crypto.randomBytes(32) };
  expect(await outcomeOf(connectIntegration(holder))).toBe('unauthenticated');
  expect(await listed(integrationEndpoints.list)).toMatchObject([{ name: 'Lưu trữ' }]);
  expect(await listed(webhookEndpoints.list)).toMatchObject([{ id: webhook.id }]);
  expect(await listed(invitations)).toMatchObject([{ email: 'moi@example.test' }]);

  await server.runDueJobs();
  expect((await fetchContract(kept, contract.id)).contract.ownerId).toBe(heir.user.id);
  const { text } = await server.inbox.waitFor(heir.user.email, /no longer an administrator/);
  for (const item of ['Kho cũ', 'Dự phòng', `127.0.0.1:${receiver.port}`, 'ban@example.test'])
    expect(text).toContain(item);
  expect(text).not.toMatch(/Lưu trữ|private-token|moi@/);
});

test('a key or webhook of an unrecorded maker stops when any administrator goes', async () => {
  const { heir, organisationId, named, addWebhook, listed } = await company();
  await addIntegration(heir, organisationId, ['send']);
  await addWebhook(heir, '');
  for (const table of ['apiKeys', 'webhooks'] as const)
    await server.db.updateTable(table).set({ madeBy: null }).execute();
  const count = async () => (await server.db.selectFrom('apiKeys').select('id').execute()).length;
  const before = await count();

  await heir.api.call(demote, named);
  expect([await listed(integrationEndpoints.list), await listed(webhookEndpoints.list)]).toEqual([
    [],
    [],
  ]);
  expect(await count()).toBe(before - 1);
});
