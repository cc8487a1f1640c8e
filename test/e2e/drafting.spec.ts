import { draftRefOf, saveDraft } from '@giaplai/client/contracts/drafts';
import { downloadFile } from '@giaplai/client/files/download';
import { bodyOf } from '@giaplai/core/body/builders';
import { plainText } from '@giaplai/core/body/plain-text';
import { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { limits } from '@giaplai/core/limits';
import { draftContract } from '../../dev/sample/steps';
import { expect, test } from '../support/browser';
import { browserStorage } from '../support/browser-storage';
import {
  addSigner,
  chooseFile,
  chooseLargePdf,
  editorOf,
  latestContract,
  latestDraft,
  latestVersion,
  retype,
  sendInvites,
} from '../support/drafting-screens';
import { button, field, press, shown } from '../support/locators';
import { desk } from '../support/profile';
import { pdfOfSize, samplePdf } from '../support/sample-pdf';

const path = '/contracts/new';

test('Acceptance 4: a draft with one signer is not sent', async ({ server, open }) => {
  const an = await server.signUp();
  const { contract } = await draftContract([an]);
  const page = await open(an, { path: `/contracts/${contract.id}/edit` });
  await press(page, 'Send invites');
  await expect(page.getByRole('alert')).toHaveText('At least 2 signers are required');
  expect((await latestContract(an)).contract.status).toBe('draft');

  await press(page, 'Delete draft');
  await press(page.getByRole('dialog'), 'Delete draft');
  await expect(shown(page, 'No contracts yet')).toBeVisible();
  expect((await an.api.call(contractEndpoints.list, {})).items).toEqual([]);
});

test('the form names each fault, and a template takes 4.800.000.000 đồng and the parties', async ({
  server,
  open,
}) => {
  const an = await server.signUp();
  const page = await open(an, { path });
  await field(page, 'Title').fill('HĐ');
  await field(page, 'Value').fill('-5');
  await field(page, 'Start date').fill('10/3/2031');
  await field(page, 'End date').fill('9/3/2031');
  await press(page, 'Send invites');
  await expect(page.getByRole('alert')).toHaveText([/3 to 200 characters/, /whole number of đồng/]);

  await field(page, 'Title').fill('Mua bán cà phê');
  await field(page, 'Value').fill('4.800.000.000');
  await press(page, 'Send invites');
  await expect(page.getByRole('alert')).toHaveText(/on or after the start date/);
  await field(page, 'End date').fill('10/3/2031');
  await expect(shown(page, /4,800,000,000.₫ · Four billion,? eight hundred million/)).toBeVisible();
  await addSigner(page, ` ${an.user.email.toUpperCase()}`);
  await expect(page.getByRole('alert')).toHaveText(/only once/);
  await field(page, 'E-mail').fill('Binh.Tran@Example.test ');
  await page.getByRole('switch', { name: 'Acts for an organisation' }).click();
  await field(page, 'Organisation').fill('Công ty Phố Cổ');
  await field(page, 'Tax code').fill('0100 109 107');
  await expect(shown(page, 'check digit')).toBeVisible();
  await field(page, 'Tax code').fill('0100 109 106');
  await page.getByRole('radio', { name: 'Authorised representative' }).click();
  await field(page, 'Power of attorney number').fill('12/UQ');
  await field(page, 'Issued on').fill('2/1/2027');
  await chooseFile(page, 'Attach the power of attorney', await samplePdf());
  await expect(shown(page, 'Hợp đồng.pdf')).toHaveText('Hợp đồng.pdf');
  await press(page, 'Add');

  await press(page, 'Use a template');
  await page.getByRole('tab', { name: 'Tiếng Việt' }).click();
  await press(page, /mua bán hàng hóa/i);
  await sendInvites(page);

  const { terms, parties, body, attachments, basePdf } = await latestVersion(an);
  expect(terms).toMatchObject({
    title: 'Mua bán cà phê',
    type: 'sale',
    valueVnd: 4_800_000_000,
    endDate: '2031-03-10',
  });
  expect(parties[1]).toMatchObject({
    email: 'binh.tran@example.test',
    side: 'B',
    taxCode: '0100109106',
    authority: { reference: '12/UQ', issuedOn: '2027-01-02', sha256: attachments[0].sha256 },
  });
  expect(plainText(body.document)).toMatch(
    /Công ty Phố Cổ[^]*0100109106[^]*Bốn tỷ tám trăm triệu đồng/i,
  );
  expect(basePdf).not.toBeNull();
  await server.inbox.waitFor('binh.tran@example.test', /\/invite\//);
});

test('Field report: Large files stall: 20 MiB goes through a cut connection; a byte more or a renamed PNG is refused before upload', async ({
  server,
  open,
}) => {
  const an = await server.signUp();
  const page = await open(an, { path });
  const stored: string[] = [];
  let isCut = true;
  await page.route('**/parts/*', (route) => {
    if (route.request().method() !== 'PUT') return route.continue();
    if (isCut && stored.length === 20) return route.abort();
    stored.push(route.request().url());
    return route.continue();
  });
  const png = { name: 'scan.pdf', mediaType: 'application/pdf', bytes: await page.screenshot() };
  const tooLarge = await pdfOfSize(limits.fileBytes + 1);
  for (const control of ['Import PDF or Word', 'Attach a file']) {
    await chooseLargePdf(page, control, tooLarge);
    await expect(page.getByRole('alert').last()).toHaveText('The file is over the 20 MB limit.');
    await chooseFile(page, control, png);
    await expect(page.getByRole('alert').last()).toHaveText(/PNG/);
  }
  expect(stored).toEqual([]);

  const largest = await pdfOfSize(limits.fileBytes);
  expect(largest.bytes.length).toBe(20 * 1024 * 1024);
  await chooseLargePdf(page, 'Import PDF or Word', largest);
  await button(page, 'Try again').waitFor();
  isCut = false;
  await press(page, 'Try again');
  await expect(shown(page, 'Draft saved')).toBeVisible();
  expect(new Set(stored).size).toBe(40);
  expect(stored.length).toBeLessThan(44);

  await addSigner(page, 'binh@example.test');
  await sendInvites(page);
  const { statement, bodyFile } = await latestVersion(an);
  expect(
    Buffer.compare(await downloadFile(an, statement.contractId, bodyFile), largest.bytes),
  ).toBe(0);
});

test('Field report: Encrypted PDF accepted, then cannot be finished; Field report: Rotated pages', async ({
  server,
  open,
}) => {
  const an = await server.signUp();
  const page = await open(an, { path, viewport: desk });
  const locked = await samplePdf({
    pages: ['North', 'East', 'South', 'West'],
    rotated: true,
    password: 'secret',
  });
  await chooseFile(page, 'Import PDF or Word', locked);
  await field(page, 'File password').fill('guess');
  await press(page, 'Unlock');
  await expect(page.getByRole('alert')).toHaveText(/password/);
  await field(page, 'File password').fill('secret');
  await press(page, 'Unlock');
  await expect(shown(page, 'An unlocked copy is the body')).toBeVisible();

  for (const [index, text] of ['North', 'East', 'South', 'West'].entries()) {
    await field(page, 'Go to page').fill(String(index + 1));
    const sheet = page.getByRole('group', { name: `Page ${index + 1}` });
    await expect(sheet).toContainText(text);
    const { width, height } = (await sheet.locator('canvas').boundingBox())!;
    expect(width > height).toBe(index % 2 === 1);
  }
  await addSigner(page, 'binh@example.test');
  await sendInvites(page);
  expect((await latestVersion(an)).attachments).toMatchObject([{ size: locked.bytes.length }]);
});

test('unsaved text survives a reload, encrypted, and is merged with a save from another device', async ({
  server,
  open,
}) => {
  const an = await server.signUp();
  const state = await draftContract([an], {
    document: bodyOf(['Giá 100 triệu.', 'Giao tại Huế.']),
  });
  const page = await open(an, { path: `/contracts/${state.contract.id}/edit`, viewport: desk });
  await page.route('**/save-draft', (route) => route.abort());
  await retype(page, '100', 'MARKER');
  await expect(shown(page, 'Kept on this device only')).toBeVisible();
  expect(await browserStorage(page)).not.toContain('MARKER');
  await page.reload();
  await expect(editorOf(page)).toContainText('Giá MARKER triệu.');
  await button(page, 'Try again').waitFor();

  const body = {
    format: 'written',
    images: [],
    document: bodyOf(['Giá 100 triệu.', 'Giao tại Vinh.']),
  } as const;
  await saveDraft(an, draftRefOf(state), { ...(await latestDraft(an)), body });
  await page.unrouteAll();
  await field(page, 'Title').fill('Tên mới');
  await expect(shown(page, 'Draft saved')).toBeVisible();
  await expect(editorOf(page)).toContainText('Giao tại Vinh.');
  const merged = await latestDraft(an);
  expect([merged.terms.title, plainText(merged.body.document)]).toEqual([
    'Tên mới',
    'Giá MARKER triệu.\nGiao tại Vinh.',
  ]);
});

test('a new draft is found again after a reload, takes the electronic-dealing clause and becomes a template', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp(), { path, viewport: desk });
  await field(page, 'Title').fill('Mẫu của tôi');
  await editorOf(page).fill('The seller delivers the goods.');
  await press(page, 'Add the electronic-dealing clause');
  await expect(editorOf(page)).toContainText(/electronic/i);
  await expect(button(page, 'Add the electronic-dealing clause')).toBeHidden();
  await expect(shown(page, 'Draft saved')).toBeVisible();
  await expect(page).toHaveURL(/draft=/);
  await page.reload();
  await press(page, 'Save as your template');
  await press(page, 'Save');
  await expect(shown(page, 'Template saved')).toBeVisible();

  await page.goto(path);
  await press(page, 'Use a template');
  await press(page, /^Mẫu của tôi/);
  await expect(editorOf(page)).toContainText(/The seller delivers the goods.*electronic/i);
  await expect(field(page, 'Title')).toHaveValue('Mẫu của tôi');
});
