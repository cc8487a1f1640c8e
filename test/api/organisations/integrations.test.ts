import { openVersion } from '@giaplai/client/contracts/open-version';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { connectIntegration } from '@giaplai/client/integrations/connect';
import { admitNewStewards } from '@giaplai/client/organisations/stewards';
import { partyOf, personOf } from '@giaplai/core/contracts/lookups';
import { feedEndpoints } from '@giaplai/core/feed/endpoints';
import { integrationEndpoints } from '@giaplai/core/integrations/endpoints';
import { DAY } from '@giaplai/server/clock';
import { expect, test } from 'vitest';
import {
  addIntegration,
  foundOrganisation,
  sendForOrganisation,
} from '../../../dev/sample/organisation-steps';
import { approveAll, draftContract, sendContract, signAll } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { listedIds, outcomeOf } from '../contracts/helpers';
import { guardedEndpoints } from './helpers';

const server = await serverForTests();
const [boss, an, binh] = await Promise.all([1, 2, 3].map(() => server.signUp()));
const organisationId = await foundOrganisation(boss, [an]);
const earlier = await sendForOrganisation(organisationId, [an, binh]);
const parties = [an, binh].map(({ user }, at) => ({
  email: user.email,
  role: 'signer' as const,
  side: 'AB'[at],
}));
const sendAs = (integration) =>
  sendForOrganisation(organisationId, [integration], { parties, viewers: [integration] });
const connectAnew = (apiKey: string) =>
  connectIntegration({
    api: server.api,
    crypto: server.crypto,
    knownKeys: new Map(),
    apiKey,
    seed: server.crypto.randomBytes(32),
  });

test('an integration sends for its organisation, in plain sight, and never approves or signs', async () => {
  const erp = await addIntegration(boss, organisationId, ['send']);
  const state = await sendAs(erp);
  const seen = await fetchContract(binh, state.contract.id);
  expect(partyOf(seen, erp.user.id)).toMatchObject({ role: 'viewer', side: 'A' });
  expect(personOf(seen, erp.user.id)).toMatchObject({
    role: 'integration',
    fullName: 'Phần mềm bán hàng',
  });
  expect(await listedIds(erp)).toEqual([state.contract.id]);

  expect(await outcomeOf(approveAll([erp], state))).toBe('forbidden');
  const { cursor } = await erp.api.call(feedEndpoints.changes, {});
  const agreed = await approveAll([an, binh], state);
  expect((await erp.api.call(feedEndpoints.changes, { cursor })).contracts).toMatchObject([
    { id: state.contract.id },
  ]);
  expect(await outcomeOf(signAll([erp], agreed))).toBe('forbidden');
  expect(await outcomeOf(sendForOrganisation(organisationId, [erp, binh]))).toBe('owner_not_party');
  expect(await outcomeOf(sendContract([erp], { parties, viewers: [erp] }))).toBe(
    'organisation_required',
  );
});

test('a key is stored only as a hash, and belongs to the first key pair that it meets', async () => {
  const { apiKey } = await addIntegration(boss, organisationId, ['send']);
  expect((await server.dump()) + server.logs.join()).not.toContain(apiKey.slice(8));
  expect(await outcomeOf(connectAnew(apiKey))).toBe('api_key_taken');
  expect(await outcomeOf(addIntegration(an, organisationId, ['read']))).toBe('administrators_only');
});

test('a revoked key gets nothing from any route, and an administrator owns what it sent', async () => {
  const erp = await addIntegration(boss, organisationId, ['read', 'send'], 'Cũ');
  const { contract } = await sendAs(erp);
  const draft = await draftContract([erp]);
  const { items } = await boss.api.call(integrationEndpoints.list, { organisationId });
  await boss.api.call(integrationEndpoints.revoke, {
    organisationId,
    integrationId: items.find(({ name }) => name === 'Cũ')!.id,
  });

  for (const endpoint of guardedEndpoints)
    expect(await outcomeOf(erp.api.call(endpoint, {})), endpoint.name).toBe('unauthenticated');
  expect(await outcomeOf(connectAnew(erp.apiKey))).toBe('unauthenticated');
  const state = await fetchContract(binh, contract.id);
  expect([state.contract.ownerId, partyOf(state, erp.user.id)]).toEqual([boss.user.id, undefined]);
  expect(
    await server.db
      .selectFrom('contracts')
      .select('id')
      .where('id', '=', draft.contract.id)
      .execute(),
  ).toEqual([]);
});

test('a key that only reads joins earlier contracts, writes nothing, and does not expire', async () => {
  const archive = await addIntegration(boss, organisationId, ['read']);
  await admitNewStewards(boss);
  await server.advance(400 * DAY, { sessionsAge: true });
  const state = await fetchContract(archive, earlier.contract.id);
  expect(JSON.stringify(await openVersion(archive, state, state.versions[0].id))).toContain(
    'cà phê nhân',
  );
  for (const endpoint of guardedEndpoints.filter(({ method }) => method !== 'get'))
    expect(await outcomeOf(archive.api.call(endpoint, {})), endpoint.name).toBe('forbidden');
});
