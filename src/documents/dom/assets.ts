import { loadPdfjs } from '@giaplai/client/pdf/open-pdf';
import type { PdfjsOptions } from '@giaplai/client/pdf/resources';
import { IS_DOM } from 'expo/dom';
import type * as PdfJs from 'pdfjs-dist';
import { assetUrl } from './asset-url';

interface PreparedPdfjs {
  library: typeof PdfJs;
  options: PdfjsOptions;
}

let worker: PdfJs.PDFWorker | undefined;

export async function preparePdfjs(): Promise<PreparedPdfjs> {
  const library = await loadPdfjs();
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
