import type { PlainFile, StoredFile } from '@giaplai/client/files/stored-file';
import { sealFile, sendUpload, type SealedUpload } from '@giaplai/client/files/upload';
import { partCount } from '@giaplai/core/limits';
import { useEffect, useRef, useState } from 'react';
import { useDevice } from '@/contexts/SessionContext';

export interface Uploader {
  /** Null once stopped. Given the same bytes again, it sends only the parts still missing. */
  upload(file: PlainFile): Promise<StoredFile | null>;
  current: { name: string; fraction: number } | null;
  stop(): void;
}

export function useUploader(contractId: string): Uploader {
  const device = useDevice();
  const [begun] = useState(() => new WeakMap<Uint8Array, SealedUpload>());
  const [current, setCurrent] = useState<Uploader['current']>(null);
  const sending = useRef<AbortController>(null);
  useEffect(() => () => sending.current?.abort(), []);

  const upload = async (file: PlainFile): Promise<StoredFile | null> => {
    const { signal } = (sending.current = new AbortController());
    const sealed = begun.get(file.bytes) ?? (await sealFile(device.crypto, contractId, file));
    begun.set(file.bytes, sealed);
    const onProgress = (fraction: number): void =>
      setCurrent((shown) => shown && { ...shown, fraction });
    setCurrent({
      name: file.name,
      fraction: 1 - sealed.unsent.size / partCount(file.bytes.length),
    });
    return sendUpload(device, sealed, { onProgress, signal })
      .catch((error) => (signal.aborted ? null : Promise.reject(error)))
      .finally(() => setCurrent(null));
  };
  return { upload, current, stop: () => sending.current?.abort() };
}
