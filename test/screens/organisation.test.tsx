import { createOrganisation } from '@giaplai/client/organisations/organisations';
import { partyOf } from '@giaplai/core/contracts/lookups';
import { accessOf } from '@giaplai/core/contracts/readers';
import { summaryFor } from '@giaplai/core/contracts/summary';
import { Refusal } from '@giaplai/core/errors/refusal';
import { integrationEndpoints } from '@giaplai/core/integrations/endpoints';
import { organisationEndpoints } from '@giaplai/core/organisations/endpoints';
import { privacyEndpoints } from '@giaplai/core/privacy/endpoints';
import { webhookEndpoints } from '@giaplai/core/webhooks/endpoints';
import { screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { sampleCompany, sendForOrganisation } from '../../dev/sample/organisation-steps';
import { sendContract } from '../../dev/sample/steps';
import { answerAlert, expectRoute, openApp, press, type } from './support/app';
import { MemoryApi, type TestPerson } from './support/memory-api';
import { asMember } from './support/memory-organisations';
import { phone } from './support/phone';

let api: MemoryApi;
let boss: TestPerson;
beforeEach(async () => {
  api = new MemoryApi();
  boss = await api.signUp();
});

async function company() {
  const [lan, binh] = [await api.signUp({ fullName: 'Đỗ Thị Lan' }), await api.signUp()];
  await createOrganisation(boss, sampleCompany);
  const [organisation] = api.organisations;
  organisation.members.push(asMember(lan.user, 'member'));
  return { organisation, lan, binh };
}

test('an organisation is created from Settings, and its tax code shows as self-declared', async () => {
  await openApp(api, boss, '/settings');
  await press(/Organisations/);
  await press('Create an organisation');
  await type('Registered name', sampleCompany.name);
  await type('Tax code', '6009990018');
  await press('Create');
  await screen.findByText(/fails its check digit/);
  await type('Tax code', '6009 990 017');
  await press('Create');
  await press('Administrator');
  await screen.findByText('Self-declared');
  expect(screen.getByRole('button', { name: /Leave the organisation/ })).toBeDisabled();
});

test('an invited member puts the contract in the register, which lets the administrator read it', async () => {
  const { lan, binh } = await company();
  const { contract } = await sendContract([binh], {
    parties: [
      { email: binh.user.email, role: 'signer', side: 'A' },
      { email: lan.user.email, role: 'signer', side: 'B', taxCode: sampleCompany.taxCode },
    ],
  });
  await openApp(api, lan, `/contracts/${contract.id}`);
  await press('Add to the register');
  await answerAlert('Add to the register');
  await waitFor(() =>
    expect(accessOf(api.contracts.get(contract.id)!, boss.user.id)).toBe('ready'),
  );
});

test('an administrator fills a vacant seat with a revision', async () => {
  const { organisation, lan, binh } = await company();
  const { id } = (await sendForOrganisation(organisation.id, [lan, binh])).contract;
  api.apply(id, { type: 'vacateSeat', userId: lan.user.id, organisation, heirIds: [boss.user.id] });
  await openApp(api, boss, `/contracts/${id}`);
  await press('Name a new representative');
  await type('New representative’s e-mail', binh.user.email);
  await press('Send the new version');
  expect(api.contracts.get(id)!.versions).toHaveLength(1);
  await type('New representative’s e-mail', boss.user.email);
  await press('Send the new version');
  await expectRoute(`/contracts/${id}`);
  expect(partyOf(api.contracts.get(id)!, boss.user.id)?.role).toBe('signer');
});

test('an API key is shown once, and a refused webhook address says why', async () => {
  const { id } = await createOrganisation(boss, sampleCompany);
  api.on(integrationEndpoints.list, () => ({ items: [] }));
  api.on(webhookEndpoints.list, () => ({ items: [] }));
  api.on(integrationEndpoints.create, ({ scopes }) => ({ apiKey: `giaplai_${scopes.join('_')}` }));
  api.on(webhookEndpoints.create, () => Promise.reject(new Refusal('webhook_address_refused')));
  await openApp(api, boss, `/organisations/${id}/integrations`);
  await press(/Make an API key/);
  await type('Name of the software', 'Kế toán');
  await press(/Read all contracts/, 'checkbox');
  await press('Make the key');
  await press(/^Copy/);
  expect(phone.clipboard).toBe('giaplai_send_read');
  await press('I have saved it');
  expect(screen.queryByText('giaplai_send_read')).toBeNull();

  await press(/Add a webhook/);
  await type('Receiver’s address', 'https://erp.invalid/');
  await press('Add');
  await screen.findByText(/on a private network/);
});

test('the register leads from its totals to the contracts, which it exports', async () => {
  const { organisation, lan, binh } = await company();
  const state = await sendForOrganisation(organisation.id, [lan, binh]);
  const entry = { ...summaryFor(state, boss.user), externalRef: null, representatives: [] };
  api.on(organisationEndpoints.totals, () => ({
    items: [{ group: 'negotiating', count: 1, valueVnd: 0 }],
  }));
  api.on(organisationEndpoints.register, () => ({ items: [entry], next: null }));
  await openApp(api, boss, `/organisations/${organisation.id}/register`);
  await press(/Negotiating/);
  await screen.findByText(entry.title);
  await press('Export as CSV');
  await waitFor(() => expect(strFromU8(phone.shared[0].bytes)).toContain(entry.title));
});

test('a webhook that was turned off after failures is turned on again', async () => {
  const { id } = await createOrganisation(boss, sampleCompany);
  const webhook = {
    id: crypto.randomUUID(),
    url: 'https://erp.invalid/',
    state: 'failing',
    createdAt: boss.user.createdAt,
  };
  api.on(integrationEndpoints.list, () => ({ items: [] }));
  api.on(webhookEndpoints.list, () => ({ items: [webhook] }));
  api.on(webhookEndpoints.deliveries, () => ({ items: [], next: null }));
  api.on(webhookEndpoints.switch, ({ on }) => Object.assign(webhook, { state: on ? 'on' : 'off' }));
  await openApp(api, boss, `/organisations/${id}/webhooks/${webhook.id}`);
  await press('Turn on');
  expect(await screen.findByRole('button', { name: 'Turn off' })).toBeOnTheScreen();
});

test('personal data goes to the share sheet as a ZIP', async () => {
  const nothing = { devices: [], identityChecks: [], organisations: [], seats: [], signatures: [] };
  api.on(privacyEndpoints.data, () => ({ account: boss.user, ...nothing }));
  await openApp(api, boss, '/account/data');
  await press('Save as ZIP');
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  expect(strFromU8(unzipSync(phone.shared[0].bytes)['account.json'])).toContain(boss.user.email);
});

test('closing an account says what is kept and what stops, asks for the password, and signs out', async () => {
  const close = jest.fn(() => ({}));
  api.on(privacyEndpoints.looseEnds, () => ({
    contracts: [],
    contractCount: 0,
    organisations: [],
  }));
  api.on(privacyEndpoints.close, close);
  await company();
  await openApp(api, boss, '/account/close');
  await screen.findByText(/the other parties’ evidence/);
  await screen.findByText(/API keys, webhooks and invitations that you made stop/);
  await press('Close account');
  await type('Current password', boss.password);
  await press('Close for good');
  await expectRoute('/sign-in');
  expect(close).toHaveBeenCalledTimes(1);
});
