import type { ReactNode } from 'react';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import type { Answer } from '@/store/organisations';

/** Stands in for an answer that has not come. */
export function Pending({
  answer: { data, error, refetch },
}: {
  answer: Answer<unknown>;
}): ReactNode {
  if (data) return null;
  return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
}
