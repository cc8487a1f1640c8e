import type { Page } from '@playwright/test';
import { field, press } from './locators';
import type { TestServer } from './server';

export async function signInOnScreen(page: Page, email: string, password: string) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
}

export async function proveAddress(page: Page, { inbox }: TestServer, email: string) {
  await page.getByRole('button', { name: 'Send code' }).waitFor();
  await field(page, 'E-mail').fill(email);
  await press(page, 'Send code');
  await field(page, 'One-time code').waitFor();
  const { code } = await inbox.waitFor(email.trim().toLowerCase(), /^\d{6}$/m);
  await field(page, 'One-time code').fill(code!.replace(/^.../, '$& '));
  await press(page, 'Continue');
}

/** From the Sign up screen. Returns the recovery code. */
export async function signUpOnScreen(
  page: Page,
  server: TestServer,
  { email, fullName, password },
) {
  await proveAddress(page, server, email);
  await field(page, 'Full name').fill(fullName);
  await field(page, 'Password').fill(password);
  await press(page, 'Create account');
  const code = await page.getByRole('group', { name: 'Recovery code' }).innerText();
  await press(page, 'I have saved it');
  await field(page, 'Last 5 digits').fill(code.slice(-5));
  await press(page, 'Done');
  return code;
}
