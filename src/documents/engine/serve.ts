import { isRefusal } from '@giaplai/core/errors/refusal';
import { failureOf } from '@/lang/failure';
import { pack, unpack } from '../dom/parcel';
import type { JobQueue } from './job-queue';
import type { Job, Outcome, Tasks } from './types';

export type JobSource = Pick<JobQueue, 'started' | 'next' | 'finished'>;

async function perform(tasks: Tasks, { id, name, args }: Job): Promise<Outcome> {
  try {
    return { id, result: await Reflect.apply(tasks[name], undefined, args) };
  } catch (error) {
    return isRefusal(error) ? { id, refusal: failureOf(error) } : { id, fault: String(error) };
  }
}

/** The web view's end of the bridge. */
export async function serve(tasks: Tasks, { started, next, finished }: JobSource): Promise<never> {
  await started();
  for (;;)
    void perform(tasks, unpack(await next())).then((outcome) => finished(pack(outcome, true)));
}
