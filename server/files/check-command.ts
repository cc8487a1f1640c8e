import { hash } from 'node:crypto';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { z } from 'zod';
import { defineAdminCommand } from '../admin/command';
import type { Database } from '../database/connect';
import { SetupError } from '../setup-error';
import type { FileStore } from './file-store';
import { partKey } from './part-key';
import type { FileTables, PartRef } from './tables';

type Part = FileTables['fileParts'];

function partsAfter(db: Database, last: PartRef | undefined): Promise<Part[]> {
  const isLater = sql<boolean>`
    (contract_id, file_id, part) > (${last?.contractId}, ${last?.fileId}, ${last?.part})`;
  return db
    .selectFrom('fileParts')
    .selectAll()
    .where('stored', '=', true)
    .$if(!!last, (query) => query.where(isLater))
    .orderBy(sql`contract_id, file_id, part`)
    .limit(1000)
    .execute();
}

async function faultsIn(files: FileStore, part: Part): Promise<string[]> {
  const bytes = await files.get(partKey(part)).catch(() => null);
  if (!bytes) return [`Cannot be read: ${partKey(part)}`];
  return part.sha256.equals(hash('sha256', bytes, 'buffer')) ? [] : [`Damaged: ${partKey(part)}`];
}

export const checkFiles = defineAdminCommand({
  name: 'check-files',
  summary: 'Read every stored file and compare it with its hash in the database',
  options: z.object({}),
  async run({ db, files }) {
    const faults: string[] = [];
    let checked = 0;
    let parts: Part[] = [];
    while ((parts = await partsAfter(db, parts.at(-1))).length > 0) {
      faults.push(...(await pLimit(8).map(parts, (part) => faultsIn(files, part))).flat());
      checked += parts.length;
    }
    const summary = `${checked - faults.length} of ${checked} file parts are whole.`;
    if (faults.length > 0) throw new SetupError([...faults, summary].join('\n'));
    return summary;
  },
});
