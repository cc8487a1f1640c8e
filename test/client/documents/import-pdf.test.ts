import { runInNewContext } from 'node:vm';
import { PDFName } from '@cantoo/pdf-lib';
import { importFile } from '@giaplai/client/import/import-file';
import { limits } from '@giaplai/core/limits';
import { expect, test } from 'vitest';
import { nodeResources } from '../../../dev/documents/resources';
import { pdfOf, png } from './files';

const importBytes = (bytes: Uint8Array) =>
  importFile({ name: 'hop-dong.pdf', bytes }, nodeResources());

test('a PDF is kept byte for byte, with the text of each page and of its form', async () => {
  const bytes = await pdfOf(['Price', ''], {
    change(document) {
      const field = document.getForm().createTextField('price');
      field.setText('1.500.000');
      field.addToPage(document.getPage(0));
    },
  });
  expect(await importBytes(bytes)).toEqual({
    format: 'pdf',
    bytes,
    unlocked: false,
    pages: ['Price\n1.500.000', ''],
    notes: [{ code: 'pages_without_text', count: 1 }],
  });
  expect(bytes.length).toBeGreaterThan(0);
});

test('Field report: Large files stall (exactly 20 MiB is imported, one byte more is not)', async () => {
  const padded = Buffer.alloc(limits.fileBytes + 1, '\n');
  padded.set(await pdfOf(['Price']));
  expect(await importBytes(padded.subarray(0, -1))).toHaveProperty('pages', ['Price']);
  await expect(importBytes(padded)).rejects.toThrow('20 MB');
});

test('a whole PDF that lacks its index is imported, as readers open it', async () => {
  const file = Buffer.from(await pdfOf(['One', 'Two'])).toString('latin1');
  const bytes = Buffer.from(file.replace(/xref\n0 [^t]*|startxref\n\d+/g, ''), 'latin1');
  expect(await importBytes(bytes)).toHaveProperty('pages', ['One', 'Two']);
});

const withCatalogEntry = (key: string, value: object) =>
  pdfOf(['Please wait'], {
    change: ({ catalog, context }) => catalog.set(PDFName.of(key), context.obj(value as never)),
  });

test.each([
  ['a PNG renamed .pdf', async () => png, 'file_is_picture'],
  ['an empty file', async () => new Uint8Array(), 'file_empty'],
  ['a web page', async () => Buffer.from('<html>Not found</html>'), 'file_not_document'],
  ['an old Word file', async () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'word_old_or_locked'],
  [
    'an interrupted download',
    async () => (await pdfOf(['One', 'Two'])).subarray(0, -400),
    'pdf_damaged',
  ],
  [
    'a header without a document',
    async () => Buffer.from('%PDF-1.7\nstartxref\n0\n%%EOF'),
    'pdf_damaged',
  ],
  [
    'a dynamic XFA form',
    () => withCatalogEntry('AcroForm', { XFA: ['template'], Fields: [] }),
    'pdf_needs_acrobat',
  ],
  ['a portfolio', () => withCatalogEntry('Collection', { View: 'D' }), 'pdf_needs_acrobat'],
])('%s is refused with its reason', async (_, make, code) => {
  await expect(importBytes(await make())).rejects.toMatchObject({ code });
});

test('reading a PDF leaves arrays with the engine’s own push', async () => {
  await importFile({ bytes: await pdfOf(['Price 100']) });
  // pdf.js also replaces this realm's `toString`, to have its stand-ins pass for native.
  expect(runInNewContext('Function.prototype.toString').call([].push)).toContain('[native code]');
});
