import { Refusal } from '@giaplai/core/errors/refusal';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { PdfjsOptions } from './resources';

const nativePush = Array.prototype.push;

/**
 * On Node 20 and older web views, pdf.js and its worker each replace `push` for the whole program
 * with a far slower one, which differs only in an error for arrays whose length is locked.
 */
function restorePush(): void {
  if (Array.prototype.push !== nativePush) Array.prototype.push = nativePush;
}

/** The only import of pdf.js, so that the bundler keeps it in one chunk that loads on demand. */
export function loadPdfjs(): Promise<typeof import('pdfjs-dist')> {
  return import('pdfjs-dist/legacy/build/pdf.mjs').finally(restorePush);
}

/** The caller destroys the document. */
export async function openPdf(
  bytes: Uint8Array,
  options: PdfjsOptions = {},
): Promise<PDFDocumentProxy> {
  const { getDocument, VerbosityLevel } = await loadPdfjs();
  const task = getDocument({
    ...options,
    // pdf.js takes over the buffer that it is given.
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await task.promise.finally(restorePush);
  } catch (error) {
    await task.destroy();
    const name = error instanceof Error ? error.name : '';
    if (name === 'PasswordException')
      throw new Refusal(options.password ? 'pdf_password_wrong' : 'pdf_password_needed');
    throw asDamage(error);
  }
}

/** Whatever pdf.js's parser trips over reaches us under one of these names. */
function asDamage(error: unknown): unknown {
  const names = ['InvalidPDFException', 'UnknownErrorException'];
  return error instanceof Error && names.includes(error.name) ? new Refusal('pdf_damaged') : error;
}

export async function withPdf<Result>(
  bytes: Uint8Array,
  options: PdfjsOptions | undefined,
  read: (pdf: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const pdf = await openPdf(bytes, options);
  try {
    return await read(pdf);
  } catch (error) {
    throw asDamage(error);
  } finally {
    await pdf.destroy();
  }
}
