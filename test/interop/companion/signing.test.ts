import { spawnSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { downloadEvidenceBytes } from '@giaplai/client/certificates/evidence';
import { startHandOff } from '@giaplai/client/certificates/signing';
import { downloadBodyBytes, openVersion } from '@giaplai/client/contracts/open-version';
import { assembleSignedPdf } from '@giaplai/client/pdf/signed-pdf';
import { loadSignedPdfSource } from '@giaplai/client/pdf/signed-pdf-source';
import { driverFolders } from '@giaplai/companion/drivers/discover';
import { startCompanion } from '@giaplai/companion/start';
import { certificateEndpoints } from '@giaplai/core/certificates/endpoints';
import { decodeEvidence } from '@giaplai/core/certificates/evidence';
import { handOffQrText } from '@giaplai/core/certificates/hand-off';
import { currentVersion } from '@giaplai/core/contracts/lookups';
import { MINUTE } from '@giaplai/server/clock';
import { chromium, type Page } from '@playwright/test';
import QRCode from 'qrcode';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { testAuthority } from '../../../dev/certificates/authority';
import { nodeResources } from '../../../dev/documents/resources';
import { madeUpIdNumber } from '../../../dev/identity/made-up-holder';
import { agreeContract } from '../../../dev/sample/steps';
import { createSoftToken, softTokenDriver, tokenPin } from '../../../dev/token/soft-token';
import { accessibilityFaults } from '../../support/accessibility';
import { serverForTests } from '../../support/api-server';
import { chromiumOptions } from '../../support/chromium';
import { followSigning } from '../../support/follow-signing';
import { qpdfComplaints, validSigners } from '../pdf-tools';

const server = await serverForTests({ basePdfs: true });
const anh = await server.signUp({ fullName: 'Nguyễn Thị Ánh' });
const binh = await server.signUp({ fullName: 'Trần Văn Bình' });
const holder = ({ user }) => ({ name: user.fullName, idNumber: madeUpIdNumber(user.email) });
const anhRsa = testAuthority.issue(holder(anh));
const token = createSoftToken([
  testAuthority.issue({ ...holder(anh), key: 'ec' }),
  anhRsa,
  testAuthority.issue({ ...holder(anh), key: 'ec', standing: 'revoked' }),
  testAuthority.issue({ ...holder(binh), key: 'ec' }),
]);
const inFolder = (name: string) => join(token.folder, name);

// OpenSC's spy stands between the companion and SoftHSM, and writes down every call.
const spy = driverFolders()
  .map((folder) => join(folder, 'pkcs11-spy.so'))
  .find((path) => existsSync(path))!;
Object.assign(process.env, { PKCS11SPY: softTokenDriver, PKCS11SPY_OUTPUT: inFolder('calls.log') });
const tokenCalls = () => readFileSync(inFolder('calls.log'), 'utf8');
const logins = () => tokenCalls().match(/^\d+: C_Login$/gm)?.length ?? 0;

const browser = await chromium.launch(chromiumOptions());
afterAll(async () => {
  await browser.close();
  token.destroy();
});

async function openCompanion(preferences: object = { server: server.url, driver: spy }) {
  const preferencesFile = inFolder('companion.json');
  writeFileSync(preferencesFile, JSON.stringify(preferences));
  const companion = await startCompanion({ preferencesFile, driverFolders: [] });
  const context = await browser.newContext({
    locale: 'en-GB',
    viewport: { width: 900, height: 760 },
  });
  const faults: string[] = [];
  await context.route(
    ({ origin }) => origin !== new URL(companion.url).origin,
    (route) => (faults.push(route.request().url()), route.abort()),
  );
  onTestFinished(async () => {
    await context.close();
    companion.stop();
    expect(faults).toEqual([]);
  });
  const page = await context.newPage();
  page.on('pageerror', ({ message }) => faults.push(message));
  await page.goto(companion.url);
  return page;
}

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const sees = (page: Page, text: string) => page.getByText(text).first().waitFor();
async function enter(page: Page, label: string, text: string) {
  await page.getByLabel(label).fill(text);
  await page.getByLabel(label).press('Enter');
}

/** Chromium's own fake camera plays only a file that was named when it started. */
async function holdUpToCamera(page: Page, text: string) {
  const body = await QRCode.toBuffer(text);
  await page.route('**/held-up.png', (route) => route.fulfill({ body }));
  await page.evaluate(async (source) => {
    const picture = Object.assign(new Image(), { src: source });
    await picture.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    const pen = canvas.getContext('2d')!;
    pen.rotate(0.2);
    setInterval(() => pen.drawImage(picture, 240, 40, 260, 260), 100);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  }, 'held-up.png');
}

function opensslSigner(cades: Uint8Array, body: Uint8Array) {
  writeFileSync(inFolder('signature.p7s'), cades);
  writeFileSync(inFolder('body'), body);
  writeFileSync(inFolder('root.pem'), new X509Certificate(testAuthority.root).toString());
  const command =
    'cms -verify -cades -binary -inform DER -in signature.p7s -content body -CAfile root.pem -signer signer.pem';
  const { status } = spawnSync('openssl', command.split(' '), { cwd: token.folder });
  if (status !== 0) return null;
  const { subject, publicKey } = new X509Certificate(readFileSync(inFolder('signer.pem')));
  return [/CN=(.*)/.exec(subject)![1], publicKey.asymmetricKeyType];
}

test('Field report: Sign with a USB token', { timeout: 300_000 }, async () => {
  const title = 'Hợp đồng mua bán <b>cà phê</b> số 12/2027';
  let state = await agreeContract([anh, binh], { terms: { title } });
  const version = currentVersion(state);
  const target = { versionId: version.id };
  const first = await startHandOff(anh, state, target);

  const page = await openCompanion({});
  await sees(page, 'Connect to Giáp Lai');
  await enter(page, 'Server address', `${server.url}/contracts`);
  await enter(page, 'Connection code', first.code!.toLowerCase().replace(/.{5}/, '$& - '));
  await sees(page, 'No certificate found');
  await page.getByRole('link', { name: 'Settings' }).click();
  await enter(page, 'Another driver', inFolder('companion.json'));
  await sees(page, 'is not a PKCS#11 driver');
  await enter(page, 'Another driver', spy);

  await sees(page, 'Choose a certificate');
  const shown = await page.getByRole('definition').allInnerTexts();
  expect(shown).toEqual(expect.arrayContaining([first.checkCode, title, version.sha256]));
  expect(await page.getByRole('radio').count()).toBe(2);
  expect(await page.getByRole('radio', { checked: true }).count()).toBe(0);
  await sees(page, 'has been revoked');
  await sees(page, 'not issued to your verified ID number');
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.getByRole('radio', { name: anhRsa.serial.slice(-12) }).check();
  await press(page, 'Continue');
  await sees(page, 'Waiting for your device');
  const signedByAnh = followSigning(anh, state, first);

  await enter(page, 'Token PIN', '00000000');
  await sees(page, 'The PIN is wrong');
  expect(await page.getByLabel('Token PIN').inputValue()).toBe('');
  await page.reload();
  expect(logins()).toBe(1);

  token.unplug();
  await enter(page, 'Token PIN', tokenPin);
  await sees(page, 'The token was removed');
  token.plugIn();
  await page.getByLabel('Token PIN').fill(tokenPin);
  await page.getByRole('button', { name: 'Sign', exact: true }).dblclick();
  await sees(page, 'You have signed');
  expect(logins()).toBe(2);
  state = await signedByAnh;

  const second = await startHandOff(binh, state, target);
  const signedByBinh = followSigning(binh, state, second);
  await press(page, 'Enter another code');
  await sees(page, 'Scan the QR code');
  await page.waitForLoadState();
  await holdUpToCamera(page, handOffQrText(second.code!));
  await press(page, 'Scan the QR code');
  await page.getByRole('radio', { name: 'Trần Văn Bình', checked: true }).waitFor();
  await press(page, 'Continue');
  await enter(page, 'Token PIN', tokenPin);
  state = await signedByBinh;
  expect(state.contract.status).toBe('in_force');

  expect(tokenCalls()).not.toMatch(/C_WrapKey|CKA_PRIVATE_EXPONENT|CKR_ATTRIBUTE_SENSITIVE/);
  const kept = [await server.dump(), ...server.logs, readFileSync(inFolder('companion.json'))];
  expect(kept.join()).not.toContain(tokenPin);

  const body = await downloadBodyBytes(anh, await openVersion(anh, state, version.id));
  for (const [signer, keyType] of [
    [anh, 'rsa'],
    [binh, 'ec'],
  ]) {
    const signature = state.signatures.find((one) => one.signer.email === signer.user.email)!;
    const { cades } = decodeEvidence(await downloadEvidenceBytes(anh, signature))!;
    expect(opensslSigner(cades, body)).toEqual([signer.user.fullName, keyType]);
    expect(opensslSigner(cades, body.subarray(1))).toBeNull();
  }
  const pdf = await assembleSignedPdf((await loadSignedPdfSource(anh, state))!, nodeResources());
  expect(validSigners(pdf)).toEqual(['Nguyễn Thị Ánh', 'Trần Văn Bình']);
  expect(qpdfComplaints(pdf)).toEqual([]);
});

test('the page follows a request that is declined, used twice, stopped or left too long', async () => {
  const state = await agreeContract([anh, binh]);
  const page = await openCompanion();
  async function connect() {
    const started = await startHandOff(anh, state, { versionId: currentVersion(state).id });
    await enter(page, 'Connection code', started.code!);
    await page.getByRole('radiogroup').waitFor();
    return started;
  }

  await press(page, 'Scan the QR code');
  await sees(page, 'The camera cannot be used');

  const declined = await connect();
  await press(page, 'Decline to sign');
  await sees(page, 'Signing declined');
  await expect(followSigning(anh, state, declined)).rejects.toMatchObject({
    code: 'signing_refused',
  });
  await press(page, 'Enter another code');
  await enter(page, 'Connection code', declined.code!);
  await sees(page, 'wrong, used or expired');

  const { id: requestId } = await connect();
  await anh.api.call(certificateEndpoints.cancel, { contractId: state.contract.id, requestId });
  await sees(page, 'Signing was stopped');
  await press(page, 'Enter another code');

  await connect();
  await server.advance(11 * MINUTE);
  await sees(page, 'Time ran out');
  await press(page, 'Tiếng Việt');
  await page.getByRole('heading', { name: 'Hết thời gian chờ' }).waitFor();
});
