import { consentIn, consentToEkyc } from '@giaplai/client/identity/ekyc';
import { replaceKeys, signUp } from '@giaplai/client/accounts/sign-up';
import type { ProvedAddress } from '@giaplai/core/accounts/endpoints';
import { deskEndpoints as desk } from '@giaplai/core/identity/desk-endpoints';
import { identityEndpoints } from '@giaplai/core/identity/endpoints';
import { videoEndpoints } from '@giaplai/core/identity/video-endpoints';
import { deskCommands } from '@giaplai/server/identity/desk/admin-commands';
import { afterEach, expect, test, vi } from 'vitest';
import { madeUpHolder } from '../../../dev/identity/made-up-holder';
import { devIdentity, standInChecker } from '../../../dev/identity/stand-in-checker';
import { deviceFor } from '../../../dev/people';
import { serverForTests } from '../../support/api-server';
import { outcomeOf, proveAddress } from '../../support/sign-in';
import { anyPictures, apply, offerTomorrow, standingOf } from './applicants';

const identity = devIdentity({ checker: standInChecker(0), autoApprove: false });
const server = await serverForTests({ services: { identity } });
const operator = await server.signUp({ role: 'operator', fullName: 'Lê Thu Hà' });
const newcomer = () => server.signUp({ verified: false });
const admin = (name: string, email: string) =>
  deskCommands.find((command) => command.name === name)!.run(server.services, { email });
const showsCardOf = (email: string) =>
  vi
    .spyOn(identity.checker, 'check')
    .mockResolvedValueOnce({ holder: madeUpHolder({ email, fullName: 'An' }), checks: [] });
afterEach(() => void (identity.autoApprove = false));

test('a pass waits for an operator, and each view of a picture is logged', async () => {
  const [an, pictures] = await Promise.all([newcomer(), anyPictures()]);
  const { sessionId, ...standing } = await apply(server, an, pictures);
  expect(standing).toMatchObject({ kycStatus: 'pending', session: { awaiting: 'operator' } });
  expect(await outcomeOf(consentToEkyc(an.api, 'en'))).toBe('kyc_under_way');
  expect((await operator.api.call(desk.cases, {})).items).toMatchObject([{ id: sessionId }]);

  const front = { captureId: standing.session!.docFrontRef! };
  expect(await outcomeOf(an.api.call(desk.capture, front))).toBe('forbidden');
  expect(await outcomeOf(an.api.call(desk.approve, { sessionId }))).toBe('forbidden');
  await operator.api.call(desk.capture, front);
  expect(pictures.front.equals(await operator.api.call(desk.capture, front))).toBe(true);
  expect((await operator.api.call(desk.case, { sessionId })).views).toMatchObject([
    { operatorName: 'Lê Thu Hà', pictures: 2 },
  ]);
  expect(await admin('capture-views', an.user.email)).toContain(
    `${operator.user.email}\t127.0.0.1\t${an.user.email}\tfront`,
  );

  await operator.api.call(desk.approve, { sessionId });
  expect((await standingOf(an)).kycStatus).toBe('verified');
  expect((await operator.api.call(desk.cases, {})).items).toEqual([]);
  await server.inbox.waitFor(an.user.email, /You can now create/);
  await server.inbox.waitFor(operator.user.email, /Open the desk/);
});

test('a rejection tells the reason, and of two decisions at once only one counts', async () => {
  const an = await newcomer();
  const first = await apply(server, an);
  await operator.api.call(desk.reject, {
    sessionId: first.sessionId,
    reason: 'document_doubted',
    note: ' Bản  photo ',
  });
  expect(await standingOf(an)).toMatchObject({
    kycStatus: 'rejected',
    session: { reason: 'document_doubted', note: 'Bản photo' },
  });
  await server.inbox.waitFor(an.user.email, /Use the original/);

  const { sessionId } = await apply(server, an);
  const outcomes = await Promise.all([
    outcomeOf(operator.api.call(desk.approve, { sessionId })),
    outcomeOf(operator.api.call(desk.reject, { sessionId, reason: 'face_differs' })),
  ]);
  expect(outcomes.toSorted()).toEqual(['done', 'kyc_session_closed']);
  expect((await standingOf(an)).kycStatus).toBe(outcomes[0] === 'done' ? 'verified' : 'rejected');
});

test('withdrawing consent deletes the pictures and the case', async () => {
  const an = await newcomer();
  const { sessionId, session } = await apply(server, an);
  await an.api.call(identityEndpoints.withdraw, { sessionId });
  expect(await standingOf(an)).toMatchObject({ kycStatus: 'none', session: null });
  expect(await outcomeOf(operator.api.call(desk.capture, { captureId: session!.selfieRef! }))).toBe(
    'not_found',
  );
  expect(await outcomeOf(operator.api.call(desk.approve, { sessionId }))).toBe(
    'kyc_session_closed',
  );
});

