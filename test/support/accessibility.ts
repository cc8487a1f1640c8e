import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** axe's serious faults, and the app's controls that are too small for a thumb. */
export async function accessibilityFaults(page: Page): Promise<string[]> {
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const serious = (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`),
    );
  const small = await page
    .locator(':is([role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]):visible')
    .evaluateAll((controls: HTMLElement[]) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map((control) => `under 44 points: ${control.ariaLabel ?? control.innerText}`),
    );
  return [...serious, ...small];
}

/** Texts that are cut off, or that lie off the screen where no scrolling brings them back. */
export function lostTexts(page: Page): Promise<string[]> {
  return page.locator('[dir=auto]:visible').evaluateAll((texts: HTMLElement[]) =>
    texts.flatMap((text) => {
      const ways = [
        ['overflowX', 'left', 'right', 'clientWidth', 'scrollWidth'],
        ['overflowY', 'top', 'bottom', 'clientHeight', 'scrollHeight'],
      ] as const;
      const isLost = ways.some(([overflow, start, end, room, needed]) => {
        const mayRunOn =
          text.matches('input') || getComputedStyle(text).textOverflow === 'ellipsis';
        if (overflow === 'overflowX' && !mayRunOn && text[needed] > text[room] + 1) return true;
        let box = text.getBoundingClientRect();
        for (let frame = text.parentElement; frame; frame = frame.parentElement) {
          const handling = getComputedStyle(frame)[overflow];
          const edges = frame.getBoundingClientRect();
          // What scrolls is within reach as long as two controls fit in its frame.
          if (handling === 'auto' || handling === 'scroll') {
            if (frame[needed] > frame[room] && frame[room] < 88) return true;
            box = edges;
          } else if (handling !== 'visible' || frame === document.body) {
            if (box[start] < edges[start] - 1 || box[end] > edges[end] + 1) return true;
          }
        }
        return false;
      });
      return isLost ? [text.innerText || text.outerHTML.slice(0, 200)] : [];
    }),
  );
}
