import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fontFiles } from '@giaplai/client/pdf/font-files';
import type { DocumentResources } from '@giaplai/client/pdf/resources';

const { resolve } = createRequire(import.meta.url);
const pdfjs = dirname(resolve('pdfjs-dist/package.json'));

/** Fonts and pdf.js's data, read from the installed packages. */
export function nodeResources(appUrl = 'https://giaplai.example'): DocumentResources {
  return {
    appUrl,
    loadFont: (name) => readFile(resolve(fontFiles[name])),
    pdfjs: {
      cMapUrl: `${pdfjs}/cmaps/`,
      standardFontDataUrl: `${pdfjs}/standard_fonts/`,
      wasmUrl: `${pdfjs}/wasm/`,
    },
  };
}
