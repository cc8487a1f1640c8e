import { pack, unpack } from '../dom/parcel';
import type { JobQueue } from './job-queue';
import { outcomeOf } from './outcome';
import type { Job, JobOutcome, Tasks } from './types';

export type JobSource = Pick<JobQueue, 'started' | 'next' | 'finished'>;

async function perform(tasks: Tasks, { id, name, args }: Job): Promise<JobOutcome> {
  return { id, ...(await outcomeOf(tasks[name], args)) };
}

/** The web view's end of the bridge. */
export async function serve(tasks: Tasks, { started, next, finished }: JobSource): Promise<never> {
  await started();
  for (;;)
    void perform(tasks, unpack(await next())).then((outcome) => finished(pack(outcome, true)));
}
