import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { SetupError } from '../setup-error';
import type { FileStore } from './file-store';

async function syncFolder(folder: string): Promise<void> {
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export function folderStore(root: string): FileStore {
  // Spread by the name's first characters, so that no folder holds millions of entries.
  const pathOf = (key: string): string =>
    join(root, dirname(key), basename(key).slice(0, 3), basename(key));
  return {
    async put(key, bytes) {
      const path = pathOf(key);
      const unfinished = `${path}.${randomUUID()}.tmp`;
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      try {
        await writeFile(unfinished, bytes, { flush: true, mode: 0o600 });
        await rename(unfinished, path);
      } catch (error) {
        await rm(unfinished, { force: true });
        throw error;
      }
      await syncFolder(dirname(path));
    },
    get: (key) => readFile(pathOf(key)),
    delete: (key) => rm(pathOf(key), { force: true }),
  };
}

/** Tries the folder at once, so that a bad setting shows at start and not at the first upload. */
export async function openFolderStore(root: string): Promise<FileStore> {
  const store = folderStore(root);
  const probe = `checks/start-${randomUUID()}`;
  await store.put(probe, new Uint8Array(1)).catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`FILES_DIR: cannot write to ${root} (${error.code}).`);
  });
  await store.delete(probe);
  return store;
}
