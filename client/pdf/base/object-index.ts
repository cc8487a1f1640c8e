import {
  decodePDFRawStream,
  PDFArray,
  PDFContext,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFObjectParser,
  PDFRawStream,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { textAt } from '../bytes';
import { endingOf } from '../revision';

/** A row of a cross-reference stream: free; at an offset; or at a place in an object stream. */
export type Entry = [kind: number, offsetOrStream: number, generationOrPlace: number];

interface Section {
  trailer: PDFDict;
  entries: [objectNumber: number, entry: Entry][];
}

const numberIn = (dict: PDFDict | undefined, key: string): number | undefined =>
  dict?.lookupMaybe(PDFName.of(key), PDFNumber)?.asNumber();

const numbersIn = (dict: PDFDict, key: string): number[] | undefined =>
  dict.lookupMaybe(PDFName.of(key), PDFArray)?.asArray().map(Number);

/** The object after the words that must stand at an offset. */
export function objectAfter(
  opening: RegExp,
  pdf: Uint8Array,
  offset: number,
  context: PDFContext,
): PDFObject {
  const found = opening.exec(textAt(pdf, offset, 40));
  refuseUnless(found, 'pdf_damaged');
  return PDFObjectParser.forBytes(pdf.subarray(offset + found[0].length), context).parseObject();
}

function tableAt(pdf: Uint8Array, start: number, context: PDFContext): Section {
  const entries: Section['entries'] = [];
  let [at, next] = [start, 0];
  for (let row; (row = /^\s*(\d+)\s+(\d+)(?: +([nf]))?/.exec(textAt(pdf, at, 40)));) {
    at += row[0].length;
    if (row[3]) entries.push([next++, [Number(row[3] === 'n'), Number(row[1]), Number(row[2])]]);
    else next = Number(row[1]);
  }
  const trailer = objectAfter(/^\s*trailer/, pdf, at, context);
  refuseUnless(trailer instanceof PDFDict, 'pdf_damaged');
  return { trailer, entries };
}

/** pdf-lib inflates a stream, but leaves each row as its difference from the row above. */
function rowsOf(stream: PDFRawStream, width: number): Uint8Array[] {
  const bytes = decodePDFRawStream(stream).decode();
  const predictor =
    numberIn(stream.dict.lookupMaybe(PDFName.of('DecodeParms'), PDFDict), 'Predictor') ?? 1;
  refuseUnless(width > 0 && (predictor === 1 || predictor >= 10), 'pdf_damaged');
  const rows: Uint8Array[] = [];
  for (let at = 0; at < bytes.length; at += width) {
    const filter = predictor === 1 ? 0 : bytes[at++];
    refuseUnless(filter === 0 || filter === 2, 'pdf_damaged');
    const above = filter ? rows.at(-1) : undefined;
    rows.push(bytes.subarray(at, at + width).map((byte, column) => byte + (above?.[column] ?? 0)));
  }
  return rows;
}

function streamAt(pdf: Uint8Array, offset: number, context: PDFContext): Section {
  const stream = objectAfter(/^\s*\d+\s+\d+\s+obj/, pdf, offset, context);
  refuseUnless(stream instanceof PDFRawStream, 'pdf_damaged');
  const trailer = stream.dict;
  const [first = 0, second = 0, third = 0] = numbersIn(trailer, 'W') ?? [];
  const ranges = numbersIn(trailer, 'Index') ?? [0, numberIn(trailer, 'Size') ?? 0];
  const rows = rowsOf(stream, first + second + third);
  const entries: Section['entries'] = [];
  while (ranges.length > 0) {
    const [start = 0, count = 0] = ranges.splice(0, 2);
    for (let at = 0; at < count; at += 1) {
      const row = rows[entries.length];
      refuseUnless(row, 'pdf_damaged');
      const field = (from: number, to?: number): number =>
        row.subarray(from, to).reduce((value, byte) => value * 256 + byte, 0);
      const kind = first ? field(0, first) : 1;
      entries.push([start + at, [kind, field(first, first + second), field(first + second)]]);
    }
  }
  return { trailer, entries };
}

/** Readers enter a linearized file at its head, but at its end once anything is appended. */
function entranceOf(pdf: Uint8Array): number {
  const { xrefOffset } = endingOf(pdf);
  const head = /^[^]*?\/Linearized[^]*?endobj\s*/.exec(textAt(pdf, 0, 2048))?.[0];
  if (head && Number(/\/L\s+(\d+)/.exec(head)?.[1] ?? pdf.length) === pdf.length)
    refuseUnless(xrefOffset >= head.trimEnd().length && xrefOffset <= head.length, 'pdf_damaged');
  return xrefOffset;
}

/** A file's cross-reference sections, which pdf-lib skips. Throws when one cannot be read. */
export function indexOf(pdf: Uint8Array): { root?: PDFObject; entries: Map<number, Entry> } {
  const context = PDFContext.create();
  const entries = new Map<number, Entry>();
  let root: PDFObject | undefined;
  const offsets = new Set([entranceOf(pdf)]);
  for (const offset of offsets) {
    const table = /^\s*xref/.exec(textAt(pdf, offset, 40));
    const section = table
      ? tableAt(pdf, offset + table[0].length, context)
      : streamAt(pdf, offset, context);
    root ??= section.trailer.get(PDFName.of('Root'));
    for (const [number, entry] of section.entries)
      if (!entries.has(number)) entries.set(number, entry);
    for (const key of ['XRefStm', 'Prev']) {
      const earlier = section.trailer.get(PDFName.of(key));
      if (earlier) offsets.add(Number(earlier));
    }
  }
  return { root, entries };
}
