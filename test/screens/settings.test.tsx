import { signIn } from '@giaplai/client/accounts/sign-in';
import { openWithRecoveryCode } from '@giaplai/client/accounts/recovery-code';
import { fingerprintOf } from '@giaplai/core/crypto/public-keys';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { palettes } from '@/theme';
import { confirmRecoveryCode, enterMailedCode, signInAs } from './support/accounts';
import { answerAlert, expectRoute, openApp, press, type } from './support/app';
import { MemoryApi, type TestPerson } from './support/memory-api';
import { phone } from './support/phone';

let api: MemoryApi;
let an: TestPerson;
beforeEach(async () => {
  api = new MemoryApi();
  an = await api.signUp();
});

const newPassword = 'mười hai con giáp';
const signInElsewhere = (password: string) =>
  signIn({ api, crypto: api.crypto, deviceName: 'Office PC' }, { email: an.user.email, password });

test('the language and theme apply at once, and outlive a restart', async () => {
  await openApp(api, an, '/settings');
  await press(/Theme/);
  await press('Dark', 'radio');
  await press(/Language/);
  await press('Tiếng Việt', 'radio');
  await waitFor(() => expect(api.users.get(an.user.id)!.language).toBe('vi'));

  screen.unmount();
  await openApp(api, null, '/settings');
  expect(await screen.findByRole('heading', { name: 'Cài đặt' })).toHaveStyle({
    color: palettes.dark.text,
  });
});

test('a phone in a third language gets Vietnamese', async () => {
  phone.language = 'ko';
  await openApp(api);
  expect(await screen.findByRole('button', { name: 'Đăng nhập' })).toBeOnTheScreen();
});

test('a name can be corrected until it is verified', async () => {
  const binh = await api.signUp({ fullName: 'Tran Binh', kycStatus: 'none' });
  await openApp(api, binh, '/settings');
  await press(/Tran Binh/);
  await type('Full name', 'Trần Thị Bình');
  await press('Save');
  expect(await screen.findByRole('button', { name: /Trần Thị Bình/ })).toBeOnTheScreen();

  screen.unmount();
  await openApp(api, an, '/account/profile');
  expect(screen.getByText(/cannot be changed/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Full name')).toBeNull();
});

test('the fingerprint is that of the account keys', async () => {
  await openApp(api, an, '/account/fingerprint');
  await press('Copy');
  expect(phone.clipboard.replaceAll(' ', '').toLowerCase()).toBe(fingerprintOf(an.user));
});

test('changing the password needs the current one', async () => {
  await openApp(api, an, '/account/password');
  await type('Current password', 'not the password');
  await type('New password', newPassword);
  await press('Save password');
  expect(await screen.findByText('The password is wrong.')).toBeOnTheScreen();
  await type('Current password', an.password);
  await press('Save password');
  await expectRoute('/settings');
  expect((await signInElsewhere(newPassword)).seed).toEqual(an.seed);
});

test('a signed-in phone resets a forgotten password with a mailed code alone', async () => {
  await openApp(api, an, '/account/password');
  await press('Forgot your password?');
  await enterMailedCode(api, an.user.email);
  await type('New password', newPassword);
  await press('Save password');
  await expectRoute('/settings');
  expect((await signInElsewhere(newPassword)).seed).toEqual(an.seed);
  expect(api.sessions.has(an.token)).toBe(false);
});

test('a new recovery code replaces the old one', async () => {
  await openApp(api, an, '/account/recovery-code');
  await press('Make a new code');
  const code = await confirmRecoveryCode();
  const sealed = api.keys.get(an.user.id)!.seedUnderRecoveryCode;
  expect(await openWithRecoveryCode(api.crypto, sealed, code)).toEqual(an.seed);
  await expect(openWithRecoveryCode(api.crypto, sealed, an.recoveryCode)).rejects.toMatchObject({
    code: 'recovery_code_wrong',
  });
});

test('another device is signed out only after a question', async () => {
  const { token } = await signInElsewhere(an.password);
  await openApp(api, an, '/account/devices');
  await press('Sign out Office PC');
  await answerAlert('Go back');
  expect(api.sessions.has(token)).toBe(true);
  await press('Sign out Office PC');
  await answerAlert('Sign out');
  expect(await screen.findByText('You are not signed in anywhere else.')).toBeOnTheScreen();
  expect([...api.sessions.keys()]).toEqual([an.token]);
});

test('signing out ends the session on the server too', async () => {
  await openApp(api, an, '/settings');
  await press('Sign out');
  await answerAlert('Sign out');
  await expectRoute('/sign-in');
  expect(api.sessions.size).toBe(0);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('');
});

test('the next user starts afresh, but follows a link opened after the sign-out', async () => {
  const signOut = async () => {
    await press('Sign out');
    await answerAlert('Sign out');
    await expectRoute('/sign-in');
  };
  await openApp(api, an, '/settings');
  await signOut();
  await signInAs(await api.signUp());
  await expectRoute('/');

  await act(async () => router.navigate('/settings'));
  await signOut();
  await act(async () => router.navigate('/account/devices'));
  await expectRoute('/sign-in');
  await signInAs(an);
  await expectRoute('/account/devices');
});

test('an ended session returns to sign-in, and then to where the user was', async () => {
  await openApp(api, an, '/settings');
  await screen.findByRole('button', { name: 'Signed-in devices' });
  api.sessions.clear();
  await press('Signed-in devices');
  expect(await screen.findByText(/You have been signed out/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(an.user.email);
  await type('Password', an.password);
  await press('Sign in');
  await expectRoute('/account/devices');
});
