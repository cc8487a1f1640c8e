import { settle } from '../../scripts/screenshots/settle';
import { lostTexts } from '../support/accessibility';
import { expect, test } from '../support/browser';
import { chromiumOptions, textAt } from '../support/chromium';
import { walkShots } from '../support/shots';

test.use({ withChain: true, launchOptions: chromiumOptions(textAt(200)) });

test('at 200% text on a 360-point phone, no screen cuts a text off or puts it out of reach', async ({
  browser,
  server,
}) => {
  await walkShots(browser, server, async (page, name) => {
    await settle(page);
    await expect(page.locator('html')).toHaveCSS('font-size', '32px');
    expect.soft(await lostTexts(page), name).toEqual([]);
  });
});

test('a text that is cut off or out of reach is noticed', async ({ open }) => {
  const page = await open(null, { path: '/sign-up' });
  await settle(page);
  for (const content of ['[dir=auto] { width: 200vw }', '[role=main] { margin-top: 90vh }']) {
    const fault = await page.addStyleTag({ content });
    expect(await lostTexts(page), content).not.toEqual([]);
    await fault.evaluate((style: Element) => style.remove());
  }
  expect(await lostTexts(page)).toEqual([]);
});
