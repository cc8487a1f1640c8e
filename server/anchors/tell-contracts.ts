import { anchorDeadlineMs } from '@giaplai/core/anchors/schedule';
import type { Command } from '@giaplai/core/contracts/commands';
import { inclusionSchema } from '@giaplai/core/contracts/records/anchor';
import type { NotNull } from 'kysely';
import pLimit from 'p-limit';
import { instant } from '../clock';
import { applyCommand } from '../contracts/apply-command';
import type { Services } from '../services';

/** Leaves most of the connections to requests. */
const CONTRACTS_AT_ONCE = 4;

/** One contract that cannot be written must not hold up the others. The next turn tries it again. */
async function tell(services: Services, contractId: string, command: Command): Promise<void> {
  try {
    await services.db.transaction().execute(async (trx) => {
      await applyCommand(services, { contractId, command, actor: null }, trx);
      if (command.type === 'confirmAnchor')
        await trx.deleteFrom('anchorLeaves').where('anchorId', '=', command.anchorId).execute();
    });
  } catch (err) {
    services.log.error({ err, contractId }, 'an anchor could not be updated');
  }
}

export async function confirmAnchors(services: Services): Promise<void> {
  const leaves = await services.db
    .selectFrom('anchorLeaves')
    .innerJoin('anchorBatches', 'anchorBatches.id', 'anchorLeaves.batchId')
    .select(['anchorId', 'contractId', 'leafIndex', 'path', 'root', 'treeSize', 'outcome'])
    .where('outcome', 'is not', null)
    .orderBy('batchId')
    .orderBy('leafIndex')
    .$narrowType<{ outcome: NotNull }>()
    .execute();
  const commandsOf = new Map(leaves.map(({ contractId }) => [contractId, [] as Command[]]));
  for (const { anchorId, contractId, outcome, ...proof } of leaves) {
    const { txId, blockTime } = outcome;
    const inclusion = inclusionSchema.parse({ ...outcome, ...proof });
    commandsOf
      .get(contractId)
      ?.push({ type: 'confirmAnchor', anchorId, txId, blockTime, inclusion });
  }
  await pLimit(CONTRACTS_AT_ONCE).map(commandsOf, async ([contractId, commands]) => {
    for (const command of commands) await tell(services, contractId, command);
  });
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
