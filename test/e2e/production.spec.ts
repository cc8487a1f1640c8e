import { signUp } from '@giaplai/client/accounts/sign-up';
import { signElectronically } from '@giaplai/client/signing/electronic';
import { prepareSignable } from '@giaplai/client/signing/signable';
import { deskEndpoints } from '@giaplai/core/identity/desk-endpoints';
import { signingEndpoints } from '@giaplai/core/signing/endpoints';
import { expect, test, type Page } from '@playwright/test';
import { madeUpHolder } from '../../dev/identity/made-up-holder';
import { specimenPictures, submitPictures } from '../../dev/identity/specimen';
import { nodeBasePdfs } from '../../dev/documents/base-pdfs';
import { deviceFor, testPassword as password, type SignedInDevice } from '../../dev/people';
import { drawingFor } from '../../dev/sample/drawing';
import { approveAll, sendContract } from '../../dev/sample/steps';
import { followPoses, giveConsent, photographCard } from '../support/identity-screens';
import { button, heading } from '../support/locators';
import { desk, openProfile } from '../support/profile';
import { startProduction } from '../support/production';
import { proveAddress } from '../support/sign-in';
import { askForCode, enterCode } from '../support/signing-screens';
import { stageCamera } from '../support/staged-camera';

test.skip(!!process.env.WEB_APP_URL, 'It needs the exported web app.');

let server: Awaited<ReturnType<typeof startProduction>>;
test.beforeEach(async () => void (server = await startProduction()));
test.afterEach(async ({ browser }) => {
  await Promise.all(browser.contexts().map((context) => context.close()));
  await server.stop();
});

const anh = { email: 'anh@example.test', fullName: 'Nguyễn Thị Ánh' };
const fill = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

async function nextCode(email: string) {
  const mail = await server.inbox.waitFor(email, /^\d{6}$/m);
  server.inbox.mails.splice(server.inbox.mails.indexOf(mail), 1);
  return mail.code!;
}

async function join(email: string, fullName: string) {
  return deviceFor(
    server,
    await signUp(server, await proveAddress(server, email), { fullName, password, language: 'en' }),
  );
}

async function signUpOnScreen(page: Page) {
  await fill(page, 'E-mail', anh.email);
  await button(page, 'Send code').click();
  await fill(page, 'One-time code', await nextCode(anh.email));
  await button(page, 'Continue').click();
  await fill(page, 'Full name', anh.fullName);
  await fill(page, 'Password', password);
  await button(page, 'Create account').click();
  const recoveryCode = await page.getByRole('group', { name: 'Recovery code' }).innerText();
  await button(page, 'I have saved it').click();
  await fill(page, 'Last 5 digits', recoveryCode.slice(-5));
  await button(page, 'Done').click();
}

/** The other party does the same through the client, and signs first. */
async function offerFromVerifiedSeller(operator: SignedInDevice) {
  const seller = await join('bao@example.test', 'Trần Quốc Bảo');
  const pictures = await specimenPictures(madeUpHolder(seller.user), {
    model: 2021,
    sitter: 'old',
  });
  const sessionId = await submitPictures(seller.api, pictures);
  await expect(() =>
    operator.api.call(deskEndpoints.approve, { sessionId, personConfirmed: true }),
  ).toPass();

  const sent = await sendContract([{ ...seller, basePdfs: nodeBasePdfs(server.url) }], {
    parties: [
      { email: seller.user.email, role: 'signer', side: 'A' },
      { email: anh.email, role: 'signer', side: 'B' },
    ],
  });
  const state = await approveAll([seller], sent);
  const { id: contractId, currentVersionId: versionId } = state.contract;
  async function sign() {
    const { statement } = await prepareSignable(seller, state, { versionId });
    await seller.api.call(signingEndpoints.sendCode, { contractId, statement });
    await signElectronically(
      seller,
      state,
      { versionId },
      { drawing: drawingFor('Bảo'), code: await nextCode(seller.user.email) },
    );
  }
  return { contractId, sign };
}

test('on the production build, a new user gets from sign-up to a signed contract', async ({
  browser,
}) => {
  test.slow();
  await server.admin('invite-operator', '--email', 'desk@example.test');
  const operator = await join('desk@example.test', 'Võ Minh Khoa');

  const page = await openProfile(browser, server, null, { path: '/sign-up' });
  await signUpOnScreen(page);
  const show = await stageCamera(
    page,
    await specimenPictures(madeUpHolder(anh), { rotation: 3, tilt: 0.05 }),
  );
  await giveConsent(page);
  await photographCard(page, { show });
  await followPoses(page, { show });
  await expect(page.getByText('An operator is reviewing your pictures.')).toBeVisible({
    timeout: 120_000,
  });

  const office = await openProfile(browser, server, null, { viewport: desk });
  await fill(office, 'E-mail', operator.user.email);
  await fill(office, 'Password', password);
  await button(office, 'Sign in').click();
  await button(office, /Nguyễn Thị Ánh.*All checks passed/s).click();
  await expect(office.getByText(madeUpHolder(anh).idNumber)).toBeVisible();
  await expect(office.getByText(/^6 views/)).toBeVisible();
  await button(office, 'Approve').click();
  await button(office, 'Verify').click();
  await expect(office.getByText('Nobody is waiting')).toBeVisible();
  await expect(heading(page, 'Contracts')).toBeVisible();

  const offer = await offerFromVerifiedSeller(operator);
  await page.goto(`/contracts/${offer.contractId}/negotiate`);
  await button(page, 'Approve this version').click();
  await page.getByText('Every signer has approved this version.').waitFor();
  await offer.sign();
  await page.goto(`/contracts/${offer.contractId}/sign`);
  await askForCode(page);
  await enterCode(page, await nextCode(anh.email));
  await button(page, 'Done').click();
  await expect(heading(page, 'In force')).toBeVisible();
});
