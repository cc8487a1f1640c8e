import type { Language } from '@giaplai/core/language';

/**
 * One area's texts, with both languages side by side so that neither can lack a key. Values go in
 * as {{name}}; a text that depends on {{count}} has the keys `x_one` and `x_other`.
 */
export type Words = Record<string, Record<Language, string>>;

export type Translated<Areas> = { [Area in keyof Areas]: Record<keyof Areas[Area], string> };

export function wordsIn<Areas extends Record<string, Words>>(
  areas: Areas,
  language: Language,
): Translated<Areas> {
  const pick = (words: Words): object =>
    Object.fromEntries(Object.entries(words).map(([key, texts]) => [key, texts[language]]));
  return Object.fromEntries(
    Object.entries(areas).map(([area, words]) => [area, pick(words)]),
  ) as Translated<Areas>;
}
