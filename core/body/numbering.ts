import type { Language } from '../language';
import type { BodyDocument, NumberingKind } from './schema';
import { allBlocks, isTextBlock } from './walk';

export const articleWord: Record<Language, string> = { vi: 'Điều', en: 'Article' };

export const alphabets: Record<Language, string> = {
  vi: 'abcdđeghiklmnopqrstuvxy',
  en: 'abcdefghijklmnopqrstuvwxyz',
};

/** Past the end of the alphabet a letter doubles, as in Word. */
export function letterAt(position: number, alphabet: string): string {
  const letter = alphabet.charAt((position - 1) % alphabet.length);
  return letter.repeat(Math.ceil(position / alphabet.length));
}

/** Gives the next number of a kind on each call; a level restarts after the one above it. */
export function numberer(language: Language): (kind: NumberingKind) => string {
  let [article, clause, point] = [0, 0, 0];
  return (kind) => {
    switch (kind) {
      case 'article':
        [article, clause, point] = [article + 1, 0, 0];
        return `${articleWord[language]} ${article}.`;
      case 'clause':
      case 'decimal':
        [clause, point] = [clause + 1, 0];
        return kind === 'clause' || article === 0 ? `${clause}.` : `${article}.${clause}.`;
      case 'point':
        point += 1;
        return `${letterAt(point, alphabets[language])})`;
      case 'bullet':
        return '–';
    }
  };
}

/** The number shown before each numbered block, by its id. */
export function labelsOf(document: BodyDocument): Map<string, string> {
  const next = numberer(document.attrs.language);
  const labels = new Map<string, string>();
  for (const { attrs } of allBlocks(document.content).filter(isTextBlock)) {
    const automatic = attrs.numbering && next(attrs.numbering);
    const label = attrs.label ?? automatic;
    if (label) labels.set(attrs.id, label);
  }
  return labels;
}
