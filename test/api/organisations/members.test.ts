import { openVersion } from '@giaplai/client/contracts/open-version';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import {
  appointAdministrator,
  createOrganisation,
  fetchOrganisations,
} from '@giaplai/client/organisations/organisations';
import { exportRegister } from '@giaplai/client/organisations/register';
import { actForOrganisation, admitNewStewards } from '@giaplai/client/organisations/stewards';
import { addDays, dateInVietnam } from '@giaplai/core/calendar';
import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { partyOf } from '@giaplai/core/contracts/lookups';
import { accessOf } from '@giaplai/core/contracts/readers';
import { organisationEndpoints as endpoints } from '@giaplai/core/organisations/endpoints';
import { memberOf } from '@giaplai/core/organisations/organisation';
import { expect, test } from 'vitest';
import { testAuthority } from '../../../dev/certificates/authority';
import { signWithCertificate } from '../../../dev/sample/certificate-steps';
import {
  foundOrganisation,
  organisationOf,
  sampleCompany,
  sendForOrganisation,
} from '../../../dev/sample/organisation-steps';
import { approveAll, reviseContract, sendContract, signAll } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { listedIds, outcomeOf } from '../contracts/helpers';
import { attempt, endpointsNaming } from './helpers';

const server = await serverForTests();
const people = (count: number) => Promise.all(Array.from({ length: count }, () => server.signUp()));
const { taxCode } = sampleCompany;
const seat = ({ user }, side: string, more = {}) => ({
  email: user.email,
  role: 'signer' as const,
  side,
  ...more,
});

test('an organisation needs a verified founder and a tax code that checks', async () => {
  const [an, unverified] = [await server.signUp(), await server.signUp({ verified: false })];
  expect(await outcomeOf(createOrganisation(unverified, sampleCompany))).toBe('identity_required');
  expect(
    await outcomeOf(createOrganisation(an, { name: 'Công ty A', taxCode: '6009990018' })),
  ).toBe('tax_code_check_digit');
  const created = await createOrganisation(an, { name: ' Công  ty A ', taxCode: '6009 990 017' });
  expect(created).toMatchObject({ name: 'Công ty A', taxCode, taxCodeConfirmedAt: null });
  expect(await outcomeOf(createOrganisation(an, sampleCompany))).toBe('tax_code_joined');

  const self = { organisationId: created.id, userId: an.user.id };
  expect(await outcomeOf(an.api.call(endpoints.removeMember, self))).toBe('last_administrator');
  expect(await outcomeOf(an.api.call(endpoints.demote, self))).toBe('last_administrator');
  await an.api.call(endpoints.delete, self);
  expect(await fetchOrganisations(an)).toEqual([]);
});

test('only the invited address can accept, and it is no member until then', async () => {
  const [an, other] = await people(2);
  const organisationId = await foundOrganisation(an);
  await an.api.call(endpoints.invite, { organisationId, email: ' Chi.Le@Example.test' });
  expect((await server.inbox.waitFor('chi.le@example.test', /join/)).text).toContain(taxCode);
  const chi = await server.signUp({ email: 'chi.le@example.test' });
  const { organisations, invitations } = await chi.api.call(endpoints.list, {});
  expect(organisations).toEqual([]);

  const answer = { invitationId: invitations[0].id, accept: true };
  expect(await outcomeOf(other.api.call(endpoints.answerInvitation, answer))).toBe('not_found');
  await chi.api.call(endpoints.answerInvitation, answer);
  expect(memberOf(await organisationOf(an, organisationId), chi.user.id)?.role).toBe('member');
  expect(
    await outcomeOf(chi.api.call(endpoints.invite, { organisationId, email: other.user.email })),
  ).toBe('administrators_only');
});

test('claiming a tax code gives access to nothing', async () => {
  const [an, binh, claimant] = await people(3);
  const organisationId = await foundOrganisation(an);
  const parties = [seat(an, 'A', { taxCode }), seat(binh, 'B')];
  const state = await sendForOrganisation(organisationId, [an], { parties });
  const twin = await foundOrganisation(claimant);

  expect(await listedIds(claimant)).toEqual([]);
  expect((await claimant.api.call(endpoints.register, { organisationId: twin })).items).toEqual([]);
  for (const endpoint of endpointsNaming('organisationId'))
    expect(
      await outcomeOf(attempt(claimant, endpoint, state, { organisationId })),
      endpoint.name,
    ).toBe('not_found');

  const watched = await sendContract([an], { parties, viewers: [claimant] });
  expect(
    await outcomeOf(
      actForOrganisation(claimant, watched.contract.id, await organisationOf(claimant, twin)),
    ),
  ).toBe('signers_only');
  const brokered = await sendForOrganisation(twin, [claimant], { parties, viewers: [claimant] });
  expect(partyOf(brokered, an.user.id)?.organisationId).toBeNull();
});

