import type { TransferOptions } from '@giaplai/client/files/stored-file';
import { connection } from '@/platform/connection';

/** A short cut is over before the app has found itself offline. */
const RETRY_MS = 5000;

interface Progress {
  fraction: number;
  isCut: boolean;
}

/** One file on its way up, which waits out a lost connection. */
export class Upload implements TransferOptions {
  private progress: Progress = { fraction: 0, isCut: false };
  private readonly listeners = new Set<() => void>();
  private readonly stopper = new AbortController();
  private wake?: () => void;
  readonly signal = this.stopper.signal;

  constructor(readonly name: string) {}

  readonly getProgress = (): Progress => this.progress;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly onProgress = (fraction: number): void => this.publish({ fraction, isCut: false });

  readonly afterCut = async (): Promise<void> => {
    this.publish({ isCut: true });
    const unsubscribe = connection.subscribe(() => connection.isOnline() && this.retry());
    const timer = setTimeout(() => this.wake?.(), RETRY_MS);
    await new Promise<void>((wake) => (this.wake = wake));
    clearTimeout(timer);
    unsubscribe();
  };

  readonly retry = (): void => {
    this.publish({ isCut: false });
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