test('a card on a second account is never approved by itself', async () => {
  identity.autoApprove = true;
  const [an, twin] = await Promise.all([newcomer(), newcomer()]);
  await apply(server, an);
  showsCardOf(an.user.email);
  const { sessionId, kycStatus } = await apply(server, twin);
  expect(kycStatus).toBe('pending');
  expect((await operator.api.call(desk.case, { sessionId })).otherAccounts).toEqual([
    an.user.email,
  ]);
  expect(await outcomeOf(operator.api.call(desk.approve, { sessionId }))).toBe('identity_shared');
  expect(await outcomeOf(operator.api.call(desk.approve, { sessionId, allowShared: true }))).toBe(
    'done',
  );
});

test('a face that was not matched passes neither by itself nor by a plain approval', async () => {
  identity.autoApprove = true;
  const an = await newcomer();
  vi.spyOn(identity.checker, 'check').mockResolvedValueOnce({
    holder: madeUpHolder(an.user),
    checks: [{ name: 'face', outcome: 'unsure', score: 0.4 }],
  });
  const { sessionId } = await apply(server, an);
  expect(await outcomeOf(operator.api.call(desk.approve, { sessionId }))).toBe('identity_doubted');
  expect((await standingOf(an)).kycStatus).toBe('pending');
  await operator.api.call(desk.approve, { sessionId, personConfirmed: true });
  expect((await standingOf(an)).kycStatus).toBe('verified');
});

async function withNewKeys(email: string) {
  return deviceFor(
    server,
    await replaceKeys(server, await proveAddress(server, email), 'another long password'),
  );
}

test('after both keys are lost, only the same card and an operator verify the account again', async () => {
  identity.autoApprove = true;
  const an = await newcomer();
  await apply(server, an);
  const renewed = await withNewKeys(an.user.email);
  expect(await standingOf(renewed)).toMatchObject({ kycStatus: 'none', session: null });
  showsCardOf('namesake@example.test');
  expect((await apply(server, renewed)).session).toMatchObject({ reason: 'different_person' });
  const { sessionId, kycStatus } = await apply(server, renewed);
  expect(kycStatus).toBe('pending');
  expect(await outcomeOf(operator.api.call(desk.approve, { sessionId }))).toBe('identity_doubted');
  await operator.api.call(desk.approve, { sessionId, personConfirmed: true });
  expect((await standingOf(renewed)).kycStatus).toBe('verified');
});

test('pictures sent under the old keys do not verify the new ones', async () => {
  const an = await newcomer();
  const { sessionId } = await apply(server, an);
  await withNewKeys(an.user.email);
  expect(await outcomeOf(operator.api.call(desk.approve, { sessionId }))).toBe(
    'kyc_session_closed',
  );
});

test('operators and reviewers get their role by invitation', async () => {
  const roleOnSignUp = async (email: string) => {
    const profile = {
      fullName: 'Phạm Minh',
      password: 'a long enough password',
      language: 'vi',
    } as const;
    return (await signUp(server, await proveAddress<ProvedAddress>(server, email), profile)).user
      .role;
  };
  await admin('invite-operator', 'desk@example.test');
  expect(await roleOnSignUp('desk@example.test')).toBe('operator');
  await expect(admin('invite-operator', (await newcomer()).user.email)).rejects.toThrow(
    'another role',
  );

  const courtName = 'Tòa án nhân dân thành phố Huế';
  await operator.api.call(desk.addCourt, { name: courtName });
  for (const email of ['judge@example.test', 'typo@example.test']) {
    await operator.api.call(desk.inviteReviewer, { email, courtName });
  }
  await operator.api.call(desk.withdrawInvitation, { email: 'typo@example.test' });
  expect(await roleOnSignUp('judge@example.test')).toBe('court');
  expect(await roleOnSignUp('typo@example.test')).toBe('party');
  expect((await operator.api.call(desk.courts, {})).courts).toMatchObject([
    { reviewers: [{ email: 'judge@example.test' }] },
  ]);
});

test('a booked call hides no rejection, and goes when its operator is removed', async () => {
  const [an, leaver] = await Promise.all([newcomer(), server.signUp({ role: 'operator' })]);
  const [slot] = await offerTomorrow(server, leaver);
  await an.api.call(videoEndpoints.book, { slotId: slot!.id, consent: consentIn('en') });
  const { sessionId } = await apply(server, an);
  await operator.api.call(desk.reject, { sessionId, reason: 'front_blurred' });
  expect(await standingOf(an)).toMatchObject({
    kycStatus: 'pending',
    session: { reason: 'front_blurred' },
  });

  await admin('remove-operator', leaver.user.email);
  expect(await outcomeOf(leaver.api.call(desk.cases, {}))).toBe('unauthenticated');
  expect(await standingOf(an)).toMatchObject({ kycStatus: 'rejected', booking: null });
});
