import { signIn } from '@giaplai/client/accounts/sign-in';
import { signInEndpoints } from '@giaplai/core/accounts/endpoints';
import { Refusal } from '@giaplai/core/errors/refusal';
import { screen } from '@testing-library/react-native';
import { confirmRecoveryCode, proveAddress, signInAs } from './support/accounts';
import { expectRoute, openApp, press, type } from './support/app';
import { MemoryApi } from './support/memory-api';
import { phone } from './support/phone';

let api: MemoryApi;
beforeEach(() => {
  api = new MemoryApi();
});

const newPassword = 'mười hai con giáp';

test('a wrong password is refused and kept, and the right one opens Contracts', async () => {
  const an = await api.signUp({ email: 'an.nguyen@example.test' });
  await openApp(api);
  await expectRoute('/sign-in');
  await press('Sign in');
  expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();

  await type('E-mail', ' An.Nguyen@Example.test ');
  await type('Password', 'not the password');
  await press('Sign in');
  expect(await screen.findByText('The e-mail address or the password is wrong.')).toBeOnTheScreen();

  await type('Password', an.password);
  await press('Sign in');
  await expectRoute('/');
});

test('a new user proves the address, saves the recovery code and lands on Identity', async () => {
  await openApp(api);
  await press('Sign up');
  await proveAddress(api, 'binh@example.test');
  await type('Full name', '  Trần  Thị Bình'.normalize('NFD'));
  await type('Password', 'short');
  await press('Create account');
  expect(await screen.findByText('The password needs at least 10 characters.')).toBeOnTheScreen();
  await type('Password', newPassword);
  await press('Create account');

  await press('Save file');
  await press('I have saved it');
  await type('Last 5 digits', '1');
  await press('Done');
  expect(await screen.findByText('The recovery code is wrong.')).toBeOnTheScreen();
  await press('Show the code again');
  const code = await confirmRecoveryCode();

  await expectRoute('/identity');
  expect(new TextDecoder().decode(phone.shared[0].bytes)).toContain(code);
  expect([...api.users.values()]).toMatchObject([{ fullName: 'Trần Thị Bình' }]);
});

test('a sign-in by code stays locked, and stores nothing, until the password is given', async () => {
  const an = await api.signUp();
  await openApp(api);
  await press('Sign in with a code');
  await proveAddress(api, an.user.email);
  await expectRoute('/unlock');
  await type('Password', 'not the password');
  await press('Unlock');
  expect(await screen.findByText('The password is wrong.')).toBeOnTheScreen();
  expect(phone.keychain.size).toBe(0);
  await type('Password', an.password);
  await press('Unlock');
  await expectRoute('/');
});

test('the recovery code resets a forgotten password and keeps the keys', async () => {
  const an = await api.signUp();
  await openApp(api);
  await press('Forgot your password?');
  await proveAddress(api, an.user.email);
  await type('Recovery code', '0'.repeat(40));
  await press('Unlock');
  expect(await screen.findByText('The recovery code is wrong.')).toBeOnTheScreen();
  await type('Recovery code', an.recoveryCode.replaceAll(' ', '-'));
  await press('Unlock');
  await type('New password', newPassword);
  await press('Save password');
  await expectRoute('/');
  const again = await signIn(
    { api, crypto: api.crypto },
    { email: an.user.email, password: newPassword },
  );
  expect(again.seed).toEqual(an.seed);
});

test('with both lost, new keys are made after a warning, and identity starts again', async () => {
  const an = await api.signUp();
  await openApp(api, null, '/sign-in/reset');
  await proveAddress(api, an.user.email);
  await press('I have lost both');
  expect(screen.getByText('You must verify your identity again.')).toBeOnTheScreen();
  await press('I understand, continue');
  await type('New password', newPassword);
  await press('Make new keys');
  await confirmRecoveryCode();
  await expectRoute('/identity');
  expect(api.users.get(an.user.id)!.publicKey).not.toBe(an.user.publicKey);
});

test('Field report: The code never arrives (signing up)', async () => {
  const restore = api.on(signInEndpoints.sendCode, () =>
    Promise.reject(new Refusal('code_not_sent')),
  );
  await openApp(api, null, '/sign-up');
  await type('E-mail', 'binh@example.test');
  await press('Send code');
  expect(await screen.findByText(/could not be sent/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('One-time code')).toBeNull();
  restore();
  await press('Try again');
  expect(await screen.findByLabelText('One-time code')).toBeOnTheScreen();
});

test('a link opened while signed out is followed afterwards, with its fragment', async () => {
  const an = await api.signUp({ kycStatus: 'none' });
  await openApp(api, null, '/account/fingerprint#s3cr3t');
  await signInAs(an);
  await expectRoute('/account/fingerprint#s3cr3t');
});
