import { addDays, dateInVietnam } from '@giaplai/core/calendar';
import { accessOf } from '@giaplai/core/contracts/readers';
import { courtEndpoints } from '@giaplai/core/court/endpoints';
import { act, screen, waitFor } from '@testing-library/react-native';
import { concludeContract, recordEvent, signAll } from '../../dev/sample/steps';
import { answerAlert, openApp, press, type } from './support/app';
import { MemoryApi } from './support/memory-api';
import { expectHeading, expectText, signOnScreen } from './support/signing';

let api, an, binh, state;
beforeEach(async () => {
  api = new MemoryApi();
  an = await api.signUp({ fullName: 'Nguyễn Văn An' });
  binh = await api.signUp({ fullName: 'Trần Thị Bình' });
  state = await concludeContract([an, binh]);
});

const stored = () => api.apply(state.contract.id, { type: 'catchUp' });
const openAt = (person, path = '') =>
  openApp(api, person, `/contracts/${state.contract.id}${path}`);
const openLastEvent = (person) => openAt(person, `/events/${stored().events.at(-1).id}`);

async function reviewAndSign() {
  await press('Review');
  await press('Continue to sign');
  await signOnScreen();
  await press('Done');
}

test('a notice of termination keeps its text, warns, and needs only its sender', async () => {
  await openAt(an, '/events/new');
  await press(/^Give notice of termination/);
  await press('Review');
  await expectText('The reason needs 1 to 10,000 characters.');
  await type('Reason', 'Vi phạm Điều 3.');
  await press('Back');
  await press(/^Give notice of termination/);
  await press('Review');
  await expectText(/without a ground may itself be a breach/);
  await press('Back');
  await reviewAndSign();

  await expectHeading('In effect');
  await expectText('Vi phạm Điều 3.');
  await expectText('Not opened yet');
  expect(stored().contract.status).toBe('terminated');
});

test('an ambiguous amount is refused beside its field', async () => {
  await openAt(an, '/events/new?type=appendix');
  await type('New value', '1.500 tỷ');
  await type('Reason', 'Sửa Điều 2.');
  await press('Review');
  await screen.findByRole('alert');
  await type('New value', '0');
  await reviewAndSign();
  await expectHeading('Awaiting signatures');
  expect(stored().events[0].statement.terms).toEqual({
    type: 'appendix',
    newValueVnd: 0,
    newEndDate: null,
  });
});

test.each([
  ['Decline the proposal', () => binh, 'Declined'],
  ['Withdraw the proposal', () => an, 'Withdrawn'],
])('%s leaves the contract as it was', async (act, who, outcome) => {
  await recordEvent([an], state, { terms: { type: 'cancellation' } });
  await openLastEvent(who());
  await press(act);
  await answerAlert(act);
  await expectHeading(outcome);
  expect(stored().contract.status).toBe('in_force');
});

test('a scheduled event is called off once both sides have signed for it', async () => {
  const effectiveDate = addDays(dateInVietnam(new Date()), 9);
  await recordEvent([an, binh], state, { terms: { type: 'termination' }, effectiveDate });
  await openLastEvent(an);
  await press('Propose calling it off');
  await type('Reason', 'Hai bên tiếp tục hợp tác.');
  await reviewAndSign();
  await expectHeading('Awaiting signatures');
  await act(() => signAll([binh], stored(), { eventId: stored().events[1].id }));
  await press('Back');
  await expectHeading('Withdrawn');
});

test('withdrawing a claim ends the dispute', async () => {
  await recordEvent([an], state, { terms: { type: 'breach_claim' } });
  await openLastEvent(an);
  await press('Withdraw the claim');
  await type('Reason', 'Bên B đã thanh toán.');
  await reviewAndSign();
  await expectHeading('In effect');
  expect(stored().contract.status).toBe('in_force');
});

test('court access is granted, renewed and revoked', async () => {
  const clerk = await api.signUp({
    fullName: 'Phạm Thu Hà',
    role: 'court',
    courtName: 'TAND khu vực 1',
  });
  api.on(courtEndpoints.list, () => ({
    courts: [{ id: clerk.user.id, name: 'TAND khu vực 1', reviewers: [clerk.user] }],
  }));
  await recordEvent([an], state, { terms: { type: 'breach_claim' } });
  await openAt(binh, '/court');
  await press('Grant access');
  await waitFor(() => expect(screen.getAllByText('This is required.')).toHaveLength(2));

  await press(/Court name/);
  await press('TAND khu vực 1', 'radio');
  await type('Case number', ' 123/2027/TLST-KDTM ');
  await press(/Duration/);
  await press('30 days', 'radio');
  await press('Grant access');
  await answerAlert('Grant access');
  await expectText('No reviewer has opened the contract yet.');
  await waitFor(() => expect(accessOf(stored(), clerk.user.id)).toBe('ready'));
  const daysLeft = () =>
    Math.round((Date.parse(stored().grants[0].expiresAt) - Date.now()) / 86_400_000);
  expect([stored().grants[0].caseNumber, daysLeft()]).toEqual(['123/2027/TLST-KDTM', 30]);

  await press('Renew');
  await answerAlert('Renew');
  await waitFor(() => expect(daysLeft()).toBe(180));
  await press('Revoke access');
  await answerAlert('Revoke access');
  await expectText(/^Revoked on/);
});
