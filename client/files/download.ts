import { sha256Hex } from '@giaplai/core/crypto/hex';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { fileEndpoints } from '@giaplai/core/files/endpoints';
import { partCount } from '@giaplai/core/limits';
import { concatBytes } from '@noble/hashes/utils.js';
import { hex } from '@scure/base';
import type { Device } from '../device';
import { openEnvelope } from '../sealing/envelope';
import type { FilePurpose, StoredFile, TransferOptions } from './stored-file';
import { transferParts } from './transfer';

export async function downloadFile(
  { api, crypto }: Device,
  contractId: string,
  file: Pick<StoredFile, 'id' | 'key' | 'size' | 'sha256'>,
  {
    purpose = 'file',
    onProgress,
    signal,
    waitOut,
  }: TransferOptions & { purpose?: FilePurpose } = {},
): Promise<Uint8Array> {
  const parts = partCount(file.size);
  const missing = new Set(Array(parts).keys());
  const opened: Uint8Array[] = [];
  const fetchPart = async (part: number): Promise<void> => {
    const envelope = await api.call(
      fileEndpoints.downloadPart,
      { contractId, fileId: file.id, part },
      { signal },
    );
    opened[part] = await openEnvelope(
      crypto,
      hex.decode(file.key),
      { contractId, recordId: file.id, purpose, part, parts },
      envelope,
    );
    missing.delete(part);
    onProgress?.(1 - missing.size / parts);
  };
  await transferParts(() => [...missing], fetchPart, { signal, waitOut });
  const bytes = concatBytes(...opened);
  refuseUnless((await sha256Hex(crypto, bytes)) === file.sha256, 'content_altered');
  return bytes;
}
