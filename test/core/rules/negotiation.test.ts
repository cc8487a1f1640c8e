import { accessOf, maySee } from '@giaplai/core/contracts/readers';
import { summaryFor } from '@giaplai/core/contracts/summary';
import { expect, test } from 'vitest';
import { person, refusalOf, Table } from './table';

const [an, binh, chi] = ['an', 'binh', 'chi'].map((name) => person(name));
const unverified = person('unverified', { kycStatus: 'pending', kycMethod: null });
const table = () => new Table([an, binh, chi, unverified]);

test('a contract goes from draft to in force, and gets a pending anchor', () => {
  const { contract, state } = table().send([an, binh]).conclude();
  expect(contract.timeline.map(({ status }) => status)).toEqual([
    'draft',
    'negotiating',
    'agreed',
    'signing',
    'in_force',
  ]);
  expect(state.anchors).toMatchObject([{ status: 'pending', previousHash: null }]);
});

test.each([
  ['too_few_signers', [an], {}],
  ['too_few_sides', [an, binh], { sides: 'AA' }],
  ['party_repeated', [an, { email: ' AN@Example.test ' }], {}],
  ['party_repeated', [an, binh], { viewers: [binh] }],
  ['identity_required', [unverified, binh], {}],
  ['deadline_past', [an, binh], { deadline: '2027-02-28' }],
])('sending is refused with %s', (code, signers, options) => {
  expect(refusalOf(() => table().send(signers, options))).toBe(code);
});

test('a revision during signing clears approvals and keeps the replaced signature', () => {
  const deal = table().send([an, binh]).agree().sign(an);
  const versionId = deal.contract.currentVersionId;
  deal.revise(binh, { valueVnd: 1 });
  expect(deal.contract.status).toBe('negotiating');
  expect(deal.approvedBy()).toEqual([]);
  expect(deal.state.signatures).toMatchObject([{ versionId, replacedAt: deal.now.toISOString() }]);
  expect(refusalOf(() => deal.sign(an, { versionId }))).toBe('stale_version');
  expect(refusalOf(() => deal.approve(an, versionId))).toBe('stale_version');
  expect(refusalOf(() => deal.revise(an, { basedOn: versionId }))).toBe('stale_version');
});

test('only verified signers approve', () => {
  const deal = table().send([an, unverified], { viewers: [chi] });
  expect([unverified, chi, binh].map((who) => refusalOf(() => deal.approve(who)))).toEqual([
    'identity_required',
    'signers_only',
    'not_found',
  ]);
  expect(refusalOf(() => table().send([an, binh], { requireVideoKyc: true }).approve(an))).toBe(
    'video_kyc_required',
  );
});

test('an unverified viewer gets no key where the owner requires verification', () => {
  const access = (requireVerifiedViewers) =>
    accessOf(
      table().send([an, binh], { viewers: [unverified], requireVerifiedViewers }).state,
      unverified.id,
    );
  expect([access(false), access(true)]).toEqual(['ready', 'must_verify']);
});

test('signing in order waits for each turn', () => {
  const deal = table().send([an, binh], { signInOrder: true }).agree();
  expect(summaryFor(deal.state, binh).awaitedAction).toBeNull();
  expect(refusalOf(() => deal.sign(binh))).toBe('not_your_turn');
  expect(summaryFor(deal.sign(an).state, binh)).toMatchObject({
    awaitedAction: 'sign',
    signedCount: 1,
    counterparties: ['an'],
  });
});

test('a deadline runs to midnight in Vietnam', () => {
  const deal = table().send([an, binh], { deadline: '2027-03-01' }).agree();
  expect(deal.contract.dueAt).toBe('2027-03-01T17:00:00.000Z');
  deal.now = new Date('2027-03-01T16:59:59Z');
  deal.sign(an);
  deal.now = new Date('2027-03-01T17:00:00Z');
  expect(refusalOf(() => deal.sign(binh))).toBe('wrong_status');
  expect(deal.wait(0).contract).toMatchObject({
    status: 'cancelled',
    abandonedBecause: 'deadline_passed',
  });
});

test('Field report: Fix or remove a party after sending', () => {
  const deal = table().send([an, binh]).agree().sign(binh);
  const line = (...signers) => ({
    signers: signers.map(({ email }, index) => ({ email, side: 'AB'[index] })),
  });
  expect(refusalOf(() => deal.revise(an, line(an)))).toBe('too_few_signers');
  expect(refusalOf(() => deal.revise(binh, line(chi, binh)))).toBe('owner_not_party');
  deal.revise(an, line(an, chi));
  expect(maySee(deal.state, binh.id, deal.now)).toBe(false);
  expect(deal.state.wrappedKeys.filter(({ userId }) => userId === binh.id)).toEqual([]);
  expect(deal.state.signatures).toMatchObject([
    { signer: { email: binh.email }, replacedAt: expect.any(String) },
  ]);
});

test('a signer can hand their seat to a colleague in a revision', () => {
  const deal = table().send([an, binh]);
  deal.revise(binh, {
    signers: [
      { email: an.email, side: 'A' },
      { email: chi.email, side: 'B' },
    ],
  });
  expect(accessOf(deal.share(an).state, chi.id)).toBe('ready');
});

test('an expired power of attorney and a missing certificate each stop a signature', () => {
  const attempt = (capacity) => {
    const deal = table().send([an, binh]);
    deal.revise(an, {
      signers: [
        { email: an.email, side: 'A', ...capacity },
        { email: binh.email, side: 'B' },
      ],
    });
    return refusalOf(() => deal.agree().sign(an));
  };
  const authority = {
    basis: 'power_of_attorney',
    reference: '01/UQ',
    issuedOn: '2026-01-01',
    expiresOn: '2027-02-28',
  };
  expect(attempt({ authority })).toBe('authority_expired');
  expect(attempt({ requireCertificate: true })).toBe('certificate_required');
});

test('a repeated approval or signature changes nothing', () => {
  const deal = table().send([an, binh]).conclude();
  const { revision } = deal.contract;
  expect(deal.approve(an).sign(binh).contract.revision).toBe(revision);
});
