import { isRefusal } from '@giaplai/core/errors/refusal';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { failureOf, type Failure } from '@/lang/failure';

export interface ActionState {
  busy: boolean;
  error: Failure | null;
  /** Runs again with the last arguments. */
  retry(): void;
  reset(): void;
}

export interface Action<Args extends unknown[] = [], Result = void> extends ActionState {
  /** Never rejects: gives undefined after a failure, or when a run is already under way. */
  run(...args: Args): Promise<Result | undefined>;
}

/** What a button does: one run at a time, with its failure kept for display. */
export function useAction<Args extends unknown[], Result>(
  perform: (...args: Args) => Promise<Result>,
): Action<Args, Result> {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<Failure | null>(null);
  const latest = useRef(perform);
  const lastArgs = useRef<Args | null>(null);
  // A second tap can land before the render that disables the button.
  const running = useRef(false);
  useLayoutEffect(() => {
    latest.current = perform;
  });

  const run = useCallback(async (...args: Args) => {
    if (running.current) return undefined;
    running.current = true;
    lastArgs.current = args;
    setBusy(true);
    setError(null);
    try {
      return await latest.current(...args);
    } catch (thrown) {
      if (thrown instanceof Error && !isRefusal(thrown)) console.warn(thrown);
      setError(failureOf(thrown));
      return undefined;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }, []);
  const retry = useCallback(() => {
    if (lastArgs.current) void run(...lastArgs.current);
  }, [run]);
  const reset = useCallback(() => setError(null), []);

  return { run, busy, error, retry, reset };
}
