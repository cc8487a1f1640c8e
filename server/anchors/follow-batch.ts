import type { Services } from '../services';
import { findOpenBatch, type OpenBatch } from './batches';
import type { Chain } from './chain';
import type { BatchTransaction, Outcome } from './tables';

/** Leaves out what was signed before the operator changed the key or the chain. */
export function transactionsOn({ network }: Chain, batch: OpenBatch): BatchTransaction[] {
  return batch.transactions.filter(
    ({ chainId, sender }) => chainId === network.chainId && sender === network.sender,
  );
}

export async function findMined(chain: Chain, batch: OpenBatch): Promise<Outcome | null> {
  for (const { txId } of transactionsOn(chain, batch).reverse()) {
    const reading = await chain.read(txId);
    if (reading.state === 'mined') return { ...reading, txId };
  }
  return null;
}

/**
 * Closes the open batch once it has its confirmations. Until then nothing of its block is kept, so
 * a reorganisation leaves nothing to undo. Returns whether it is in a block and awaits more.
 */
export async function followOpenBatch({ db, chain, log }: Services): Promise<boolean> {
  const batch = await findOpenBatch(db);
  const outcome = batch && (await findMined(chain, batch));
  if (!outcome) return false;
  if (outcome.confirmations < chain.network.confirmations) return true;
  await db.transaction().execute(async (trx) => {
    await trx.updateTable('anchorBatches').set({ outcome }).where('id', '=', batch.id).execute();
    await trx.deleteFrom('anchorAttempt').execute();
  });
  log.info({ txId: outcome.txId }, 'anchor transaction confirmed');
  return false;
}
