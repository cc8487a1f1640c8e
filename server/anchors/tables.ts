import type { MinedTransaction } from '@giaplai/core/anchors/network';
import type { Generated } from 'kysely';
import type { SignedTransaction } from './chain';

export type Outcome = MinedTransaction & { txId: string };

export interface BatchTransaction extends SignedTransaction {
  batchId: number;
  /** Counts from 1 in each batch. */
  number: number;
  chainId: number;
  sender: string;
  nonce: number;
  signedAt: string;
}

export interface Attempt {
  number: number;
  madeAt: string;
  /** Why the node did not take the transaction; null if it did. */
  fault: string | null;
}

export interface AnchorTables {
  anchorBatches: {
    id: Generated<number>;
    root: string;
    treeSize: number;
    /** The transaction that was confirmed. Null while the batch is open. */
    outcome: Outcome | null;
    createdAt: string;
  };
  /** An anchor's place in a batch, kept until its contract has been told the outcome. */
  anchorLeaves: {
    anchorId: string;
    contractId: string;
    batchId: number;
    leafIndex: number;
    path: string[];
  };
  /** All that was ever signed for a batch, since any of it may be the one that is mined. */
  anchorTransactions: BatchTransaction;
  /** At most one row: the latest attempt to send, until a batch is confirmed. */
  anchorAttempt: Attempt & { isLatest: Generated<boolean> };
}
