import { hashSchema, idSchema, lineSchema } from '@giaplai/core/fields';
import { limits } from '@giaplai/core/limits';
import { z } from 'zod';

/**
 * All that is needed to fetch and open a file; it only ever travels sealed. Each file has a key of
 * its own, so a later version carries it over by naming it, with no new upload.
 */
export const storedFileSchema = z.object({
  id: idSchema,
  key: hashSchema,
  name: lineSchema(1, 255),
  mediaType: z.string().max(255),
  size: z.int().min(0).max(limits.storedFileBytes),
  sha256: hashSchema,
});
export type StoredFile = z.output<typeof storedFileSchema>;

export interface PlainFile {
  name: string;
  mediaType: string;
  bytes: Uint8Array;
}

export type FilePurpose = 'file' | 'written-body' | 'drawing' | 'pdf-update';

/** The connection is lost, or it is there and no part gets through in time. */
export type HoldUp = 'cut' | 'stall';

export interface TransferOptions {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
  /** A transfer that is held up waits for this and goes on, instead of failing. */
  waitOut?: (holdUp: HoldUp) => Promise<void>;
}
