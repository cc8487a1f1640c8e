import type { Page } from '@playwright/test';

const QUIET_MS = 250;
/** A camera's view or a countdown may never rest. */
const MOST_LOOKS = 12;

/** Until no spinner shows and the page has stopped changing. */
export async function settle(page: Page): Promise<void> {
  await page.locator('[role=heading]:visible').first().waitFor();
  const spinner = page.locator('[role=progressbar]:not([aria-valuenow]):visible').first();
  for (let looks = 0; looks < MOST_LOOKS; looks++) {
    await spinner.waitFor({ state: 'hidden' });
    const isStill = await page.evaluate(async (ms) => {
      const earlier = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(resolve, ms));
      await document.fonts.ready;
      return document.body.innerHTML === earlier;
    }, QUIET_MS);
    if (isStill && !(await spinner.isVisible())) return;
  }
}
