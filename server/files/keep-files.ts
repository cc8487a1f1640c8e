import { filesNamedBy } from '@giaplai/core/contracts/command-references';
import type { Command } from '@giaplai/core/contracts/commands';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { DAY, instant } from '../clock';
import type { Database } from '../database/connect';
import { prepared } from '../database/prepared';
import type { Services } from '../services';

/** Long enough for a revision that waits, unsent, on someone's device. */
export const unusedFileLifeMs = 14 * DAY;

const holdWholeFiles = prepared(`
  with whole as (
    select id from files
    where contract_id = $1 and id = any($2) and (held_by = 'record' or uploader_id = $3)
      and parts = (
        select count(*) from file_parts where contract_id = $1 and file_id = files.id and stored
      )
    for no key update
  ), held as (
    update files set held_by = $4, expires_at = null
    where contract_id = $1 and id in (select id from whole) and held_by is distinct from 'record'
  )
  select id from whole`);

/** Refuses unless every file that an accepted command names is whole, and then holds on to them. */
export async function keepFilesNamedBy(
  { clock }: Services,
  trx: Database,
  { contractId, command, actorId }: { contractId: string; command: Command; actorId: string },
): Promise<void> {
  if (command.type === 'saveDraft' || command.type === 'propose') {
    await trx
      .updateTable('files')
      .set({ heldBy: null, expiresAt: instant(clock, unusedFileLifeMs) })
      .where((where) => where.and({ contractId, heldBy: 'draft' }))
      .execute();
  }
  const fileIds = [...new Set(filesNamedBy(command))];
  if (fileIds.length === 0) return;

  const heldBy = command.type === 'saveDraft' ? 'draft' : 'record';
  const whole = await holdWholeFiles(trx, [contractId, fileIds, actorId, heldBy]);
  refuseUnless(whole.length === fileIds.length, 'file_incomplete');
}

/** For a deleted draft. Another device that is still editing it has a day to copy its files. */
export async function discardFilesOf(
  { clock }: Services,
  trx: Database,
  contractId: string,
): Promise<void> {
  await trx
    .updateTable('files')
    .set({ heldBy: null, expiresAt: instant(clock, DAY) })
    .where('contractId', '=', contractId)
    .execute();
}
