import { sql } from 'kysely';
import type { Database } from '../database/connect';
import type { Services } from '../services';

/** Work off the request path. One that throws is retried with back-off, so it may run twice. */
export interface Job<Payload> {
  name: string;
  run: (services: Services, payload: Payload) => Promise<void>;
  everyMs?: number;
}

export function defineJob<Payload extends object>(
  name: string,
  run: Job<Payload>['run'],
): Job<Payload> {
  return { name, run };
}

/** A job that runs when the database is new, and from then on at this interval, on one server. */
export function defineSchedule(
  name: string,
  everyMs: number,
  run: (services: Services) => Promise<void>,
): Job<object> {
  return { name, run, everyMs };
}

export interface EnqueueOptions {
  /** A delay and not a time, so that it holds whatever the database's own clock says. */
  delayMs?: number;
  /** A waiting job of the same name and key is replaced. */
  key?: string;
  /** The replacement keeps the waiting job's time. */
  keepTime?: boolean;
  /** Goes ahead of a backlog, such as one of mail. */
  urgent?: boolean;
}

/** Given a transaction, the job exists only if that commits. */
export async function enqueue<Payload extends object>(
  db: Database,
  job: Pick<Job<Payload>, 'name'> & Partial<Job<Payload>>,
  payload: NoInfer<Payload>,
  { delayMs = 0, key, keepTime, urgent }: EnqueueOptions = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      run_at => clock_timestamp() + make_interval(secs => ${delayMs / 1000}),
      priority => ${urgent ? -1 : 0},
      job_key => ${key === undefined ? null : `${job.name}:${key}`},
      job_key_mode => ${keepTime ? 'preserve_run_at' : 'replace'}
    )`.execute(db);
}
