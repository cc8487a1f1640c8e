import { addDays, dateInVietnam } from '@giaplai/core/calendar';
import type { Language } from '@giaplai/core/language';
import moment from 'moment';
import { common } from './common';
import { wordError } from './failure';

type Instant = string | number | Date;

/** Times are Vietnam's wherever the device is, so that all parties read the same one. */
export interface Format {
  /** A calendar date, or the day of an instant. */
  date(value: Instant): string;
  time(instant: Instant): string;
  dateTime(instant: Instant): string;
  /** To the second, with the zone named. */
  evidenceTime(instant: Instant): string;
  /** "Today, 09:41" for lists. */
  recent(instant: Instant, now?: Date): string;
  number(value: number): string;
  money(dong: number): string;
  fileSize(bytes: number): string;
  /** Words a thrown error, a query's error or an error code. */
  error(error: unknown): string;
}

const datePatterns = { vi: 'DD/MM/YYYY', en: 'D MMM YYYY' };
const inVietnam = (value: Instant): moment.Moment => moment.utc(value).utcOffset('+07:00');

function formatIn(language: Language): Format {
  const numbers = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const date = (value: Instant): string => inVietnam(value).format(datePatterns[language]);
  const time = (instant: Instant): string => inVietnam(instant).format('HH:mm');
  return {
    date,
    time,
    dateTime: (instant) => `${date(instant)}, ${time(instant)}`,
    evidenceTime: (instant) =>
      `${date(instant)}, ${inVietnam(instant).format('HH:mm:ss')} (${common.vietnamTime[language]})`,
    recent(instant, now = new Date()) {
      const today = dateInVietnam(now);
      const nearDays = { [today]: common.todayAt, [addDays(today, -1)]: common.yesterdayAt };
      const near = nearDays[dateInVietnam(new Date(instant))];
      return near ? near[language].replace('{{time}}', time(instant)) : date(instant);
    },
    number: (value) => numbers.format(value),
    money: (dong) => `${numbers.format(dong)}\u00a0₫`,
    fileSize: (bytes) =>
      bytes < 1024 ** 2
        ? `${numbers.format(Math.ceil(bytes / 1024))}\u00a0KB`
        : `${numbers.format(bytes / 1024 ** 2)}\u00a0MB`,
    error: (error) => wordError(error, language),
  };
}

export const formats: Record<Language, Format> = { vi: formatIn('vi'), en: formatIn('en') };

/** A fingerprint in groups that two people can read to each other. */
export function inGroups(text: string): string {
  return text.toUpperCase().replace(/(.{4})(?=.)/g, '$1 ');
}
