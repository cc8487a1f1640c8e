import { signingEndpoints } from '@giaplai/core/signing/endpoints';
import { act, screen, waitFor } from '@testing-library/react-native';
import { agreeContract, reviseContract, signAll } from '../../dev/sample/steps';
import { openApp, press, setOnline } from './support/app';
import { MemoryApi } from './support/memory-api';
import { phone } from './support/phone';
import { askForCode, draw, enterCode, expectHeading, expectText } from './support/signing';
import { engineTasks } from './support/web-views';

let api, an, binh, state;
beforeEach(async () => {
  api = new MemoryApi();
  an = await api.signUp({ fullName: 'Nguyễn Văn An', phone: '+84912345678' });
  binh = await api.signUp({ fullName: 'Trần Thị Bình' });
  state = await signAll([binh], await agreeContract([an, binh]));
  await openApp(api, an, `/contracts/${state.contract.id}/sign`);
});

test('signing needs consent, a real drawing and a whole code, and ends in the PDF', async () => {
  await expectText(state.versions[0].sha256);
  await press('Sign electronically');
  await expectText('Tick the consent box before you sign.');
  await press(/I have read this/, 'checkbox');
  await press('Sign electronically');
  await draw(5);
  await press('Send me a code');
  await expectText('Draw your signature first.');
  await draw();
  await press('Send me a code');
  await enterCode('246');
  await expectText('The code has 6 digits.');

  api.on(signingEndpoints.sendCode, ({ channel }) => ({
    sentTo: channel,
    expiresAt: new Date().toISOString(),
  }));
  await press('Send a code by SMS');
  await expectText(/A code was sent to sms/);
  expect(engineTasks.rehearseRecord).toHaveBeenCalledWith('Nguyễn Văn An');
  await enterCode('246 810');
  await expectHeading('You have signed');
  await expectText('In force');
  await expectText('Pending');

  engineTasks.assembleSignedPdf = ({ signers }) => Uint8Array.of(signers.length);
  await press('Signed contract (PDF)');
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  expect([...phone.shared[0].bytes]).toEqual([2]);
});

test('the third wrong code shows the lock and its countdown', async () => {
  await askForCode();
  for (const left of [2, 1]) {
    await enterCode('000000');
    await expectText(`The code is wrong. Attempts left: ${left}.`);
  }
  await enterCode('000000');
  await expectHeading('Signing locked');
  expect(screen.getByRole('timer')).toHaveTextContent(/^1[45]:\d\d$/);
});

test('a version that arrives during signing takes the pen away', async () => {
  await askForCode();
  await screen.findByLabelText('One-time code');
  await act(() => reviseContract(binh, state, { terms: { valueVnd: 1 } }));
  await expectHeading('The text changed');
  expect(screen.queryByLabelText('One-time code')).toBeNull();
  await press('Close');
  await expectText('No longer applies: the text changed.');
});

test('offline, nothing can be signed', async () => {
  await expectText(state.versions[0].sha256);
  await setOnline(false);
  await expectText('Offline – signing needs a connection');
  expect(screen.getByRole('button', { name: 'Sign electronically' })).toBeDisabled();
});
