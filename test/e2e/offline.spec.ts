import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { bodyOf } from '@giaplai/core/body/builders';
import { exportedWebApp } from '@giaplai/server/http/web-app';
import { chromium, type Page } from '@playwright/test';
import { draftContract, sendContract } from '../../dev/sample/steps';
import { buildServiceWorker } from '../../scripts/build/service-worker';
import { signInOnScreen } from '../support/account-screens';
import { expect, test } from '../support/browser';
import { browserStorage } from '../support/browser-storage';
import { chromiumOptions } from '../support/chromium';
import { editorOf, latestDraft, retype } from '../support/drafting-screens';
import { button, press, shown } from '../support/locators';
import { desk } from '../support/profile';
import { samplePdf } from '../support/sample-pdf';

test.skip(Boolean(process.env.WEB_APP_URL), 'Only the exported app has a service worker.');

const banner = 'Offline – signing needs a connection';

const workerInCharge = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

const cachedPaths = (page: Page) =>
  page.evaluate(async () => {
    const all = (await caches.keys()).map(async (name) => (await caches.open(name)).keys());
    return (await Promise.all(all)).flat().map(({ url }) => new URL(url).pathname);
  });

/** The cache is written a moment after the screen has changed. */
async function storageSettled(page: Page) {
  let before: string;
  const isSame = async () => before === (before = await browserStorage(page));
  await expect.poll(isSame, { intervals: [1000] }).toBe(true);
}

test('after a cold start with no server, the list, a draft, a written contract and a PDF can be read', async ({
  server,
}, { outputDir }) => {
  const [an, binh] = await Promise.all([server.signUp(), server.signUp()]);
  await draftContract([an], {
    terms: { title: 'Bản nháp MARKER' },
    document: bodyOf(['Giá 100 triệu.']),
  });
  const written = await sendContract([binh, an], {
    terms: { title: 'Bản soạn MARKER' },
    document: bodyOf(['Giao tại Huế.']),
  });
  const pdf = await sendContract([binh, an], {
    pdf: await samplePdf({ pages: ['Sale of pepper'] }),
  });
  const launch = async (offline: boolean) => {
    const options = {
      ...chromiumOptions(),
      baseURL: server.url,
      locale: 'en-GB',
      viewport: desk,
      offline,
    };
    return (await chromium.launchPersistentContext(join(outputDir, 'profile'), options)).pages()[0];
  };
  async function readEverything(page: Page) {
    await page.getByRole('tab', { name: 'Negotiating' }).click();
    await expect(shown(page, 'Bản soạn MARKER').first()).toBeVisible();
    await page.getByRole('tab', { name: 'Drafts' }).click();
    await press(page, /Bản nháp MARKER/);
    await expect(editorOf(page)).toContainText('Giá 100 triệu.');
    for (const [{ contract }, text] of [
      [written, 'Giao tại Huế.'],
      [pdf, 'Sale of pepper'],
    ] as const) {
      await storageSettled(page);
      await page.goto(`/contracts/${contract.id}/negotiate`);
      await expect(page.getByRole('document', { name: 'Document' })).toContainText(text);
    }
    await expect(page.getByRole('group', { name: 'Page 1' }).locator('canvas')).toBeVisible();
    await storageSettled(page);
  }

  const online = await launch(false);
  await online.goto('/');
  await signInOnScreen(online, an.user.email, an.password);
  await workerInCharge(online);
  await readEverything(online);
  await online.context().close();
  await server.stopServing();

  const offline = await launch(true);
  await offline.goto('/');
  await readEverything(offline);
  await expect(shown(offline, banner).first()).toBeVisible();
  await expect(button(offline, 'Approve this version')).toBeDisabled();

  const paths = await cachedPaths(offline);
  expect(
    paths.filter((path) => !/^\/(_expo|assets|document-assets|index.html|favicon)/.test(path)),
  ).toEqual([]);
  expect(paths).not.toContain('/document-assets/fonts/han.ttf');
  expect(await browserStorage(offline)).not.toContain('MARKER');
  expect(await offline.pageErrors()).toEqual([]);
  await offline.context().close();
});

test('a draft edited offline and closed reaches the server when the connection returns', async ({
  server,
  open,
}) => {
  const an = await server.signUp();
  const { contract } = await draftContract([an], { document: bodyOf(['Giá 100 triệu.']) });
  const page = await open(an, {
    path: `/contracts/${contract.id}/edit`,
    viewport: desk,
    serviceWorkers: 'allow',
  });
  await editorOf(page).waitFor();
  await workerInCharge(page);
  await page.context().setOffline(true);
  await retype(page, '100', '250');
  await expect(shown(page, 'Kept on this device only')).toBeVisible();
  await storageSettled(page);
  await page.goto('/settings');
  await expect(shown(page, banner)).toBeVisible();

  const onServer = async () => JSON.stringify((await latestDraft(an)).body);
  expect(await onServer()).toContain('Giá 100 triệu.');
  await page.context().setOffline(false);
  await expect.poll(onServer).toContain('Giá 250 triệu.');
});

test('a new release shows on the next load, and replaces the files that were kept', async ({
  server,
  open,
}, { outputDir }) => {
  const folder = join(outputDir, 'web');
  const filter = (file: string) => !/\.(br|gz|bcmap)$|fonts.han/.test(file);
  await cp(join(import.meta.dirname, '../../dist/web'), folder, { recursive: true, filter });
  const html = await readFile(join(folder, 'index.html'), 'utf8');
  async function release(name: string) {
    await writeFile(join(folder, 'index.html'), html.replace('<body', `<body id="${name}"`));
    await writeFile(join(folder, `assets/${name}.txt`), name);
    await writeFile(join(folder, 'document-assets/used.txt'), name);
    await buildServiceWorker(folder);
  }
  await release('first');
  const site = await server.startAnother({ webApp: exportedWebApp(folder) });
  const page = await open(await server.signUp(), { baseURL: site.url, serviceWorkers: 'allow' });
  const usedAsset = () =>
    page.evaluate(async () => (await fetch('/document-assets/used.txt')).text());
  await workerInCharge(page);
  expect(await usedAsset()).toBe('first');
  expect(await cachedPaths(page)).toContain('/assets/first.txt');

  await rm(join(folder, 'assets/first.txt'));
  await release('second');
  await page.reload();
  await expect(page.locator('body')).toHaveId('second');
  await expect.poll(() => cachedPaths(page)).not.toContain('/assets/first.txt');
  await expect.poll(usedAsset).toBe('second');
  await expect
    .poll(async () => (await cachedPaths(page)).filter((path) => path.endsWith('used.txt')))
    .toHaveLength(1);

  await site.stop();
  await page.reload();
  await expect(page.locator('body')).toHaveId('second');
  await expect(shown(page, banner)).toBeVisible();
  expect(await usedAsset()).toBe('second');
});
