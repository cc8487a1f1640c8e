import { PDFHexString, PDFName, type PDFRef } from '@cantoo/pdf-lib';
import type { ValidationData } from '@giaplai/core/certificates/validation-data';
import { isRefusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { concatBytes } from '@noble/hashes/utils.js';
import { hex } from '@scure/base';
import pMap from 'p-map';
import type { DocumentResources } from './resources';
import { endingOf, writeRevision } from './revision';
import { appearanceOf } from './signing/appearance';
import { box } from './signing/box';
import { openSigningForm, type SigningForm } from './signing/form';
import { createLettering } from './signing/lettering';
import { addCheckedSignature, type PadesUpdate } from './signing/pades';
import { recordLines, type SignerRecord } from './signing/record';

export interface PdfSigner extends SignerRecord {
  /** Their position in the statement. */
  signerIndex: number;
  pades?: (PadesUpdate & ValidationData & { cms: Uint8Array }) | null;
}

export interface SignedPdfSource {
  basePdf: Uint8Array;
  /** In the order in which they signed. */
  signers: PdfSigner[];
}

/** No later signer checks the last update. A bad one is left out, and its signer's field says so. */
async function withPadesSignatures(
  source: SignedPdfSource,
): Promise<{ pdf: Uint8Array; signers: PdfSigner[] }> {
  let pdf = source.basePdf;
  const signers: PdfSigner[] = [];
  for (const signer of source.signers) {
    const { signerIndex, pades } = signer;
    const unsigned = pdf;
    try {
      if (pades) pdf = await addCheckedSignature(pdf, { ...pades, signerIndex });
    } catch (error) {
      if (!isRefusal(error, 'pdf_update_invalid', 'pdf_signature_too_large')) throw error;
    }
    signers.push({ ...signer, lacksPades: pdf === unsigned });
  }
  return { pdf, signers };
}

function addSecurityStore(
  { context, catalog, catalogRef }: SigningForm,
  all: ValidationData[],
): PDFRef[] {
  if (!all.length) return [];
  const streams = (kind: keyof ValidationData): PDFRef[] => {
    const distinct = new Map(
      all.flatMap((data) => data[kind]).map((file) => [hex.encode(file), file]),
    );
    return [...distinct.values()].map((file) => context.register(context.stream(file)));
  };
  const store = {
    Type: 'DSS',
    Certs: streams('certificates'),
    OCSPs: streams('ocspResponses'),
    CRLs: streams('crls'),
  };
  catalog.set(PDFName.of('DSS'), context.register(context.obj(store)));
  return [catalogRef];
}

/**
 * The base PDF, then each certificate signer's update, then one that fills every signer's field
 * and adds the validation data. No PAdES signature depends on when an electronic signer signed.
 */
export async function assembleSignedPdf(
  source: SignedPdfSource,
  resources: Pick<DocumentResources, 'loadFont'>,
): Promise<Uint8Array> {
  const { pdf, signers } = await withPadesSignatures(source);
  const form = await openSigningForm(pdf);
  const { context } = form;
  const lettering = createLettering(resources);
  const records = await pMap(
    signers,
    async (signer) => ({ signer, commands: await appearanceOf(signer, lettering) }),
    { concurrency: 1 },
  );
  const update = await writeRevision(context, endingOf(pdf), () => {
    const appearance = {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [0, 0, box.width, box.recordHeight],
      Resources: lettering.embed(context),
    };
    const filled = records.map(({ signer, commands }) => {
      const field = form.fields[signer.signerIndex];
      refuseUnless(field, 'base_pdf_differs');
      const drawn = context.register(context.stream(commands, appearance));
      field.dict.set(PDFName.of('V'), PDFHexString.fromText(recordLines(signer).join('\r')));
      field.dict.set(PDFName.of('AP'), context.obj({ N: drawn }));
      return field.ref;
    });
    const validationData = source.signers.flatMap(({ pades }) => pades ?? []);
    return [...filled, ...addSecurityStore(form, validationData)];
  });
  return concatBytes(pdf, update);
}
