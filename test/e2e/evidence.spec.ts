import { readFile } from 'node:fs/promises';
import { verifierRelyingOn } from '@giaplai/client/evidence/app-verifier';
import { openPackage } from '@giaplai/client/evidence/open-package';
import { verifyPackage } from '@giaplai/client/evidence/verify-package';
import { pageTexts } from '@giaplai/client/pdf/page-texts';
import { lookUpUrl } from '@giaplai/core/anchors/look-up';
import QRCode from 'qrcode';
import { nodeResources } from '../../dev/documents/resources';
import { signWithCertificate } from '../../dev/sample/certificate-steps';
import { agreeContract, concludeContract, signAll } from '../../dev/sample/steps';
import { tools } from '../api/evidence/packages';
import { expect, test } from '../support/browser';
import { stageCamera } from '../support/staged-camera';

test.use({ withChain: true });

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const press = (page, name) => page.getByRole('button', { name }).click();
const textOf = async (pdf) =>
  (await pageTexts(new Uint8Array(pdf), nodeResources().pdfjs)).join('\n');

async function download(page, choice) {
  await press(page, 'Download or share');
  const [file] = await Promise.all([
    page.waitForEvent('download', { timeout: 120_000 }),
    press(page, choice),
  ]);
  return readFile(await file.path());
}

async function choosePackage(page, button, bytes) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles({
    name: 'hồ sơ.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(bytes),
  });
}

test('a party exports a signed contract, and a stranger verifies it without uploading it', async ({
  server,
  open,
}) => {
  const names = ['Nguyễn Thị Ánh', 'Trần Văn Đức', '김민준', '张伟'];
  const [anh, ...others] = await Promise.all(names.map((fullName) => server.signUp({ fullName })));
  const title = 'Mua bán <img src=x> & "cà phê"';
  const agreed = await agreeContract([anh, ...others], { terms: { title } });
  const { contract } = await signAll(others, await signWithCertificate(anh, agreed));

  const party = await open(anh, { path: `/contracts/${contract.id}/proof` });
  await expect(heading(party, 'Recorded')).toBeVisible();
  const signedPdf = await download(party, /Signed contract/);
  const zip = await download(party, /Evidence package/);
  const members = await openPackage(zip, tools);
  expect(signedPdf.equals(members.get('signed.pdf'))).toBe(true);

  await test.step('what the browser made verifies in Node', async () => {
    const { verification } = await verifyPackage(zip, await verifierRelyingOn(server, tools));
    expect(verification).toMatchObject({ verdict: 'valid', document: { findings: [] } });
  });

  await test.step('Field report: Non-Latin names break the evidence PDF', async () => {
    await press(party, 'Download or share');
    await press(party, /Proof \(PDF\)/);
    await expect(party.getByRole('dialog')).toBeHidden();
    const [, proof] = party.frames();
    for (const shown of [...names, title]) await expect(proof.locator('body')).toContainText(shown);
    // A headless browser prints whole pages only.
    const sheet = await open(null, { path: '/verify' });
    await sheet.setContent(await proof.content());
    await sheet.evaluate(() => document.fonts.load('13px hangul, han', '김张'));
    const printed = await sheet.pdf();
    for (const pdf of [members.get('report.pdf'), signedPdf, printed]) {
      const text = await textOf(pdf);
      for (const shown of [...names, title]) expect(text).toContain(shown);
    }
  });

  const stranger = await open();
  await press(stranger, 'Verify a contract');
  await expect(heading(stranger, 'Is it what was signed?')).toBeVisible();
  const requests = [];
  stranger.on('request', (request) => requests.push(request));
  await choosePackage(stranger, 'Choose a package', zip);
  await expect(heading(stranger, 'Package matches')).toBeVisible();
  await expect(stranger.getByText(/Later events may exist/)).toBeVisible();
  await expect(stranger.getByText('张伟')).toBeVisible();

  signedPdf[1000] ^= 1;
  await choosePackage(
    stranger,
    'Verify another package',
    await tools.zip([...members.set('signed.pdf', signedPdf)]),
  );
  await expect(stranger.getByRole('group', { name: 'Document: Differs' })).toBeVisible();
  await expect(stranger.getByRole('alert')).toHaveText(
    'The file “signed.pdf” does not match the hash that was signed.',
  );

  const sent = requests.map(
    (request) => `${request.method()} ${request.url().replace(server.url, '')}`,
  );
  const expected = /^GET \/(api\/v1\/(chain|trusted-roots)|health|[^?]*\.(js|bundle|css|ttf)\b)/;
  expect(sent).toContain('GET /api/v1/chain');
  expect(sent.filter((request) => !expected.test(request))).toEqual([]);
});

test('the camera reads a signature page’s code with nothing from another host, and refuses another server’s', async ({
  server,
  open,
}) => {
  const { versions } = await concludeContract([await server.signUp(), await server.signUp()]);
  const codeFor = (url) => QRCode.toBuffer(lookUpUrl(url, versions[0].statement), { width: 600 });
  const page = await open(null, { path: '/verify' });
  const hosts = new Set();
  page.on('request', (request) => hosts.add(new URL(request.url()).origin));
  const holdUp = await stageCamera(page, {
    front: await codeFor('https://giaplai.example'),
    back: await codeFor(server.url),
  });
  await press(page, 'Scan the QR code');
  await page.locator('video').waitFor();

  await holdUp('front');
  await expect(page.getByText(/leads to another server \(giaplai\.example\)/)).toBeVisible();
  // The picture may be read, and the camera gone, before this has seen it shown.
  holdUp('back').catch(() => undefined);
  await expect(page.getByText(versions[0].sha256)).toBeVisible();
  expect([...hosts]).toEqual([server.url]);
});
