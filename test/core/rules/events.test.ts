import { maySee } from '@giaplai/core/contracts/readers';
import { tabOf } from '@giaplai/core/contracts/summary';
import { expect, test } from 'vitest';
import { keysNamed, person, refusalOf, Table } from './table';

const [an, binh, chi] = ['an', 'binh', 'chi'].map((name) => person(name));
const judge = person('judge', { role: 'court', courtName: 'Tòa án' });
const inForce = (terms) => new Table([an, binh, chi, judge]).send([an, binh], terms).conclude();

test('events that fell due while nobody looked apply in date order, as of their own day', () => {
  const deal = inForce();
  deal.agreeOn({ type: 'termination' }, '2027-03-20');
  deal.agreeOn({ type: 'suspension' }, '2027-03-08');
  expect(refusalOf(() => deal.propose(an, { type: 'resume' }, '2027-03-07'))).toBe(
    'resume_before_suspension',
  );
  deal.agreeOn({ type: 'resume' }, '2027-03-10');
  const late = deal.agreeOn({ type: 'appendix', newValueVnd: 5 }, '2027-03-25');
  expect(deal.wait(60).contract.timeline.slice(-3)).toEqual([
    { status: 'suspended', at: '2027-03-07T17:00:00.000Z' },
    { status: 'in_force', at: '2027-03-09T17:00:00.000Z' },
    { status: 'terminated', at: '2027-03-19T17:00:00.000Z' },
  ]);
  expect([deal.event(late).state, deal.contract.valueVnd]).toEqual(['lapsed', null]);
});

test('calling off a suspension needs everyone, and its resume lapses', () => {
  const deal = inForce();
  const pause = deal.agreeOn({ type: 'suspension' }, '2027-03-08');
  const resume = deal.agreeOn({ type: 'resume' }, '2027-03-10');
  const callOff = deal.propose(an, { type: 'call_off', scheduledEventId: pause });
  expect(deal.event(pause).state).toBe('scheduled');
  deal.counterSign(binh, callOff);
  expect([deal.event(pause).state, deal.event(resume).state]).toEqual(['withdrawn', 'lapsed']);
});

test('a pending proposal blocks its side’s next one, but no notice', () => {
  const deal = inForce({ startDate: '2027-02-01' });
  const pause = deal.propose(an, { type: 'suspension' });
  expect(refusalOf(() => deal.propose(an, { type: 'termination' }))).toBe('proposal_pending');
  expect(refusalOf(() => deal.propose(an, { type: 'appendix' }, '2027-01-31'))).toBe(
    'effective_before_start',
  );
  expect(refusalOf(() => deal.propose(an, { type: 'unilateral_termination' }, '2027-02-28'))).toBe(
    'notice_backdated',
  );
  deal.propose(an, { type: 'unilateral_termination' });
  expect([deal.contract.status, deal.event(pause).state]).toEqual(['terminated', 'lapsed']);
});

test('the end date brings two reminders, then Closed, until an appendix extends it', () => {
  const deal = inForce({ endDate: '2027-04-30' });
  for (let day = 0; day < 62; day++) deal.wait(1);
  const notices = deal.history.filter(({ kind }) => kind.startsWith('term_'));
  expect(notices.map(({ kind, at }) => `${kind} ${at.slice(0, 10)}`)).toEqual([
    'term_ending 2027-03-31',
    'term_ending 2027-04-23',
    'term_ended 2027-05-01',
  ]);
  expect([deal.contract.status, tabOf(deal.contract)]).toEqual(['in_force', 'closed']);
  deal.agreeOn({ type: 'appendix', newEndDate: '2027-12-31' });
  expect(tabOf(deal.contract)).toBe('in_force');
});

test('signing goes on under a claim, and the last open claim ends the dispute', () => {
  const deal = new Table([an, binh]).send([an, binh]).agree();
  const [first, second] = [an, binh].map((who) =>
    deal.propose(who, { type: 'breach_claim' }, '2027-06-01'),
  );
  expect(deal.sign(an).sign(binh).contract).toMatchObject({
    status: 'disputed',
    baseStatus: 'in_force',
  });
  expect(refusalOf(() => deal.propose(binh, { type: 'claim_withdrawal', claimId: first }))).toBe(
    'forbidden',
  );
  deal.propose(an, { type: 'claim_withdrawal', claimId: first });
  expect(deal.contract.status).toBe('disputed');
  deal.agreeOn({ type: 'settlement', claimIds: [second] });
  expect(deal.contract.status).toBe('in_force');
});

test('a reviewer’s keys go with their last grant', () => {
  const deal = inForce();
  const hasKeys = () => deal.state.wrappedKeys.some(({ userId }) => userId === judge.id);
  expect(refusalOf(() => deal.grant(an, judge))).toBe('never_disputed');
  deal.propose(an, { type: 'breach_claim' });
  const grantId = deal.grant(an, judge);
  deal.grant(binh, judge, 10);
  expect(refusalOf(() => deal.run(binh, { type: 'revokeCourtAccess', grantId }))).toBe(
    'other_sides_grant',
  );
  deal.run(an, { type: 'revokeCourtAccess', grantId });
  expect(hasKeys()).toBe(true);
  expect(maySee(deal.state, judge.id, new Date('2027-03-11T03:00:00Z'))).toBe(false);
  deal.wait(10);
  expect(hasKeys()).toBe(false);
});

test('a new representative takes the seat and the contract, and past signatures stand', () => {
  const deal = inForce();
  const change = (outgoing, email) => ({
    type: 'representative_change',
    outgoingEmail: outgoing.email,
    successor: { email },
  });
  expect(refusalOf(() => deal.propose(binh, change(an, chi.email)))).toBe('forbidden');
  expect(refusalOf(() => deal.propose(an, change(an, 'typo@example.test')))).toBe(
    'successor_without_account',
  );
  deal.propose(an, change(an, chi.email));
  expect([deal.contract.ownerId, maySee(deal.state, an.id, deal.now)]).toEqual([chi.id, false]);
  expect(deal.state.signatures.filter(({ replacedAt }) => replacedAt)).toEqual([]);
  deal.share(binh).agreeOn({ type: 'termination' });
  expect(deal.contract.status).toBe('terminated');
});

test('a signer whose new keys nobody confirms can still give notice', () => {
  const deal = inForce();
  const rekeyed = { ...binh, ...keysNamed('new') };
  deal.people = [an, rekeyed];
  expect(refusalOf(() => deal.propose(rekeyed, { type: 'appendix' }))).toBe('waiting_for_access');
  deal.propose(rekeyed, { type: 'unilateral_termination' });
  expect(deal.contract.status).toBe('terminated');
});
