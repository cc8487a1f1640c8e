import { nextAttemptAfter } from '@giaplai/core/anchors/schedule';
import { sql } from 'kysely';
import { MINUTE } from '../clock';
import type { Services } from '../services';
import { attemptIfDue } from './attempts';
import { ChainFault } from './chain';
import { followOpenBatch } from './follow-batch';
import { confirmAnchors, failOverdueAnchors } from './tell-contracts';
import { bookMissedTurn, bookNextTurn } from './wake';

/** The sweep picks up whatever a crash or a lost job left behind. */
export const sweepEveryMs = MINUTE;

/** Returns how long to wait before the next turn, or null if there is nothing to wait for. */
async function workOnChain(services: Services): Promise<number | null> {
  const { chain, clock, log } = services;
  const awaitsConfirmations = await followOpenBatch(services).catch((err: unknown) => {
    // A node that stays down is reported by the attempts, which are spaced out.
    log[err instanceof ChainFault ? 'debug' : 'error']({ err }, 'the chain could not be read');
    return false;
  });
  if (awaitsConfirmations) return chain.pollMs;
  const attempt = await attemptIfDue(services);
  if (!attempt) return null;
  const now = clock.now().getTime();
  const isJustSent = attempt.fault === null && now < Date.parse(attempt.madeAt) + sweepEveryMs;
  return isJustSent
    ? chain.pollMs
    : nextAttemptAfter(attempt.madeAt, attempt.number).getTime() - now;
}

/** One turn of the worker. All its state is in the database. Returns false if another has the turn. */
export function advanceAnchors(services: Services): Promise<boolean> {
  // This transaction only holds the lock: each step commits by itself, before the next begins.
  return services.db.transaction().execute(async (turn) => {
    const { rows } = await sql<{ locked: boolean }>`
      select pg_try_advisory_xact_lock(hashtext('giaplai anchors')) as locked`.execute(turn);
    if (!rows[0]?.locked) {
      await bookMissedTurn(turn, services.chain.pollMs);
      return false;
    }
    const waitMs = await workOnChain(services);
    await confirmAnchors(services);
    await failOverdueAnchors(services);
    if (waitMs !== null) await bookNextTurn(turn, waitMs);
    return true;
  });
}
