import { decodePDFRawStream, PDFDict, PDFName, PDFRawStream, type PDFPage } from '@cantoo/pdf-lib';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { equalBytes } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { BasePdfSource } from '../../device';
import { loadPdf } from '../load-pdf';
import { withPdf } from '../open-pdf';
import { textsOfPages } from '../page-texts';
import type { DocumentResources } from '../resources';
import { bind } from './bind';
import { makeBasePdf, type Made } from './make';
import { footerNote } from './sheets';

const squeezed = (text: string): string => text.replace(/\s/g, '');

function picturesOn(sheets: PDFPage[]): string {
  const hashes = sheets.flatMap(({ node }) =>
    (node.Resources()?.lookupMaybe(PDFName.XObject, PDFDict)?.values() ?? []).flatMap((ref) => {
      const stream = node.context.lookup(ref);
      if (!(stream instanceof PDFRawStream)) return [];
      const isDeflated = stream.dict.get(PDFName.of('Filter')) === PDFName.FlateDecode;
      return bytesToHex(sha256(isDeflated ? decodePDFRawStream(stream).decode() : stream.contents));
    }),
  );
  return [...new Set(hashes)].join();
}

/**
 * Binds the PDF's own sheets into a fresh host. Equal bytes show that it holds the original and
 * the right fields, and no script, annotation or altered page. Gives the number of its first sheet.
 */
async function firstSheetOf(
  source: BasePdfSource,
  pdf: Uint8Array,
  expected: Made,
): Promise<number | null> {
  const host = await expected.makeHost();
  if (!host) return null;
  const hostPages = host.document.getPageCount();
  const pages = (await loadPdf(pdf)).getPages().slice(hostPages);
  const rebound = await bind(source, host, { pages, places: expected.sheets.places });
  const isSound =
    equalBytes(rebound, pdf) && picturesOn(pages) === picturesOn(expected.sheets.pages);
  return isSound ? hostPages + 1 : null;
}

/** Engines compress differently, so where the bytes differ the sheets are compared by their text. */
export async function checkBasePdf(
  source: BasePdfSource,
  pdf: Uint8Array,
  resources: DocumentResources,
): Promise<void> {
  const expected = await makeBasePdf(source, resources);
  if (equalBytes(expected.bytes, pdf)) return;
  const first = await firstSheetOf(source, pdf, expected).catch(() => null);
  refuseUnless(first, 'base_pdf_differs');
  const footer = new RegExp(`${squeezed(footerNote(source))}(\\d+/\\d+)?$`);
  const wordingOf = async (bytes: Uint8Array): Promise<string> => {
    const texts = await withPdf(bytes, resources.pdfjs, (opened) => textsOfPages(opened, first));
    // Two devices may know the app by different addresses.
    texts.push(texts.pop()?.replace(/^https?:\/\/[\w.:[\]-]+(?=\/\s*check\/)/m, '') ?? '');
    return texts.map((text) => squeezed(text).replace(footer, '')).join('');
  };
  refuseUnless((await wordingOf(pdf)) === (await wordingOf(expected.bytes)), 'base_pdf_differs');
}
