import type { CaptureKind } from '@giaplai/core/identity/capture';
import { poseSchema } from '@giaplai/core/identity/capture';
import type { Language } from '@giaplai/core/language';
import { expect, type Page } from '@playwright/test';
import { common } from '../../src/lang/common';
import { identity } from '../../src/lang/identity';

export interface CaptureOptions {
  language?: Language;
  /** Holds something up to the camera before each picture. */
  show?(kind: CaptureKind): Promise<void>;
}

export async function giveConsent(page: Page, language: Language = 'en'): Promise<void> {
  await page.getByRole('button', { name: identity.start[language] }).click();
  await page.getByRole('checkbox', { name: identity.agree[language] }).click();
  await page.getByRole('button', { name: common.continue[language] }).click();
}

export async function photographCard(
  page: Page,
  { language = 'en', show }: CaptureOptions = {},
): Promise<void> {
  for (const side of ['front', 'back'] as const) {
    await page.getByRole('heading', { name: identity[side][language] }).waitFor();
    await show?.(side);
    await page.getByRole('button', { name: identity.takePicture[language] }).click();
    await page.getByRole('button', { name: identity.usePicture[language] }).click();
  }
}

export async function followPoses(
  page: Page,
  { language = 'en', show }: CaptureOptions = {},
): Promise<void> {
  const poses = new Map(
    poseSchema.options.map((pose) => [identity[`pose_${pose}`][language] as string, pose]),
  );
  await page.getByRole('button', { name: identity.ready[language] }).click();
  for (let taken = 0; taken < 4; taken++) {
    const asked = await page
      .getByRole('heading', { name: new RegExp([...poses.keys()].join('|')) })
      .innerText();
    await show?.(poses.get(asked)!);
    await page.getByRole('button', { name: identity.takePicture[language] }).click();
    poses.delete(asked);
  }
}

/** From the Identity screen, through the camera, until the app has moved on by itself. */
export async function verifyIdentity(page: Page, options: CaptureOptions = {}): Promise<void> {
  await giveConsent(page, options.language);
  await photographCard(page, options);
  await followPoses(page, options);
  await expect(page).not.toHaveURL(/\/identity/);
}
