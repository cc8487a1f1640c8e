import { currentVersion } from '@giaplai/core/contracts/lookups';
import type { Signature } from '@giaplai/core/contracts/records/signature';
import type { ContractState } from '@giaplai/core/contracts/state';
import { isRefusal } from '@giaplai/core/errors/refusal';
import pMap from 'p-map';
import { openPades } from '../certificates/evidence';
import { openManifest } from '../contracts/open-version';
import { provenSignatures } from '../contracts/proven-signatures';
import type { Device } from '../device';
import { downloadFile } from '../files/download';
import type { TransferOptions } from '../files/stored-file';
import { openDrawing } from '../signing/electronic';
import type { PdfSigner, SignedPdfSource } from './signed-pdf';

/** Its signer has signed, so a drawing or an update that never opens must not hold up the PDF. */
function nullIfDamaged(error: unknown): null {
  if (isRefusal(error, 'content_altered', 'format_unknown', 'not_found')) return null;
  throw error;
}

/** The current version's base PDF and the signatures on it so far. Null if it has no base PDF. */
export async function loadSignedPdfSource(
  device: Device,
  state: ContractState,
  transfer: TransferOptions = {},
): Promise<SignedPdfSource | null> {
  const { statement, basePdf: file } = await openManifest(device, state, currentVersion(state).id);
  if (!file) return null;
  const signatures = provenSignatures(state, statement);

  const openSigner = async (signature: Signature): Promise<PdfSigner> => {
    const { signer, signedAt, certificate, signing } = signature;
    const signerIndex = statement.signers.findIndex(({ email }) => email === signer.email);
    const record = { signerIndex, signer, signedAt, certificate };
    if (signing.method === 'electronic')
      return {
        ...record,
        drawing: await openDrawing(device, state, signature).catch(nullIfDamaged),
      };
    const pades = signing.pdf && (await openPades(device, state, signature).catch(nullIfDamaged));
    return { ...record, pades };
  };
  const [basePdf, signers] = await Promise.all([
    downloadFile(device, statement.contractId, file, transfer),
    pMap(signatures, openSigner, { concurrency: 3 }),
  ]);
  signers.sort((first, second) => Date.parse(first.signedAt) - Date.parse(second.signedAt));
  return { basePdf, signers };
}
