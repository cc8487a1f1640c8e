import { expect, test } from '../support/browser';
import { followPoses, giveConsent, photographCard } from '../support/identity-screens';

test('Acceptance 1: a new user reaches Identity, and cannot make a contract yet', async ({
  server,
  open,
}) => {
  const { user, password } = await server.signUp({ verified: false });
  const page = await open();
  await page.getByLabel('E-mail').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Identity' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Not verified' })).toBeVisible();

  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByRole('button', { name: 'New contract' })).toBeDisabled();
  await expect(page.getByText('Verify identity first').first()).toBeVisible();
});

test('Acceptance 2: eKYC goes from pending to Verified, and Contracts opens', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp({ verified: false }), { path: '/identity' });
  const { checker } = server.services.identity;
  const pending = page.getByRole('heading', { name: 'Verification pending' });
  server.services.identity.checker = {
    ...checker,
    check: (submission) => pending.waitFor().then(() => checker.check(submission)),
  };
  await giveConsent(page);
  await photographCard(page);
  await followPoses(page);

  await page.getByRole('heading', { name: 'Verified', exact: true }).waitFor();
  await expect(page.getByRole('heading', { name: 'Contracts', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'New contract' })).toBeEnabled();
});

test('consent comes before the camera, and a refused camera is explained', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp({ verified: false }), {
    path: '/identity/capture',
    permissions: [],
  });
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Verification needs your consent.')).toBeVisible();
  expect(await server.db.selectFrom('kycSessions').select('id').execute()).toEqual([]);

  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Camera access is needed')).toBeVisible();

  await page.context().grantPermissions(['camera']);
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('button', { name: 'Take picture' }).click();
  await page.getByRole('button', { name: 'Retake' }).click();

  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a photo' }).click();
  await (
    await choosing
  ).setFiles({ name: 'card.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture') });
  await expect(page.getByText('This picture cannot be opened.')).toBeVisible();
});
