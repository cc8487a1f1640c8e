import { pairUp, type Entry, type Traits } from './pairing';

/** One step through both sequences. A moved item gives two, one at each of its places. */
export type Step<Item> =
  | { step: 'kept' | 'moved_from' | 'moved_to'; before: Item; after: Item }
  | { step: 'removed'; before: Item; after?: undefined }
  | { step: 'added'; before?: undefined; after: Item };

export function align<Item>(
  before: Item[],
  after: Item[],
  traitsOf: (item: Item) => Traits,
): Step<Item>[] {
  const entriesOf = (items: Item[]): Entry[] =>
    items.map((item, at) => ({ traits: traitsOf(item), at, partner: null, words: null }));
  const [old, now] = [entriesOf(before), entriesOf(after)];
  const steps: Step<Item>[] = [];
  const both = (
    step: 'kept' | 'moved_from' | 'moved_to',
    from: number,
    to: number,
  ): Step<Item> => ({
    step,
    before: before[from] as Item,
    after: after[to] as Item,
  });

  let [from, to] = [0, 0];
  const passUntil = (fromEnd: number, toEnd: number): void => {
    for (; from < fromEnd; from += 1) {
      const partner = old[from]?.partner;
      steps.push(
        partner
          ? both('moved_from', from, partner.at)
          : { step: 'removed', before: before[from] as Item },
      );
    }
    for (; to < toEnd; to += 1) {
      const partner = now[to]?.partner;
      steps.push(
        partner ? both('moved_to', partner.at, to) : { step: 'added', after: after[to] as Item },
      );
    }
  };
  for (const pair of pairUp(old, now)) {
    passUntil(...pair);
    steps.push(both('kept', from++, to++));
  }
  passUntil(before.length, after.length);
  return steps;
}
