import {
  decodePDFRawStream,
  PDFContext,
  PDFDict,
  PDFName,
  PDFObjectParser,
  PDFRawStream,
  PDFRef,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { equalBytes } from '@noble/curves/utils.js';
import { textAt } from '../bytes';
import { indexOf, objectAfter, type Entry } from './object-index';

/** Fetches objects as a reader does, from where the index says that they are. */
function fetcherFor(
  pdf: Uint8Array,
  entries: Map<number, Entry>,
): (ref: PDFRef) => PDFObject | undefined {
  const context = PDFContext.create();
  const unpacked = new Map<number, { objects: Uint8Array; places: number[] }>();
  function unpack(number: number): { objects: Uint8Array; places: number[] } {
    const stream = entries.get(number)?.[0] === 1 && objectOf(PDFRef.of(number));
    refuseUnless(stream instanceof PDFRawStream, 'pdf_damaged');
    const bytes = decodePDFRawStream(stream).decode();
    const first = Number(stream.dict.get(PDFName.of('First')));
    const places = textAt(bytes, 0, first).trim().split(/\s+/).map(Number);
    const contents = { objects: bytes.subarray(first), places };
    unpacked.set(number, contents);
    return contents;
  }
  function objectOf({ objectNumber, generationNumber }: PDFRef): PDFObject | undefined {
    const [kind, where, which] = entries.get(objectNumber) ?? [0, 0, 0];
    if (kind === 0 || where === 0) return undefined;
    if (kind === 1) {
      refuseUnless(
        parseInt(textAt(pdf, where, 40)) === objectNumber && which === generationNumber,
        'pdf_damaged',
      );
      return objectAfter(/^\s*\d+\s+\d+\s+obj/, pdf, where, context);
    }
    const { objects, places } = unpacked.get(where) ?? unpack(where);
    refuseUnless(places[2 * which] === objectNumber, 'pdf_damaged');
    return PDFObjectParser.forBytes(objects.subarray(places[2 * which + 1]), context).parseObject();
  }
  return objectOf;
}

const partsOf = (object?: PDFObject): [text: string, contents: Uint8Array] =>
  object instanceof PDFRawStream
    ? [String(object.dict), object.contents]
    : [String(object), new Uint8Array()];

/** Tags and bookmarks draw nothing, and can be most of a file's objects. */
const drawnPartsOf = (catalog: PDFDict): string =>
  ['Pages', 'AcroForm', 'OCProperties'].map((key) => catalog.get(PDFName.of(key))).join(' ');

function holdsIndexedObjects(pdf: Uint8Array, loaded: PDFContext): boolean {
  const { root, entries } = indexOf(pdf);
  refuseUnless(root instanceof PDFRef, 'pdf_damaged');
  const objectOf = fetcherFor(pdf, entries);
  const reached = new Set([root]);
  for (const ref of reached) {
    const [text, contents] = partsOf(objectOf(ref));
    const [loadedText, loadedContents] = partsOf(loaded.lookup(ref));
    if (text !== loadedText || !equalBytes(contents, loadedContents)) return false;
    // An object that is appended would take this number, and so become part of the original.
    refuseUnless(ref.objectNumber <= loaded.largestObjectNumber, 'pdf_damaged');
    const links = ref === root ? drawnPartsOf(loaded.lookup(root, PDFDict)) : text;
    for (const [, number, generation] of links.matchAll(/\b(\d+) (\d+) R\b/g))
      reached.add(PDFRef.of(Number(number), Number(generation)));
  }
  return root === loaded.trailerInfo.Root;
}

/**
 * pdf-lib takes the last copy of an object in a file, and readers the one that its index names.
 * Compares the two for every object that pages use, be it text, a picture or a layer.
 */
export function compareWithIndex(
  file: Uint8Array,
  loaded: PDFContext,
): 'same' | 'different' | 'unknown' {
  if (loaded.isDecrypted) return 'unknown';
  const pdf = file.subarray(Math.max(0, textAt(file, 0, 1024).indexOf('%PDF-')));
  try {
    return holdsIndexedObjects(pdf, loaded) ? 'same' : 'different';
  } catch {
    return 'unknown';
  }
}
