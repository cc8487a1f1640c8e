import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { projectRoot } from '../scripts/expo';
import { databaseUrlFor, devDatabaseName, withDatabase } from './databases';

interface DevData {
  databaseUrl: string;
  dataDir: string;
  isEmpty: boolean;
  /** Pairs the folder with the database, for later runs. */
  keep(): Promise<void>;
}

function hasUsers(name: string): Promise<boolean> {
  return withDatabase(name, async (client) => {
    const { rows } = await client.query(`select to_regclass('users') as users`);
    return Boolean(rows[0].users && (await client.query('select from users limit 1')).rowCount);
  });
}

/**
 * The database is no use without the files and the chain in .data/. One that another checkout
 * filled, or whose folder was deleted, is left alone, and a new one is made beside it.
 */
export async function openDevData(): Promise<DevData> {
  const wanted = devDatabaseName();
  const dataDir = join(projectRoot, '.data', encodeURIComponent(wanted));
  const pairing = join(dataDir, 'database-name');

  let name = wanted;
  if (existsSync(pairing)) name = await readFile(pairing, 'utf8');
  else if (await hasUsers(wanted)) name = `${wanted}_${randomBytes(3).toString('hex')}`;

  await mkdir(dataDir, { recursive: true });
  return {
    databaseUrl: databaseUrlFor(name),
    dataDir,
    isEmpty: !(await hasUsers(name)),
    keep: () => writeFile(pairing, name),
  };
}
