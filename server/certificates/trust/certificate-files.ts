import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Certificate } from '@giaplai/core/certificates/certificate';
import { certificatesIn } from '@giaplai/core/certificates/files';
import { SetupError } from '../../setup-error';

function unreadable(path: string, { code }: NodeJS.ErrnoException): never {
  throw new SetupError(`${path} cannot be read (${code}).`);
}

export async function certificatesAt(path: string): Promise<[Certificate, ...Certificate[]]> {
  const [first, ...rest] = certificatesIn(
    await readFile(path).catch((error) => unreadable(path, error)),
  );
  if (!first) throw new SetupError(`${path} holds no certificate in PEM, DER or PKCS #7.`);
  return [first, ...rest];
}

export async function filesIn(folder: string): Promise<Uint8Array[]> {
  const entries = await readdir(folder, { withFileTypes: true }).catch((error) =>
    unreadable(folder, error),
  );
  const files = [];
  for (const { name } of entries.filter((entry) => !entry.isDirectory())) {
    const path = join(folder, name);
    files.push(await readFile(path).catch((error) => unreadable(path, error)));
  }
  return files;
}
