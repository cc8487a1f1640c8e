import { paragraph } from '@giaplai/core/body/builders';
import { plainText } from '@giaplai/core/body/plain-text';
import { commonItems } from './sequence';
import type { Comparable, RedlineLeaf, Span } from './types';
import { wordPattern } from './words';

interface Word {
  text: string;
  isSpaced: boolean;
  opensParagraph: boolean;
  page: number | undefined;
}

/** A PDF knows only lines. One that is short or ends a sentence is taken to end a paragraph. */
function paragraphsOn(page: string): string[] {
  const lines = page.split('\n');
  const longest = lines.reduce((length, line) => Math.max(length, line.length), 0);
  return lines
    .map((line) => line + (line.length < longest * 0.7 || /[.;:]\s*$/.test(line) ? '\n' : ' '))
    .join('')
    .split('\n');
}

function wordsIn(version: Comparable): Word[] {
  const read = (text: string, page?: number): Word[] =>
    [...text.matchAll(wordPattern)].map(({ 0: word, index }, at) => ({
      text: word,
      isSpaced: !text.charAt(index - 1).trim(),
      opensParagraph: at === 0,
      page,
    }));
  if ('pages' in version)
    return version.pages.flatMap((page, at) =>
      paragraphsOn(page).flatMap((text) => read(text, at + 1)),
    );
  return plainText(version)
    .split('\n')
    .flatMap((text) => read(text));
}

/** Compares the words of two whole texts, so that new line and page breaks count for nothing. */
export function compareByText(before: Comparable, after: Comparable): RedlineLeaf[] {
  const [old, now] = [wordsIn(before), wordsIn(after)];
  const leaves: RedlineLeaf[] = [];
  let [from, to] = [0, 0];

  const append = ({ spans }: RedlineLeaf, text: string, change: Span['change']): void => {
    const last = spans.at(-1);
    if (last?.type === 'text' && last.change === change) last.text += text;
    else spans.push({ type: 'text', text, marks: [], change });
  };
  const put = (word: Word, change: Span['change']): void => {
    let leaf = leaves.at(-1);
    const onlyRemoved = leaf?.spans.length === 1 && leaf.spans[0]?.change === 'removed';
    const continuesRemoved =
      onlyRemoved && change !== 'removed' && old[from]?.opensParagraph === false;
    if (!leaf || (word.opensParagraph && !continuesRemoved)) {
      leaf = {
        type: 'leaf',
        status: 'same',
        changeNumber: null,
        block: paragraph([], { id: `text-${leaves.length}` }),
        spans: [],
        label: null,
        previousLabel: null,
        restyled: false,
        page: (now[to] ?? now.at(-1))?.page,
      };
      leaves.push(leaf);
    }
    const previous = leaf.spans.at(-1)?.change;
    if (word.isSpaced && previous !== undefined)
      append(leaf, ' ', previous === change ? change : null);
    append(leaf, word.text, change);
    if (change) leaf.status = 'changed';
  };
  const passUntil = (fromEnd: number, toEnd: number): void => {
    for (; from < fromEnd; from += 1) put(old[from] as Word, 'removed');
    for (; to < toEnd; to += 1) put(now[to] as Word, 'added');
  };

  const keys = (words: Word[]): string[] => words.map(({ text }) => text);
  for (const pair of commonItems(keys(old), keys(now))) {
    passUntil(...pair);
    put(now[to] as Word, null);
    [from, to] = [from + 1, to + 1];
  }
  passUntil(old.length, now.length);
  return leaves;
}
