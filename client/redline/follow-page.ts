import { likeness, wordsOf } from './words';

const leastLikeness = 0.6;

/** Any two pages of a contract share most of their words, but few of their pairs of words. */
function phrasesOf(text: string): Set<string> {
  const words = wordsOf(text);
  return new Set(words.slice(1).map((word, at) => `${words[at]} ${word}`));
}

/** The index of the one page that is most like this one, or -1. */
function closestTo(page: Set<string> | undefined, pages: Set<string>[]): number {
  if (!page) return -1;
  const scores = pages.map((other) => likeness(page, other));
  const best = Math.max(leastLikeness, ...scores);
  return scores.indexOf(best) === scores.lastIndexOf(best) ? scores.indexOf(best) : -1;
}

/**
 * Finds a page of one PDF in another by its text. Each must be the other's closest, so a page that
 * was removed is not mistaken for one that resembles it. Pages count from 1.
 */
export function pageFollower(before: string[], after: string[]): (page: number) => number | null {
  const [old, now] = [before.map(phrasesOf), after.map(phrasesOf)];
  return (page) => {
    const found = closestTo(old[page - 1], now);
    return closestTo(now[found], old) === page - 1 ? found + 1 : null;
  };
}
