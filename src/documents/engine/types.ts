import type { Outcome } from './outcome';
import type { tasksWith } from './tasks';
import type { typesetting } from './typesetting';

export type Typesetting = typeof typesetting;
export type Tasks = ReturnType<typeof tasksWith>;
export type TaskName = keyof Tasks;

/** Runs in a web view on phones, where Hermes would be too slow, and in the page in a browser. */
export interface DocumentEngine {
  run<Name extends TaskName>(
    name: Name,
    ...args: Parameters<Tasks[Name]>
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
}

export interface Job {
  id: number;
  name: TaskName;
  args: unknown[];
}

export type JobOutcome = Pick<Job, 'id'> & Outcome;