test('administrators join as visible viewers, later ones too, and a member cannot keep them out', async () => {
  const [boss, an, chi, binh] = await people(4);
  const organisationId = await foundOrganisation(boss, [an, chi]);
  const organisation = await organisationOf(an, organisationId);
  const { id: contractId } = (await sendContract([binh, an])).contract;
  expect(
    await outcomeOf(actForOrganisation(an, contractId, { ...organisation, members: [] })),
  ).toBe('readers_changed');
  await actForOrganisation(an, contractId, organisation);
  const steward = partyOf(await fetchContract(binh, contractId), boss.user.id)!;
  expect(steward).toMatchObject({ role: 'viewer', side: 'B', organisation: sampleCompany.name });
  expect(
    await outcomeOf(
      an.api.call(commandEndpoints.removeViewer, { contractId, partyId: steward.id }),
    ),
  ).toBe('forbidden');

  await appointAdministrator(boss, organisationId, memberOf(organisation, chi.user.id)!);
  const bossStandsDown = () =>
    outcomeOf(boss.api.call(endpoints.demote, { organisationId, userId: boss.user.id }));
  expect(await bossStandsDown()).toBe('administrator_needed');
  await admitNewStewards(an);
  const state = await fetchContract(chi, contractId);
  expect(JSON.stringify(await openVersion(chi, state, state.versions[0].id))).toContain(
    'cà phê nhân',
  );
  expect((await an.api.call(endpoints.unattended, { organisationId })).items).toEqual([]);

  expect(await bossStandsDown()).toBe('ok');
  expect(await listedIds(boss)).toEqual([]);
  await server.runDueJobs();
  expect(server.inbox.to(boss.user.email)).toEqual([]);
});

test('a device adds no administrator whom only the server names', async () => {
  const [an, binh, mole] = await people(3);
  const organisationId = await foundOrganisation(an, [mole]);
  await sendForOrganisation(organisationId, [an, binh]);
  await server.db
    .updateTable('members')
    .set({ role: 'administrator', isSteward: true })
    .where('userId', '=', mole.user.id)
    .execute();
  await admitNewStewards(an);
  expect(await listedIds(mole)).toEqual([]);
});

test('a device gives an organisation no contract that only the server calls its own', async () => {
  const [boss, an, binh] = await people(3);
  const organisationId = await foundOrganisation(boss, [an]);
  await sendContract([an, binh]);
  await server.db
    .updateTable('parties')
    .set({ organisationId })
    .where('userId', '=', an.user.id)
    .execute();
  await admitNewStewards(an);
  expect(await listedIds(boss)).toEqual([]);
});

test('when a revision drops a company, its administrators go too', async () => {
  const [an, boss, binh, duc] = await people(4);
  const organisationId = await foundOrganisation(boss, [binh]);
  const { contract } = await sendContract([an, binh]);
  const state = await actForOrganisation(
    binh,
    contract.id,
    await organisationOf(binh, organisationId),
  );
  expect(accessOf(state, boss.user.id)).toBe('ready');
  await reviseContract(an, state, { parties: [seat(an, 'A'), seat(duc, 'B')] });
  expect(await listedIds(boss)).toEqual([]);
});

test('the register adds up by status, lists what ends soon, and keeps a title as text', async () => {
  const [boss, an, binh] = await people(3);
  const organisationId = await foundOrganisation(boss, [an]);
  const send = (terms: object) => sendForOrganisation(organisationId, [an, binh], { terms });
  const title = '=HYPERLINK("x")';
  const ending = await send({
    title,
    valueVnd: 5e12,
    endDate: addDays(dateInVietnam(new Date()), 45),
  });
  await signAll([an, binh], await approveAll([an, binh], ending));
  await send({ valueVnd: 100 });
  await send({ valueVnd: 20 });
  await sendContract([an, binh]);

  expect((await boss.api.call(endpoints.totals, { organisationId })).items).toEqual([
    { group: 'ending_soon', count: 1, valueVnd: 5e12 },
    { group: 'in_force', count: 1, valueVnd: 5e12 },
    { group: 'negotiating', count: 2, valueVnd: 120 },
  ]);
  const first = await boss.api.call(endpoints.register, { organisationId, limit: 2 });
  const second = await boss.api.call(endpoints.register, { organisationId, cursor: first.next! });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(3);
  expect(second).toMatchObject({ items: [{}], next: null });
  const { items } = await boss.api.call(endpoints.register, {
    organisationId,
    group: 'ending_soon',
  });
  expect(items).toMatchObject([{ title, representatives: [an.user.fullName] }]);
  expect(new TextDecoder().decode(await exportRegister(boss, { organisationId }, 'en'))).toContain(
    `\r\n"'=HYPERLINK(""x"")",`,
  );
});

test('a tax code is self-declared until a certificate that carries it has signed', async () => {
  const [an, binh, claimant] = await people(3);
  const [organisationId, twin] = [await foundOrganisation(an), await foundOrganisation(claimant)];
  const sent = await sendForOrganisation(organisationId, [an], {
    parties: [seat(an, 'A', { taxCode }), seat(binh, 'B')],
  });
  const { signatures } = await signWithCertificate(an, await approveAll([an, binh], sent), {
    certificate: testAuthority.issue(sampleCompany),
  });
  expect((await organisationOf(an, organisationId)).taxCodeConfirmedAt).toBe(
    signatures[0].signedAt,
  );
  expect((await organisationOf(claimant, twin)).taxCodeConfirmedAt).toBeNull();
});
