import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { restyle } from '../../scripts/screenshots/capture';
import { accessibilityFaults } from '../support/accessibility';
import { expect, test } from '../support/browser';
import { walkShots } from '../support/shots';

test.use({ withChain: true });

async function routesBesides(visited: string[]): Promise<string[]> {
  const files = await readdir(join(import.meta.dirname, '../../src/app'), { recursive: true });
  return files
    .filter((file) => /(?<!_layout|\+not-found)\.tsx$/.test(file))
    .filter((file) => {
      const path = file.replace(/\(\w+\)\/|(\/?index)?\.tsx$/g, '').replace(/\[\w+\]/g, '[^/]+');
      return !visited.some((pathname) => new RegExp(`^/${path}$`).test(pathname));
    });
}

test('no screen has a serious axe fault or a small target, light on a phone or dark at a desk', async ({
  browser,
  server,
}) => {
  const visited: string[] = [];
  await walkShots(browser, server, async (page, name) => {
    await restyle(page, 'phone', 'light');
    expect.soft(await accessibilityFaults(page), `${name}, light`).toEqual([]);
    await restyle(page, 'desk', 'dark');
    expect.soft(await accessibilityFaults(page), `${name}, dark`).toEqual([]);
    visited.push(new URL(page.url()).pathname);
  });
  expect(await routesBesides(visited), 'routes without a shot').toEqual([]);
});
