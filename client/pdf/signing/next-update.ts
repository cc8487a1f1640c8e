import {
  addCheckedSignature,
  preparePadesUpdate,
  type PadesSignature,
  type PadesUpdate,
} from './pades';

export interface PdfTurn {
  basePdf: Uint8Array;
  /** In the order in which they were made. */
  earlier: PadesSignature[];
  /** The next signer's position in the statement. */
  signerIndex: number;
}

/** Refuses to sign over an earlier update that did more than add its signer's signature. */
export async function prepareNextUpdate({
  basePdf,
  earlier,
  signerIndex,
}: PdfTurn): Promise<PadesUpdate> {
  let pdf = basePdf;
  for (const signature of earlier) pdf = await addCheckedSignature(pdf, signature);
  return preparePadesUpdate(pdf, signerIndex, new Date());
}
