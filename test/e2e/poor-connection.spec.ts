import { fetchContract } from '@giaplai/client/contracts/sharing';
import { downloadFile } from '@giaplai/client/files/download';
import { bodyOf } from '@giaplai/core/body/builders';
import { limits } from '@giaplai/core/limits';
import { draftContract, sendContract } from '../../dev/sample/steps';
import { signInOnScreen } from '../support/account-screens';
import { expect, test } from '../support/browser';
import { browserStorage } from '../support/browser-storage';
import { chooseLargePdf, latestDraft, retype } from '../support/drafting-screens';
import { button, press, shown } from '../support/locators';
import { desk } from '../support/profile';
import { pdfOfSize } from '../support/sample-pdf';

const approve = 'Approve this version';

test('a 403 or 422 shows the server’s message; a request times out with a retry, and changes nothing', async ({
  server,
  open,
}) => {
  const [an, binh] = await Promise.all([server.signUp(), server.signUp()]);
  const { contract } = await sendContract([binh, an]);
  const page = await open(an, { path: `/contracts/${contract.id}/negotiate` });

  // The second is a code that only a newer server would know.
  const refusals = [
    [403, 'forbidden', 'You are not allowed to do this.'],
    [422, 'office_closed', 'Approvals are paused for Tết.'],
  ] as const;
  for (const [status, code, message] of refusals) {
    await page.route(
      '**/approve',
      (route) => route.fulfill({ status, json: { code, message, details: {} } }),
      { times: 1 },
    );
    await press(page, approve);
    await expect(shown(page, message)).toBeVisible();
    await expect(button(page, 'Try again')).toBeHidden();
  }

  let isStalled = true;
  await page.route('**/approve', (route) => isStalled || route.continue());
  await press(page, approve);
  await expect(shown(page, 'The server did not answer within 15 seconds')).toBeVisible({
    timeout: 60_000,
  });
  await expect(button(page, approve)).toBeEnabled();
  expect((await fetchContract(an, contract.id)).approvals).toEqual([]);

  isStalled = false;
  await press(page, 'Try again');
  await expect(button(page, approve)).toBeHidden();
  await expect.poll(async () => (await fetchContract(an, contract.id)).approvals).toHaveLength(1);
});

test('a 401 returns to sign-in; unsent text waits for its author, and a second user sees none of it', async ({
  server,
  open,
}) => {
  const [an, chi] = await Promise.all([server.signUp(), server.signUp()]);
  const { contract } = await draftContract([an], {
    terms: { title: 'MARKER title' },
    document: bodyOf(['Giá 100 triệu.']),
  });
  const page = await open(an, { path: `/contracts/${contract.id}/edit`, viewport: desk });
  await page.route('**/save-draft', (route) => route.abort());
  await retype(page, '100', 'MARKER');
  await button(page, 'Try again').waitFor();
  await server.db.deleteFrom('sessions').where('deviceName', '=', 'Chromium').execute();
  await page.unrouteAll();
  await page.goto('/');
  await expect(shown(page, 'You have been signed out')).toBeVisible();

  await signInOnScreen(page, chi.user.email, chi.password);
  await expect(shown(page, 'No contracts yet')).toBeVisible();
  await page.route(/\/(api\/v1\/|health)/, (route) => route.abort());
  await page.goto(`/contracts/${contract.id}/edit`);
  await button(page, 'Try again').waitFor();
  expect((await page.content()) + (await browserStorage(page))).not.toMatch(
    new RegExp(`MARKER|${an.user.email}`),
  );
  await page.unrouteAll();

  await page.goto('/settings');
  await press(page, 'Sign out');
  await press(page.getByRole('dialog'), 'Sign out');
  await signInOnScreen(page, an.user.email, an.password);
  await expect
    .poll(async () => JSON.stringify((await latestDraft(an)).body))
    .toContain('Giá MARKER triệu.');
});

test('20 MiB go up at 2 Mbit/s, and go on by themselves after a cut in the middle', async ({
  server,
  open,
}) => {
  test.slow();
  const an = await server.signUp();
  const { contract } = await draftContract([an]);
  const page = await open(an);
  await shown(page, contract.title).click();
  const stored: string[] = [];
  page.on('response', (answer) => {
    if (answer.request().method() === 'PUT' && answer.ok()) stored.push(answer.url());
  });
  const devTools = await page.context().newCDPSession(page);
  const setLink = (offline: boolean) =>
    devTools.send('Network.emulateNetworkConditions', {
      offline,
      latency: 50,
      downloadThroughput: -1,
      uploadThroughput: 2_000_000 / 8,
    });
  await devTools.send('Network.enable');
  await setLink(false);

  const file = await pdfOfSize(limits.fileBytes);
  await chooseLargePdf(page, 'Attach a file', file);
  await expect.poll(() => stored.length, { timeout: 120_000 }).toBeGreaterThanOrEqual(20);
  await expect(page.getByRole('progressbar', { name: 'large.pdf' })).toBeVisible();

  // Neither the browser's Back nor a reload drops it unasked.
  await page.evaluate(() => history.back());
  await press(page, 'Stay');
  const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await Promise.all([asked, page.evaluate(() => location.reload())]);
  await expect(page).toHaveURL(/\/edit$/);

  await setLink(true);
  await button(page, 'Try again').waitFor();
  expect(stored.length).toBeLessThan(40);
  await setLink(false);

  const attached = async () => (await latestDraft(an)).attachments;
  await expect.poll(attached, { timeout: 120_000 }).toHaveLength(1);
  expect(stored.length).toBeLessThan(44);
  const [attachment] = await attached();
  expect(Buffer.compare(await downloadFile(an, contract.id, attachment), file.bytes)).toBe(0);
});
