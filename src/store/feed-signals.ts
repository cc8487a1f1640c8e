import { useEffect, useRef, useSyncExternalStore } from 'react';

/** A contract's id is a topic too. */
export type Topic = 'everything' | 'lists' | 'notices' | 'organisations' | (string & {});

const counts = new Map<Topic, number>();
const listeners = new Set<() => void>();

const countOf = (topic: Topic): number => counts.get(topic) ?? 0;

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function signalChange(...topics: Topic[]): void {
  for (const topic of topics) counts.set(topic, countOf(topic) + 1);
  listeners.forEach((listener) => listener());
}

interface Refetchable {
  isFetching: boolean;
  refetch(): unknown;
}

/**
 * Fetches a query again when its topic changes; null is for a skipped query. Tags would not do,
 * because invalidating one also discards the answers that are kept for reading offline.
 */
export function useLive<Query extends Refetchable>(
  topic: Topic | null,
  query: Query,
  isInView = true,
): Query {
  const count = useSyncExternalStore(subscribe, () =>
    topic ? countOf(topic) + countOf('everything') : 0,
  );
  const fetched = useRef({ topic, count });
  const { isFetching, refetch } = query;
  useEffect(() => {
    if (fetched.current.topic !== topic) fetched.current = { topic, count };
    // A request under way may have been answered before the change, so a new one follows it.
    if (!isInView || isFetching || fetched.current.count === count) return;
    fetched.current.count = count;
    refetch();
  }, [topic, count, isInView, isFetching, refetch]);
  return query;
}
