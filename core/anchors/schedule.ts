import { DAY, MINUTE } from '../durations';

const firstRetryMinutes = [1, 5];
const laterRetryMinutes = 30;

/** How long an anchor may stay pending before it is failed. */
export const anchorDeadlineMs = DAY;

export function nextAttemptAfter(attemptedAt: Date | string, attemptsMade: number): Date {
  const minutes = firstRetryMinutes[attemptsMade - 1] ?? laterRetryMinutes;
  return new Date(new Date(attemptedAt).getTime() + minutes * MINUTE);
}
