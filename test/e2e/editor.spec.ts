import type { Body } from '@giaplai/client/contracts/content';
import { plainText } from '@giaplai/core/body/plain-text';
import type { Page } from '@playwright/test';
import { expect, test as base } from '../support/browser';
import { chooseFile, editorOf, latestDraft } from '../support/drafting-screens';
import { field, press, shown } from '../support/locators';

const test = base.extend<{ writing: { page: Page; saved(): Promise<Body> } }>({
  async writing({ server, open }, use) {
    const an = await server.signUp();
    const page = await open(an, { path: '/contracts/new', viewport: { width: 360, height: 640 } });
    await field(page, 'Title').fill('Hợp đồng');
    await press(page, 'Write the text');
    await editorOf(page).click();
    const saved = async () => {
      await press(page, 'Done');
      await expect(shown(page, 'Draft saved')).toBeVisible();
      return (await latestDraft(an)).body;
    };
    await use({ page, saved });
  },
});

test('Telex composition, with numbers that follow Enter, Tab and undo', async ({
  writing: { page, saved },
}) => {
  const { keyboard } = page;
  const ime = await page.context().newCDPSession(page);
  const compose = async (...stages: string[]) => {
    for (const text of stages) {
      await ime.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      });
      // Long enough for the text to be reported, and the screen drawn again, in mid-word.
      if (text === 'đô')
        await shown(page, 'Saving…')
          .waitFor()
          .then(() => shown(page, 'Draft saved').waitFor());
    }
    await ime.send('Input.insertText', { text: stages.at(-1)! });
  };
  await keyboard.type('Article 1. ');
  await compose('H', 'Ho', 'Hơ', 'Hơp', 'Hợp');
  await keyboard.type(' ');
  await compose('d', 'đ', 'đo', 'đô', 'đôn', 'đông', 'đồng');
  await keyboard.press('Enter');
  // UniKey composes by erasing and retyping, and may leave the tone as a separate mark.
  await keyboard.type('Tie');
  await keyboard.press('Backspace');
  await keyboard.insertText('ê\u0300n');
  await keyboard.press('Enter');
  await keyboard.press('Tab');
  await keyboard.type('5 * 3 * 2 ');
  await press(page, 'Bold');
  await keyboard.type('kg');
  await page.getByLabel('Paragraph style').selectOption('article');
  await expect(editorOf(page).locator('[data-number="Article 2."]')).toBeVisible();
  await press(page, 'Undo');

  const { document } = await saved();
  expect(plainText(document)).toBe('Article 1. Hợp đồng\n1. Tiền\na) 5 * 3 * 2 kg');
  expect(document.content.map(({ attrs }) => attrs.numbering)).toEqual([
    'article',
    'clause',
    'point',
  ]);
  expect(document.content[2].content[1]).toMatchObject({ text: 'kg', marks: [{ type: 'bold' }] });
});

const wordItem = (marker: string, text: string) =>
  `<p class=MsoListParagraph style='text-indent:-.25in;mso-list:l0 level1 lfo1'><![if !supportLists]><span style='mso-list:
Ignore'>${marker}<span style='font:7.0pt "Times New Roman"'>&nbsp;&nbsp; </span></span><![endif]>${text}<o:p></o:p></p>`;

const fromWord = `<html xmlns:o="urn:schemas-microsoft-com:office:office"><head><style>p.MsoNormal {margin:0}</style></head><body><!--StartFragment-->
<p class=MsoNormal align=center style='text-align:center'><b style='mso-bidi-font-weight:normal'>HỢP
ĐỒNG<o:p></o:p></b></p>
${wordItem('Điều 1.', 'Giá')}${wordItem('1.1.', 'Trả <i>đủ</i><a href="#_ftn1" name="_ftnref1">[1]</a>')}${wordItem('a)', 'Đợt một')}${wordItem('(iv)', 'Đợt cuối')}
<table class=MsoTableGrid><tr><td colspan=2><p>Tổng</p></td></tr><tr><td><p>A</p></td><td><table><tr><td>B</td></tr></table></td></tr></table>
<ul><li>Ghi chú</li></ul>
<p><a href="javascript:window.ran=1">Bấm</a><img src="/tracker.png" onerror="window.ran=1"><script>window.ran=1</script></p>
<div style='mso-element:footnote' id=ftn1><p><a href="#_ftnref1" name="_ftn1">[1]</a> Gồm thuế</p></div><!--EndFragment--></body></html>`;

test('paste from Word keeps numbers, formatting, tables and footnotes, and fetches nothing', async ({
  writing: { page, saved },
}) => {
  const requested: string[] = [];
  page.on('request', (request) => requested.push(request.url()));
  await editorOf(page).evaluate((editor, html) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', html);
    editor.dispatchEvent(
      new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }),
    );
  }, fromWord);
  await expect(shown(page, 'pictures in what you pasted were left out')).toBeVisible();

  const { document } = await saved();
  expect(plainText(document).split('\n')).toEqual([
    'HỢP ĐỒNG',
    'Article 1. Giá',
    '1.1. Trả đủ',
    'a) Đợt một',
    '(iv) Đợt cuối',
    'Tổng',
    'A\tB',
    '– Ghi chú',
    'Bấm',
    '[1] Gồm thuế',
  ]);
  expect(document.content[0]).toMatchObject({
    attrs: { textAlign: 'center' },
    content: [{ marks: [{ type: 'bold' }] }],
  });
  expect(requested.filter((url) => url.includes('tracker'))).toEqual([]);
  expect(await page.evaluate('window.ran')).toBeUndefined();
});

test('a phone can add a footnote, merge table cells and insert a picture', async ({
  writing: { page, saved },
}) => {
  await page.keyboard.type('Price');
  await press(page, 'More tools');
  await press(page, 'Insert footnote');
  await field(page, 'Footnote').fill('With VAT');
  await press(page, 'Insert table');
  await page.keyboard.type('Goods');
  await press(page, 'Merge right');
  await editorOf(page).locator('td').nth(2).click();
  await press(page, 'Merge down');
  await editorOf(page).locator('td').last().click();
  await chooseFile(page, 'Insert picture', {
    name: 'logo.png',
    mediaType: 'image/png',
    bytes: await page.screenshot(),
  });
  await expect(editorOf(page).locator('figure img')).toHaveJSProperty('naturalWidth', 360);

  const { document, images } = await saved();
  const rows = document.content[1].content.map((row) => row.content);
  expect(plainText(document)).toMatch(/^Price\nGoods[^]*\[1\] With VAT$/);
  expect(
    rows.map((cells) => cells.map(({ attrs }) => `${attrs.colspan}x${attrs.rowspan}`)),
  ).toEqual([
    ['2x1', '1x1'],
    ['1x2', '1x1', '1x1'],
    ['1x1', '1x1'],
  ]);
  expect(rows[2][1].content).toMatchObject([
    { type: 'image', attrs: { sha256: images[0].sha256, width: 360 } },
  ]);
});
