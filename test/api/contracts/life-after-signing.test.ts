import { openComments, postComment } from '@giaplai/client/contracts/comments';
import { grantCourtAccess } from '@giaplai/client/contracts/court';
import { openEvent } from '@giaplai/client/contracts/events';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { addDays, dateInVietnam, startOfDate } from '@giaplai/core/calendar';
import { anchorRecordOf } from '@giaplai/core/contracts/anchor-record';
import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { contractStateSchema } from '@giaplai/core/contracts/state';
import { canonicalHash } from '@giaplai/core/crypto/canonical';
import { wordHappening } from '@giaplai/core/notices/wording';
import { DAY, MINUTE } from '@giaplai/server/clock';
import { expect, test } from 'vitest';
import { agreeContract, concludeContract, recordEvent, signAll } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { historyOf, listedIds, listOf, noticesOf, outcomeOf } from './helpers';

const server = await serverForTests();
const an = await server.signUp({ fullName: 'An' });
const binh = await server.signUp({ fullName: 'Bình' });
const today = () => dateInVietnam(server.clock.now());
const msUntil = (date: string) => Date.parse(startOfDate(date)) - server.clock.now().getTime();
const suspension = { type: 'suspension' } as const;

test('appendix, suspension from next Monday, resume, claim, court grant, settlement, termination', async () => {
  const reviewer = await server.signUp({ role: 'court' });
  let state = await concludeContract([an, binh], { terms: { valueVnd: 4_800_000_000 } });
  const contractId = state.contract.id;

  state = await recordEvent([an, binh], state, {
    terms: { type: 'appendix', newValueVnd: 5_100_000_000 },
  });
  expect((await listOf(binh))[0]).toMatchObject({ id: contractId, valueVnd: 5_100_000_000 });
  expect(state.versions[0].statement.terms.valueVnd).toBe(4_800_000_000);

  const monday = addDays(today(), 8 - (new Date(today()).getUTCDay() || 7));
  await recordEvent([binh, an], state, { terms: suspension, effectiveDate: monday });
  await server.advance(msUntil(monday) - MINUTE);
  expect((await fetchContract(an, contractId)).contract.status).toBe('in_force');
  await server.advance(2 * MINUTE);
  state = await fetchContract(an, contractId);
  expect(state.contract.status).toBe('suspended');
  expect(state.events[1].tookEffectAt).toBe(startOfDate(monday));

  state = await recordEvent([an, binh], state, {
    terms: { type: 'resume' },
    effectiveDate: monday,
  });
  state = await recordEvent([binh], state, {
    terms: { type: 'breach_claim' },
    reason: 'Giao thiếu.',
  });
  const claimId = state.events[3].id;
  await postComment(an, state, {
    versionId: state.versions[0].id,
    eventId: claimId,
    text: 'Sẽ bù.',
  });
  expect(await listedIds(an, { only: 'disputed', tab: 'in_force' })).toEqual([contractId]);

  await grantCourtAccess(binh, contractId, {
    reviewerEmail: reviewer.user.email,
    caseNumber: '12/2027',
  });
  state = await fetchContract(reviewer, contractId);
  expect((await openEvent(reviewer, state, claimId)).body.reason).toBe('Giao thiếu.');
  expect(await openComments(reviewer, state)).toMatchObject([{ text: 'Sẽ bù.' }]);

  state = await recordEvent([an, binh], state, {
    terms: { type: 'settlement', claimIds: [claimId] },
  });
  state = await recordEvent([an, binh], state, { terms: { type: 'termination' }, reason: 'Xong.' });
  expect((await openEvent(reviewer, state, state.events[5].id)).body.reason).toBe('Xong.');
  expect(await listedIds(an, { tab: 'closed' })).toEqual([contractId]);

  const stored = await fetchContract(binh, contractId);
  expect(stored).toEqual(state);
  expect(contractStateSchema.parse(stored)).toEqual(stored);
  expect(stored.contract.timeline.map(({ status }) => status).join(' ')).toBe(
    'draft negotiating agreed signing in_force suspended in_force disputed in_force terminated',
  );
  expect(stored.anchors.map(({ eventId }) => eventId)).toEqual([
    null,
    ...stored.events.map(({ id }) => id),
  ]);
  stored.anchors.forEach((anchor, index) => {
    expect(anchor.previousHash).toBe(stored.anchors[index - 1]?.subjectHash ?? null);
    expect(canonicalHash(anchorRecordOf(stored, anchor))).toBe(anchor.subjectHash);
  });
  const told = (await historyOf(an, contractId)).map((entry) => wordHappening(entry, 'en'));
  expect(told.slice(0, 2)).toEqual(['An proposed version 1.', 'An invited Bình to the contract.']);
  expect(told).toContain('Bình sent a breach claim.');
});

