import type { Inline } from '@giaplai/core/body/inline';
import { Cursor } from './cursor';
import { commonItems } from './sequence';
import type { Span } from './types';
import { sharedEnds } from './words';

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

  const [old, now] = [new Cursor(before), new Cursor(after)];
  const spans: Span[] = [];
  const take = (side: Cursor, length: number, change: Span['change']): void => {
    const [{ node }, last] = [side.run(), spans.at(-1)];
    const text = side.text.slice(side.at, (side.at += length));
    if (node.type !== 'text') spans.push({ ...node, change });
    else if (last?.type === 'text' && last.change === change && hasSameMarks(last, node))
      last.text += text;
    else spans.push({ type: 'text', text, marks: node.marks, change });
  };
  const keepUntil = (end: number): void => {
    while (now.at < end) {
      const [was, is] = [old.run(), now.run()];
      const length = Math.min(end - now.at, is.end - now.at, was.end - old.at);
      take(now, length, hasSameMarks(was.node, is.node) ? null : 'formatted');
      old.at += length;
    }
  };
  const replaceUntil = (oldEnd: number, newEnd: number): void => {
    const isSharedSpace = (from: number, to: number): boolean =>
      old.at < oldEnd &&
      now.at < newEnd &&
      old.text[from] === now.text[to] &&
      !now.text.charAt(to).trim();
    while (isSharedSpace(old.at, now.at)) keepUntil(now.at + 1);
    while (isSharedSpace(oldEnd - 1, newEnd - 1)) [oldEnd, newEnd] = [oldEnd - 1, newEnd - 1];
    while (old.at < oldEnd) take(old, Math.min(oldEnd, old.run().end) - old.at, 'removed');
    while (now.at < newEnd) take(now, Math.min(newEnd, now.run().end) - now.at, 'added');
  };

  // Every footnote is the same sign in the text, so equal ends could hide a changed one.
  const hasFootnote = before.some(({ type }) => type === 'footnote');
  const [head, tail] = hasFootnote ? [0, 0] : sharedEnds(old.text, now.text);
  const [oldWords, newWords] = [old.wordsWithin(head, tail), now.wordsWithin(head, tail)];
  keepUntil(head);
  for (const [from, to] of commonItems(oldWords.keys, newWords.keys)) {
    replaceUntil(oldWords.starts[from] as number, newWords.starts[to] as number);
    keepUntil(newWords.ends[to] as number);
  }
  replaceUntil(old.text.length - tail, now.text.length - tail);
  keepUntil(now.text.length);
  return spans;
}
