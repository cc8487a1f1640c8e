import { setTimeout as sleep } from 'node:timers/promises';
import type { Clock } from '@giaplai/server/clock';
import type { Pool } from 'pg';

/** Runs like the real one, from wherever it has been moved to. */
export class MovableClock implements Clock {
  offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }
}

/** Resolves once no job is running or due. */
export async function runDueJobs(pool: Pool): Promise<void> {
  for (;;) {
    const { rowCount } = await pool.query(`
      select pg_notify('jobs:insert', '{"count":4}') from graphile_worker.jobs
      where locked_at is not null or (run_at <= now() and attempts < max_attempts) limit 1`);
    if (!rowCount) return;
    await sleep(20);
  }
}

/** Jobs wait by PostgreSQL's clock, which cannot be moved, so they are brought nearer instead. */
export async function hastenJobs(pool: Pool, ms: number): Promise<void> {
  await pool.query(
    `select graphile_worker.reschedule_jobs(array[id], run_at => run_at - make_interval(secs => $1))
     from graphile_worker.jobs`,
    [ms / 1000],
  );
}

export async function prolongSessions(pool: Pool, ms: number): Promise<void> {
  await pool.query(
    `update sessions set expires_at = expires_at + make_interval(secs => $1) where unlocked`,
    [ms / 1000],
  );
}
