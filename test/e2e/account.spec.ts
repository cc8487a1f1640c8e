import { accountEndpoints } from '@giaplai/core/accounts/endpoints';
import { sendContract } from '../../dev/sample/steps';
import { accessibilityFaults } from '../support/accessibility';
import { proveAddress, signInOnScreen, signUpOnScreen } from '../support/account-screens';
import { expect, test } from '../support/browser';
import { browserStorage } from '../support/browser-storage';
import { field, press } from '../support/locators';

test('a link and its fragment survive signing up, and the recovery code resets the password elsewhere', async ({
  server,
  open,
}) => {
  const page = await open(null, { path: '/account/fingerprint#s3cr3t' });
  const sent: string[] = [];
  page.on('request', (request) => sent.push(request.url() + request.postData()));
  await page.getByRole('button', { name: 'Sign up' }).waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(page, 'Sign up');
  await expect(page).toHaveURL('/sign-up');
  await page.reload();
  const code = await signUpOnScreen(page, server, {
    email: 'Binh.Tran@Example.test ',
    fullName: 'Trần Thị Bình',
    password: 'the first password',
  });
  await expect(page).toHaveURL('/account/fingerprint#s3cr3t');
  const fingerprint = await page.getByRole('group', { name: 'Key fingerprint' }).innerText();
  expect(
    sent.filter((text) => /s3cr3t|first password/.test(text) || !text.startsWith(server.url)),
  ).toEqual([]);

  const other = await open();
  await press(other, 'Forgot your password?');
  await proveAddress(other, server, 'binh.tran@example.test');
  await field(other, 'Recovery code').fill(code);
  await press(other, 'Unlock');
  await field(other, 'New password').fill('mười hai con giáp');
  await press(other, 'Save password');
  await expect(other).toHaveURL('/identity');

  await expect(page.getByText('You have been signed out')).toBeVisible();
  await signInOnScreen(page, 'binh.tran@example.test', 'mười hai con giáp'.normalize('NFD'));
  await expect(page.getByRole('group', { name: 'Key fingerprint' })).toHaveText(fingerprint);
});

test('the cache is sealed, serves while the server is out of reach, and is gone for the next user', async ({
  server,
  open,
}) => {
  const [an, binh, chi] = await Promise.all([server.signUp(), server.signUp(), server.signUp()]);
  const title = 'MARKER coffee sale';
  await sendContract([an, binh], { terms: { title } });
  const page = await open(an);
  await expect(page.getByText(title)).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText(an.user.email)).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);
  await expect.poll(() => browserStorage(page)).toContain(`cache-${an.user.id}`);
  expect(await browserStorage(page)).not.toMatch(new RegExp(`MARKER|${an.user.email}`));

  await page.context().route(/\/(api\/v1\/|health)/, (route) => route.abort());
  await page.goto('/');
  await expect(page.getByText('Offline – signing needs a connection')).toBeVisible();
  await expect(page.getByText(title)).toBeVisible();
  await page.context().unrouteAll();
  await expect(page.getByText('Offline – signing needs a connection')).toBeHidden();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signInOnScreen(page, chi.user.email, chi.password);
  await expect(page.getByText('No contracts yet')).toBeVisible();
  expect(await browserStorage(page)).not.toContain(`cache-${an.user.id}`);
  expect((await an.api.call(accountEndpoints.listSessions, {})).items).toHaveLength(1);
});

test('signing out with no connection also signs out the browser’s other tabs', async ({
  server,
  open,
}) => {
  const an = await server.signUp();
  const other = await open(an, { path: '/settings' });
  await expect(other.getByText(an.user.email)).toBeVisible();
  const page = await other.context().newPage();
  await page.goto('/settings');
  await expect(page.getByText(an.user.email)).toBeVisible();

  await page.context().route(/\/(api\/v1\/|health)/, (route) => route.abort());
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(other).toHaveURL('/sign-in');
});

test('the theme and language can be chosen by keyboard, and outlive a reload', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp(), { path: '/settings' });
  await page.getByRole('button', { name: 'Theme' }).press('Enter');
  await page.getByRole('radio', { name: 'Dark' }).press('Space');
  await expect(page.getByRole('button', { name: 'Theme Dark' })).toBeFocused();
  await page.getByRole('button', { name: 'Language' }).press('Enter');
  await expect(page.getByRole('dialog', { name: 'Language' })).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.getByRole('radio', { name: 'Tiếng Việt' }).press('Enter');
  await expect(page).toHaveTitle('Cài đặt · Giáp Lai');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Giao diện Tối' })).toBeVisible();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});
