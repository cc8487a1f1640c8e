import { addDays, dateInVietnam } from '@giaplai/core/calendar';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser';
import { chromiumOptions } from '../support/chromium';
import { button, heading, shown } from '../support/locators';
import { desk } from '../support/profile';

// So that the call also connects on a machine with no network.
test.use({ launchOptions: chromiumOptions('--allow-loopback-in-peer-connection') });

const callIn = (page: Page) => page.frameLocator('iframe[title="Video KYC"]');

async function expectFramesToArrive(page: Page) {
  const frames = () =>
    callIn(page)
      .getByLabel('The other person')
      .evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames);
  await expect(async () => {
    const before = await frames();
    await expect.poll(frames, { timeout: 5000 }).toBeGreaterThan(before + 5);
  }).toPass({ timeout: 60_000 });
}

test('two browsers book and hold a call, which ends in Verified', async ({ server, open }) => {
  const today = dateInVietnam(new Date());
  const office = await open(await server.signUp({ role: 'operator' }), { viewport: desk });
  const guest = await server.signUp({ fullName: 'Maria Santos', verified: false });
  const page = await open(guest, { path: '/identity' });
  await button(page, /Book Video KYC/).click();
  await expect(page.getByText('No times are free')).toBeVisible();

  await office.getByRole('tab', { name: 'Calls' }).click();
  await button(office, 'Offer times').click();
  await office
    .getByRole('textbox', { name: 'Date' })
    .fill(addDays(today, 1).split('-').reverse().join('/'));
  await button(office, 'Offer these times').click();
  await expect(office.getByText('09:15–09:30')).toBeVisible();

  await button(page, 'Look again').click();
  await page.getByRole('radio', { name: '09:15' }).click();
  await button(page, 'Continue').click();
  await page.getByRole('checkbox').click();
  await button(page, /^Book .* 09:15$/).click();
  await expect(button(page, 'Join the call')).toBeDisabled();
  const { attachments } = await server.inbox.waitFor(guest.user.email, /call booked/);
  expect(attachments).toMatchObject([{ filename: 'video-kyc.ics', contentType: 'text/calendar' }]);

  await server.advance(Date.parse(`${addDays(today, 1)}T09:10+07:00`) - Date.now());
  await button(office, /Maria Santos/).click();
  await button(page, 'Join the call').click();
  await expect(callIn(page).getByText('Waiting for the other person')).toBeVisible();
  for (const next of ['Leave the call', null]) {
    await button(office, 'Join the call').click();
    await expectFramesToArrive(office);
    await expectFramesToArrive(page);
    if (next) await button(office, next).click();
  }

  for (const still of ['Face', 'Front']) {
    await callIn(office)
      .getByRole('button', { name: `Capture ${still}` })
      .click();
    await expect(office.getByRole('img', { name: still }).first()).toBeAttached();
  }
  await button(office, 'Approve').click();
  await button(office, /Document shown/).click();
  await office.getByRole('radio', { name: 'Passport' }).click();
  await office.getByRole('textbox', { name: 'Document number' }).fill('P1234567A');
  await button(office, 'Verify').click();

  await expect(heading(page, 'Contracts')).toBeVisible();
  await page.goto('/identity');
  await expect(heading(page, 'Verified')).toBeVisible();
  await expect(shown(page, 'Video KYC')).toBeVisible();
});
