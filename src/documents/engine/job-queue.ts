import { pack, unpack, type Parcel } from '../dom/parcel';
import { resultOf, type Outcome } from './outcome';
import type { DocumentEngine, Job, JobOutcome } from './types';

/** The app's end of the bridge. The web view asks for work, so none is lost while it starts. */
export class JobQueue implements DocumentEngine {
  private count = 0;
  private readonly waiting: Job[] = [];
  private readonly callers = new Map<number, (outcome: Outcome) => void>();
  private readonly listeners = new Set<() => void>();
  private wake: (() => void) | undefined;

  run: DocumentEngine['run'] = (name, ...args) =>
    new Promise<Outcome>((resolve) => {
      const id = ++this.count;
      this.callers.set(id, (outcome) => {
        this.callers.delete(id);
        resolve(outcome);
      });
      this.waiting.push({ id, name, args });
      this.wake?.();
      this.listeners.forEach((listener) => listener());
    }).then(resultOf<never>);

  hasBeenUsed = (): boolean => this.count > 0;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** The system may restart a web view, and what that was working on is then gone. */
  started = async (): Promise<void> => {
    this.wake = undefined;
    for (const [id, answer] of this.callers)
      if (!this.waiting.some((job) => job.id === id))
        answer({ fault: 'The document engine was restarted' });
  };

  next = async (): Promise<Parcel<Job>> => {
    const job = this.waiting.shift();
    if (job) return pack(job, true);
    await new Promise<void>((wake) => (this.wake = wake));
    return this.next();
  };

  finished = (parcel: Parcel<JobOutcome>): void => {
    const outcome = unpack(parcel);
    this.callers.get(outcome.id)?.(outcome);
  };
}

export const jobQueue = new JobQueue();
