import type { Database } from '../database/connect';
import { prepared } from '../database/prepared';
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

const addJobs = prepared(`
  select from json_array_elements($2) item, graphile_worker.add_job(
    $1,
    item,
    run_at => clock_timestamp() + make_interval(secs => $3),
    priority => $4,
    job_key => $5,
    job_key_mode => $6
  )`);

type NamedJob<Payload> = Pick<Job<Payload>, 'name'> & Partial<Job<Payload>>;

/** Given a transaction, the jobs exist only if that commits. */
export async function enqueueEach<Payload extends object>(
  db: Database,
  job: NamedJob<Payload>,
  payloads: NoInfer<Payload>[],
  { delayMs = 0, key, keepTime, urgent }: EnqueueOptions = {},
): Promise<void> {
  if (payloads.length === 0) return;
  await addJobs(db, [
    job.name,
    JSON.stringify(payloads),
    delayMs / 1000,
    urgent ? -1 : 0,
    key === undefined ? null : `${job.name}:${key}`,
    keepTime ? 'preserve_run_at' : 'replace',
  ]);
}

export function enqueue<Payload extends object>(
  db: Database,
  job: NamedJob<Payload>,
  payload: NoInfer<Payload>,
  options?: EnqueueOptions,
): Promise<void> {
  return enqueueEach(db, job, [payload], options);
}
