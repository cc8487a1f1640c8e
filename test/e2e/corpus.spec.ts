import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { importFile } from '@giaplai/client/import/import-file';
import { sendContract } from '../../dev/sample/steps';
import { expect, test } from '../support/browser';
import { chooseFile, editorOf } from '../support/drafting-screens';
import { button, field, press, shown } from '../support/locators';
import { desk } from '../support/profile';

const corpus = process.env.CORPUS_DIR;
test.skip(!corpus, 'CORPUS_DIR is not set');
test.slow();

function manifestOf(folder: string): Record<string, string>[] {
  const [names, ...rows] = readFileSync(join(corpus!, folder, 'manifest.tsv'), 'utf8')
    .trim()
    .split('\n')
    .map((line) => line.split('\t'));
  return rows.map((row) => Object.fromEntries(names.map((name, column) => [name, row[column]])));
}

const fileIn = (folder: string, name: string) => ({
  name,
  mediaType: 'application/octet-stream',
  bytes: readFileSync(join(corpus!, folder, name)),
});
const viewport = { width: 1100, height: 1000 };

test('every PDF of the corpus imports and displays', async ({ server, open }, { outputDir }) => {
  const page = await open(await server.signUp(), { path: '/contracts/new', viewport });
  for (const { file, pages, password } of manifestOf('pdf')) {
    await chooseFile(page, 'Import PDF or Word', fileIn('pdf', file));
    if (password !== '-') {
      await field(page, 'File password').fill(password);
      await press(page, 'Unlock');
    }
    await button(page, `Remove ${file}`).first().waitFor();
    await expect(page.locator('[data-page]'), file).toHaveCount(Number(pages));
    await expect(page.locator('[data-page="1"] canvas'), file).toBeVisible();
    await page.locator('.surface').screenshot({ path: join(outputDir, `${file}.png`) });
  }
});

test('every Word file of the corpus imports and displays', async ({ server, open }, {
  outputDir,
}) => {
  const page = await open(await server.signUp(), { path: '/contracts/new', viewport });
  await editorOf(page).fill('…');
  for (const { file, phrase } of manifestOf('docx')) {
    const before = await editorOf(page).elementHandle();
    await chooseFile(page, 'Import PDF or Word', fileIn('docx', file));
    await press(page, 'Replace');
    await before!.waitForElementState('hidden');
    await expect(editorOf(page), file).toContainText(phrase.replace(/^none$/, ''));
    await expect(editorOf(page).locator('figure img:not([src])'), file).toHaveCount(0);
    await page.locator('.surface').screenshot({ path: join(outputDir, `${file}.png`) });
  }
});

test('a counterparty’s Word file becomes the next version, and only its edits are marked', async ({
  server,
  open,
}, { outputDir }) => {
  const [an, binh] = await Promise.all([server.signUp(), server.signUp()]);
  const { document } = await importFile(fileIn('docx', 'vi-distribution-v1.docx'));
  const { contract } = await sendContract([an, binh], { document });
  const page = await open(binh, {
    path: `/contracts/${contract.id}/edit`,
    viewport: { ...desk, height: 1800 },
  });
  await chooseFile(page, 'Import PDF or Word', fileIn('docx', 'vi-distribution-v2.docx'));
  await press(page, 'Replace');
  await expect(editorOf(page)).toContainText('Bên A không được tự bán hàng');
  await press(page, 'Send revision');
  await press(page, 'Compare');
  await expect(shown(page, 'Change 1 of 5')).toBeVisible();
  await expect(page.locator('ins')).toHaveText([
    'không',
    /thời hạn/,
    '60',
    'địa',
    '12',
    /Trọng tài/,
    /Cần Thơ/,
  ]);
  await expect(page.locator('del')).toHaveText(['quyền', '30', 'đia', '8', /khởi kiện/, /Tòa án/]);
  await page.screenshot({ path: join(outputDir, 'redline.png') });
});
