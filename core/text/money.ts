import { z } from 'zod';
import type { Language } from '../language';
import { foldForSearch } from './fold';

type ParsedMoney = { value: number | null } | { error: 'value_invalid' | 'value_ambiguous' };

/** Spelt as folded for search, which turns tỷ into ti. */
const unitZeros: Record<string, number> = {
  'nghin ti': 12,
  'ngan ti': 12,
  billion: 9,
  ti: 9,
  ty: 9,
  million: 6,
  trieu: 6,
  tr: 6,
  thousand: 3,
  nghin: 3,
  ngan: 3,
  k: 3,
};
const unitTerm = new RegExp(`^(\\d+)(?:[.,](\\d+))? ?(${Object.keys(unitZeros).join('|')}) ?`);
const currency = /^(?:vnd|₫) ?| ?(?:vnd|dong|d|₫)(?: chan)?(?:\.\/)?\.?$/g;
const figure =
  /^(?:(\d+)|(\d{4,})[.,]00?|([1-9]\d{0,2}([., ])\d{3}(?:\4\d{3})*)(?:(?!\4)[.,]00?)?)$/;

const scaled = (whole: string, fraction: string, zeros: number): number =>
  Number(`${whole}.${fraction}0e${zeros}`);

/** "500k", "1,5 triệu", "1 tỷ 200 triệu", and "1tr5", whose last digits are a fraction. */
function sumOfUnits(text: string): number | undefined {
  let [rest, sum, zeros, hadFraction] = [text, 0, Infinity, false];
  for (let term = unitTerm.exec(rest); term; term = unitTerm.exec(rest)) {
    const [read, whole = '', fraction = '', unit = ''] = term;
    const next = unitZeros[unit] ?? 0;
    // Three digits after a separator may be thousands or decimals.
    if (fraction.length === 3 || hadFraction || next >= zeros) return undefined;
    sum += scaled(whole, fraction, next);
    [rest, zeros, hadFraction] = [rest.slice(read.length), next, fraction !== ''];
  }
  if (rest === text) return undefined;
  if (!rest) return sum;
  // "1tr50" is said for both 1.050.000 and 1.500.000.
  const isFraction = !hadFraction && /^(\d|\d[1-9]|\d{3})$/.test(rest);
  return isFraction ? sum + scaled('0', rest, zeros) : undefined;
}

/** Đồng as people type them. An empty text is no value, which is not zero. */
export function parseMoney(typed: string): ParsedMoney {
  const folded = foldForSearch(typed);
  if (!folded) return { value: null };
  const text = folded.replace(currency, '');
  const digits = figure.exec(text)?.slice(1).find(Boolean);
  const value = digits ? Number(digits.replace(/\D/g, '')) : sumOfUnits(text);
  if (value === undefined) return { error: /^\d/.test(text) ? 'value_ambiguous' : 'value_invalid' };
  return Number.isSafeInteger(value) ? { value } : { error: 'value_invalid' };
}

export const moneySchema = z.string().transform((typed, context) => {
  const parsed = parseMoney(typed);
  if ('value' in parsed) return parsed.value;
  context.addIssue({ code: 'custom', message: parsed.error });
  return z.NEVER;
});

/** The figure alone: "1.500.000", or "1,500,000" in English. */
export function formatMoney(value: number, language: Language): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, language === 'vi' ? '.' : ',');
}
