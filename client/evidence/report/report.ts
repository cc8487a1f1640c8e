import type { Language } from '@giaplai/core/language';
import type { Verdict } from '@giaplai/core/verification/findings';

export type Fact = [label: string, value: string];

export type Block =
  | { heading: string; isMinor?: boolean }
  | { text: string; verdict?: Verdict }
  | { facts: Fact[] }
  /** Each column has a title and its share of the width. */
  | { columns: [title: string, share: number][]; rows: string[][] };

export interface Section {
  title: string;
  blocks: Block[];
}

/** Plain text in a structure, to be typeset as a PDF or printed as HTML. */
export interface Report {
  language: Language;
  title: string;
  subtitle: string;
  /** Framed at the top: a title, then its lines. */
  mark: [string, ...string[]];
  footer: string;
  sections: Section[];
}
