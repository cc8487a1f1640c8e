import { fetchContract } from '@giaplai/client/contracts/sharing';
import { openDrawing } from '@giaplai/client/signing/electronic';
import type { Page, Route } from '@playwright/test';
import { agreeContract } from '../../dev/sample/steps';
import { expect, test } from '../support/browser';
import { button, heading, shown } from '../support/locators';
import { desk } from '../support/profile';
import type { TestServer } from '../support/server';
import {
  askForCode,
  drawSignature,
  enterCode,
  signaturePad,
  signOnScreen,
} from '../support/signing-screens';

async function agreed(server: TestServer) {
  const an = await server.signUp({ fullName: 'Nguyễn Văn An' });
  const binh = await server.signUp({ fullName: 'Trần Thị Bình' });
  const state = await agreeContract([an, binh]);
  return { an, binh, state, path: `/contracts/${state.contract.id}` };
}

async function flickFingerAcrossPad(page: Page) {
  const { x, y } = (await signaturePad(page).boundingBox())!;
  const screen = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  const touches = ['touchStart', 'touchMove', 'touchMove', 'touchMove', 'touchEnd'] as const;
  await Promise.all(
    touches.map((type, step) =>
      screen.send('Input.dispatchTouchEvent', {
        type,
        timestamp: start + step * 0.012,
        touchPoints: type === 'touchEnd' ? [] : [{ x: x + 40 + step * 40, y: y + 30 + step * 20 }],
      }),
    ),
  );
}

test('Acceptance 6: two electronic signatures put the contract in force, with a pending anchor', async ({
  server,
  open,
}) => {
  const { an, binh, state, path } = await agreed(server);
  const [first, second] = await Promise.all([
    open(an, { path }),
    open(binh, { path, viewport: desk }),
  ]);

  await button(first, 'Review and sign').click();
  await expect(shown(first, state.versions[0].sha256)).toBeVisible();
  await expect(first.getByRole('checkbox')).not.toBeChecked();
  await first.getByRole('tab', { name: 'Full text' }).click();
  await expect(shown(first, /20 tấn cà phê nhân/)).toBeVisible();
  await button(first, 'Continue to sign').click();
  await button(first, 'Sign electronically').click();
  await expect(shown(first, 'Tick the consent box before you sign.')).toBeVisible();
  await signOnScreen(first);
  await button(first, 'Done').click();
  await expect(heading(first, 'Signing (1/2)')).toBeVisible();

  await expect(heading(second, 'Signing (1/2)')).toBeVisible();
  await button(second, 'Review and sign').click();
  await expect(shown(second, /20 tấn cà phê nhân/)).toBeInViewport();
  await signOnScreen(second);

  await expect(heading(first, 'In force')).toBeVisible();
  await expect(button(first, /Blockchain proof.*Pending/)).toBeVisible();
  await expect(button(first, 'Signature of Trần Thị Bình').locator('path')).toHaveAttribute(
    'd',
    /^M/,
  );
});

test('Acceptance 7: three wrong codes lock signing for 15 minutes, with a countdown', async ({
  server,
  open,
}) => {
  const { an, path } = await agreed(server);
  const page = await open(an, { path: `${path}/sign` });
  await askForCode(page);
  for (const left of [2, 1]) {
    await enterCode(page, '000000');
    await expect(shown(page, `The code is wrong. Attempts left: ${left}.`)).toBeVisible();
  }
  await enterCode(page, '000000');
  await expect(heading(page, 'Signing locked')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^14:\d\d$/);
  await expect(button(page, 'Sign electronically')).toBeHidden();

  await server.advance(10 * 60_000);
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(/^0[34]:\d\d$/);

  await server.advance(5 * 60_000);
  await page.reload();
  await signOnScreen(page);
});

test('Acceptance 10: offline, the Sign button is disabled under the banner', async ({
  server,
  open,
}) => {
  const { an, path } = await agreed(server);
  const page = await open(an, { path: `${path}/sign` });
  await expect(button(page, 'Sign electronically')).toBeEnabled();
  await button(page, 'Close').click();
  await expect(heading(page, 'Agreed')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Review and sign').click();
  await expect(button(page, 'Sign electronically')).toBeDisabled();
  await expect(shown(page, 'Offline – signing needs a connection')).toBeVisible();

  await page.context().setOffline(false);
  await expect(button(page, 'Sign electronically')).toBeEnabled();
});

test('a drawing cannot be changed or dropped while its code is on the way', async ({
  server,
  open,
}) => {
  const { an, path } = await agreed(server);
  const page = await open(an, { path: `${path}/sign` });
  const held: Route[] = [];
  await page.route('**/signing-code', (route) => {
    held.push(route);
  });
  await askForCode(page);
  await expect.poll(() => held.length).toBe(1);
  const ink = await signaturePad(page).innerHTML();
  await drawSignature(page);
  expect(await signaturePad(page).innerHTML()).toBe(ink);
  await held[0].continue();

  await button(page, 'Resend code').click();
  await expect.poll(() => held.length).toBe(2);
  await expect(button(page, 'Redraw')).toBeDisabled();
  await held[1].continue();
  await expect(button(page, 'Redraw')).toBeEnabled();
});

test('Field report: The code never arrives; Field report: One person signs twice', async ({
  server,
  open,
}) => {
  const { an, binh, state, path } = await agreed(server);
  const page = await open(an, { path: `${path}/sign`, hasTouch: true });
  await page.getByRole('checkbox').tap();
  await button(page, 'Sign electronically').tap();
  await flickFingerAcrossPad(page);

  server.inbox.refusing = true;
  await button(page, 'Send me a code').tap();
  await expect(shown(page, /The code could not be sent/)).toBeVisible();
  server.inbox.refusing = false;
  await button(page, 'Try again').tap();

  await page.route(
    '**/api/**/sign',
    async (route) => {
      await page.route(`**/api/**${path}`, (reading) => reading.abort());
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await enterCode(page);
  await button(page, 'Try again').dblclick();
  await expect(heading(page, 'You have signed')).toBeVisible();

  const signed = await fetchContract(binh, state.contract.id);
  expect(signed.signatures).toHaveLength(1);
  expect((await openDrawing(binh, signed, signed.signatures[0])).path).toMatch(/^M.+Q.+Z$/);
});
