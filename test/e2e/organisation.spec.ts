import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { approveAll, draftContract, signAll } from '../../dev/sample/steps';
import { expect, test } from '../support/browser';
import { latestContract, sendInvites } from '../support/drafting-screens';
import { field, press, shown } from '../support/locators';
import { signOnScreen } from '../support/signing-screens';
import { startReceiver } from '../support/webhook-receiver';

const company = 'Công ty TNHH Nông sản Cao Nguyên Xanh';

async function download(page: Page, control: string): Promise<Buffer> {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, control)]);
  return readFile(await file.path());
}

test('a company’s contract outlasts the member who signed it', async ({ server, open }) => {
  test.slow();
  const [an, lan, binh] = await Promise.all(
    ['Nguyễn Văn An', 'Đỗ Thị Lan', 'Trần Thị Bình'].map((fullName) => server.signUp({ fullName })),
  );
  const receiver = await startReceiver();
  const ans = await open(an, { path: '/settings' });

  await test.step('An founds the organisation, invites Lan and adds a webhook', async () => {
    await press(ans, 'Organisations');
    await press(ans, 'Create an organisation');
    await field(ans, 'Registered name').fill(company);
    await field(ans, 'Tax code').fill('6009990017');
    await press(ans, 'Create');
    await press(ans, /Cao Nguyên Xanh Administrator/);
    await press(ans, 'Invite a member');
    await field(ans, 'E-mail').fill(lan.user.email);
    await press(ans, 'Send the invitation');
    await press(ans, /^Integrations/);
    await press(ans, 'Add a webhook');
    await field(ans, 'Receiver’s address').fill(receiver.url);
    await press(ans, 'Add');
    await expect(shown(ans, /^whsec_/)).toBeVisible();
    await press(ans, 'I have saved it');
    await press(ans, new RegExp(receiver.url));
  });

  const lans = await open(lan, {
    path: (await server.inbox.waitFor(lan.user.email, /to join/)).links[0],
  });
  await test.step('Lan joins, and concludes a contract for it', async () => {
    await press(lans, 'Join');
    await expect(shown(lans, /^Member$/)).toBeVisible();
    const { contract } = await draftContract([lan, binh], {
      terms: { title: '=Cà phê nhân', valueVnd: 1_250_000_000 },
    });
    await lans.goto(`/contracts/${contract.id}/edit`);
    await press(lans, /^You act for/);
    await lans.getByRole('radio', { name: company }).click();
    await expect(shown(lans, 'Added as viewers: Nguyễn Văn An.')).toBeVisible();
    await sendInvites(lans);
    await signAll([lan, binh], await approveAll([lan, binh], await latestContract(lan)));
  });

  await test.step('An resends a delivery', async () => {
    await server.runDueJobs();
    await press(ans, 'Resend contract.concluded');
    await expect(shown(ans, 'HTTP 204 · Attempts: 2')).toBeVisible();
    await press(ans, 'Back');
    await press(ans, 'Back');
  });

  await test.step('An removes Lan, and takes her seat', async () => {
    await press(ans, /^Đỗ Thị Lan/);
    await press(ans, 'Remove from the organisation');
    await expect(shown(ans, /Past signatures stand/)).toBeVisible();
    await press(ans, 'Remove from the organisation');
    await expect(shown(lans, '=Cà phê nhân')).toHaveCount(0);
    await press(ans, /^Contract register/);
    expect(String(await download(ans, 'Export as CSV'))).toContain(`"'=Cà phê nhân"`);
    await press(ans, /^Needs a representative/);
    await press(ans, /^=Cà phê nhân/);
    await press(ans, 'Name a new representative');
    await field(ans, 'New representative’s e-mail').fill(an.user.email);
    await press(ans, 'Continue to sign');
    await signOnScreen(ans);
    expect((await latestContract(binh)).events).toMatchObject([
      { type: 'representative_change', state: 'effective' },
    ]);
  });

  await test.step('Lan takes her data and closes her account', async () => {
    await lans.goto('/account/data');
    const files = unzipSync(await download(lans, 'Save as ZIP'));
    expect(Buffer.from(files['account.json']).toString()).toContain(lan.user.email);
    await press(lans, 'Back');
    await press(lans, 'Close account');
    await expect(shown(lans, /the other parties’ evidence/)).toBeVisible();
    await press(lans, 'Close account');
    await field(lans, 'Current password').fill(lan.password);
    await press(lans, 'Close for good');
    await expect(lans).toHaveURL('/sign-in');
  });
  await server.runDueJobs();
  receiver.stop();
});
