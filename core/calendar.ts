import { DAY, HOUR } from './durations';

/** Vietnam keeps UTC+7 all year. */
const VIETNAM_OFFSET_MS = 7 * HOUR;

/** The calendar date in Vietnam at an instant, as YYYY-MM-DD. */
export function dateInVietnam(instant: Date | string): string {
  return new Date(new Date(instant).getTime() + VIETNAM_OFFSET_MS).toISOString().slice(0, 10);
}

/** As HH:mm:ss. */
export function timeOfDayInVietnam(instant: string): string {
  return new Date(Date.parse(instant) + VIETNAM_OFFSET_MS).toISOString().slice(11, 19);
}

/** The instant at which a calendar date begins in Vietnam. */
export function startOfDate(date: string): string {
  return new Date(Date.parse(date) - VIETNAM_OFFSET_MS).toISOString();
}

export function daysAfter(instant: Date | string, days: number): string {
  return new Date(new Date(instant).getTime() + days * DAY).toISOString();
}

export function addDays(date: string, days: number): string {
  return daysAfter(date, days).slice(0, 10);
}

export function laterOf(first: string, second: string): string {
  return first > second ? first : second;
}
