import type { Language } from '../language';
import { findingKinds } from './finding-kinds';

export type Verdict = 'valid' | 'differs' | 'unchecked';

export interface Finding {
  code: keyof typeof findingKinds;
  /** The file, signer, address or chain that it is about. */
  about?: string;
}

export function wordFinding({ code, about = '' }: Finding, language: Language): string {
  return findingKinds[code][language].replace('{}', () => about);
}

export function verdictOf({ code }: Finding): Verdict {
  return findingKinds[code].verdict;
}

/** One difference decides. Without one, whatever was left unchecked keeps it from being valid. */
export function worstOf(verdicts: readonly Verdict[]): Verdict {
  if (verdicts.includes('differs')) return 'differs';
  return verdicts.includes('unchecked') ? 'unchecked' : 'valid';
}

export function unless(holds: boolean, code: Finding['code'], about?: string): Finding[] {
  return holds ? [] : [{ code, about }];
}
