import { readFile } from 'node:fs/promises';
import { signInOnScreen, signUpOnScreen } from '../support/account-screens';
import { expect, test } from '../support/browser';
import { browserStorage } from '../support/browser-storage';
import { addSigner, chooseFile, editorOf, retype, sendInvites } from '../support/drafting-screens';
import { verifyIdentity } from '../support/identity-screens';
import { field, heading, press, shown } from '../support/locators';
import { samplePdf } from '../support/sample-pdf';
import { signOnScreen } from '../support/signing-screens';

const an = { email: 'an@example.test', fullName: 'Nguyễn Văn An', password: 'cà phê sữa đá' };
const binh = { email: 'binh@example.test', fullName: 'Trần Thị Bình', password: 'trà sen hồ Tây' };
const marker = 'zqxsecretmarker';
const commentsTab = (page) => page.getByRole('tab', { name: /^Comments/ });

test.use({ withChain: true });

test('two strangers negotiate, sign and prove a contract, and one reads it all on a third device', async ({
  server,
  open,
}) => {
  test.slow();
  const requests = [];
  async function newProfile(path = '/') {
    const page = await open(null, { path: '/health' });
    page
      .context()
      .on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));
    await page.goto(path);
    return page;
  }
  const attachment = { ...(await samplePdf({ pages: [marker] })), name: `${marker}.pdf` };

  const ans = await newProfile();
  await test.step('An signs up, is verified, writes the contract and invites Bình', async () => {
    await press(ans, 'Sign up');
    await signUpOnScreen(ans, server, an);
    await verifyIdentity(ans);
    await press(ans, 'New contract');
    await field(ans, 'Title').fill('Hợp đồng mua bán cà phê');
    await press(ans, 'Write the text');
    await editorOf(ans).click();
    await ans.keyboard.insertText(`Bên B trả ${marker} trong 30 ngày.`);
    await press(ans, 'Done');
    await chooseFile(ans, 'Attach a file', attachment);
    await addSigner(ans, binh.email);
    await sendInvites(ans);
  });
  const contractPath = new URL(ans.url()).pathname;

  const invitation = await server.inbox.waitFor(binh.email, /\/invite\//);
  const binhs = await newProfile(invitation.links[0]);
  await test.step('Bình follows the mail, signs up, reads, comments and revises', async () => {
    await press(binhs, 'Sign up');
    await signUpOnScreen(binhs, server, binh);
    await press(binhs, 'Review and approve');
    await expect(shown(binhs, `${marker} trong 30 ngày`)).toBeVisible();
    await commentsTab(binhs).click();
    await field(binhs, 'Comment on the whole contract').fill(`Xin thêm thời gian ${marker}`);
    await press(binhs, 'Send comment');
    await binhs.getByRole('tab').first().click();
    await press(binhs, 'Propose revision');
    await retype(binhs, '30', '45');
    await press(binhs, 'Continue');
    await press(binhs, 'Send revision');
    await press(binhs, 'Verify identity first');
    await verifyIdentity(binhs);
  });

  await test.step('An sees the change, and both approve and sign', async () => {
    await press(ans, 'Review and approve');
    await press(ans, 'Compare');
    await expect(ans.locator('del')).toHaveText(['30']);
    await expect(ans.locator('ins')).toHaveText(['45']);
    for (const page of [ans, binhs]) await press(page, 'Approve this version');
    for (const page of [ans, binhs]) {
      await press(page, 'Sign');
      await signOnScreen(page);
      await press(page, 'Done');
    }
    await expect(heading(ans, 'In force')).toBeVisible();
  });

  const third = await newProfile(contractPath);
  await test.step('on a third device, An verifies the anchor and reads everything', async () => {
    await signInOnScreen(third, an.email, an.password.normalize('NFD'));
    await press(third, /Blockchain proof/);
    await expect(heading(third, 'Recorded')).toBeVisible();
    await press(third, 'Verify');
    await expect(heading(third, 'Hash matches')).toBeVisible();

    await third.goBack();
    const [download] = await Promise.all([
      third.waitForEvent('download'),
      press(third, `Download ${attachment.name}`),
    ]);
    expect((await readFile(await download.path())).equals(attachment.bytes)).toBe(true);

    await third.goto(`${contractPath}/negotiate`);
    await expect(shown(third, `${marker} trong 45 ngày`)).toBeVisible();
    await commentsTab(third).click();
    await expect(shown(third, `Xin thêm thời gian ${marker}`)).toBeVisible();
  });

  await test.step('no browser stored or sent the text in the clear, or called anyone else', async () => {
    for (const page of [ans, binhs, third])
      expect(await browserStorage(page)).not.toContain(marker);
    expect(requests.filter((request) => request.includes(marker))).toEqual([]);
    expect(
      requests.filter((request) => !request.replace(/^blob:/, '').startsWith(server.url)),
    ).toEqual([]);
  });
});
