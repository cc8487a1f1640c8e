import { merkleTree } from '@giaplai/core/anchors/merkle';
import { instant } from '../clock';
import type { Database } from '../database/connect';
import type { Services } from '../services';
import type { SignedTransaction } from './chain';
import type { BatchTransaction } from './tables';

/** The rest go in the next one. This many leaves fit in one SQL statement. */
const largestBatch = 10_000;

export interface OpenBatch {
  id: number;
  root: string;
  transactions: BatchTransaction[];
}

/** There is at most one, so nonces cannot collide, and anchors gather while it is on its way. */
export async function findOpenBatch(db: Database): Promise<OpenBatch | undefined> {
  const batch = await db
    .selectFrom('anchorBatches')
    .select(['id', 'root'])
    .where('outcome', 'is', null)
    .executeTakeFirst();
  if (!batch) return undefined;
  const transactions = await db
    .selectFrom('anchorTransactions')
    .selectAll()
    .where('batchId', '=', batch.id)
    .orderBy('number')
    .execute();
  return { ...batch, transactions };
}

export async function recordTransaction(
  { db, chain, clock }: Services,
  batch: OpenBatch,
  transaction: SignedTransaction & { nonce: number },
): Promise<void> {
  const { chainId, sender } = chain.network;
  const number = batch.transactions.length + 1;
  await db
    .insertInto('anchorTransactions')
    .values({
      ...transaction,
      batchId: batch.id,
      number,
      chainId,
      sender,
      signedAt: instant(clock),
    })
    .execute();
}

/** Puts every waiting anchor under one root, and records it with its first signed transaction. */
export async function openBatch(
  services: Services,
  nonce: number,
): Promise<SignedTransaction | null> {
  const { db, chain, clock } = services;
  const due = await db
    .selectFrom('anchors')
    .leftJoin('anchorLeaves', 'anchorLeaves.anchorId', 'anchors.id')
    .select(['anchors.id as anchorId', 'anchors.contractId', 'subjectHash'])
    .where('status', '=', 'pending')
    .where('anchorLeaves.anchorId', 'is', null)
    .orderBy('queuedAt')
    .limit(largestBatch)
    .execute();
  if (due.length === 0) return null;

  const { root, pathOf } = merkleTree(due.map(({ subjectHash }) => subjectHash));
  const signed = await chain.sign(root, nonce);
  await db.transaction().execute(async (trx) => {
    const { id } = await trx
      .insertInto('anchorBatches')
      .values({ root, treeSize: due.length, createdAt: instant(clock) })
      .returning('id')
      .executeTakeFirstOrThrow();
    const leaves = due.map(({ anchorId, contractId }, leafIndex) => ({
      anchorId,
      contractId,
      batchId: id,
      leafIndex,
      path: pathOf(leafIndex),
    }));
    await trx.insertInto('anchorLeaves').values(leaves).execute();
    const batch = { id, root, transactions: [] };
    await recordTransaction({ ...services, db: trx }, batch, { ...signed, nonce });
  });
  return signed;
}
