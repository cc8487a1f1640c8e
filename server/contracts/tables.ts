import type { NamedHappening } from '@giaplai/core/contracts/happenings';
import type { Contract, Party } from '@giaplai/core/contracts/records/contract';
import type { Collections } from '@giaplai/core/contracts/state';
import type { Tab } from '@giaplai/core/contracts/summary';
import type { Generated } from 'kysely';

/** One contract in one reader's list. A row exists only while they may read the contract. */
export interface ListRow {
  contractId: string;
  userId: string;
  updatedAt: string;
  dueAt: string | null;
  /** The end of a reviewer's last grant. */
  readableUntil: string | null;
  endDate: string | null;
  needsAction: boolean;
  disputed: boolean;
  owedKeys: boolean;
  tab: Tab;
  externalRef: string | null;
  /** This and the next two are folded for search. */
  type: string;
  counterparties: string;
  search: string;
  /** A `ContractSummary` as JSON, ready to send. */
  summary: string;
}

type Ordered = { position: Generated<number> };

/** Read them freely; only `applyCommand` writes them. */
export type ContractTables = {
  [Name in keyof Collections]: Collections[Name][number] & Ordered;
} & {
  contracts: Contract;
  history: NamedHappening & Ordered & { contractId: string };
  allowances: Pick<Party, 'contractId' | 'side'> & {
    purse: Party['role'] | 'remedy';
    usedBytes: number;
  };
  listRows: ListRow;
};
