import { fetchContract } from '@giaplai/client/contracts/sharing';
import { fingerprintOf } from '@giaplai/core/crypto/public-keys';
import { noticeEndpoints } from '@giaplai/core/notices/endpoints';
import { approveAll, sendContract } from '../../dev/sample/steps';
import { expect, test } from '../support/browser';
import { latestContract, latestVersion } from '../support/drafting-screens';
import { field, press, shown } from '../support/locators';

const signers = (...emails: string[]) =>
  emails.map((email, index) => ({ email, role: 'signer' as const, side: 'AB'[index] }));

test('a shared link survives signing up, and opens the contract while its sender is offline', async ({
  server,
  open,
}) => {
  const [an, email] = [await server.signUp(), 'binh@example.test'];
  const { contract } = await sendContract([an], { parties: signers(an.user.email, email) });
  const ans = await open(an, { path: `/contracts/${contract.id}/parties` });
  await press(ans, 'Share an invitation link');
  await press(ans, 'Copy');
  await shown(ans, 'Copied').waitFor();
  const link = await ans.evaluate(() => navigator.clipboard.readText());
  await ans.close();

  await test.step('Field report: A mail scanner uses the link first', async () => {
    const before = await fetchContract(an, contract.id);
    for (const path of new Set([link, ...(await server.inbox.waitFor(email)).links])) {
      const scanner = await open(null, { path });
      await expect(scanner).toHaveURL(/sign-in/);
      await scanner.close();
    }
    expect(await fetchContract(an, contract.id)).toEqual(before);
    const { items } = await an.api.call(noticeEndpoints.deliveries, { contractId: contract.id });
    expect(items).toMatchObject([{ openedAt: null }]);
  });

  const page = await open(null, { path: link });
  const sent: string[] = [];
  page.on('request', (request) => sent.push(request.url() + request.postData()));
  await press(page, 'Sign up');
  await page.getByRole('button', { name: 'Send code' }).waitFor();
  await field(page, 'E-mail').fill(email);
  await press(page, 'Send code');
  await field(page, 'One-time code').fill((await server.inbox.waitFor(email, /^\d{6}$/m)).code!);
  await press(page, 'Continue');
  await field(page, 'Full name').fill('Trần Thị Bình');
  await field(page, 'Password').fill('a long enough password');
  await press(page, 'Create account');
  const code = await page.getByRole('group', { name: 'Recovery code' }).innerText();
  await press(page, 'I have saved it');
  await field(page, 'Last 5 digits').fill(code.slice(-5));
  await press(page, 'Done');

  await expect(page).toHaveURL(`/contracts/${contract.id}`);
  await page.goto(`/contracts/${contract.id}/negotiate`);
  await expect(shown(page, '20 tấn cà phê')).toBeVisible();
  expect(sent.join()).not.toContain(new URL(link).hash.slice(1));
  await press(page, 'Verify identity first');
  await expect(page).toHaveURL('/identity');
});

test('without the link an invitee waits, and the text opens once the sender is back', async ({
  server,
  open,
}) => {
  const an = await server.signUp();
  const { contract } = await sendContract([an], {
    parties: signers(an.user.email, 'binh@example.test'),
  });
  const page = await open(await server.signUp({ email: 'binh@example.test' }), {
    path: `/invite/${contract.id}#cut-short`,
  });
  await press(page, 'Go to the contract');
  await press(page, /^Version 1/);
  await expect(page.getByRole('heading', { name: 'Waiting for access' })).toBeVisible();
  await open(an);
  await expect(shown(page, '20 tấn cà phê')).toBeVisible();
});

test('Field report: Fix or remove a party after sending', async ({ server, open }) => {
  const [an, binh, lawyer] = await Promise.all([server.signUp(), server.signUp(), server.signUp()]);
  const { contract } = await approveAll(
    [an],
    await sendContract([an], { parties: signers(an.user.email, 'typo@example.test') }),
  );
  const page = await open(an, { path: `/contracts/${contract.id}/parties` });
  const card = (name: string) => page.getByRole('group', { name });

  await press(card('typo@example.test'), 'Send the invitation again');
  await expect(shown(page, 'Invitation sent again')).toBeVisible();
  await press(card('typo@example.test'), 'Remove from the contract');
  await expect(shown(page, 'At least 2 signers are required')).toBeVisible();
  await press(card('typo@example.test'), 'Edit details');
  await field(page, 'E-mail').fill(binh.user.email);
  await press(page, 'Save');
  await expect(shown(page, 'Approvals will be cleared')).toBeVisible();
  await press(page, 'Send');
  await expect(card('typo@example.test')).toBeHidden();
  await expect(card(an.user.email)).toContainText('Not yet approved');
  await press(card(binh.user.email), 'Compare key fingerprints');
  expect((await card('Key fingerprint').innerText()).replace(/\s/g, '').toLowerCase()).toBe(
    fingerprintOf(binh.user),
  );
  await press(page, 'Close');
  expect((await latestVersion(binh)).statement.versionNumber).toBe(2);

  await press(page, 'Add party');
  await field(page, 'E-mail').fill(lawyer.user.email);
  await press(page, 'Add');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await latestVersion(lawyer)).statement.versionNumber).toBe(2);
  await press(card(lawyer.user.email), 'Remove from the contract');
  await press(page, 'Remove');
  await expect(card(lawyer.user.email)).toBeHidden();
  const removed = (await latestContract(an)).parties.filter(({ removedAt }) => removedAt);
  expect(removed.map(({ inviteEmail }) => inviteEmail)).toEqual([
    'typo@example.test',
    lawyer.user.email,
  ]);
});
