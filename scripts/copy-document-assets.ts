import { cp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fontFiles } from '@giaplai/client/pdf/font-files';

// Expo serves public/ with the web app and packs it into phone builds, so no CDN is ever asked.
const target = join(import.meta.dirname, '../public/document-assets');
const require = createRequire(import.meta.url);
const pdfjs = dirname(require.resolve('pdfjs-dist/package.json'));
const { version } = require('pdfjs-dist/package.json');

await rm(target, { recursive: true, force: true });
for (const folder of ['cmaps', 'iccs', 'standard_fonts', 'wasm'])
  await cp(join(pdfjs, folder), join(target, folder), { recursive: true });
await cp(join(pdfjs, 'legacy/build/pdf.worker.min.mjs'), join(target, `pdf.worker-${version}.js`));
for (const [name, file] of Object.entries(fontFiles))
  await cp(require.resolve(file), join(target, 'fonts', `${name}.ttf`));
const qrReader = createRequire(require.resolve('barcode-detector')).resolve(
  'zxing-wasm/reader/zxing_reader.wasm',
);
await cp(qrReader, join(target, 'zxing_reader.wasm'));
