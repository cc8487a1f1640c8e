import { nextAttemptAfter } from '@giaplai/core/anchors/schedule';
import { instant } from '../clock';
import type { Database } from '../database/connect';
import type { Services } from '../services';
import { sendBatch } from './send-batch';
import type { Attempt } from './tables';

export function latestAttempt(db: Database): Promise<Attempt | undefined> {
  return db.selectFrom('anchorAttempt').select(['number', 'madeAt', 'fault']).executeTakeFirst();
}

async function makeAttempt(services: Services, number: number): Promise<Attempt> {
  const { db, clock, log } = services;
  const attempt: Attempt = { number, madeAt: instant(clock), fault: null };
  await sendBatch(services).catch((err: Error) => {
    attempt.fault = err.message;
    log.warn({ err, attempt: number }, 'anchors could not be sent');
  });
  await db
    .insertInto('anchorAttempt')
    .values(attempt)
    .onConflict((conflict) => conflict.column('isLatest').doUpdateSet(attempt))
    .execute();
  return attempt;
}

/** Returns the latest attempt, or null when no pending anchor has yet to reach the chain. */
export async function attemptIfDue(services: Services): Promise<Attempt | null> {
  const { db, clock } = services;
  const newest = await db
    .selectFrom('anchors')
    .leftJoin('anchorLeaves', 'anchorLeaves.anchorId', 'anchors.id')
    .leftJoin('anchorBatches', 'anchorBatches.id', 'anchorLeaves.batchId')
    .select('queuedAt')
    .where('status', '=', 'pending')
    .where('outcome', 'is', null)
    .orderBy('queuedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!newest) return null;

  const last = await latestAttempt(db);
  if (!last) return makeAttempt(services, 1);
  // A new or retried anchor does not inherit the long waits of older ones.
  const isBackingOff = last.fault !== null || last.number > 1;
  if (isBackingOff && newest.queuedAt > last.madeAt) return makeAttempt(services, 1);
  const isDue = nextAttemptAfter(last.madeAt, last.number) <= clock.now();
  return isDue ? makeAttempt(services, last.number + 1) : last;
}
