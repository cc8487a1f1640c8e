import { wordRefusal, type Refusal } from '@giaplai/core/errors/refusal';
import type { Language } from '@giaplai/core/language';
import type { html } from 'hono/html';
import type { Setback } from '../desk';
import type { Preferences } from '../preferences';
import { words, type Word } from './words';

export type Markup = ReturnType<typeof html>;

export interface View {
  preferences: Preferences;
  language: Language;
  turn: string;
  setback?: Setback;
  t(word: Word): string;
  explain(refusal: Pick<Refusal, 'code' | 'details'>): string;
}

export function createView(facts: Omit<View, 't' | 'explain'>): View {
  return {
    ...facts,
    t: (word) => words[word][facts.language],
    explain: ({ code, details }) => wordRefusal(code, details, facts.language),
  };
}
