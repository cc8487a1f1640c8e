import { hash, randomUUID } from 'node:crypto';
import { limits, partCount } from '@giaplai/core/limits';
import type { Database } from '../database/connect';
import type { Services } from '../services';
import { partKey } from './part-key';

/**
 * Stores a file that the server made, such as certificate evidence, in the transaction that names
 * it. The contract's readers download it like any other, but it is not sealed. Returns its id.
 */
export async function storeServerFile(
  { files }: Services,
  trx: Database,
  contractId: string,
  bytes: Uint8Array,
): Promise<string> {
  const fileId = randomUUID();
  const parts = partCount(bytes.length);
  await trx
    .insertInto('files')
    .values({ contractId, id: fileId, parts, heldBy: 'record' })
    .execute();
  for (let part = 0; part < parts; part++) {
    const ref = { contractId, fileId, part };
    const content = bytes.subarray(part * limits.partBytes, (part + 1) * limits.partBytes);
    await files.put(partKey(ref), content);
    await trx
      .insertInto('fileParts')
      .values({ ...ref, sha256: hash('sha256', content, 'buffer'), stored: true })
      .execute();
  }
  return fileId;
}
