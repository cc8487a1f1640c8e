import type { Database } from '../database/connect';
import { enqueue } from '../jobs/job';

export const anchorJobName = 'advance-anchors';

/** Call it in the transaction that makes an anchor pending. */
export function wakeAnchorWorker(db: Database, delayMs = 0): Promise<void> {
  return enqueue(db, { name: anchorJobName }, {}, { key: 'wake', delayMs });
}

/** Under its own key, so that a long wait never replaces a call to wake. */
export function bookNextTurn(db: Database, delayMs: number): Promise<void> {
  return enqueue(db, { name: anchorJobName }, {}, { key: 'next', delayMs });
}
