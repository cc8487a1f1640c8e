import { openVersion } from '@giaplai/client/contracts/open-version';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { admitSuccessor, handOverByRevision } from '@giaplai/client/organisations/hand-over';
import { appointAdministrator } from '@giaplai/client/organisations/organisations';
import { admitNewStewards } from '@giaplai/client/organisations/stewards';
import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { partyAt, partyOf } from '@giaplai/core/contracts/lookups';
import { accessOf } from '@giaplai/core/contracts/readers';
import { feedEndpoints } from '@giaplai/core/feed/endpoints';
import { organisationEndpoints as endpoints } from '@giaplai/core/organisations/endpoints';
import { memberOf } from '@giaplai/core/organisations/organisation';
import { expect, test } from 'vitest';
import {
  addIntegration,
  enrol,
  foundOrganisation,
  organisationOf,
  sampleCompany,
  sendForOrganisation,
} from '../../../dev/sample/organisation-steps';
import {
  approveAll,
  concludeContract,
  draftContract,
  recordEvent,
  reviseContract,
  sendContract,
  signAll,
} from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { listedIds, noticesOf, outcomeOf } from '../contracts/helpers';
import { attempt, endpointsNaming, expectIntact, guardedEndpoints } from './helpers';

const server = await serverForTests();

async function company() {
  const [boss, an, chi, binh] = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
  const organisationId = await foundOrganisation(boss, [an, chi]);
  const send = (sketch = {}) => sendForOrganisation(organisationId, [an, binh], sketch);
  const agree = async (sketch = {}) => approveAll([an, binh], await send(sketch));
  return {
    boss,
    an,
    chi,
    binh,
    organisationId,
    send,
    agree,
    conclude: async (sketch = {}) => signAll([an, binh], await agree(sketch)),
    remove: ({ user }) =>
      boss.api.call(endpoints.removeMember, { organisationId, userId: user.id }),
    toChi: {
      terms: {
        type: 'representative_change' as const,
        outgoingEmail: an.user.email,
        successor: { email: chi.user.email },
      },
    },
    successor: { email: chi.user.email, name: null, jobTitle: 'Phó giám đốc', authority: null },
  };
}

test('a removed member gets nothing from any route, and keeps what is their own', async () => {
  const { boss, an, binh, organisationId, conclude, remove } = await company();
  const title = 'Bí mật của công ty';
  const signed = await conclude({ terms: { title } });
  const watched = await sendForOrganisation(organisationId, [boss, binh], {
    terms: { title },
    viewers: [an],
  });
  const own = [
    await sendContract([an, binh]),
    await draftContract([an, binh]),
    await sendForOrganisation(organisationId, [boss, an]),
  ];
  const { cursor } = await an.api.call(feedEndpoints.changes, {});
  await remove(an);
  await server.runDueJobs();
  const mails = server.inbox.to(an.user.email).length;
  const later = await recordEvent([binh], await fetchContract(binh, signed.contract.id), {
    terms: { type: 'breach_claim' },
  });

  for (const state of [signed, watched]) {
    for (const endpoint of [...endpointsNaming('contractId'), ...endpointsNaming('organisationId')])
      expect(await outcomeOf(attempt(an, endpoint, state, { organisationId })), endpoint.name).toBe(
        'not_found',
      );
  }
  for (const endpoint of guardedEndpoints.filter(({ method }) => method === 'get')) {
    const answer = await attempt(an, endpoint, signed, { organisationId }).catch(
      ({ code }) => code,
    );
    expect(JSON.stringify(answer), endpoint.name).not.toMatch(
      new RegExp([title, signed.contract.id, watched.contract.id, 'server_error'].join('|')),
    );
  }
  expect(
    (await an.api.call(feedEndpoints.changes, { cursor, waitSeconds: 0 })).contracts,
  ).toMatchObject([{ lost: true }, { lost: true }]);
  expect(later.wrappedKeys.filter(({ userId }) => userId === an.user.id)).toEqual([]);
  expect((await listedIds(an)).sort()).toEqual(own.map(({ contract }) => contract.id).sort());
  await server.runDueJobs();
  expect(server.inbox.to(an.user.email)).toHaveLength(mails);
});

test('a leaver is refused even before their seat has been vacated', async () => {
  const { an, send } = await company();
  const { id: contractId } = (await send()).contract;
  await server.db
    .updateTable('members')
    .set({ leftAt: server.clock.now().toISOString() })
    .where('userId', '=', an.user.id)
    .execute();
  expect(await outcomeOf(fetchContract(an, contractId))).toBe('not_found');
  expect(await outcomeOf(an.api.call(commandEndpoints.withdraw, { contractId }))).toBe('not_found');
});

