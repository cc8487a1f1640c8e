import { canonicalHash } from '@giaplai/core/crypto/canonical';
import { isRefusal, Refusal } from '@giaplai/core/errors/refusal';
import type { Device } from '../device';
import type { AccountKeys } from '../keys/account-keys';
import { downloadFile } from './download';
import type { StoredFile } from './stored-file';

// Each step of signing asks again, and a file can be 20 MiB.
const checked = new WeakMap<AccountKeys, Set<string>>();

/**
 * The server cannot see what a manifest lists, so its author could list a file that is missing,
 * does not open, or is not kept. Others can fetch only a file that is kept for good.
 */
export async function demandFilesOpen(
  device: Device,
  contractId: string,
  files: StoredFile[],
): Promise<void> {
  const known = checked.get(device.keys) ?? new Set<string>();
  checked.set(device.keys, known);
  for (const file of files) {
    const name = canonicalHash({ contractId, file });
    if (known.has(name)) continue;
    await downloadFile(device, contractId, file).catch((error: unknown) => {
      throw isRefusal(error, 'not_found') ? new Refusal('content_altered') : error;
    });
    known.add(name);
  }
}
