import type { Failure } from '@/lang/failure';
import type { tasks } from './tasks';

export type Tasks = typeof tasks;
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

export type Outcome = { id: number } & (
  { result?: unknown } | { refusal: Failure } | { fault: string }
);