test('a proposal waits for the other side, who can decline it, or its author can withdraw it', async () => {
  let state = await recordEvent([an], await concludeContract([an, binh]), { terms: suspension });
  const contractId = state.contract.id;
  expect(state.contract.status).toBe('in_force');
  expect(await listOf(binh, { only: 'needs_action' })).toMatchObject([
    { id: contractId, awaitedAction: 'counter_sign' },
  ]);
  expect(await listOf(an, { only: 'needs_action' })).toEqual([]);

  await binh.api.call(commandEndpoints.declineEvent, { contractId, eventId: state.events[0].id });
  state = await recordEvent([an], state, { terms: { type: 'cancellation' } });
  const eventId = state.events[1].id;
  const after = await an.api.call(commandEndpoints.withdrawEvent, { contractId, eventId });
  expect(after.events.map((event) => event.state)).toEqual(['declined', 'withdrawn']);
  expect(after.anchors).toHaveLength(1);
  expect(await outcomeOf(signAll([binh], state, { eventId }))).toBe('event_closed');
  expect(await listOf(binh, { only: 'needs_action' })).toEqual([]);
});

test('what has fallen due shows in the contract, its history and the list before any sweep', async () => {
  const ids = [];
  for (let count = 0; count < 3; count++) {
    const { contract } = await recordEvent([an], await concludeContract([an, binh]), {
      terms: { type: 'unilateral_termination' },
      effectiveDate: addDays(today(), 1),
    });
    ids.push(contract.id);
  }
  server.clock.offsetMs += DAY;
  expect((await fetchContract(binh, ids[0])).contract.status).toBe('terminated');
  expect(await historyOf(binh, ids[1], 'event_effective')).toMatchObject([{ actorId: null }]);
  expect(await listedIds(binh, { tab: 'closed' })).toContain(ids[2]);
});

test('the end date brings two reminders, and then moves the contract to Closed', async () => {
  const endDate = addDays(today(), 31);
  const { contract } = await concludeContract([an, binh], { terms: { endDate } });
  for (const [days, reminders] of [
    [1, 1],
    [22, 1],
    [1, 2],
    [7, 2],
  ]) {
    await server.advance(days * DAY);
    expect(await noticesOf(binh, contract.id, 'term_ending')).toHaveLength(reminders);
  }
  expect(await listedIds(an, { tab: 'in_force' })).toContain(contract.id);
  await server.advance(DAY);
  expect(await noticesOf(binh, contract.id, 'term_ended')).toHaveLength(1);
  expect((await listOf(an, { tab: 'closed' }))[0]).toMatchObject({
    id: contract.id,
    status: 'in_force',
    termEnded: true,
  });
});

test('nobody signs after the deadline', async () => {
  const state = await agreeContract([an, binh], { terms: { deadline: today() } });
  server.clock.offsetMs += DAY;
  expect(await outcomeOf(signAll([an], state))).toBe('wrong_status');
  expect((await fetchContract(an, state.contract.id)).contract).toMatchObject({
    status: 'cancelled',
    abandonedBecause: 'deadline_passed',
  });
});

test('Field report: Signing time is seven hours off', async () => {
  const date = addDays(today(), 1);
  await server.advance(msUntil(date) + 30 * MINUTE);
  const concluded = await concludeContract([an, binh], { terms: { startDate: date } });
  await recordEvent([an, binh], concluded, { terms: suspension, effectiveDate: date });
  const { contract, events, signatures } = await fetchContract(an, concluded.contract.id);
  expect(signatures[0].signedAt).toMatch(`${addDays(date, -1)}T17:3`);
  expect([contract.startDate, events[0].effectiveDate]).toEqual([date, date]);
  expect(contract.status).toBe('suspended');
});

test('a date that passed while the server was down is applied at start, as of that day', async () => {
  const effectiveDate = addDays(today(), 2);
  const { contract } = await recordEvent([an, binh], await concludeContract([an, binh]), {
    terms: suspension,
    effectiveDate,
  });
  await server.stopServing();
  server.clock.offsetMs += 5 * DAY;
  const { db } = await server.startAnother();
  await server.runDueJobs();
  const events = await db
    .selectFrom('events')
    .selectAll()
    .where('contractId', '=', contract.id)
    .execute();
  expect(events).toMatchObject([{ state: 'effective', tookEffectAt: startOfDate(effectiveDate) }]);
});
