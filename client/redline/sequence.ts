import { diffArrays } from 'diff';

/** A position in the older sequence and one in the newer. */
export type Pair = [before: number, after: number];

/** Myers' diff costs the square of the edits; past this many, a stretch counts as rewritten. */
const maxEditLength = 600;
const anchorLength = 6;

/** The longest subsequence that rises on both sides, from pairs sorted by their newer position. */
export function longestInOrder(pairs: Pair[]): Pair[] {
  type Link = { pair: Pair; previous: Link | undefined };
  const tails: Link[] = [];
  for (const pair of pairs) {
    let [low, high] = [0, tails.length];
    if ((tails.at(-1)?.pair[0] ?? -1) < pair[0]) low = high;
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((tails[middle] as Link).pair[0] < pair[0]) low = middle + 1;
      else high = middle;
    }
    tails[low] = { pair, previous: tails[low - 1] };
  }
  const kept: Pair[] = [];
  for (let link = tails.at(-1); link; link = link.previous) kept.push(link.pair);
  return kept.reverse();
}

/** Pairs the keys that occur exactly once on each side, in the newer order. */
export function uniquePairs(before: string[], after: string[]): Pair[] {
  const [unseen, repeated] = [-1, -2];
  const places = new Map<string, Pair>();
  before.forEach((key, at) => places.set(key, [places.has(key) ? repeated : at, unseen]));
  const found: Pair[] = [];
  after.forEach((key, at) => {
    const pair = places.get(key);
    if (!pair) return;
    pair[1] = pair[1] === unseen ? at : repeated;
    found.push(pair);
  });
  return found.filter(([from, to]) => from >= 0 && to >= 0);
}

interface Gap<Item> {
  start: Pair;
  before: Item[];
  after: Item[];
}

/** The stretches between anchors that hold something on both sides. */
export function gapsBetween<Item>(before: Item[], after: Item[], anchors: Pair[]): Gap<Item>[] {
  const gaps: Gap<Item>[] = [];
  let [from, to] = [0, 0];
  for (const end of [...anchors, [before.length, after.length] as Pair]) {
    if (from < end[0] && to < end[1])
      gaps.push({
        start: [from, to],
        before: before.slice(from, end[0]),
        after: after.slice(to, end[1]),
      });
    from = end[0] + 1;
    to = end[1] + 1;
  }
  return gaps;
}

function shortestEdit({ start, before, after }: Gap<string>): Pair[] | undefined {
  let [from, to] = start;
  return diffArrays(before, after, { maxEditLength })?.flatMap(({ added, removed, count }) => {
    const length = added || removed ? 0 : count;
    const pairs = Array.from({ length }, (_, at): Pair => [from + at, to + at]);
    if (!added) from += count;
    if (!removed) to += count;
    return pairs;
  });
}

export function runsOf(words: string[], length: number): string[] {
  return words.slice(length - 1).map((_, at) => words.slice(at, at + length).join(' '));
}

/** The items that stay. Long sequences are first cut at runs that occur once on each side. */
export function commonItems(before: string[], after: string[]): Pair[] {
  const isShort = before.length + after.length <= 4 * maxEditLength;
  const direct = isShort && shortestEdit({ start: [0, 0], before, after });
  if (direct) return direct;
  const anchors = longestInOrder(
    uniquePairs(runsOf(before, anchorLength), runsOf(after, anchorLength)),
  );
  return gapsBetween(before, after, anchors)
    .flatMap((gap) => shortestEdit(gap) ?? [])
    .concat(anchors)
    .sort((first, second) => first[0] - second[0]);
}
