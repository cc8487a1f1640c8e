import type { Device } from '@giaplai/client/device';
import { loadSignedPdfSource } from '@giaplai/client/pdf/signed-pdf-source';
import { currentVersion } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { evidenceTools } from '@/documents/engine/evidence-tools';
import { mediaTypes } from '@/documents/media-types';
import { saveFile } from '@/platform/files';

export const hasSignedPdf = (state: ContractState): boolean =>
  !!state.contract.concludedAt && !!currentVersion(state).statement.basePdfSha256;

export async function saveSignedPdf(
  device: Device,
  state: ContractState,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const source = await loadSignedPdfSource(device, state, {
    onProgress: (fraction) => onProgress(0.9 * fraction),
  });
  refuseUnless(source, 'not_found');
  const bytes = await evidenceTools.assembleSignedPdf(source);
  await saveFile({ name: `${state.contract.title}.pdf`, mediaType: mediaTypes.pdf, bytes });
}
