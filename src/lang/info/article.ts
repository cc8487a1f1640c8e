import type { Language } from '@giaplai/core/language';

/** A heading, then its paragraphs. */
export type Passage = [string, string, ...string[]];

/** The long texts, which need no values filled in and so stay out of i18next. */
export type Article = Record<Language, Passage>[];
