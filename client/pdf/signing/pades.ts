import {
  PDFArray,
  PDFHexString,
  PDFName,
  PDFString,
  type PDFContext,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { maxPadesCmsBytes } from '@giaplai/core/certificates/pades';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { equalBytes } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { hex } from '@scure/base';
import { lastPositionOf, textAt } from '../bytes';
import { endingOf, writeRevision } from '../revision';
import { box } from './box';
import { addWidget, openSigningForm, printFlag } from './form';

export interface PadesUpdate {
  /** What follows the PDF so far, with zeros where the CMS will go. */
  update: Uint8Array;
  /** The SHA-256 of the signature's byte ranges, which the CMS is built around. */
  digest: string;
}

export interface PadesSignature extends PadesUpdate {
  /** The signer's position in the statement. */
  signerIndex: number;
  cms: Uint8Array;
}

const lockedFlag = 128;
/** As wide as any real offset, so that filling in the byte ranges moves nothing. */
const unknownOffset = 9_999_999_999;

/** Who signed and when is written above it, from their record, once all have signed. */
function stripAppearance(context: PDFContext): PDFRef {
  const drawing = `BT /Label 9 Tf ${box.width / 2 - 14} 5 Td (PAdES) Tj ET`;
  return context.register(
    context.stream(drawing, {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [0, 0, box.width, box.stripHeight],
      Resources: { Font: { Label: { Type: 'Font', Subtype: 'Type1', BaseFont: 'Times-Bold' } } },
    }),
  );
}

/** Where the signature's own entries lie in an update. */
function signatureIn(update: Uint8Array): {
  time: string;
  rangesAt: number;
  start: number;
  end: number;
} {
  const rangesAt = lastPositionOf(update, '/ByteRange');
  const [opening, time] =
    /^[^(]*\((D:\d{14}Z)\)\s*\/Contents /.exec(textAt(update, rangesAt, 120)) ?? [];
  refuseUnless(opening && time, 'pdf_update_invalid');
  const start = rangesAt + opening.length;
  return { time, rangesAt, start, end: start + 2 * maxPadesCmsBytes + '<>'.length };
}

/** A phone's web view has no WebCrypto while its page comes from a development server. */
async function digestOf(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array> {
  return crypto.subtle
    ? new Uint8Array(await crypto.subtle.digest('SHA-256', bytes))
    : sha256(bytes);
}

async function writeUpdate(
  pdf: Uint8Array,
  signerIndex: number,
  time: PDFString,
): Promise<PadesUpdate> {
  const form = await openSigningForm(pdf);
  const { context } = form;
  const field = form.fields[signerIndex]?.dict;
  refuseUnless(field, 'pdf_update_invalid');
  const { x, y } = field.lookup(PDFName.of('Rect'), PDFArray).asRectangle();

  const update = await writeRevision(context, endingOf(pdf), () => {
    const signature = context.obj({
      Type: 'Sig',
      Filter: 'Adobe.PPKLite',
      SubFilter: 'ETSI.CAdES.detached',
      ByteRange: [0, unknownOffset, unknownOffset, unknownOffset],
      M: time,
      Contents: PDFHexString.of('00'.repeat(maxPadesCmsBytes)),
    });
    form.acroForm.set(PDFName.of('SigFlags'), context.obj(3));
    return addWidget(
      form,
      context.obj({
        Type: 'Annot',
        Subtype: 'Widget',
        FT: 'Sig',
        T: PDFString.of(`${field.lookup(PDFName.of('T'), PDFString).asString()}-pades`),
        V: context.register(signature),
        P: field.get(PDFName.of('P')),
        F: printFlag + lockedFlag,
        Rect: [x, y - box.stripHeight, x + box.width, y],
        AP: { N: stripAppearance(context) },
      }),
    );
  });

  const { rangesAt, start, end } = signatureIn(update);
  const ranges = `/ByteRange [0 ${pdf.length + start} ${pdf.length + end} ${update.length - end}`;
  update.set(utf8ToBytes(ranges.padEnd(textAt(update, rangesAt, 120).indexOf(']'))), rangesAt);
  const covered = concatBytes(pdf, update.subarray(0, start), update.subarray(end));
  return { update, digest: hex.encode(await digestOf(covered)) };
}

/** `pdf` is the base PDF with the earlier certificate signatures, from `addCheckedSignature`. */
export function preparePadesUpdate(
  pdf: Uint8Array,
  signerIndex: number,
  now: Date,
): Promise<PadesUpdate> {
  return writeUpdate(pdf, signerIndex, PDFString.fromDate(now));
}

/** For an update that this device prepared itself. */
export function addSignature(pdf: Uint8Array, update: Uint8Array, cms: Uint8Array): Uint8Array {
  refuseUnless(cms.length <= maxPadesCmsBytes, 'pdf_signature_too_large');
  const signed = concatBytes(pdf, update);
  signed.set(utf8ToBytes(hex.encode(cms)), pdf.length + signatureIn(update).start + 1);
  return signed;
}

/** Accepts another signer's update only if this device would have written the very same bytes. */
export async function addCheckedSignature(
  pdf: Uint8Array,
  { signerIndex, update, digest, cms }: PadesSignature,
): Promise<Uint8Array> {
  const expected = await writeUpdate(pdf, signerIndex, PDFString.of(signatureIn(update).time));
  refuseUnless(
    equalBytes(update, expected.update) && digest === expected.digest,
    'pdf_update_invalid',
  );
  return addSignature(pdf, update, cms);
}
