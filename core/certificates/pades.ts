import { signaturesOn } from '../contracts/lookups';
import type { Signature } from '../contracts/records/signature';
import type { ContractState } from '../contracts/state';
import type { Statement } from '../contracts/statements';

/** The room that a PDF keeps for each CMS signature, its chain and timestamp included. */
export const maxPadesCmsBytes = 20 * 1024;

export function takesPdfSignature(statement: Statement): boolean {
  return statement.subject === 'version' && statement.basePdfSha256 !== null;
}

/** In the order in which they were added to the PDF. */
export function pdfSignaturesOn(state: ContractState, versionId: string): Signature[] {
  return signaturesOn(state, versionId)
    .filter(({ signing }) => signing.method === 'certificate' && signing.pdf)
    .sort((first, second) => Date.parse(first.signedAt) - Date.parse(second.signedAt));
}
