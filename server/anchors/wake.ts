import type { Database } from '../database/connect';
import { enqueue } from '../jobs/job';

export const anchorJobName = 'advance-anchors';
const job = { name: anchorJobName };

/**
 * Call it in the transaction that makes an anchor pending. The job has no key: a shared one would
 * make signers queue for its row, and keep it from the worker for as long as they do.
 */
export function wakeAnchorWorker(db: Database): Promise<void> {
  return enqueue(db, job, {}, { urgent: true });
}

export function bookNextTurn(db: Database, delayMs: number): Promise<void> {
  return enqueue(db, job, {}, { urgent: true, key: 'next', delayMs });
}

/** The turn under way may have looked before the newest anchor was there. */
export function bookMissedTurn(db: Database, delayMs: number): Promise<void> {
  return enqueue(db, job, {}, { urgent: true, key: 'missed', delayMs, keepTime: true });
}
