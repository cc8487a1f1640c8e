import { dateSchema } from '../fields';
import type { Language } from '../language';
import { foldForSearch } from './fold';

const dayFirst =
  /^(?:ngay )?(\d{1,2})(?: ?[/.-] ?| thang | )(\d{1,2})(?: ?[/.-] ?|,? nam |,? )(\d{4}|\d{2})$/;

/** A date as typed in Vietnam, day first, or as YYYY-MM-DD. Null when it is no date. */
export function parseDate(typed: string): string | null {
  const text = foldForSearch(typed);
  const [, day, month, year] = dayFirst.exec(text) ?? [];
  const date =
    day && month && year
      ? `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
      : text;
  return dateSchema.safeParse(date).data ?? null;
}

const months = `January February March April May June July August September October November
  December`.split(/\s+/);

/** As a contract writes it. Vietnamese pads the day, and only the first two months. */
export function formalDate(date: string, language: Language): string {
  const [year, month, day] = date.split('-');
  if (language === 'en') return `${Number(day)} ${months[Number(month) - 1]} ${year}`;
  return `ngày ${day} tháng ${Number(month) > 2 ? Number(month) : month} năm ${year}`;
}

/** As a notice or a report writes it. English names the month, which figures would leave in doubt. */
export function plainDate(date: string, language: Language): string {
  return language === 'vi' ? date.split('-').reverse().join('/') : formalDate(date, language);
}
