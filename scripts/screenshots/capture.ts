import { join } from 'node:path';
import type { Language } from '@giaplai/core/language';
import type { Browser, Page } from '@playwright/test';
import type { Sample } from '../../dev/sample/seed';
import type { DevServer } from '../../dev/start-server';
import { areas } from '../../src/lang/areas';
import { wordsIn } from '../../src/lang/words';
import { accessibilityFaults } from '../../test/support/accessibility';
import { desk, openProfile, phone } from '../../test/support/profile';
import type { Shot } from './shot';

export const sizes = { phone, desk };

export interface Studio {
  browser: Browser;
  server: DevServer;
  sample: Sample;
  out: string;
  theme: ('light' | 'dark')[];
  size: (keyof typeof sizes)[];
  axe: boolean;
}

export interface Picture {
  name: string;
  file: string;
  tags: string[];
  faults: string[];
}

const QUIET_MS = 400;

/** Until no spinner shows and the page has stopped changing. */
async function settle(page: Page): Promise<void> {
  await page.getByRole('heading').first().waitFor({ timeout: 120_000 });
  const spinner = page.locator('[role=progressbar]:not([aria-valuenow]):visible').first();
  let earlier = '';
  for (let looks = 0; looks < 10; looks++) {
    await spinner.waitFor({ state: 'hidden' });
    const now = await page.locator('body').innerHTML();
    if (now === earlier) return;
    earlier = now;
    await page.waitForTimeout(QUIET_MS);
  }
}

/** Opens a screen once, and takes it in each size and theme. */
export async function capture(
  studio: Studio,
  name: string,
  shot: Shot,
  language: Language,
): Promise<Picture[]> {
  const { browser, server, sample } = studio;
  const path = shot.path.replace(
    /{(\w+)}/g,
    (_, deal: keyof Sample['contracts']) => sample.contracts[deal].contract.id,
  );
  const page = await openProfile(browser, server, shot.as && sample.people[shot.as], {
    path,
    language,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  const press = (label: string): Promise<void> =>
    page.getByRole('button', { name: label, exact: true }).click();
  const pictures: Picture[] = [];
  try {
    if (shot.prepare) await settle(page);
    await shot.prepare?.({ page, server, sample, words: wordsIn(areas, language), press });
    await page.mouse.move(0, 0);
    for (const size of studio.size) {
      for (const theme of studio.theme) {
        await page.setViewportSize(sizes[size]);
        await page.emulateMedia({ colorScheme: theme });
        await settle(page);
        const tags = [size, language, theme];
        const file = `${[name, ...tags].join('.')}.png`;
        await page.screenshot({ path: join(studio.out, file) });
        pictures.push({
          name,
          file,
          tags,
          faults: studio.axe ? await accessibilityFaults(page) : [],
        });
      }
    }
    return pictures;
  } catch (error) {
    await page.screenshot({ path: join(studio.out, `${name}.failed.png`) });
    throw error;
  } finally {
    await page.context().close();
  }
}
