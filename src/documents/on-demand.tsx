import { createElement, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { useAction } from '@/hooks/use-action';

/** Like `lazy`, but code that fails to arrive can be asked for again and brings no screen down. */
export function onDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  return function OnDemand(props: Props): ReactNode {
    const [loaded, setLoaded] = useState<{ default: ComponentType<Props> }>();
    const { run, error } = useAction(async () => setLoaded(await load()));
    useEffect(() => void run(), [run]);
    if (loaded) return createElement(loaded.default, props);
    return error ? <ErrorState error="unreachable" onRetry={run} /> : <LoadingState />;
  };
}
