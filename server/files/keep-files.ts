import { filesNamedBy } from '@giaplai/core/contracts/command-references';
import type { Command } from '@giaplai/core/contracts/commands';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { sql } from 'kysely';
import { DAY, instant } from '../clock';
import type { Database } from '../database/connect';
import type { Services } from '../services';

/** Long enough for a revision that waits, unsent, on someone's device. */
export const unusedFileLifeMs = 14 * DAY;

/** Refuses unless every file that an accepted command names is whole, and then holds on to them. */
export async function keepFilesNamedBy(
  { clock }: Services,
  trx: Database,
  { contractId, command, actorId }: { contractId: string; command: Command; actorId: string },
): Promise<void> {
  const files = trx.updateTable('files').where('contractId', '=', contractId);
  if (command.type === 'saveDraft' || command.type === 'propose') {
    await files
      .set({ heldBy: null, expiresAt: instant(clock, unusedFileLifeMs) })
      .where('heldBy', '=', 'draft')
      .execute();
  }
  const fileIds = [...new Set(filesNamedBy(command))];
  if (fileIds.length === 0) return;

  const whole = await trx
    .selectFrom('files')
    .select('id')
    .where('contractId', '=', contractId)
    .where('id', 'in', fileIds)
    .where((where) => where.or({ heldBy: 'record', uploaderId: actorId }))
    .where(
      'parts',
      '=',
      sql<number>`(select count(*) from file_parts
        where contract_id = files.contract_id and file_id = files.id and stored)`,
    )
    .forNoKeyUpdate()
    .execute();
  refuseUnless(whole.length === fileIds.length, 'file_incomplete');
  await files
    .set({ heldBy: command.type === 'saveDraft' ? 'draft' : 'record', expiresAt: null })
    .where('id', 'in', fileIds)
    .where('heldBy', 'is distinct from', 'record')
    .execute();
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
