import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';

/** Opens a PDF for writing. Without a password it rejects an encrypted one. */
export function loadPdf(bytes: Uint8Array, password?: string): Promise<PDFDocument> {
  return PDFDocument.load(bytes, {
    password,
    updateMetadata: false,
    parseSpeed: ParseSpeeds.Fastest,
  });
}

export function savePdf(document: PDFDocument, useObjectStreams = false): Promise<Uint8Array> {
  return document.save({
    useObjectStreams,
    addDefaultPage: false,
    updateFieldAppearances: false,
    objectsPerTick: Infinity,
  });
}
