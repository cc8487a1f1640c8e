import { exportDocx } from '@giaplai/client/export/docx';
import { importWord } from '@giaplai/client/import/import-word';
import { redline } from '@giaplai/client/redline/redline';
import { article, bodyOf, clause, point } from '@giaplai/core/body/builders';
import { labelsOf } from '@giaplai/core/body/numbering';
import { plainText } from '@giaplai/core/body/plain-text';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { anyBody } from './arbitrary-bodies';
import { docxOf, png, pngHash, run, wordParagraph } from './files';

function read(bytes: Uint8Array) {
  const { document, notes } = importWord(bytes);
  return {
    text: plainText(document),
    notes: Object.fromEntries(notes.map(({ code, count }) => [code, count])),
  };
}

describe('clause numbers', () => {
  const level = (depth: number, format: string, pattern: string, more = '') =>
    `<w:lvl w:ilvl="${depth}"><w:start w:val="1"/><w:numFmt w:val="${format}"/><w:lvlText w:val="${pattern}"/>${more}</w:lvl>`;
  const list = (id: number, more = '') =>
    `<w:num w:numId="${id}"><w:abstractNumId w:val="0"/>${more}</w:num>`;
  const numbering = `<w:abstractNum w:abstractNumId="0">
    ${level(0, 'upperRoman', 'Điều %1:')}${level(1, 'decimal', '%1.%2', '<w:isLgl/><w:pStyle w:val="Khoan"/>')}${level(2, 'lowerLetter', '(%3)')}
    </w:abstractNum>${list(1)}${list(2)}${list(3, '<w:lvlOverride w:ilvl="0"><w:startOverride w:val="9"/></w:lvlOverride>')}`;
  const styles =
    '<w:style w:styleId="Khoan"><w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr></w:style>';
  const item = (id: number, depth: number, more = '') =>
    wordParagraph(
      run('x'),
      `${more}<w:numPr><w:ilvl w:val="${depth}"/><w:numId w:val="${id}"/></w:numPr>`,
    );
  const labels = (...items: string[]) =>
    [...labelsOf(importWord(docxOf(items.join(''), { numbering, styles })).document).values()].join(
      ' ',
    );

  test('restart under each article, and count on across lists with one definition', () => {
    expect(
      labels(item(1, 0), item(1, 1), item(1, 2), item(1, 2), item(2, 0), item(1, 1), item(1, 2)),
    ).toBe('Điều I: 1.1 (a) (b) Điều II: 2.1 (a)');
  });

  test('start again where the author set a value', () => {
    expect(labels(item(1, 0), item(3, 0), item(3, 0), item(3, 1))).toBe(
      'Điều I: Điều IX: Điều X: 10.1',
    );
  });

  test('come from a style, unless the paragraph switches them off', () => {
    const style = '<w:pStyle w:val="Khoan"/>';
    const styled = wordParagraph(run('x'), style);
    expect(labels(item(1, 0), styled, item(0, 0, style), styled)).toBe('Điều I: 1.1 1.2');
  });

  test('stay on a heading that runs on into its text', () => {
    const runIn = item(1, 1, '<w:rPr><w:vanish/><w:specVanish/></w:rPr>') + wordParagraph(run('y'));
    expect(labels(item(1, 0), runIn, item(1, 1))).toBe('Điều I: 1.1 1.2');
  });

  test('of an exported body renumber when the other side deletes an article in Word', async () => {
    const files = unzipSync(
      await exportDocx(bodyOf([article('Giá'), article('Phạt'), clause('Mức'), point('8%')]), {}),
    );
    files['word/document.xml'] = strToU8(
      strFromU8(files['word/document.xml']!).replace(/<w:p>.*?<\/w:p>/, ''),
    );
    expect(read(zipSync(files)).text).toBe('Điều 1. Phạt\n1. Mức\na) 8%');
  });
});