test('an administrator names a new representative, the other side is told, and signatures stand', async () => {
  const { boss, an, chi, binh, organisationId, conclude, remove, toChi, successor } =
    await company();
  const { contract, signatures } = await conclude();
  await remove(an);
  const vacant = await fetchContract(boss, contract.id);
  expect(vacant.contract.ownerId).toBe(boss.user.id);
  const unrepresented = async () =>
    (await boss.api.call(endpoints.register, { organisationId, group: 'unrepresented' })).items;
  expect(await unrepresented()).toMatchObject([{ id: contract.id, representatives: [] }]);
  expect(await outcomeOf(recordEvent([binh], vacant, toChi))).toBe('forbidden');

  const outgoing = partyAt(vacant, an.user.email)!;
  const changed = await recordEvent(
    [boss],
    await admitSuccessor(boss, vacant, { outgoing, successor }),
    toChi,
  );
  const moved = await boss.api.call(commandEndpoints.moveOwnership, {
    contractId: contract.id,
    partyId: partyOf(changed, chi.user.id)!.id,
  });
  const ended = await recordEvent([chi, binh], moved, { terms: { type: 'termination' } });
  expect(ended.contract).toMatchObject({ status: 'terminated', ownerId: chi.user.id });
  expect(ended.signatures.slice(0, 2)).toEqual(signatures);
  expect(await unrepresented()).toEqual([]);
  expect(await noticesOf(binh, contract.id, 'party_left')).toHaveLength(1);
  expect((await noticesOf(binh, contract.id, 'event_effective'))[0].detail.eventType).toBe(
    'representative_change',
  );
  await expectIntact(binh, contract.id);
});

test('before conclusion the new representative comes by a revision, and a mistyped one can be put right', async () => {
  const { boss, an, chi, binh, organisationId, agree, remove, successor } = await company();
  const { contract } = await agree();
  await remove(an);
  let state = await fetchContract(boss, contract.id);
  for (const [from, email] of [
    [an.user.email, 'typo@example.test'],
    ['typo@example.test', chi.user.email],
  ])
    state = await handOverByRevision(boss, state, {
      outgoing: partyAt(state, from)!,
      successor: { ...successor, email },
    });
  state = await signAll([chi, binh], await approveAll([chi, binh], state));
  expect(state.contract.status).toBe('in_force');
  expect(partyOf(state, chi.user.id)).toMatchObject({ organisationId, jobTitle: 'Phó giám đốc' });
});

test('a side can still answer a claim on a contract that was agreed and then abandoned', async () => {
  const { boss, an, chi, binh, agree, remove, toChi } = await company();
  const { id: contractId } = (await agree()).contract;
  await binh.api.call(commandEndpoints.decline, { contractId });
  await remove(an);
  const state = await recordEvent([boss], await fetchContract(boss, contractId), toChi);
  expect(
    (await recordEvent([chi], state, { terms: { type: 'breach_claim' } })).contract.status,
  ).toBe('disputed');
});

test('a member who was removed by mistake gets their seat back on rejoining', async () => {
  const { boss, an, organisationId, send, remove } = await company();
  const { contract } = await send();
  await remove(an);
  await server.runDueJobs();
  await enrol(boss, organisationId, an);
  await admitNewStewards(boss);
  expect(accessOf(await fetchContract(an, contract.id), an.user.id)).toBe('ready');
});

test('a hand-over that is stopped during its upload gives the successor nothing', async () => {
  const { an, chi, binh, successor } = await company();
  const own = await sendContract([an, binh]);
  const stopper = new AbortController();
  const make = async () => (stopper.abort(), Buffer.from('%PDF-1.7'));
  await expect(
    handOverByRevision(
      { ...an, basePdfs: { make } },
      own,
      { outgoing: partyOf(own, an.user.id)!, successor },
      { signal: stopper.signal },
    ),
  ).rejects.toMatchObject({ code: 'unreachable' });
  const { contract, versions } = await fetchContract(an, own.contract.id);
  expect([contract.ownerId, versions.length]).toEqual([an.user.id, 1]);
  expect(await listedIds(chi)).toEqual([]);
});

test('a hand-over that a revision overtakes gives the successor nothing', async () => {
  const { an, chi, binh, successor } = await company();
  const own = await sendContract([an, binh]);
  const make = async () => (await reviseContract(binh, own, {}), Buffer.from('%PDF-1.7'));
  const handOver = { outgoing: partyOf(own, an.user.id)!, successor };
  expect(await outcomeOf(handOverByRevision({ ...an, basePdfs: { make } }, own, handOver))).toBe(
    'stale_version',
  );
  expect((await fetchContract(an, own.contract.id)).contract.ownerId).toBe(an.user.id);
  expect(await listedIds(chi)).toEqual([]);
});

