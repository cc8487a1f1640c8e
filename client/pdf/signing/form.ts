import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFParser,
  type PDFContext,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { lastPositionOf } from '../bytes';

/** Opens the last section of a base PDF, which repeats every object that signing touches. */
export const formMarker = '\n%GiapLai signing form\n';

export const printFlag = 4;

export interface SigningForm {
  context: PDFContext;
  catalogRef: PDFRef;
  catalog: PDFDict;
  acroFormRef: PDFRef;
  acroForm: PDFDict;
  /** One for each of the statement's signers, in their order. */
  fields: { ref: PDFRef; dict: PDFDict }[];
}

/** Parses only from the marker on, so that signing costs the same however long the contract is. */
export async function openSigningForm(pdf: Uint8Array): Promise<SigningForm> {
  const start = lastPositionOf(pdf, formMarker);
  refuseUnless(start >= 0, 'base_pdf_differs');
  const tail = concatBytes(utf8ToBytes('%PDF-1.7'), pdf.subarray(start));
  const context = await PDFParser.forBytesWithOptions(tail).parseDocument();
  const catalogRef = context.trailerInfo.Root as PDFRef;
  const catalog = context.lookup(catalogRef, PDFDict);
  const acroFormRef = catalog.get(PDFName.of('AcroForm')) as PDFRef;
  const acroForm = context.lookup(acroFormRef, PDFDict);
  // An imported form's own fields lie before the marker, so they are not found.
  const fields = acroForm
    .lookup(PDFName.of('Fields'), PDFArray)
    .asArray()
    .flatMap((ref) => {
      const dict = context.lookupMaybe(ref, PDFDict);
      return dict?.get(PDFName.of('FT')) === PDFName.of('Tx') ? { ref: ref as PDFRef, dict } : [];
    });
  return { context, catalogRef, catalog, acroFormRef, acroForm, fields };
}

/** Lists a widget in the form and on its page, and returns the two objects that this changes. */
export function addWidget(
  { context, acroForm, acroFormRef }: Pick<SigningForm, 'context' | 'acroForm' | 'acroFormRef'>,
  widget: PDFDict,
): PDFRef[] {
  const ref = context.register(widget);
  const pageRef = widget.get(PDFName.of('P')) as PDFRef;
  acroForm.lookup(PDFName.of('Fields'), PDFArray).push(ref);
  context.lookup(pageRef, PDFDict).lookup(PDFName.Annots, PDFArray).push(ref);
  return [acroFormRef, pageRef];
}
