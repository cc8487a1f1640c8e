import type { Database } from '../database/connect';
import { enqueue } from '../jobs/job';

export const anchorJobName = 'advance-anchors';

/** Call it in the transaction that makes an anchor pending. */
export function wakeAnchorWorker(db: Database): Promise<void> {
  return enqueue(db, { name: anchorJobName }, {}, { key: 'now' });
}

/** Under its own key, so that a long wait never replaces a call to wake now. */
export function wakeAnchorWorkerIn(db: Database, delayMs: number): Promise<void> {
  return enqueue(db, { name: anchorJobName }, {}, { key: 'later', delayMs });
}
