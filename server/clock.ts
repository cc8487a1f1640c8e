export { DAY, HOUR, MINUTE, SECOND } from '@giaplai/core/durations';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Now, or a moment some milliseconds from now, as records and columns hold it. */
export function instant(clock: Clock, offsetMs = 0): string {
  return new Date(clock.now().getTime() + offsetMs).toISOString();
}
