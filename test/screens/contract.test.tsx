import { openDraft } from '@giaplai/client/contracts/drafts';
import { keysFromSeed } from '@giaplai/client/keys/account-keys';
import { accessOf } from '@giaplai/core/contracts/readers';
import { fingerprintOf } from '@giaplai/core/crypto/public-keys';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  agreeContract,
  approveAll,
  concludeContract,
  recordEvent,
  sendContract,
  signAll,
} from '../../dev/sample/steps';
import { answerAlert, expectRoute, openApp, press } from './support/app';
import { MemoryApi } from './support/memory-api';
import { phone } from './support/phone';
import { expectHeading, expectText } from './support/signing';

let api, an, binh;
beforeEach(async () => {
  api = new MemoryApi();
  an = await api.signUp({ fullName: 'Nguyễn Văn An' });
  binh = await api.signUp({ fullName: 'Trần Thị Bình' });
});

const openContract = (person, { contract }) => openApp(api, person, `/contracts/${contract.id}`);

test('the next step follows the other party, up to the user’s turn to sign', async () => {
  const sent = await approveAll(
    [binh],
    await sendContract([an, binh], { terms: { signInOrder: true } }),
  );
  await openContract(binh, sent);
  await expectText('Waiting for Nguyễn Văn An to approve version 1.');
  await press('Remind Nguyễn Văn An');
  await expectText('Reminder sent to Nguyễn Văn An');
  await press('Remind Nguyễn Văn An');
  await expectText('Each person can be reminded once an hour.');

  const agreed = await act(() => approveAll([an], sent));
  await expectText('Waiting for Nguyễn Văn An to sign.');
  await act(() => signAll([an], agreed));
  await expectHeading('Signing (1/2)');
  await press('Review and sign');
  await expectRoute(`/contracts/${sent.contract.id}/sign`);
});

test('Field report: Signing time is seven hours off', async () => {
  api.now = () => new Date('2027-02-28T17:30:00Z');
  await openContract(
    an,
    await concludeContract([an, binh], { terms: { startDate: '2027-03-01' } }),
  );
  await expectText('1 Mar 2027');
  await press('Signature of Trần Thị Bình');
  await expectText('1 Mar 2027, 00:30:00 (Vietnam time, UTC+7)');
  await expectText(/Not a digital signature/);
});

test('a signer saves an attachment, declines, and starts again from a copy', async () => {
  const prices = { name: 'Bảng giá.csv', mediaType: 'text/csv', bytes: new Uint8Array([1, 2, 3]) };
  const state = await agreeContract([an, binh], {
    terms: { number: '07/HĐMB' },
    attachments: [prices],
  });
  await openContract(binh, state);
  await press('Download Bảng giá.csv');
  await waitFor(() => expect(phone.shared.map(({ bytes }) => [...bytes])).toEqual([[1, 2, 3]]));

  await press('Decline the contract');
  await answerAlert('Decline the contract');
  await expectHeading('Not concluded');
  await press('Copy to a new draft');
  await waitFor(() => expect(api.contracts.size).toBe(2));
  const copy = [...api.contracts.values()][1];
  await expectRoute(`/contracts/${copy.contract.id}/edit`);
  expect(await openDraft(binh, copy)).toMatchObject({
    terms: { title: state.contract.title, number: null },
    attachments: [{ name: prices.name }],
  });
});

test('changed keys get nothing, and their notice is flagged, until a party confirms them', async () => {
  const { contract } = await concludeContract([an, binh]);
  const keys = keysFromSeed(api.crypto.randomBytes(32));
  api.changeUser(binh.user.id, { publicKey: keys.publicKey, signingKey: keys.signingKey });
  const stored = () => api.apply(contract.id, { type: 'catchUp' });
  await recordEvent([{ ...binh, keys }], stored(), { terms: { type: 'breach_claim' } });

  await openContract(an, { contract });
  await press('View the claim');
  await expectText('The sender is not confirmed');
  await press('Back');
  await press('Check the keys');
  expect(screen.getByLabelText('Key fingerprint')).toHaveTextContent(
    new RegExp(`^${fingerprintOf(keys).slice(0, 4)}`, 'i'),
  );
  expect(accessOf(stored(), binh.user.id)).toBe('key_changed');

  await press('It matches, share the contract');
  await waitFor(() => expect(accessOf(stored(), binh.user.id)).toBe('ready'));
  await press('View the claim');
  await expectHeading('Unresolved');
  expect(screen.queryByText('The sender is not confirmed')).toBeNull();
});
