import { HOUR, instant } from '../clock';
import { defineSchedule } from '../jobs/job';
import type { Services } from '../services';
import { partKey } from './part-key';

async function deleteAbandonedUploads({ db, clock, files }: Services): Promise<void> {
  // Disowned first: no command can then name a file whose parts are half gone.
  const abandoned = await db
    .updateTable('files')
    .set({ uploaderId: null })
    .where('expiresAt', '<=', instant(clock))
    .returning(['contractId', 'id'])
    .execute();
  for (const { contractId, id } of abandoned) {
    const parts = await db
      .selectFrom('fileParts')
      .selectAll()
      .where('contractId', '=', contractId)
      .where('fileId', '=', id)
      .execute();
    for (const part of parts) await files.delete(partKey(part));
    await db
      .deleteFrom('files')
      .where('contractId', '=', contractId)
      .where('id', '=', id)
      .execute();
  }
}

export const abandonedUploadsJob = defineSchedule(
  'delete-abandoned-uploads',
  HOUR,
  deleteAbandonedUploads,
);
