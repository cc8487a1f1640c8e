/** A Chinese or Japanese character, a figure such as 1.500.000, a word, or one other sign. */
export const wordPattern = /[\u3040-\u9fff]|\d+(?:[.,/]\d+)+|[\p{L}\p{M}\p{N}]+|\S/gu;

export function wordsOf(text: string): string[] {
  return text.match(wordPattern) ?? [];
}

/** From 0 to 1: the share of their distinct words that two texts have in common. */
export function likeness(first: Set<string>, second: Set<string>): number {
  let shared = 0;
  for (const word of first) if (second.has(word)) shared += 1;
  return (2 * shared) / (first.size + second.size || 1);
}
