import { addDays, dateInVietnam } from '@giaplai/core/calendar';
import { anchorRecordOf } from '@giaplai/core/contracts/anchor-record';
import { currentSigners } from '@giaplai/core/contracts/event-kinds';
import {
  isUnderWay,
  openClaims,
  partyOf,
  signaturesOn,
  signersOf,
} from '@giaplai/core/contracts/lookups';
import { maySee } from '@giaplai/core/contracts/readers';
import { statusSchema } from '@giaplai/core/contracts/records/contract';
import { contractStateSchema } from '@giaplai/core/contracts/state';
import { eventTypeSchema } from '@giaplai/core/contracts/statements';
import { canonicalHash } from '@giaplai/core/crypto/canonical';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { person, refusalOf, Table } from './table';

const candidates = ['an', 'binh', 'chi', 'dung', 'giang'].map((name) => person(name));
const viewer = person('viewer');
const stranger = person('stranger');
const judge = person('judge', { role: 'court', courtName: 'Tòa án' });
const people = [...candidates, viewer, stranger, judge];
const ENDED = ['terminated', 'cancelled'];
const ONE_SIDED = [
  'unilateral_termination',
  'breach_claim',
  'claim_withdrawal',
  'representative_change',
];
const NO_ID = '00000000-0000-4000-8000-000000000000';

const pick = (list, n) => list[n % list.length];
const eventIn = (table, stage, n) =>
  pick(
    table.state.events.filter(({ state }) => state === stage),
    n,
  )?.id ?? NO_ID;

function termsOf(table, type, actor, n) {
  const claimId = pick(openClaims(table.state), n)?.id ?? NO_ID;
  return {
    type,
    claimId,
    claimIds: [claimId],
    scheduledEventId: eventIn(table, 'scheduled', n),
    newValueVnd: n,
    newEndDate: addDays('2027-03-01', n),
    outgoingEmail: actor.email,
    successor: { email: pick(people, n).email },
  };
}

const moves = {
  revise: (table, actor) => table.revise(actor),
  dropSigner: (table, actor, n) =>
    table.revise(actor, {
      signers: currentSigners(table.state).filter((_, index) => index !== n % 5),
    }),
  moveSigner: (table, actor, n) =>
    table.revise(actor, {
      signers: currentSigners(table.state).map((signer, index) =>
        index === n % 5 ? { ...signer, side: pick('ABC', n) } : signer,
      ),
    }),
  approve: (table, actor) => table.approve(actor),
  approveOld: (table, actor, n) => table.approve(actor, pick(table.state.versions, n).id),
  agree: (table) => table.agree(),
  sign: (table, actor) => table.sign(actor),
  signOld: (table, actor, n) => table.sign(actor, { versionId: pick(table.state.versions, n).id }),
  conclude: (table) => table.conclude(),
  walkAway: (table, actor, n) => table.run(actor, { type: pick(['decline', 'withdraw'], n) }),
  wait: (table, _, n) => table.wait(n % 12),
  counterSign: (table, actor, n) => table.sign(actor, { eventId: eventIn(table, 'pending', n) }),
  counterSignAll(table, _, n) {
    const eventId = eventIn(table, 'pending', n);
    for (const signer of table.signers) table.sign(signer, { eventId });
  },
  dropEvent: (table, actor, n) =>
    table.run(actor, {
      type: pick(['declineEvent', 'withdrawEvent'], n),
      eventId: eventIn(table, 'pending', n),
    }),
  grant: (table, actor, n) => table.grant(actor, judge, 1 + n),
  revoke: (table, actor, n) =>
    table.run(actor, { type: 'revokeCourtAccess', grantId: pick(table.state.grants, n)?.id }),
  share: (table, actor) => table.share(actor),
};
for (const type of eventTypeSchema.options) {
  const dateOf = (table, n) => addDays(dateInVietnam(table.now), pick([0, 0, 0, -2, 3, 9, 20], n));
  moves[`propose ${type}`] = (table, actor, n) =>
    table.propose(actor, termsOf(table, type, actor, n), dateOf(table, n));
  if (['appendix', 'suspension', 'resume', 'settlement', 'call_off'].includes(type)) {
    moves[`agree ${type}`] = (table, actor, n) =>
      table.agreeOn(termsOf(table, type, actor, n), dateOf(table, n));
  }
}

const signedBy = (state, id) =>
  signaturesOn(state, id)
    .map(({ signer }) => signer.email)
    .sort();
const emailsOf = (signers) => signers.map(({ email }) => email).sort();