test('tracked changes are accepted and comments reported', () => {
  const body =
    wordParagraph(
      `${run('Phạt ')}<w:del>${run('8%')}</w:del><w:ins>${run('12%')}</w:ins>`,
      '<w:rPr><w:del/></w:rPr>',
    ) +
    wordParagraph(`${run(' giá trị')}<w:r><w:commentReference w:id="1"/></w:r>`) +
    `<w:tbl><w:tr><w:trPr><w:del/></w:trPr><w:tc>${wordParagraph(run('Đã xóa'))}</w:tc></w:tr></w:tbl>`;
  expect(read(docxOf(body))).toEqual({
    text: 'Phạt 12% giá trị',
    notes: { tracked_changes: 4, comments: 1 },
  });
});

const mark = (type: string, data = '') =>
  `<w:r><w:fldChar w:fldCharType="${type}">${data}</w:fldChar></w:r>`;
test.each([
  [
    'a field',
    mark('begin') + run('REF x') + mark('separate') + run('Điều 5') + mark('end'),
    'Điều 5',
    {},
  ],
  [
    'a tick box',
    mark('begin', '<w:ffData><w:checkBox><w:checked/></w:checkBox></w:ffData>') + mark('end'),
    '☒',
    {},
  ],
  [
    'a drop-down list',
    mark(
      'begin',
      '<w:ffData><w:ddList><w:result w:val="1"/><w:listEntry w:val="USD"/><w:listEntry w:val="VND"/></w:ddList></w:ffData>',
    ) + mark('end'),
    'VND',
    {},
  ],
  [
    'a number that a field counts',
    `${mark('begin')}<w:r><w:instrText> AUTONUMLGL </w:instrText></w:r>${mark('end')}<w:fldSimple w:instr="listnum"/>`,
    '',
    { computed_fields: 2 },
  ],
  [
    'the text after a field whose end is hidden',
    mark('begin') + mark('end').replace('<w:r>', '<w:r><w:rPr><w:vanish/></w:rPr>') + run('giá'),
    'giá',
    {},
  ],
  [
    'the text after a field that never ends',
    `${mark('begin')}</w:p><w:p>${run('giá')}`,
    '\ngiá',
    {},
  ],
  ['an inserted file', '</w:p><w:altChunk r:id="x"/><w:p>', '\n', { inserted_files: 1 }],
  [
    'text in a symbol font',
    run('£ 8%', '<w:rFonts w:ascii="Symbol"/>') + run('\uf0fe(', '<w:rFonts w:ascii="Wingdings"/>'),
    '≤ 8%☑',
    { symbols: 1 },
  ],
  ['a sign from an ordinary font', '<w:r><w:sym w:font="MS Gothic" w:char="2612"/></w:r>', '☒', {}],
  [
    'a content control',
    `<w:sdt><w:sdtContent>${run('Bên A', '<w:caps/>')}</w:sdtContent></w:sdt>`,
    'BÊN A',
    {},
  ],
  [
    'a symbol',
    '<w:r><w:sym w:font="Symbol" w:char="F0A3"/><w:sym w:font="Webdings" w:char="21"/></w:r>',
    '≤',
    { symbols: 1 },
  ],
  ['hidden text', run('miễn phí', '<w:vanish/>'), '', { hidden_text: 1 }],
  [
    'a script link',
    `<w:hyperlink r:id="out">${run('&lt;script&gt;')}</w:hyperlink>`,
    '<script>',
    { links: 1 },
  ],
  [
    'a remote picture',
    '<w:r><w:drawing><a:blip r:embed="out"/></w:drawing></w:r>',
    '',
    { pictures: 1 },
  ],
  ['a chart', '<w:r><w:drawing><c:chart/></w:drawing></w:r>', '', { shapes: 1 }],
  ['an equation', '<m:oMath><m:r><m:t>x</m:t></m:r></m:oMath>', '', { equations: 1 }],
  [
    'a text box',
    `<w:r><w:pict><w:txbxContent>${wordParagraph(run('Mật'))}</w:txbxContent></w:pict></w:r>`,
    '\nMật',
    { text_boxes: 1 },
  ],
  ['a script that the PDF cannot print', run('ราคา ✔'), 'ราคา ✔', { unprintable: 1 }],
  ['an old font', run('Hîp ®ång'), 'Hîp ®ång', { legacy_font: 1 }],
])('%s is read as Word shows it, or named', (_, xml, text, notes) => {
  const outside =
    '<Relationship Id="out" Type="x/image" Target="javascript:alert(1)" TargetMode="External"/>';
  expect(read(docxOf(wordParagraph(run('Xem ') + xml), {}, outside))).toEqual({
    text: `Xem ${text}`,
    notes,
  });
});

