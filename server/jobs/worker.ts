import { Logger as WorkerLogger, run, type Task } from 'graphile-worker';
import type { Logger } from 'pino';
import type { Services } from '../services';
import { enqueue, type Job } from './job';

const key = 'schedule';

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

/** Returns the way to stop, which lets running jobs finish. */
export async function startWorker(
  services: Services,
  jobs: Job<never>[],
): Promise<() => Promise<void>> {
  for (const { name, everyMs } of jobs) {
    if (everyMs) await enqueue(services.db, { name }, {}, { key, keepTime: true });
  }
  const runner = await run({
    pgPool: services.pool,
    logger: workerLogger(services.log),
    concurrency: 4,
    noHandleSignals: true,
    parsedCronItems: [],
    // Only with these does stopping wait until finished jobs are marked as such.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(jobs.map((job) => [job.name, asTask(services, job)])),
  });
  return () => runner.stop();
}
