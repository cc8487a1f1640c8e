import { press, type } from './app';
import type { MemoryApi, TestPerson } from './memory-api';
import { phone } from './phone';

export async function signInAs({ user, password }: TestPerson) {
  await type('E-mail', user.email);
  await type('Password', password);
  await press('Sign in');
}

export async function enterMailedCode(api: MemoryApi, email: string) {
  await type('One-time code', '');
  await type('One-time code', api.mailedCodes.get(email)!);
  await press('Continue');
}

export async function proveAddress(api: MemoryApi, email: string) {
  await type('E-mail', email);
  await press('Send code');
  await enterMailedCode(api, email);
}

export async function confirmRecoveryCode() {
  await press('Copy');
  await press('I have saved it');
  await type('Last 5 digits', phone.clipboard.slice(-5));
  await press('Done');
  return phone.clipboard;
}
