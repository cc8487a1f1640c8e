import { setInterval } from 'node:timers/promises';
import { Logger as WorkerLogger, run, type Runner, type Task } from 'graphile-worker';
import type { Logger } from 'pino';
import { SECOND } from '../clock';
import type { Services } from '../services';
import { enqueue, type Job } from './job';

const key = 'schedule';
const WATCH_MS = 5 * SECOND;

export function workerLogger(log: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    log[level === 'error' ? 'error' : level === 'warning' ? 'warn' : 'debug'](message);
  });
}

function asTask(services: Services, { name, run: perform, everyMs }: Job<never>): Task {
  return async (payload) => {
    if (!everyMs) return perform(services, payload as never);
    // Booked first, so that a crash does not end the series. The next run is the only retry.
    await enqueue(services.db, { name }, {}, { key, delayMs: everyMs });
    await perform(services, payload as never).catch((err: unknown) => {
      services.log.error({ err, job: name }, 'scheduled job failed');
    });
  };
}

function startRunner(services: Services, jobs: Job<never>[]): Promise<Runner> {
  return run({
    pgPool: services.pool,
    logger: workerLogger(services.log),
    concurrency: 4,
    noHandleSignals: true,
    parsedCronItems: [],
    // Only with these does stopping wait until finished jobs are marked as such.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(jobs.map((job) => [job.name, asTask(services, job)])),
  });
}

/** The queue itself leaves a killed server's jobs locked for four hours. */
const freeAbandonedJobs = `
  select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs
  where locked_at < now() - interval '10 minutes' having count(*) > 0`;

/** Returns the way to stop, which lets running jobs finish. */
export async function startWorker(
  services: Services,
  jobs: Job<never>[],
): Promise<() => Promise<void>> {
  for (const { name, everyMs } of jobs) {
    if (everyMs) await enqueue(services.db, { name }, {}, { key, keepTime: true });
  }

  let runner: Runner | undefined;
  async function keepRunning(): Promise<void> {
    await services.pool.query(freeAbandonedJobs);
    if (runner) return;
    runner = await startRunner(services, jobs);
    // A runner stops itself for good when it loses its connection while it marks a job as done.
    runner.events.once('stop', () => (runner = undefined));
  }
  await keepRunning();

  const stopping = new AbortController();
  async function watch(): Promise<void> {
    for await (const check of setInterval(WATCH_MS, keepRunning, { signal: stopping.signal }))
      await check().catch((err: unknown) => services.log.warn({ err }, 'jobs not checked'));
  }
  const watching = Promise.allSettled([watch()]);

  return async () => {
    stopping.abort();
    await watching;
    await runner?.stop();
  };
}
