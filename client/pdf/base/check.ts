import { refuseUnless } from '@giaplai/core/errors/refusal';
import { equalBytes } from '@noble/curves/utils.js';
import type { BasePdfSource } from '../../device';
import { loadPdf } from '../load-pdf';
import { withPdf } from '../open-pdf';
import { printedText } from '../page-texts';
import { bind } from './bind';
import type { Host } from './hosts';
import { makeBasePdf } from './make';
import { drawTheSame } from './same-drawing';
import { layOutSheets, type SheetResources, type Sheets } from './sheets';

/** Two devices may know the app by different addresses. The proposer's is beside the QR code. */
function appUrlIn(pdf: Uint8Array, { pdfjs }: SheetResources): Promise<string | undefined> {
  return withPdf(pdf, pdfjs, async (opened) => {
    const text = await printedText(await opened.getPage(opened.numPages));
    return text
      .replace(/\s/g, '')
      .match(/https?:\/\/[\w.:[\]-]+(?=\/check\/)/g)
      ?.at(-1);
  }).catch(() => undefined);
}

/**
 * Binds the PDF's own sheets into a fresh host. Equal bytes show that it holds the original and
 * the right fields, and no script, annotation or altered page.
 */
async function isMadeOf(
  source: BasePdfSource,
  host: Host,
  sheets: Sheets,
  pdf: Uint8Array,
): Promise<boolean> {
  const pages = (await loadPdf(pdf)).getPages().slice(host.document.getPageCount());
  return (
    drawTheSame(sheets.pages, pages) &&
    equalBytes(await bind(source, host, { ...sheets, pages }), pdf)
  );
}

/** Accepts only what this device would have made, but for the way in which engines compress. */
export async function checkBasePdf(
  source: BasePdfSource,
  pdf: Uint8Array,
  resources: SheetResources,
): Promise<void> {
  const expected = await makeBasePdf(source, resources);
  if (equalBytes(expected.bytes, pdf)) return;
  const host = await expected.makeHost();
  refuseUnless(host, 'base_pdf_differs');
  const appUrl = (await appUrlIn(pdf, resources)) ?? resources.appUrl;
  const sheets =
    appUrl === resources.appUrl
      ? expected.sheets
      : await layOutSheets(source, host.isCover, { ...resources, appUrl });
  refuseUnless(await isMadeOf(source, host, sheets, pdf).catch(() => false), 'base_pdf_differs');
}
