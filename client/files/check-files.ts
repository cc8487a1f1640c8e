import { isRefusal, Refusal } from '@giaplai/core/errors/refusal';
import type { Device } from '../device';
import { checkOnce } from './check-once';
import { downloadFile } from './download';
import type { StoredFile } from './stored-file';

/**
 * The server cannot see what a manifest lists, so its author could list a file that is missing,
 * does not open, or is not kept. Others can fetch only a file that is kept for good.
 */
export async function demandFilesOpen(
  device: Device,
  contractId: string,
  files: StoredFile[],
): Promise<void> {
  // Each step of signing asks again, and a file can be 20 MiB.
  for (const file of files)
    await checkOnce(device, { contractId, file }, async () => {
      await downloadFile(device, contractId, file).catch((error: unknown) => {
        throw isRefusal(error, 'not_found') ? new Refusal('content_altered') : error;
      });
    });
}
