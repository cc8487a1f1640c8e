import { decodePDFRawStream, PDFDict, PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import type { BasePdfSource } from '@giaplai/client/device';
import { exportPdf } from '@giaplai/client/export/pdf';
import { createBasePdfs, withTypesetting } from '@giaplai/client/pdf/base-pdfs';
import { bind } from '@giaplai/client/pdf/base/bind';
import { makeBasePdf } from '@giaplai/client/pdf/base/make';
import { loadPdf } from '@giaplai/client/pdf/load-pdf';
import { withPdf } from '@giaplai/client/pdf/open-pdf';
import { pageTexts } from '@giaplai/client/pdf/page-texts';
import { assembleSignedPdf } from '@giaplai/client/pdf/signed-pdf';
import { addCheckedSignature } from '@giaplai/client/pdf/signing/pades';
import { article, bodyOf, cell, clause, footnote, image, table } from '@giaplai/core/body/builders';
import type { Block } from '@giaplai/core/body/schema';
import { describe, expect, test, vi } from 'vitest';
import { nodeResources } from '../../../dev/documents/resources';
import { signInTurn, trialSource } from '../../../dev/documents/trial-signing';
import { pdfOf, png, pngHash } from './files';

const resources = nodeResources();
const { make, check } = createBasePdfs(resources);
const textOf = async (pdf: Uint8Array) => (await pageTexts(pdf, resources.pdfjs)).join('\n');
const written = (...blocks: (string | Block)[]) =>
  ({ format: 'written', document: bodyOf(blocks), images: { [pngHash]: png } }) as const;

/** An incremental update that paints over the first page. */
async function paintedOver(pdf: Uint8Array) {
  const document = await PDFDocument.load(pdf, { forIncrementalUpdate: true });
  document.getPage(0).drawRectangle({ x: 50, y: 690, width: 200, height: 30 });
  return document.save();
}

describe('a written body as a PDF', () => {
  test('has its numbers, tables and footnotes, and loads no font that it does not need', async () => {
    const loadFont = vi.fn(resources.loadFont);
    const body = written(
      article('Giá'),
      clause(['Những 1.500.000 ₫', footnote('Đã gồm thuế')]),
      table([['Gạo', '☒']]),
    );
    const text = await textOf(await exportPdf(body, 'Mua gạo', { ...resources, loadFont }));
    expect(text.replace(/\s+/g, ' ')).toBe(
      'Điều 1. Giá 1. Những 1.500.000 ₫[1] Gạo [x] [1] Đã gồm thuế 1/1',
    );
    expect(loadFont.mock.calls.flat()).not.toContain('han');
  });

  test('loses nothing of a clause or a merged cell longer than a page, or of the widest table', async () => {
    const long = 'q '.repeat(4000);
    const widest = table([Array.from({ length: 63 }, () => 'q')]);
    const body = written(
      article('Dài'),
      long,
      table([[cell(long, { rowspan: 2 }), 'q'], [long]]),
      widest,
      'q'.repeat(500),
    );
    expect((await textOf(await exportPdf(body, '', resources))).match(/q/g)).toHaveLength(12_564);
  });

  test('is refused when a picture is damaged', async () => {
    const body = { ...written(image(pngHash, 9, 9)), images: { [pngHash]: png.with(44, 0xff) } };
    await expect(exportPdf(body, '', resources)).rejects.toMatchObject({ code: 'image_damaged' });
  });
});

describe.each([
  ['a written body', async (price: string) => written(price, image(pngHash, 9, 9))],
  ['a PDF', async (price: string) => ({ format: 'pdf', bytes: await pdfOf([price]) }) as const],
  [
    'a compressed PDF',
    async (price: string) =>
      ({ format: 'pdf', bytes: await pdfOf([price], { useObjectStreams: true }) }) as const,
  ],
  [
    'a PDF that needs a cover',
    async (price: string) =>
      ({ format: 'pdf', bytes: new Uint8Array([10, ...(await pdfOf([price]))]) }) as const,
  ],
])('the base PDF of %s', async (_, bodyWith) => {
  const source = trialSource(await bodyWith('Price 100'));
  const basePdf = await make(source);

  test('is accepted from a device that wrote other bytes for the same content', async () => {
    const other = await createBasePdfs(nodeResources('http://127.0.0.1:8080')).make(source);
    expect(Buffer.compare(other, basePdf)).not.toBe(0);
    await expect(check(source, other)).resolves.toBeUndefined();
  });

  test('is refused with another text, other signers or a page painted over', async () => {
    const signers = [...source.statement.signers].reverse();
    for (const forged of [
      await make({ ...source, body: await bodyWith('Price 900') }),
      await make({ ...source, statement: { ...source.statement, signers } }),
      await paintedOver(basePdf),
      png,
    ])
      await expect(check(source, forged)).rejects.toMatchObject({ code: 'base_pdf_differs' });
  });
});

test('a base PDF with a picture that the body lacks is refused', async () => {
  const source = trialSource(written('Giá'));
  const forged = await make({ ...source, body: written('Giá', image(pngHash, 99, 99)) });
  await expect(check(source, forged)).rejects.toMatchObject({ code: 'base_pdf_differs' });
});

test.each([
  ['nothing changed but its compression', 0, (drawing: string) => drawing, undefined],
  [
    'a white box over its text',
    0,
    (drawing: string) => `${drawing}1 g 0 0 595 842 re f`,
    'base_pdf_differs',
  ],
  ['invisible text', 0, (drawing: string) => drawing.replace('BT', 'BT 3 Tr'), 'base_pdf_differs'],
  [
    'a changed QR code',
    1,
    (drawing: string) => drawing.replace(/(.*) re\n/s, '$1 re n\n'),
    'base_pdf_differs',
  ],
])('a base PDF bound from a sheet with %s', async (_, sheet, redraw, refusal) => {
  const source = trialSource(written('Bên B không chịu phạt'));
  const { sheets, makeHost } = await makeBasePdf(source, withTypesetting(resources));
  const { node } = sheets.pages[sheet]!;
  const drawing = decodePDFRawStream(node.lookup(PDFName.Contents) as PDFRawStream).decode();
  const redrawn = node.context.flateStream(redraw(Buffer.from(drawing).toString('latin1')));
  node.set(PDFName.Contents, node.context.register(redrawn));
  const pdf = await bind(source, (await makeHost())!, sheets);
  expect(await check(source, pdf).catch(({ code }) => code)).toBe(refusal);
});

test('a reading copy never shows a page that the original hides from readers', async () => {
  let hidden = '';
  const shown = await pdfOf(['1', '2', '3', '4', '5'], {
    change(document) {
      const drawing = (price: string) => `BT /F 12 Tf 60 700 Td (Price ${price}) Tj ET`;
      const { context } = document;
      const { node } = document.getPage(1);
      const ref = context.register(context.stream(drawing('100')));
      const font = { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' };
      node.set(PDFName.Contents, ref);
      node.set(PDFName.Resources, context.obj({ Font: { F: font } }));
      hidden = `\n${ref.objectNumber} 0 obj\n<</Length ${drawing('900').length}>>\nstream\n${drawing('900')}\nendstream\nendobj\n`;
    },
  });
  const file = Buffer.from(shown).toString('latin1');
  const ending = file.slice(file.lastIndexOf('startxref'));
  const bytes = new Uint8Array(Buffer.from(`\n${file}${hidden}${ending}`, 'latin1'));
  expect(await textOf(bytes)).toContain('Price 100');
  expect(await textOf(await make(trialSource({ format: 'pdf', bytes })))).not.toContain(
    'Price 900',
  );
});

describe.each([false, true])('an original (compressed: %s)', async (useObjectStreams) => {
  const shadows: Record<string, string> = {};
  const sound = await pdfOf(['Price 100'], {
    useObjectStreams,
    change(document) {
      const { context, catalog } = document;
      const grey = { Subtype: 'Image', Width: 1, Height: 1, BitsPerComponent: 8, Length: 1 };
      const picture = context.stream('a', { ...grey, ColorSpace: 'DeviceGray' });
      const layer = context.register(context.obj({ Type: 'OCG' }));
      const refs = [picture, context.obj({ OCGs: [layer], D: { OFF: [layer] } })].map((object) =>
        context.register(object),
      );
      document.getPage(0).node.setXObject(PDFName.of('Seal'), refs[0]);
      catalog.set(PDFName.of('OCProperties'), refs[1]);
      shadows.picture = `${refs[0].objectNumber} 0 obj ${picture.dict}\nstream\nz\nendstream`;
      shadows.layer = `${refs[1].objectNumber} 0 obj <</OCGs [${layer}] /D <<>>>>`;
    },
  });
  const hostOf = async (bytes: Uint8Array) =>
    (
      await makeBasePdf(trialSource({ format: 'pdf', bytes }), withTypesetting(resources))
    ).makeHost();

  test('is extended without reading its pages when its index names the objects in it', async () => {
    expect((await hostOf(sound)).keepsObjects).toBe(true);
  });

  test.each(['picture', 'layer'])('is only attached when it hides a second %s', async (kind) => {
    const file = Buffer.from(sound).toString('latin1');
    const ending = file.slice(file.lastIndexOf('startxref'));
    const bytes = Buffer.from(`${file}\n${shadows[kind]}\nendobj\n${ending}`, 'latin1');
    const { isCover, document } = await hostOf(new Uint8Array(bytes));
    expect([isCover, document.getPageCount()]).toEqual([true, 0]);
  });
});

test('fifty signers with the longest names each get a field on a page, clear of the others', async () => {
  const long = 'Công ty Trách nhiệm hữu hạn '.repeat(8);
  const signers = Array.from({ length: 50 }, (_, at) => ({
    email: `signer${at}@example.test`,
    side: at % 2 ? 'A' : 'B',
    ...(at % 3 === 0 && {
      organisation: long.slice(0, 200),
      name: 'W'.repeat(120),
      jobTitle: long.slice(0, 120),
    }),
  }));
  const pdf = await loadPdf(await make(trialSource(written('Giá'), signers)));
  const boxes = pdf
    .getForm()
    .getFields()
    .flatMap((field) => field.acroField.getWidgets())
    .map((widget) => ({ page: widget.P(), ...widget.getRectangle() }));
  expect(boxes).toHaveLength(50);
  for (const { page, x, y, width, height } of boxes) {
    expect(x > 0 && y > 50 && x + width < 595 && y + height < 800).toBe(true);
    expect(
      boxes.filter(
        (other) =>
          other.page === page && Math.abs(other.x - x) < width && Math.abs(other.y - y) < height,
      ),
    ).toHaveLength(1);
  }
});

describe('signing', async () => {
  const original = await pdfOf(['Price 100']);
  const source: BasePdfSource = trialSource({ format: 'pdf', bytes: original });
  const basePdf = await make(source);
  const signers = await signInTurn(source, basePdf);
  const first = { ...signers[0]!.pades!, signerIndex: 0 };
  const altering = Buffer.concat([
    first.update,
    (await paintedOver(basePdf)).subarray(basePdf.length),
  ]);

  test.each([
    ['also alters a page', { update: altering }],
    ['fills another signer’s field', { signerIndex: 1 }],
    ['is not what its digest covers', { digest: '0'.repeat(64) }],
    ['is no update at all', { update: png }],
  ])('the next device refuses an update that %s', async (_, fault) => {
    await expect(addCheckedSignature(basePdf, { ...first, ...fault })).rejects.toMatchObject({
      code: 'pdf_update_invalid',
    });
  });

  test('a web view without WebCrypto accepts the same update', async () => {
    const expected = await addCheckedSignature(basePdf, first);
    vi.stubGlobal('crypto', {});
    const signed = await addCheckedSignature(basePdf, first).finally(vi.unstubAllGlobals);
    expect(Buffer.compare(signed, expected)).toBe(0);
  });

  test('the signed PDF begins with the original and ends with the validation data', async () => {
    const signed = await assembleSignedPdf({ basePdf, signers }, resources);
    expect(Buffer.compare(signed.subarray(0, original.length), original)).toBe(0);
    const store = (await loadPdf(signed)).catalog.lookup(PDFName.of('DSS'), PDFDict);
    expect(String(store.get(PDFName.of('Certs'))).match(/ R/g)).toHaveLength(2);
  });

  test('a bad update from the last signer is left out, and their field says so', async () => {
    const last = { ...signers[2]!, pades: { ...signers[2]!.pades!, update: altering } };
    const signed = await assembleSignedPdf({ basePdf, signers: signers.with(2, last) }, resources);
    const fields = await withPdf(signed, resources.pdfjs, (pdf) => pdf.getFieldObjects());
    expect(Object.keys(fields!).filter((name) => name.endsWith('pades'))).toEqual([
      expect.stringContaining('signer-1'),
    ]);
    const saysSo = ([, [field]]) => field.value?.includes('Not embedded in this PDF');
    expect(
      Object.entries(fields!)
        .filter(saysSo)
        .map(([name]) => name),
    ).toEqual([expect.stringContaining('signer-3')]);
  });

  test('Field report: Signing time is seven hours off (signed PDF)', async () => {
    const signer = { ...signers[1]!, signedAt: '2027-02-28T17:30:00.000Z' };
    const signed = await assembleSignedPdf({ basePdf, signers: [signer] }, resources);
    expect(await textOf(signed)).toContain('01/03/2027 00:30:00 (UTC+7)');
  });
});
