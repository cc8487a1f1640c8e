import { join } from 'node:path';
import type { Language } from '@giaplai/core/language';
import type { Page } from '@playwright/test';
import { accessibilityFaults } from '../../test/support/accessibility';
import { settle } from './settle';
import { sizes } from './studio';

export type Theme = 'light' | 'dark';
export type Size = keyof typeof sizes;

export interface CaptureOptions {
  out: string;
  language: Language;
  themes: Theme[];
  sizes: Size[];
  axe: boolean;
}

export interface Picture {
  name: string;
  file: string;
  tags: string[];
  faults: string[];
}

export async function restyle(page: Page, size: Size, theme: Theme): Promise<void> {
  await page.setViewportSize(sizes[size]);
  await page.emulateMedia({ colorScheme: theme });
  await settle(page);
}

/** Takes the screen that is showing, in each size and theme. */
export async function capture(
  page: Page,
  name: string,
  options: CaptureOptions,
): Promise<Picture[]> {
  const pictures: Picture[] = [];
  for (const size of options.sizes) {
    for (const theme of options.themes) {
      await restyle(page, size, theme);
      const tags = [size, options.language, theme];
      const file = `${[name, ...tags].join('.')}.png`;
      await page.screenshot({ path: join(options.out, file) });
      const faults = options.axe ? await accessibilityFaults(page) : [];
      pictures.push({ name, file, tags, faults });
    }
  }
  return pictures;
}
