import { expect, type Page } from '@playwright/test';
import { fixedSigningCode } from '../../dev/fixed-signing-code';
import { button, heading } from './locators';

export const signaturePad = (page: Page) =>
  page.getByRole('img', { name: /^(Draw your signature|Vẽ chữ ký)/ });

export async function drawSignature(page: Page) {
  await signaturePad(page).scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await signaturePad(page).boundingBox())!;
  await page.mouse.move(x + width * 0.2, y + height * 0.65);
  await page.mouse.down();
  for (const [across, down] of [
    [0.35, 0.2],
    [0.38, 0.7],
    [0.5, 0.4],
    [0.55, 0.62],
    [0.8, 0.4],
  ] as const)
    await page.mouse.move(x + width * across, y + height * down, { steps: 3 });
  await page.mouse.up();
}

export async function askForCode(page: Page) {
  await page.getByRole('checkbox', { name: /I have read this/ }).check();
  await button(page, 'Sign electronically').click();
  await drawSignature(page);
  await button(page, 'Send me a code').click();
}

export async function enterCode(page: Page, code = fixedSigningCode) {
  await page.getByRole('textbox', { name: 'One-time code' }).fill(code);
  await button(page, 'Confirm and sign').click();
}

/** From an open Sign screen to its result. */
export async function signOnScreen(page: Page) {
  await askForCode(page);
  await enterCode(page);
  await expect(heading(page, 'You have signed')).toBeVisible();
}

export async function pressAndConfirm(page: Page, name: string) {
  await button(page, name).click();
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
