import type { Inline } from '@giaplai/core/body/inline';
import { commonItems } from './sequence';
import type { Span } from './types';
import { wordPattern } from './words';

/** Stands for a footnote. No body's text can hold it. */
const footnoteSign = '\0';

/** A block's content as one string, with the node that each position belongs to. */
interface Flat {
  text: string;
  nodes: Inline[];
}

function flatten(content: Inline[]): Flat {
  const flat: Flat = { text: '', nodes: [] };
  for (const node of content) {
    flat.text += node.type === 'text' ? node.text : node.type === 'footnote' ? footnoteSign : '\n';
    while (flat.nodes.length < flat.text.length) flat.nodes.push(node);
  }
  return flat;
}

function wordsIn({ text, nodes }: Flat): { keys: string[]; starts: number[]; ends: number[] } {
  const [keys, starts, ends]: [string[], number[], number[]] = [[], [], []];
  let end = 0;
  for (const word of text.match(wordPattern) ?? []) {
    const start = text.indexOf(word, end);
    const node = nodes[start];
    end = start + word.length;
    keys.push(node?.type === 'footnote' ? word + node.attrs.text : word);
    starts.push(start);
    ends.push(end);
  }
  return { keys, starts, ends };
}

function hasSameMarks(first: Inline, second: Inline): boolean {
  if (first.type !== 'text' || second.type !== 'text') return true;
  return (
    first.marks.length === second.marks.length &&
    first.marks.every(({ type }, at) => type === second.marks[at]?.type)
  );
}

function isSameNode(first: Inline, second: Inline | undefined): boolean {
  if (first.type === 'text')
    return second?.type === 'text' && first.text === second.text && hasSameMarks(first, second);
  if (first.type === 'footnote')
    return second?.type === 'footnote' && first.attrs.text === second.attrs.text;
  return first.type === second?.type;
}

export function wholeSpans(content: Inline[], change: Span['change']): Span[] {
  return content.map((node) =>
    node.type === 'text'
      ? { type: 'text', text: node.text, marks: node.marks, change }
      : { ...node, change },
  );
}

/** Compares by whole words, then the spaces between them, then the formatting of what stayed. */
export function compareContent(before: Inline[], after: Inline[]): Span[] {
  if (before.length === after.length && before.every((node, at) => isSameNode(node, after[at])))
    return wholeSpans(after, null);

  const [old, now] = [flatten(before), flatten(after)];
  const pieces: { side: Flat; start: number; end: number; change: Span['change'] }[] = [];
  const take = (side: Flat, at: number, change: Span['change']): void => {
    const last = pieces.at(-1);
    if (last?.change === change && side.nodes[last.start] === side.nodes[at]) last.end += 1;
    else pieces.push({ side, start: at, end: at + 1, change });
  };
  let [from, to] = [0, 0];
  const keepUntil = (toEnd: number): void => {
    for (; to < toEnd; from += 1, to += 1)
      take(
        now,
        to,
        hasSameMarks(old.nodes[from] as Inline, now.nodes[to] as Inline) ? null : 'formatted',
      );
  };
  const replaceUntil = (fromEnd: number, toEnd: number): void => {
    const isSharedSpace = (fromAt: number, toAt: number): boolean =>
      from < fromEnd &&
      to < toEnd &&
      old.text[fromAt] === now.text[toAt] &&
      !now.text.charAt(toAt).trim();
    while (isSharedSpace(from, to)) keepUntil(to + 1);
    while (isSharedSpace(fromEnd - 1, toEnd - 1)) [fromEnd, toEnd] = [fromEnd - 1, toEnd - 1];
    while (from < fromEnd) take(old, from++, 'removed');
    while (to < toEnd) take(now, to++, 'added');
  };

  const [oldWords, newWords] = [wordsIn(old), wordsIn(now)];
  for (const [oldAt, newAt] of commonItems(oldWords.keys, newWords.keys)) {
    replaceUntil(oldWords.starts[oldAt] as number, newWords.starts[newAt] as number);
    keepUntil(newWords.ends[newAt] as number);
  }
  replaceUntil(old.text.length, now.text.length);
  keepUntil(now.text.length);

  return pieces.map(({ side, start, end, change }) => {
    const node = side.nodes[start] as Inline;
    return node.type === 'text'
      ? { ...node, text: side.text.slice(start, end), change }
      : { ...node, change };
  });
}
