import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { concludeContract } from '../../dev/sample/steps';
import { answerAlert, expectRoute, openApp, press, type } from './support/app';
import { MemoryApi } from './support/memory-api';
import { expectHeading, expectText } from './support/signing';

let api, an, contractPath;
beforeEach(async () => {
  api = new MemoryApi();
  an = await api.signUp();
  const { contract } = await concludeContract([
    an,
    await api.signUp({ fullName: 'Trần Thị Bình' }),
  ]);
  contractPath = `/contracts/${contract.id}`;
});

test('the history names who signed, and leads back to its contract when opened by a link', async () => {
  await openApp(api, an, `${contractPath}/history`);
  await expectText(/^Trần Thị Bình signed/);
  await press('Back');
  await expectRoute(contractPath);
});

test('a broken link offers the way to the start', async () => {
  await openApp(api, an, '/nowhere');
  await press('Go to the start');
  await expectHeading('Contracts');
});

test('a contract opened under the wrong account opens after a change of account', async () => {
  const stranger = await api.signUp();
  await openApp(api, stranger, contractPath);
  await expectText(`You are signed in as ${stranger.user.email}`);
  await press('Use another account');
  await answerAlert('Sign out');
  await type('E-mail', an.user.email);
  await type('Password', an.password);
  await press('Sign in');
  await expectRoute(contractPath);
  await expectHeading('In force');
});

test('going back from a form returns to the step before, also with Android’s own button', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openApp(api, an, `${contractPath}/events/new`);
  await press(/^Add an appendix/);
  await expectText('New value');
  if (Platform.OS === 'android') await act(async () => listen.mock.lastCall![1]());
  else await press('Back');
  await expectHeading('Needs only you');
});
