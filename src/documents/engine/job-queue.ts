import { Refusal } from '@giaplai/core/errors/refusal';
import { pack, unpack, type Parcel } from '../dom/parcel';
import type { DocumentEngine, Job, Outcome } from './types';

/** The app's end of the bridge. The web view asks for work, so none is lost while it starts. */
export class JobQueue implements DocumentEngine {
  private count = 0;
  private readonly waiting: Job[] = [];
  private readonly callers = new Map<number, (outcome: Outcome) => void>();
  private readonly listeners = new Set<() => void>();
  private wake: (() => void) | undefined;

  run: DocumentEngine['run'] = (name, ...args) =>
    new Promise((resolve, reject) => {
      const id = ++this.count;
      this.callers.set(id, (outcome) => {
        this.callers.delete(id);
        if ('refusal' in outcome)
          reject(new Refusal(outcome.refusal.code, outcome.refusal.details));
        else if ('fault' in outcome) reject(new Error(outcome.fault));
        else resolve(outcome.result as never);
      });
      this.waiting.push({ id, name, args });
      this.wake?.();
      this.listeners.forEach((listener) => listener());
    });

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
        answer({ id, fault: 'The document engine was restarted' });
  };

  next = async (): Promise<Parcel<Job>> => {
    const job = this.waiting.shift();
    if (job) return pack(job, true);
    await new Promise<void>((wake) => (this.wake = wake));
    return this.next();
  };

  finished = (parcel: Parcel<Outcome>): void => {
    const outcome = unpack(parcel);
    this.callers.get(outcome.id)?.(outcome);
  };
}

export const jobQueue = new JobQueue();
