import { readFile } from 'node:fs/promises';
import { openVersion } from '@giaplai/client/contracts/open-version';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { summaryFor } from '@giaplai/core/contracts/summary';
import type { Locator } from '@playwright/test';
import { agreeContract, draftContract, sendContract } from '../../dev/sample/steps';
import { expect, test } from '../support/browser';
import { button, chooseTab, heading, shown } from '../support/locators';
import { desk } from '../support/profile';

test('Acceptance 3: a fresh account has no contracts yet, and a way to create one', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp());
  await expect(heading(page, 'No contracts yet')).toBeVisible();
  await button(page, 'Create your first contract').click();
  await expect(page).toHaveURL('/contracts/new');
});

test('at a desk the list pages, finds a title typed without marks, and opens it alongside', async ({
  server,
  open,
}) => {
  const an = await server.signUp();
  const binh = await server.signUp({ fullName: 'Trần Thị Bình' });
  const prices = { name: 'Bảng giá.csv', mediaType: 'text/csv', bytes: Buffer.from('kho,120000') };
  await agreeContract([binh, an], {
    terms: { title: 'Hợp đồng thuê kho Đà Nẵng' },
    attachments: [prices],
  });
  for (let number = 1; number <= 25; number++)
    await draftContract([an], { terms: { title: `Bản nháp ${number}.` } });

  const page = await open(an, { viewport: desk });
  await expect(page.getByRole('tab', { name: 'Awaiting signature' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await page.getByRole('tab', { name: 'Drafts' }).click();
  await button(page, /Bản nháp 25\./).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(button(page, /Bản nháp 1\./)).toBeVisible({ timeout: 500 });
  }).toPass();

  await page.getByRole('searchbox').fill(' HOP DONG da nang ');
  await expect(shown(page, 'Found in all tabs: 1')).toBeVisible();
  await button(page, /thuê kho Đà Nẵng.*Trần Thị Bình.*Needs your signature/).click();
  await expect(heading(page, 'Agreed')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Download Bảng giá.csv').click();
  expect(await readFile(await (await download).path())).toEqual(prices.bytes);
});

async function pullDown(list: Locator) {
  const { x, y } = (await list.boundingBox())!;
  const screen = await list.page().context().newCDPSession(list.page());
  for (const [step, type] of ['touchStart', ...Array(5).fill('touchMove'), 'touchEnd'].entries())
    await screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [{ x: x + 60, y: y + 20 + step * 30 }],
    });
}

test('a long list refreshes on a pull, and moves no further than it is scrolled', async ({
  server,
  open,
}) => {
  const an = await server.signUp();
  const row = summaryFor(await draftContract([an], { terms: { title: 'Thuê kho' } }), an.user);
  const page = await open(an, { viewport: desk, path: '/health', hasTouch: true });
  await page.route(/contracts\?.*tab=/, (route) => {
    const items = Array.from({ length: 20 }, () => ({ ...row, id: crypto.randomUUID() }));
    return route.fulfill({ json: { items, next: `${row.updatedAt}_${items[19].id}` } });
  });
  // The change feed would refresh the list too.
  await page.route('**/changes*', () => {});
  await page.goto('/');
  const first = button(page, /^Thuê/).first();
  await first.waitFor();
  row.title = 'Thuê xe';
  await pullDown(page.locator('[tabindex="0"]').filter({ has: first }));
  await expect(first).toContainText('Thuê xe');

  await first.hover();
  const position = () =>
    page.evaluate(() =>
      Math.max(...[...document.querySelectorAll('[tabindex]')].map(({ scrollTop }) => scrollTop)),
    );
  for (let turns = 1; turns <= 24; turns++) {
    await page.mouse.wheel(0, 1200);
    await page.waitForTimeout(300);
    expect(await position()).toBeLessThanOrEqual(turns * 1200);
  }
});

test('a tab is where it was left after another tab or a search, and shows what changed meanwhile', async ({
  server,
  open,
}) => {
  const [an, binh] = [await server.signUp(), await server.signUp()];
  for (let number = 1; number <= 30; number++)
    await draftContract([an], { terms: { title: `Bản nháp ${number}` } });
  const page = await open(an);
  const row = (number: number) => button(page, new RegExp(`^Bản nháp ${number} `));
  await row(11).scrollIntoViewIfNeeded();
  await row(4).scrollIntoViewIfNeeded();
  const place = await row(4).boundingBox();

  await chooseTab(page, 'Negotiating');
  await expect(shown(page, 'Nothing is being negotiated')).toBeVisible();
  await expect(shown(page, /^Bản nháp \d/)).toHaveCount(0);
  await chooseTab(page, 'Drafts');
  expect(await row(4).boundingBox()).toEqual(place);

  await page.getByLabel('Search', { exact: true }).pressSequentially('nhap 30', { delay: 80 });
  await expect(shown(page, /^Bản nháp \d/)).toHaveText(['Bản nháp 30']);
  await page.getByLabel('Search', { exact: true }).clear();
  await expect.poll(() => row(4).boundingBox()).toEqual(place);

  await sendContract([binh, an], { terms: { title: 'Thuê kho' } });
  await chooseTab(page, 'Negotiating');
  await expect(button(page, /^Thuê kho/)).toBeVisible();
});

test('a contract that cannot be drawn leaves the list beside it, and can be tried again', async ({
  server,
  open,
}) => {
  const an = await server.signUp();
  const state = await sendContract([an, await server.signUp()], { terms: { title: 'Thuê kho' } });
  const page = await open(an, { viewport: desk });
  const json = { ...state, events: null };
  await page.route(`**/api/**/contracts/${state.contract.id}`, (route) => route.fulfill({ json }));
  await button(page, /^Thuê kho/).click();
  await expect(heading(page, 'This could not be loaded')).toBeVisible();
  await expect(button(page, /^Thuê kho/)).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(heading(page, 'Negotiating')).toBeVisible();
});

test('an open app hands keys to an invitee who joins later, without being asked', async ({
  server,
  open,
}) => {
  const an = await server.signUp();
  const email = 'late@example.test';
  const { contract } = await sendContract([an], {
    parties: [
      { email: an.user.email, role: 'signer', side: 'A' },
      { email, role: 'signer', side: 'B' },
    ],
  });
  const page = await open(an);
  await expect(button(page, new RegExp(email))).toBeVisible();

  const binh = await server.signUp({ email, fullName: 'Trần Thị Bình' });
  await expect(button(page, /Trần Thị Bình/)).toBeVisible();
  await expect(async () => {
    const { terms } = await openVersion(
      binh,
      await fetchContract(binh, contract.id),
      contract.currentVersionId!,
    );
    expect(terms.title).toBe(contract.title);
  }).toPass();
});
