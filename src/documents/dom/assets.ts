import { IS_DOM } from 'expo/dom';
import type * as PdfJs from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { DocumentInitParameters } from 'pdfjs-dist/types/src/display/api';

/** A file that scripts/copy-document-assets put in public/, which phone builds carry too. */
export function assetUrl(path: string): string {
  return new URL(`${process.env.EXPO_BASE_URL || '/'}document-assets/${path}`, location.href).href;
}

interface LoadedPdfJs {
  library: typeof PdfJs;
  options: DocumentInitParameters;
}

let worker: PdfJs.PDFWorker | undefined;

export async function loadPdfJs(): Promise<LoadedPdfJs> {
  const library = await import('pdfjs-dist/legacy/build/pdf.mjs');
  // A page opened from a file cannot start a worker, so there its code runs in the page.
  if (IS_DOM) await import('./pdf-worker');
  library.GlobalWorkerOptions.workerSrc = assetUrl(`pdf.worker-${library.version}.js`);
  worker ??= new library.PDFWorker();
  return {
    library,
    options: {
      worker,
      cMapUrl: assetUrl('cmaps/'),
      standardFontDataUrl: assetUrl('standard_fonts/'),
      wasmUrl: assetUrl('wasm/'),
      iccUrl: assetUrl('iccs/'),
    },
  };
}
