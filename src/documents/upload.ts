import type { HoldUp, TransferOptions } from '@giaplai/client/files/stored-file';
import { connection } from '@/platform/connection';

/** A short cut is over before the app has found itself offline. */
const RETRY_MS = 5000;

interface Progress {
  fraction: number;
  holdUp: HoldUp | null;
}

/** One file on its way up, which waits out a lost connection. */
export class Upload implements TransferOptions {
  private progress: Progress = { fraction: 0, holdUp: null };
  private readonly listeners = new Set<() => void>();
  private readonly stopper = new AbortController();
  private wake?: () => void;
  readonly signal = this.stopper.signal;
  readonly stopped = new Promise<null>((resolve) =>
    this.signal.addEventListener('abort', () => resolve(null)),
  );

  constructor(readonly name: string) {}

  readonly getProgress = (): Progress => this.progress;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly onProgress = (fraction: number): void => this.publish({ fraction, holdUp: null });

  readonly waitOut = async (holdUp: HoldUp): Promise<void> => {
    this.publish({ holdUp });
    const woken = new Promise<void>((wake) => (this.wake = wake));
    // Each try on a link that is too slow spends data for nothing, so the next is the user's choice.
    if (holdUp === 'stall') return woken;
    const unsubscribe = connection.subscribe(() => connection.isOnline() && this.retry());
    const timer = setTimeout(() => this.wake?.(), RETRY_MS);
    await woken;
    clearTimeout(timer);
    unsubscribe();
  };

  readonly retry = (): void => {
    this.publish({ holdUp: null });
    this.wake?.();
  };

  readonly stop = (): void => {
    this.stopper.abort();
    this.wake?.();
  };

  private publish(changes: Partial<Progress>): void {
    this.progress = { ...this.progress, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