test('a signer hands over their own seat, and an administrator who does so goes on reading', async () => {
  const { boss, an, chi, binh, organisationId, successor } = await company();
  const own = await sendContract([an, binh]);
  const outgoing = partyOf(own, an.user.id)!;
  expect(
    await outcomeOf(
      handOverByRevision(an, own, {
        outgoing,
        successor: { ...successor, email: 'nobody@example.test' },
      }),
    ),
  ).toBe('successor_without_account');
  const handed = await handOverByRevision(an, own, { outgoing, successor });
  expect([handed.contract.ownerId, accessOf(handed, chi.user.id)]).toEqual([chi.user.id, 'ready']);
  expect(await listedIds(an)).toEqual([]);

  const bosses = await sendForOrganisation(organisationId, [boss, binh]);
  const kept = await handOverByRevision(boss, bosses, {
    outgoing: partyOf(bosses, boss.user.id)!,
    successor,
  });
  expect([partyOf(kept, boss.user.id)?.role, accessOf(kept, boss.user.id)]).toEqual([
    'viewer',
    'ready',
  ]);
});

test('the successor to a side’s only reader can read while the other side stays offline', async () => {
  const { an, chi, binh, successor, toChi } = await company();
  const signed = await concludeContract([an, binh]);
  await recordEvent(
    [an],
    await admitSuccessor(an, signed, { outgoing: partyOf(signed, an.user.id)!, successor }),
    toChi,
  );
  expect(await listedIds(an)).toEqual([]);
  const state = await fetchContract(chi, signed.contract.id);
  expect(JSON.stringify(await openVersion(chi, state, state.versions[0].id))).toContain(
    'cà phê nhân',
  );
  await expectIntact(chi, signed.contract.id);
});

test('a revision begun before a viewer left does not bring them back', async () => {
  const { an, chi, send, remove } = await company();
  const seen = await send({ viewers: [chi] });
  await remove(chi);
  expect((await reviseContract(an, seen, { terms: { valueVnd: 1 } })).versions).toHaveLength(2);
  expect(await listedIds(chi)).toEqual([]);
});

const { taxCode } = sampleCompany;
const seat = ({ user }, side: string, more = {}) => ({
  email: user.email,
  role: 'signer' as const,
  side,
  ...more,
});

test('a company cannot take from a leaver a contract that they signed in their own name', async () => {
  const { boss, an, binh, organisationId, remove } = await company();
  const forCompany = seat(boss, 'A', { taxCode });
  const sendWith = (ans) =>
    sendForOrganisation(organisationId, [boss], { parties: [forCompany, ans, seat(binh, 'B')] });
  const alongside = await sendWith(seat(an, 'A'));
  const opposite = await reviseContract(boss, await sendWith(seat(an, 'A', { taxCode })), {
    parties: [seat(an, 'B'), forCompany],
  });
  await signAll([an, boss], await approveAll([an, boss], opposite));
  const companys = await sendWith(seat(an, 'A', { taxCode }));
  await reviseContract(boss, companys, { terms: { valueVnd: 1 } });
  expect((await boss.api.call(endpoints.unattended, { organisationId })).items).toEqual([]);

  await remove(an);
  expect((await listedIds(an)).sort()).toEqual(
    [alongside.contract.id, opposite.contract.id].sort(),
  );
});

test('an administrator who becomes the counterparty leaves the company on its own side', async () => {
  const { boss, an, chi, organisationId, send, remove } = await company();
  const member = memberOf(await organisationOf(boss, organisationId), chi.user.id)!;
  await appointAdministrator(boss, organisationId, member);
  const state = await reviseContract(an, await send(), {
    parties: [seat(chi, 'B'), seat(an, 'A')],
  });
  expect(partyOf(state, boss.user.id)).toMatchObject({ side: 'A', organisationId });
  await remove(chi);
  expect(accessOf(await fetchContract(chi, state.contract.id), chi.user.id)).toBe('ready');
});

test('an integration follows its company to another side, and the counterparty gets no reference', async () => {
  const { boss, an, binh, organisationId } = await company();
  const erp = await addIntegration(boss, organisationId, ['send']);
  const { contract } = await sendForOrganisation(organisationId, [erp], {
    parties: [seat(an, 'A', { taxCode }), seat(binh, 'B')],
    viewers: [erp],
  });
  await server.db
    .updateTable('contracts')
    .set({ externalRef: 'DH-17' })
    .where('id', '=', contract.id)
    .execute();
  const swapped = await reviseContract(binh, await fetchContract(binh, contract.id), {
    parties: [seat(binh, 'A'), seat(an, 'B', { taxCode })],
  });
  expect([partyOf(swapped, erp.user.id)?.side, swapped.contract.externalRef]).toEqual(['B', null]);
});

test('an administrator with new keys takes over no contract until they are verified again', async () => {
  const { boss, send } = await company();
  const state = await send();
  await server.db
    .updateTable('users')
    .set({ kycStatus: 'none' })
    .where('id', '=', boss.user.id)
    .execute();
  const toBoss = { contractId: state.contract.id, partyId: partyOf(state, boss.user.id)!.id };
  expect(await outcomeOf(boss.api.call(commandEndpoints.moveOwnership, toBoss))).toBe('owner_only');
});
