import { drawObject, PDFDict, PDFName } from '@cantoo/pdf-lib';
import { createBasePdfs } from '@giaplai/client/pdf/base-pdfs';
import { loadPdf, savePdf } from '@giaplai/client/pdf/load-pdf';
import { withPdf } from '@giaplai/client/pdf/open-pdf';
import { assembleSignedPdf } from '@giaplai/client/pdf/signed-pdf';
import { box } from '@giaplai/client/pdf/signing/box';
import { inkOf } from '@giaplai/client/pdf/signing/ink';
import { recordLines } from '@giaplai/client/pdf/signing/record';
import { bodyOf } from '@giaplai/core/body/builders';
import { expect, test } from 'vitest';
import { nodeResources } from '../../../dev/documents/resources';
import { trialSource } from '../../../dev/documents/trial-signing';
import { drawingFor } from '../../../dev/sample/drawing';

const resources = nodeResources();
const basePdf = await createBasePdfs(resources).make(
  trialSource({ format: 'written', document: bodyOf(['Điều 1']), images: {} }),
);
const plain = {
  signerIndex: 0,
  signer: { fullName: 'Lê Thị Hòa' },
  signedAt: '2027-02-28T17:30:00.000Z',
  certificate: null,
  lacksPades: true,
};

/** What pdf.js finds drawn in the field, once its appearance is put alone on a larger page. */
async function drawnText(record) {
  const document = await loadPdf(
    await assembleSignedPdf({ basePdf, signers: [record] }, resources),
  );
  const [field] = document.getForm().getFields();
  const appearance = field.acroField.dict.lookup(PDFName.of('AP'), PDFDict).get(PDFName.of('N'));
  const page = document.insertPage(0);
  page.setMediaBox(-500, -500, 1500, 1500);
  page.pushOperators(drawObject(page.node.newXObject('Record', appearance)));
  return withPdf(await savePdf(document), resources.pdfjs, async (pdf) => {
    return (await (await pdf.getPage(1)).getTextContent()).items;
  });
}

const long = 'CÔNG TY TRÁCH NHIỆM HỮU HẠN MỘT THÀNH VIÊN '.repeat(8);
const drawing = drawingFor('Hòa');

test.each([
  ['a drawing', { drawing }],
  ['decomposed accents', { signer: { fullName: 'Trần Văn Ẩn'.normalize('NFD') } }],
  ['Korean and Chinese', { signer: { fullName: 'Kim 김민준 张伟' } }],
  ['PDF syntax', { signer: { fullName: ') Tj ET Q <00> \\' } }],
  ['one long word', { drawing, signer: { fullName: 'W'.repeat(120) } }],
  [
    'the longest certificate details',
    {
      signer: { fullName: long.slice(0, 120) },
      certificate: { subject: long, issuer: long, serial: 'f'.repeat(40) },
    },
  ],
  ['a malformed drawing', { drawing: { ...drawing, path: 'M1 1Q2-.,3 4 5ZZ' } }],
])('a record with %s is drawn whole inside its field', async (_, changes) => {
  const record = { ...plain, ...changes };
  const items = await drawnText(record);
  const unspaced = (texts) => texts.join('').normalize().replace(/\s/g, '');
  expect(unspaced(items.map(({ str }) => str))).toBe(unspaced(recordLines(record)));
  const outside = items.filter(
    ({ transform: [, , , , x, y], width, height }) =>
      x < 0 || y < 0 || x + width > box.width || y + height > box.recordHeight,
  );
  expect(outside).toEqual([]);
});

const area = { x: 10, y: 20, width: 100, height: 30 };

test('a drawing is centred and turned the right way up, and its curves keep their shape', () => {
  expect(inkOf({ width: 120, height: 60, path: 'M0,0Q30,60 60,0T120,0L0 60Z' }, area)).toContain(
    [
      '30.00 50.00 m',
      '40.00 30.00 50.00 30.00 60.00 50.00 c',
      '70.00 70.00 80.00 70.00 90.00 50.00 c',
      '30.00 20.00 l',
    ].join('\n'),
  );
});

test.each([
  ['a number of 30 digits', `L${'9'.repeat(30)} 1`],
  ['an infinite number', `L${'9'.repeat(400)} 1`],
  ['more curves than a hand can draw', 'T1 1'.repeat(25_000)],
])('a drawing with %s is left out', (_, outline) => {
  expect(inkOf({ ...drawing, path: `M0 0${outline}Z` }, area)).toBeNull();
});
