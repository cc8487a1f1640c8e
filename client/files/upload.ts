import { randomId } from '@giaplai/core/crypto/ids';
import type { Primitives } from '@giaplai/core/crypto/primitives';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { tidyLine } from '@giaplai/core/fields';
import { fileEndpoints } from '@giaplai/core/files/endpoints';
import { limits, partCount } from '@giaplai/core/limits';
import { hex } from '@scure/base';
import type { Device } from '../device';
import { sealEnvelope } from '../sealing/envelope';
import type { FilePurpose, PlainFile, StoredFile, TransferOptions } from './stored-file';
import { transferParts } from './transfer';

export interface SealedUpload {
  contractId: string;
  file: StoredFile;
  /** The parts that the server has not acknowledged yet, by number. */
  unsent: Map<number, Uint8Array>;
}

export interface SealOptions {
  purpose?: FilePurpose;
  /** A content key, for a file that no manifest lists. */
  key?: Uint8Array;
  maxBytes?: number;
}

export async function sealFile(
  crypto: Primitives,
  contractId: string,
  { name, mediaType, bytes }: PlainFile,
  { purpose = 'file', key = crypto.randomBytes(32), maxBytes = limits.fileBytes }: SealOptions = {},
): Promise<SealedUpload> {
  refuseUnless(bytes.length <= maxBytes, 'file_too_large');
  const id = randomId(crypto);
  const parts = partCount(bytes.length);
  const sealPart = (part: number): Promise<Uint8Array> => {
    const plaintext = bytes.subarray(part * limits.partBytes, (part + 1) * limits.partBytes);
    return sealEnvelope(crypto, key, { contractId, recordId: id, purpose, part, parts }, plaintext);
  };
  const [digest, sealed] = await Promise.all([
    crypto.sha256(bytes),
    Promise.all(Array.from(Array(parts).keys(), sealPart)),
  ]);
  // A long name loses its start, since its end says what kind of file it is.
  const shownName = tidyLine(name.slice(-200)) || id;
  return {
    contractId,
    file: {
      id,
      key: hex.encode(key),
      name: shownName,
      mediaType,
      size: bytes.length,
      sha256: hex.encode(digest),
    },
    unsent: new Map(sealed.entries()),
  };
}

/** After a failure, calling it again with the same upload sends only what is missing. */
export async function sendUpload(
  { api }: Device,
  { contractId, file, unsent }: SealedUpload,
  { onProgress, signal, waitOut }: TransferOptions = {},
): Promise<StoredFile> {
  const parts = partCount(file.size);
  const sendPart = async ([part, bytes]: [number, Uint8Array]): Promise<void> => {
    await api.call(
      fileEndpoints.uploadPart,
      { contractId, fileId: file.id, part, parts },
      { bytes, signal },
    );
    unsent.delete(part);
    onProgress?.(1 - unsent.size / parts);
  };
  await transferParts(() => [...unsent], sendPart, { signal, waitOut });
  return file;
}

export async function uploadFile(
  device: Device,
  contractId: string,
  plain: PlainFile,
  options: SealOptions & TransferOptions = {},
): Promise<StoredFile> {
  return sendUpload(device, await sealFile(device.crypto, contractId, plain, options), options);
}
