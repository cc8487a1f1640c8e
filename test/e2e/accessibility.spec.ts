import { readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import pMap from 'p-map';
import { allShots, shotsByArea } from '../../scripts/screenshots/areas';
import { restyle } from '../../scripts/screenshots/capture';
import type { Shots } from '../../scripts/screenshots/shot';
import { Studio } from '../../scripts/screenshots/studio';
import { accessibilityFaults } from '../support/accessibility';
import { expect, test } from '../support/browser';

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
  test.setTimeout(allShots.length * 15_000);
  const { sample } = await Studio.open(browser, server);
  const visited: string[] = [];
  const walk = async ([area, shots]: [string, Shots]) => {
    const studio = new Studio(browser, server, sample);
    for (const [name, shot] of Object.entries(shots)) {
      await test.step(`${area}/${name}`, () =>
        studio.show(shot, async (page) => {
          await restyle(page, 'phone', 'light');
          expect.soft(await accessibilityFaults(page), `${name}, light`).toEqual([]);
          await restyle(page, 'desk', 'dark');
          expect.soft(await accessibilityFaults(page), `${name}, dark`).toEqual([]);
          visited.push(new URL(page.url()).pathname);
        }));
    }
    await studio.closePages();
  };
  await pMap(Object.entries(shotsByArea), walk, {
    concurrency: Math.min(3, availableParallelism()),
  });
  expect(await routesBesides(visited), 'routes without a shot').toEqual([]);
});
