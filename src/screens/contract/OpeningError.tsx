import type { ReactNode } from 'react';
import { ActionError } from '@/components/ActionError';
import { failureOf } from '@/lang/failure';
import { ObstacleBanner } from './ObstacleBanner';

/** Why part of a screen could not be fetched or opened. */
export function OpeningError({
  query,
}: {
  query: { error?: unknown; refetch(): unknown };
}): ReactNode {
  if (!query.error) return null;
  const error = failureOf(query.error);
  if (error.code === 'waiting_for_access') return <ObstacleBanner obstacle={error.code} />;
  return <ActionError action={{ error, retry: query.refetch }} />;
}
