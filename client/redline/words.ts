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

/** How many characters two texts share at their start and at their end, cut back to a space. */
export function sharedEnds(first: string, second: string): [head: number, tail: number] {
  const shorter = Math.min(first.length, second.length);
  let [head, tail] = [0, 0];
  while (head < shorter && first.charCodeAt(head) === second.charCodeAt(head)) head += 1;
  while (head > 0 && first[head - 1] !== ' ') head -= 1;
  const fromEnd = (text: string): number => text.charCodeAt(text.length - tail - 1);
  while (head + tail < shorter && fromEnd(first) === fromEnd(second)) tail += 1;
  while (tail > 0 && first[first.length - tail] !== ' ') tail -= 1;
  return [head, tail];
}
