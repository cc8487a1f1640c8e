import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { HOUR } from '../clock';
import { blobPath } from './blob-path';
import type { FileStore } from './file-store';

const UNFINISHED = 'unfinished';

async function syncFolder(folder: string): Promise<void> {
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export function folderStore(root: string): FileStore {
  const pathOf = (key: string): string => join(root, blobPath(key));
  return {
    async put(key, bytes) {
      const path = pathOf(key);
      const unfinished = join(root, UNFINISHED, `${Date.now()}-${randomUUID()}`);
      for (const file of [path, unfinished])
        await mkdir(dirname(file), { recursive: true, mode: 0o700 });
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

/** What a server that was killed had half written. Another server may be writing the newer ones. */
export async function deleteUnfinishedFiles(root: string): Promise<void> {
  const folder = join(root, UNFINISHED);
  for (const name of await readdir(folder)) {
    if (parseInt(name) < Date.now() - HOUR) await rm(join(folder, name), { force: true });
  }
}
