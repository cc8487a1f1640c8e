import {
  commonItems,
  gapsBetween,
  longestInOrder,
  runsOf,
  uniquePairs,
  type Pair,
} from './sequence';
import { likeness, sharedEnds, wordsOf } from './words';

/** What a block, row or cell is recognised by. Only things of one kind are paired. */
export interface Traits {
  kind: string;
  text: string;
  id?: string;
}

export interface Entry {
  traits: Traits;
  at: number;
  partner: Entry | null;
  words: Set<string> | null;
}

const likenessAnywhere = 0.6;
const likenessNearby = 0.4;
const lookAhead = 8;

const textsOf = (entries: Entry[]): string[] => entries.map(({ traits }) => traits.text);
const unpaired = (entries: Entry[]): Entry[] => entries.filter(({ partner }) => !partner);
const wordSet = (entry: Entry): Set<string> =>
  (entry.words ??= new Set(wordsOf(entry.traits.text.toLowerCase())));
const score = (old: Entry, now: Entry): number => likeness(wordSet(old), wordSet(now));

function link(old: Entry | undefined, now: Entry | undefined): void {
  if (!old || old.traits.kind !== now?.traits.kind) return;
  old.partner = now;
  now.partner = old;
}

/** Most edits leave a clause where it was, and those need no search. */
function pairEditedInPlace(before: Entry[], after: Entry[]): void {
  if (before.length !== after.length || before.length > lookAhead) return;
  before.forEach((old, at) => {
    const text = after[at]?.traits.text ?? '';
    const [head, tail] = sharedEnds(old.traits.text, text);
    const share = (head + tail) / Math.max(old.traits.text.length, text.length);
    if (share > likenessAnywhere) link(old, after[at]);
  });
}

/** Finds edited items wherever they went, through runs of words that only one old item has. */
function pairByRareRuns(before: Entry[], after: Entry[]): void {
  const owners = new Map<string, Entry | null>();
  for (const old of before)
    for (const run of new Set(runsOf(wordsOf(old.traits.text), 3)))
      owners.set(run, owners.has(run) ? null : old);
  const claims = new Map<Entry, { now: Entry; alike: number }>();
  for (const now of after) {
    const votes = new Map<Entry, number>();
    for (const run of runsOf(wordsOf(now.traits.text), 3)) {
      const owner = owners.get(run);
      if (owner) votes.set(owner, (votes.get(owner) ?? 0) + 1);
    }
    const old = [...votes].sort((first, second) => second[1] - first[1])[0]?.[0];
    // Which of several identical copies is the old one, only their order can tell.
    if (!old || old.traits.text === now.traits.text) continue;
    const alike = score(old, now);
    if (alike > (claims.get(old)?.alike ?? likenessAnywhere)) claims.set(old, { now, alike });
  }
  for (const [old, { now }] of claims) link(old, now);
}

function pairRepeated(before: Entry[], after: Entry[]): void {
  for (const [from, to] of commonItems(textsOf(before), textsOf(after)))
    link(before[from], after[to]);
}

function pairNeighbours(before: Entry[], after: Entry[]): void {
  const isOneForOne = before.length === after.length;
  const fit = (old: Entry, now: Entry): number => {
    const { kind, id } = old.traits;
    if (kind !== now.traits.kind) return 0;
    const isBrief = kind !== 'text' || Math.max(wordSet(old).size, wordSet(now).size) <= 4;
    const replaces = (id !== undefined && id === now.traits.id) || (isOneForOne && isBrief);
    return Math.max(score(old, now), replaces ? likenessNearby : 0);
  };
  let from = 0;
  after.forEach((now, to) => {
    const fits = before.slice(from, from + lookAhead).map((old) => fit(old, now));
    const best = Math.max(...fits);
    if (best < likenessNearby) return;
    const old = before[from + fits.indexOf(best)] as Entry;
    if (after.slice(to + 1, to + lookAhead).some((rival) => fit(old, rival) > best)) return;
    link(old, now);
    from += fits.indexOf(best) + 1;
  });
}

/** Gives entries their partners, surest first, and returns the pairs that did not move. */
export function pairUp(before: Entry[], after: Entry[]): Pair[] {
  const unmoved = (): Pair[] =>
    longestInOrder(
      after.filter(({ partner }) => partner).map(({ partner, at }) => [(partner as Entry).at, at]),
    );
  const betweenUnmoved = (pair: (before: Entry[], after: Entry[]) => void): void => {
    for (const gap of gapsBetween(before, after, unmoved()))
      pair(unpaired(gap.before), unpaired(gap.after));
  };
  for (const [from, to] of uniquePairs(textsOf(before), textsOf(after)))
    if (before[from]?.traits.text.trim()) link(before[from], after[to]);
  betweenUnmoved(pairEditedInPlace);
  pairByRareRuns(unpaired(before), unpaired(after));
  betweenUnmoved(pairRepeated);
  betweenUnmoved(pairNeighbours);
  return unmoved();
}
