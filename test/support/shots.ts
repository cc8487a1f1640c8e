import { availableParallelism } from 'node:os';
import { test, type Browser, type Page } from '@playwright/test';
import pMap from 'p-map';
import { allShots, shotsByArea } from '../../scripts/screenshots/areas';
import type { Shots } from '../../scripts/screenshots/shot';
import { Studio } from '../../scripts/screenshots/studio';
import type { TestServer } from './server';

/** Brings up every shot in Vietnamese, each as a step of the running test. */
export async function walkShots(
  browser: Browser,
  server: TestServer,
  look: (page: Page, name: string) => Promise<void>,
): Promise<void> {
  test.setTimeout(allShots.length * 15_000);
  const { sample } = await Studio.open(browser, server);
  const walk = async ([area, shots]: [string, Shots]) => {
    const studio = new Studio(browser, server, sample);
    for (const [name, shot] of Object.entries(shots))
      await test.step(`${area}/${name}`, () => studio.show(shot, (page) => look(page, name)));
    await studio.closePages();
  };
  await pMap(Object.entries(shotsByArea), walk, {
    concurrency: Math.min(3, availableParallelism()),
  });
}
