import { dateInVietnam, timeOfDayInVietnam } from '@giaplai/core/calendar';
import type { Language } from '@giaplai/core/language';
import { formalDate } from '@giaplai/core/text/dates';
import { formatMoney } from '@giaplai/core/text/money';
import type { Block, Fact } from './report';
import { reportWords } from './words';

export function dateIn(language: Language, date: string | null): string | null {
  return (
    date && (language === 'vi' ? date.split('-').reverse().join('/') : formalDate(date, language))
  );
}

export function timeIn(language: Language, instant: string | null): string {
  return instant
    ? `${dateIn(language, dateInVietnam(instant))} ${timeOfDayInVietnam(instant)} (UTC+7)`
    : '';
}

export function moneyIn(language: Language, dong: number | null): string | null {
  return dong === null ? null : `${formatMoney(dong, language)} VND`;
}

export type Facts = Partial<Record<keyof typeof reportWords, string | null>>;

/** Labels each value by its key, and leaves out the empty ones. */
export function factsIn(language: Language, facts: Facts): Block {
  return {
    facts: Object.entries(facts).flatMap(([key, value]): Fact[] =>
      value ? [[reportWords[key as keyof Facts][language], value]] : [],
    ),
  };
}

export const fillIn = (text: string, value: string | number): string =>
  text.replace(/{{\w+}}/, () => String(value));
