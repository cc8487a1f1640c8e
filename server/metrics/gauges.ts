import { tryStore } from '../files/open-store';
import type { Services } from '../services';

interface GaugeDefinition {
  help: string;
  read(services: Services): Promise<number>;
}

const upIf = (trial: Promise<unknown>): Promise<number> => trial.then(() => 1).catch(() => 0);

const queried =
  (query: string): GaugeDefinition['read'] =>
  async ({ pool }) =>
    Number((await pool.query(`select coalesce((${query}), 0) as value`)).rows[0].value);

export const gauges: Record<string, GaugeDefinition> = {
  database_up: {
    help: 'Whether PostgreSQL answers',
    read: ({ pool }) => upIf(pool.query('select 1')),
  },
  file_store_up: {
    help: 'Whether a file can be written, read and deleted',
    read: ({ files }) => upIf(tryStore(files)),
  },
  job_delay_seconds: {
    help: 'How long the oldest due job has waited for a worker',
    read: queried(`
      select extract(epoch from now() - min(run_at)) from graphile_worker.jobs
      where run_at <= now() and locked_at is null and attempts < max_attempts`),
  },
  jobs_failing: {
    help: 'Jobs, such as mail, whose last attempt failed and that will be tried again',
    read: queried(`
      select count(*) from graphile_worker.jobs
      where last_error is not null and attempts < max_attempts`),
  },
  anchor_delay_seconds: {
    help: 'How long the oldest pending anchor has waited for the chain',
    read: queried(`
      select extract(epoch from now() - min(queued_at)) from anchors where status = 'pending'`),
  },
};