function expectSound(state) {
  const { contract, anchors, events } = state;
  const signers = emailsOf(currentSigners(state));
  expect(
    signersOf(state)
      .map(({ inviteEmail }) => inviteEmail)
      .sort(),
  ).toEqual(signers);
  expect(contract.status).toBe(openClaims(state).length > 0 ? 'disputed' : contract.baseStatus);
  if (['agreed', 'signing'].includes(contract.baseStatus)) {
    expect(
      signersOf(state).filter((party) => party.approvedVersionId !== contract.currentVersionId),
    ).toEqual([]);
  }
  const standing = state.signatures.filter(({ eventId, replacedAt }) => !eventId && !replacedAt);
  expect(standing.filter(({ versionId }) => versionId !== contract.currentVersionId)).toEqual([]);
  const isFullySigned =
    `${signedBy(state, contract.currentVersionId)}` ===
    `${emailsOf(state.versions.at(-1).statement.signers)}`;
  expect(contract.concludedAt !== null).toBe(isFullySigned);

  const effective = events.filter((event) => event.state === 'effective');
  expect(anchors.map(({ eventId }) => eventId).sort()).toEqual(
    [...effective.map(({ id }) => id), ...(isFullySigned ? [null] : [])].sort(),
  );
  for (const event of effective.filter(({ type }) => !ONE_SIDED.includes(type))) {
    expect(signedBy(state, event.id)).toEqual(emailsOf(event.statement.signers));
  }
}

function expectFairStep(before, table, actor) {
  const { state, now } = table;
  if (ENDED.includes(before.contract.baseStatus))
    expect(state.contract.baseStatus).toBe(before.contract.baseStatus);
  if (before.contract.concludedAt) expect(state.versions).toBe(before.versions);
  const side = partyOf(before, actor.id)?.side;
  for (const grant of before.grants) {
    if (grant.side === side || grant.expiresAt <= now.toISOString()) continue;
    expect(state.grants).toContain(grant);
    expect(maySee(state, judge.id, now)).toBe(true);
    expect(
      before.wrappedKeys.filter(
        (key) => key.userId === judge.id && !state.wrappedKeys.includes(key),
      ),
    ).toEqual([]);
  }
  if (before.events.some(({ type }) => type === 'breach_claim')) {
    const others = (one) => currentSigners(one).filter((signer) => signer.side !== side);
    expect(others(state)).toEqual(others(before));
  }
}

function expectAnySignerCanEndIt(table) {
  const { state, now } = table;
  if (ENDED.includes(state.contract.baseStatus)) return;
  for (const signer of table.signers) {
    if (isUnderWay(state.contract)) table.run(signer, { type: 'decline' });
    else table.propose(signer, { type: 'unilateral_termination' });
    expect(ENDED).toContain(table.wait(30).contract.baseStatus);
    Object.assign(table, { state, now });
  }
}

test('no sequence of commands breaks the rules, with two to five signers', () => {
  const reached = new Set();
  const step = fc.tuple(fc.constantFrom(...Object.keys(moves)), fc.nat(99), fc.nat(59));
  const journey = fc.tuple(
    fc.constantFrom('AB', 'AB', 'ABC', 'ABA', 'ABAB', 'ABCAB'),
    fc.record({
      signInOrder: fc.boolean(),
      startDate: fc.constantFrom('2027-02-01', '2027-03-01', '2027-03-05'),
      deadline: fc.constantFrom(null, null, '2027-03-20'),
    }),
    fc.array(step, { minLength: 60, maxLength: 70 }),
  );
  fc.assert(
    fc.property(fc.noBias(journey), ([sides, terms, steps]) => {
      const table = new Table(people).send(candidates.slice(0, sides.length), {
        ...terms,
        sides,
        viewers: [viewer],
      });
      for (const [move, who, n] of steps) {
        const actor = pick(who < 85 ? table.signers : people, who);
        const before = table.state;
        refusalOf(() => moves[move](table, actor, n));
        if (table.contract.revision === before.contract.revision) continue;
        expectSound(table.state);
        expectFairStep(before, table, actor);
        expectAnySignerCanEndIt(table);
        reached.add(table.contract.status);
      }
      const { state } = table;
      expect(contractStateSchema.parse(state)).toEqual(state);
      state.anchors.forEach((anchor, index) => {
        expect(anchor.subjectHash).toBe(canonicalHash(anchorRecordOf(state, anchor)));
        expect(anchor.previousHash).toBe(state.anchors[index - 1]?.subjectHash ?? null);
      });
      for (const event of state.events)
        reached.add(event.state === 'effective' ? event.type : event.state);
    }),
    { seed: 2027, numRuns: 100, endOnFailure: true },
  );
  const everything = [
    ...statusSchema.exclude(['draft']).options,
    ...eventTypeSchema.options,
    'lapsed',
    'declined',
    'withdrawn',
  ];
  expect(everything.filter((name) => !reached.has(name))).toEqual([]);
});
