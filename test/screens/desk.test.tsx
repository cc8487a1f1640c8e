import type { DeskCase } from '@giaplai/core/identity/desk';
import { deskEndpoints as desk } from '@giaplai/core/identity/desk-endpoints';
import { screen, waitFor } from '@testing-library/react-native';
import { expectRoute, openApp, press, type } from './support/app';
import { kycSession } from './support/kyc-session';
import { MemoryApi } from './support/memory-api';

const kyc: DeskCase = {
  ...kycSession,
  awaiting: 'operator',
  fullName: 'Nguyễn Thị Ánh',
  email: 'anh@example.test',
  checks: [
    { name: 'face', outcome: 'unsure', score: 0.4 },
    { name: 'duplicate', outcome: 'unsure' },
  ],
  holder: null,
  otherAccounts: ['anh@work.test'],
  captures: [{ id: kycSession.id, kind: 'front' }],
  views: [],
  call: null,
  decidedByName: null,
  eraseAt: null,
};
const court = { id: kyc.id, name: 'Tòa án nhân dân thành phố Huế', reviewers: [] };
let sent: object[];

beforeEach(async () => {
  const api = new MemoryApi();
  sent = [];
  api.on(desk.cases, () => ({ items: [kyc], next: null }));
  api.on(desk.case, () => kyc);
  api.on(desk.capture, () => new Uint8Array([0xff, 0xd8, 0xff]));
  api.on(desk.slots, () => ({ slots: [] }));
  api.on(desk.courts, () => ({ courts: [court] }));
  for (const write of [desk.approve, desk.reject, desk.publishSlots, desk.inviteReviewer]) {
    api.on(write, (input) => (sent.push(input), {}));
  }
  await openApp(api, await api.signUp({ role: 'operator' }));
});

test('a case shows its pictures and doubts, and is approved knowingly', async () => {
  await press(/Nguyễn Thị Ánh/);
  expect((await screen.findByLabelText('Front')).props.source).toEqual({
    uri: 'data:image/jpeg;base64,/9j/',
  });
  expect(screen.getByText('This may be someone else')).toBeOnTheScreen();
  await press('Approve');
  await press(/I have compared every picture/, 'checkbox');
  await press('This is the same person as anh@work.test.', 'checkbox');
  await press('Verify');
  await expectRoute('/');
  expect(sent).toEqual([{ sessionId: kyc.id, allowShared: true, personConfirmed: true }]);
});

test('a rejection needs a reason', async () => {
  await press(/Nguyễn Thị Ánh/);
  await press('Reject');
  await press('Reject and tell them');
  await screen.findByText('This is required.');
  await press(/Reason that the user sees/);
  await press(/Used by another account/, 'radio');
  await press('Reject and tell them');
  await expectRoute('/');
  expect(sent).toEqual([{ sessionId: kyc.id, reason: 'document_in_use', note: '' }]);
});

test('an operator offers times and invites a reviewer', async () => {
  await press('Calls', 'tab');
  await press('Offer times');
  await type('Until', '1030');
  await press('Offer these times');
  await press('Courts', 'tab');
  await press('Invite a reviewer');
  await type('Official e-mail address', 'Judge@Example.test ');
  await press('Send the invitation');
  await waitFor(() =>
    expect(sent).toMatchObject([
      { from: '09:00', to: '10:30' },
      { email: 'judge@example.test', courtName: court.name },
    ]),
  );
});
