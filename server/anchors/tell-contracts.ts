import { anchorDeadlineMs } from '@giaplai/core/anchors/schedule';
import type { Command } from '@giaplai/core/contracts/commands';
import { inclusionSchema } from '@giaplai/core/contracts/records/anchor';
import type { NotNull } from 'kysely';
import { instant } from '../clock';
import { applyCommand } from '../contracts/apply-command';
import type { Services } from '../services';

/** One contract that cannot be written must not hold up the others. The next turn tries it again. */
async function tell(services: Services, contractId: string, command: Command): Promise<boolean> {
  try {
    await applyCommand(services, { contractId, command, actor: null });
    return true;
  } catch (err) {
    services.log.error({ err, contractId }, 'an anchor could not be updated');
    return false;
  }
}

export async function confirmAnchors(services: Services): Promise<void> {
  const { db } = services;
  const leaves = await db
    .selectFrom('anchorLeaves')
    .innerJoin('anchorBatches', 'anchorBatches.id', 'anchorLeaves.batchId')
    .select(['anchorId', 'contractId', 'leafIndex', 'path', 'root', 'treeSize', 'outcome'])
    .where('outcome', 'is not', null)
    .orderBy('batchId')
    .orderBy('leafIndex')
    .$narrowType<{ outcome: NotNull }>()
    .execute();
  for (const { anchorId, contractId, outcome, ...proof } of leaves) {
    const { txId, blockTime } = outcome;
    const inclusion = inclusionSchema.parse({ ...outcome, ...proof });
    const command: Command = { type: 'confirmAnchor', anchorId, txId, blockTime, inclusion };
    if (await tell(services, contractId, command))
      await db.deleteFrom('anchorLeaves').where('anchorId', '=', anchorId).execute();
  }
}

export async function failOverdueAnchors(services: Services): Promise<void> {
  const overdue = await services.db
    .selectFrom('anchors')
    .select(['id', 'contractId'])
    .where('status', '=', 'pending')
    .where('queuedAt', '<=', instant(services.clock, -anchorDeadlineMs))
    .execute();
  for (const { id, contractId } of overdue)
    await tell(services, contractId, { type: 'failAnchor', anchorId: id });
}
