import type { Page } from '@playwright/test';
import { concludeContract, draftContract, sendContract } from '../../dev/sample/steps';
import { expect, test } from '../support/browser';
import { chooseFile, latestContract, latestDraft } from '../support/drafting-screens';
import { button, field, press, shown } from '../support/locators';

const holdsFocus = (page: Page, role: 'dialog' | 'main') =>
  expect(page.getByRole(role).last().and(page.locator(':focus-within'))).toBeVisible();

test('the focus enters sheets and screens and comes back, and so does the place on the page', async ({
  server,
  open,
}) => {
  const [an, binh] = [await server.signUp(), await server.signUp()];
  await sendContract([an, binh], { terms: { title: 'Thuê kho' } });
  const page = await open(an, { reducedMotion: 'reduce' });

  await button(page, 'Filters').press('Enter');
  await holdsFocus(page, 'dialog');
  await page.keyboard.press('Shift+Tab');
  await expect(button(page, 'Apply')).toBeFocused();
  await button(page, /^Type/).press('Enter');
  await page.getByRole('radio', { name: 'Lease' }).press('Space');
  await expect(button(page, 'Type: Lease')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Filters')).toBeFocused();

  await button(page, /^Thuê kho/).press('Enter');
  await button(page, 'Withdraw the offer').waitFor();
  await holdsFocus(page, 'main');
  await button(page, 'Withdraw the offer').press('Enter');
  await button(page, 'Go back').press('Enter');
  await expect(button(page, 'Withdraw the offer')).toBeFocused();

  await button(page, 'History').press('Enter');
  await shown(page, 'Entries are only ever added').waitFor();
  await holdsFocus(page, 'main');
  await page.keyboard.press('Tab');
  await expect(button(page, 'Back')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(button(page, 'History')).toBeFocused();
  await expect(button(page, 'History')).toBeInViewport();
});

test('text follows the browser’s font size, and the main action stays in reach', async ({
  open,
}) => {
  const page = await open(null, { path: '/sign-up' });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.reload();
  await expect(shown(page, 'Send code')).toHaveCSS('font-size', '32px');
  await expect(button(page, 'Send code')).toBeInViewport({ ratio: 1 });
});

test('a draft takes typed and picked dates and a signing order, and an upload can be stopped', async ({
  server,
  open,
}) => {
  const [an, binh] = [await server.signUp(), await server.signUp()];
  const { contract } = await draftContract([an, binh], { terms: { signInOrder: true } });
  const page = await open(an, { path: `/contracts/${contract.id}/edit` });

  await field(page, 'End date').fill('31/2/2099');
  await press(page, /^Let .* sign earlier/);
  await press(page, 'Send invites');
  await expect(field(page, 'End date')).toBeFocused();
  await expect(field(page, 'End date')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'End date').fill(' 5.3.2099');
  await field(page, 'End date').blur();
  await expect(field(page, 'End date')).toHaveValue('05/03/2099');
  // No test can reach into the browser's own calendar, so this does what a click there does.
  await page
    .locator('input[type=date]')
    .first()
    .evaluate((calendar: HTMLInputElement) => {
      calendar.valueAsDate = new Date('2098-12-01');
      calendar.dispatchEvent(new Event('input', { bubbles: true }));
    });
  await expect(field(page, 'Start date')).toHaveValue('01/12/2098');

  await page.route('**/files/**', () => {});
  await chooseFile(page, 'Attach a file', {
    name: 'giá.csv',
    mediaType: 'text/csv',
    bytes: Buffer.from('kho,1'),
  });
  await press(page, 'Stop the upload');
  await expect(button(page, 'Attach a file')).toBeEnabled();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(shown(page, 'giá.csv')).toBeHidden();

  await expect
    .poll(() => latestDraft(an))
    .toMatchObject({
      terms: { startDate: '2098-12-01', endDate: '2099-03-05' },
      parties: [{ email: binh.user.email }, { email: an.user.email }],
      attachments: [],
    });
  await button(page, 'Send invites').press('Enter');
  await button(page, 'Go back').press('Enter');
  await expect(button(page, 'Send invites')).toBeFocused();
});

test('a refused comment keeps its text, and is sent on a retry', async ({ server, open }) => {
  const [an, binh] = [await server.signUp(), await server.signUp()];
  const { contract } = await sendContract([an, binh]);
  const page = await open(binh, { path: `/contracts/${contract.id}/negotiate` });
  const json = { code: 'forbidden', message: 'Not just now.', details: {} };
  await page.route('**/comment', (route) => route.fulfill({ status: 403, json }), { times: 1 });
  await page.getByRole('tab', { name: 'Comments' }).click();
  await field(page, 'Comment on the whole contract').fill('Giá đã gồm thuế chưa?');
  await press(page, 'Send comment');
  await expect(shown(page, 'Not sent.')).toBeVisible();

  await press(page, 'Try again');
  await expect.poll(async () => (await latestContract(an)).comments.length).toBe(1);
  await expect(shown(page, 'Not sent.')).toBeHidden();
  await expect(shown(page, 'Giá đã gồm thuế chưa?')).toBeVisible();
});

test('the proof goes to the browser’s print dialog, without the app around it', async ({
  server,
  open,
}) => {
  const [an, binh] = [await server.signUp(), await server.signUp({ fullName: 'Trần Thị Bình' })];
  const { contract } = await concludeContract([an, binh]);
  const page = await open(an, { path: `/contracts/${contract.id}/proof` });
  await press(page, 'Download or share');
  const printed = page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const watch = ({ target }: Event) => {
          const frame = (target as HTMLIFrameElement).contentWindow;
          frame?.addEventListener('beforeprint', () => resolve(frame.document.body.textContent));
        };
        document.addEventListener('load', watch, { capture: true });
      }),
  );
  await press(page, /^Proof \(PDF\)/);
  expect(await printed).toContain('Trần Thị Bình');
  expect(await printed).not.toContain('Download or share');
});
