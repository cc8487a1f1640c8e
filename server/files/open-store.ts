import { randomUUID } from 'node:crypto';
import { SetupError } from '../setup-error';
import type { FileStore } from './file-store';
import { deleteUnfinishedFiles, folderStore } from './folder-store';
import { s3Store } from './s3-store';
import type { FileSettings } from './settings';

/** Rejects unless a blob can be written, read and deleted. */
export async function tryStore(store: FileStore): Promise<void> {
  const key = `checks/probe-${randomUUID()}`;
  await store.put(key, new Uint8Array(1));
  await store.get(key);
  await store.delete(key);
}

function storeNamedIn(settings: FileSettings): FileStore {
  const { FILES_DIR: folder, S3_URL: url, S3_REGION: region } = settings;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  if (folder && !url) return folderStore(folder);
  if (folder || !url) throw new SetupError('FILES_DIR, S3_URL: set one of them, and only one.');
  if (accessKeyId && secretAccessKey) return s3Store({ url, region, accessKeyId, secretAccessKey });
  throw new SetupError('S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY: S3_URL needs both.');
}

/** Tries the store at once, so that a bad setting shows at start and not at the first upload. */
export async function openFileStore(settings: FileSettings): Promise<FileStore> {
  const store = storeNamedIn(settings);
  const folder = settings.FILES_DIR;
  await tryStore(store).catch((error: NodeJS.ErrnoException) => {
    const { code, message } = (error.cause as NodeJS.ErrnoException | undefined) ?? error;
    const cause = typeof code === 'string' ? code : message;
    throw new SetupError(
      folder
        ? `FILES_DIR: cannot write to ${folder} (${cause}).`
        : `S3_URL: cannot write, read and delete with this bucket, region and key (${cause}).`,
    );
  });
  if (folder) await deleteUnfinishedFiles(folder);
  return store;
}
