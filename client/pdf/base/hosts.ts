import { PDFBool, PDFDict, PDFDocument, PDFHexString, PDFName, PDFString } from '@cantoo/pdf-lib';
import { limits } from '@giaplai/core/limits';
import type { LoadedBody } from '../../device';
import { spellsAt } from '../bytes';
import { decryptPdf } from '../decrypt';
import { loadPdf } from '../load-pdf';
import { addReadingCopy, coverFor } from './cover';
import { compareWithIndex } from './same-objects';

/** The PDF to which the app's own pages are added. */
export interface Host {
  document: PDFDocument;
  /** Set when the base PDF is to begin with these bytes. */
  original?: Uint8Array;
  /** The original stays in place, and readers are known to see the objects that pdf-lib saw. */
  keepsObjects?: boolean;
  isCover: boolean;
}

/** Null when this way would harm the original. */
export type HostMaker = () => Promise<Host | null>;

function dictionariesOf({ context }: PDFDocument): PDFDict[] {
  return context
    .enumerateIndirectObjects()
    .flatMap(([, object]) => (object instanceof PDFDict ? object : []));
}

/** Readers take a page added after a signature, certifying or not, as a forbidden change. */
function isSigned(document: PDFDocument): boolean {
  const isSignature = (object: unknown): boolean =>
    object instanceof PDFDict && object.has(PDFName.of('ByteRange'));
  return (
    document.catalog.has(PDFName.of('Perms')) ||
    dictionariesOf(document).some(
      (dict) => isSignature(dict) || isSignature(dict.get(PDFName.of('V'))),
    )
  );
}

/** Such a form leaves it to the reader to draw what was typed, which a signed PDF may not do. */
function hasUndrawnValues(document: PDFDocument): boolean {
  if (document.catalog.AcroForm()?.lookup(PDFName.of('NeedAppearances')) !== PDFBool.True)
    return false;
  return dictionariesOf(document).some((dict) => {
    const value = dict.lookup(PDFName.of('V'));
    return (
      (value instanceof PDFString || value instanceof PDFHexString) && value.decodeText() !== ''
    );
  });
}

async function extend(original: Uint8Array): Promise<Host | null> {
  // Readers disagree on where offsets count from when something precedes the header.
  if (!spellsAt(original, '%PDF-')) return null;
  const document = await loadPdf(original);
  const { context, catalog } = document;
  if (
    catalog.AcroForm()?.has(PDFName.of('XFA')) ||
    isSigned(document) ||
    hasUndrawnValues(document)
  )
    return null;
  context.largestObjectNumber = Math.max(
    context.largestObjectNumber,
    (context.trailerInfo.Size?.asNumber() ?? 0) - 1,
  );
  const objects = compareWithIndex(original, context);
  if (objects === 'different') return null;
  return { document, original, keepsObjects: objects === 'same', isCover: false };
}

async function coverWithCopy(original: Uint8Array): Promise<Host | null> {
  if (original.length > limits.storedFileBytes * 0.45) return null;
  const source = await decryptPdf(original);
  if (hasUndrawnValues(source) || compareWithIndex(original, source.context) === 'different')
    return null;
  const document = await coverFor(original);
  addReadingCopy(document, source);
  return { document, isCover: true };
}

/** The ways to try, best first, and the one that always works. */
export function hostsFor(body: LoadedBody): {
  preferred: HostMaker[];
  lastResort(): Promise<Host>;
} {
  if (body.format === 'written')
    return {
      preferred: [],
      lastResort: async () => ({
        document: await PDFDocument.create({ updateMetadata: false }),
        isCover: false,
      }),
    };
  return {
    preferred: [() => extend(body.bytes), () => coverWithCopy(body.bytes)],
    lastResort: async () => ({ document: await coverFor(body.bytes), isCover: true }),
  };
}
