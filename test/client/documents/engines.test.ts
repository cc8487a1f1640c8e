import { createRequire } from 'node:module';
import { article, bodyOf, clause, footnote, image, table, text } from '@giaplai/core/body/builders';
import { expect, test, vi } from 'vitest';
import { nodeResources } from '../../../dev/documents/resources';
import { trialSource } from '../../../dev/documents/trial-signing';
import { png, pngHash } from './files';

async function basePdfs() {
  const { createBasePdfs } = await import('@giaplai/client/pdf/base-pdfs');
  return createBasePdfs(nodeResources());
}

test('pdfmake’s builds for Node and for browsers accept each other’s base PDF', async () => {
  const inNode = await basePdfs();
  const browserBuild = createRequire(import.meta.url)(
    '../../../node_modules/pdfmake/build/pdfmake.js',
  );
  const createPdf = vi.spyOn(browserBuild, 'createPdf');
  vi.resetModules();
  vi.doMock('pdfmake', () => ({ default: browserBuild }));
  const inBrowser = await basePdfs();

  const document = bodyOf([
    article('Giá 合同'),
    clause([
      'Những điều khoản này '.repeat(300),
      text('gạch', 'underline', 'italic'),
      footnote('Thuế'),
    ]),
    table([['Gạo', '1.500.000 ₫']]),
    image(pngHash, 90, 90),
  ]);
  const source = trialSource({ format: 'written', document, images: { [pngHash]: png } });
  await expect(inNode.check(source, await inBrowser.make(source))).resolves.toBeUndefined();
  await expect(inBrowser.check(source, await inNode.make(source))).resolves.toBeUndefined();
  expect(createPdf).toHaveBeenCalledTimes(2);
});
