import {
  IncrementalDocumentSnapshot,
  PDFStreamWriter,
  PDFWriter,
  type PDFContext,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { lastPositionOf, textAt } from './bytes';

/** How a file ends, which is all that an incremental update needs to know of its bytes. */
interface Ending {
  size: number;
  xrefOffset: number;
  hasXrefStream: boolean;
}

export function endingOf(pdf: Uint8Array): Ending {
  const xrefOffset = Number(/\d+/.exec(textAt(pdf, lastPositionOf(pdf, 'startxref'), 40)));
  const xref = /^\s*(?:xref|\d+\s+\d+\s+(obj))/.exec(textAt(pdf, xrefOffset, 40));
  refuseUnless(xref, 'pdf_damaged');
  return { size: pdf.length, xrefOffset, hasXrefStream: xref[1] !== undefined };
}

/**
 * The bytes of an incremental update: the objects that `change` adds, and the older ones that it
 * returns. Nothing is compressed, so every device writes the same bytes for the same change.
 */
export async function writeRevision(
  context: PDFContext,
  { size, xrefOffset, hasXrefStream }: Ending,
  change: () => PDFRef[],
): Promise<Uint8Array> {
  const snapshot = new IncrementalDocumentSnapshot(
    context.largestObjectNumber,
    new Set(),
    size,
    xrefOffset,
    context,
  );
  snapshot.markRefsForSave(change());
  if (!hasXrefStream)
    return PDFWriter.forContextWithSnapshot(context, Infinity, snapshot).serializeToBuffer();
  const writer = PDFStreamWriter.forContextWithSnapshot(
    context,
    Infinity,
    snapshot,
    false,
    Infinity,
  );
  const bytes = await writer.serializeToBuffer();
  // The writer hands back the numbers of its object and cross-reference streams, which are in use.
  context.largestObjectNumber += 2;
  return bytes;
}