test('a table inside a table keeps its text', () => {
  const tableOf = (...cells: string[]) =>
    `<w:tbl><w:tr><w:tc>${cells.join('</w:tc><w:tc>')}</w:tc></w:tr></w:tbl>`;
  const inner = tableOf(wordParagraph(run('Gạo')), wordParagraph(run('30.000')));
  expect(read(docxOf(tableOf(inner)))).toEqual({
    text: 'Gạo | 30.000',
    notes: { nested_tables: 1 },
  });
});

test('a footnote that refers to itself, and a style based on itself, end', () => {
  const reference =
    '<w:r><w:rPr><w:rStyle w:val="s"/></w:rPr><w:footnoteReference w:id="1"/></w:r>';
  const parts = {
    footnotes: `<w:footnote w:id="1">${wordParagraph(run('Gồm thuế') + reference)}</w:footnote>`,
    styles: '<w:style w:styleId="s"><w:basedOn w:val="s"/></w:style>',
  };
  expect(read(docxOf(wordParagraph(run('Giá') + reference), parts)).text).toBe('Giá\n[1] Gồm thuế');
});

describe('a file is refused', () => {
  const sound = docxOf(wordParagraph(run('Giá '.repeat(1000))));
  const declaring = (size: number) => {
    const bytes = Buffer.from(sound);
    bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
    return bytes;
  };

  test.each([
    ['when it expands past the limit', () => docxOf(' '.repeat(31 * 2 ** 20)), 'word_too_large'],
    ['when it expands past the size that it declares', () => declaring(100), 'word_damaged'],
    ['when it is cut off', () => sound.subarray(0, 200), 'word_damaged'],
    ['when it uses an XML entity', () => docxOf(wordParagraph(run('&secret;'))), 'word_damaged'],
    [
      'when it nests without end',
      () => docxOf('<w:sdt>'.repeat(50_000) + '</w:sdt>'.repeat(50_000)),
      'word_damaged',
    ],
    [
      'when its text is too long to send',
      () => docxOf(wordParagraph(run('x'.repeat(2 ** 21)))),
      'body_too_large',
    ],
    ['when it is millions of empty paragraphs', () => docxOf('<p/>'.repeat(2e6)), 'body_too_large'],
    ['when it is blank', () => docxOf('<w:p/>'), 'word_blank'],
    ['when it is some other zip', () => zipSync({ 'a.txt': strToU8('a') }), 'file_not_document'],
  ])('%s', (_, make, code) => {
    expect(() => importWord(make())).toThrow(expect.objectContaining({ code }));
  });
});

test('tracked changes in a footnote are reported', () => {
  const footnotes = `<w:footnote w:id="1">${wordParagraph(`<w:ins>${run('Chưa gồm thuế')}</w:ins>`)}</w:footnote>`;
  const body = wordParagraph(`${run('Giá')}<w:r><w:footnoteReference w:id="1"/></w:r>`);
  expect(read(docxOf(body, { footnotes })).notes).toEqual({ tracked_changes: 1 });
});

test('words that name page numbers are exported as words', async () => {
  const lines = ['SECTION', 'CURRENT\tTOTAL_PAGES'];
  expect(read(await exportDocx(bodyOf(lines), {})).text).toBe(lines.join('\n'));
});

test('a body exported to Word and imported again shows no change', async () => {
  await fc.assert(
    fc.asyncProperty(anyBody, async (body) => {
      const { document, notes } = importWord(await exportDocx(body, { [pngHash]: png }));
      expect(redline(body, document).blocks.filter(({ status }) => status !== 'same')).toEqual([]);
      expect(notes).toEqual([]);
    }),
    { seed: 7, numRuns: 50 },
  );
});
