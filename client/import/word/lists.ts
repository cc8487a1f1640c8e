import { tidyText } from '@giaplai/core/body/inline';
import { maxLabelLength } from '@giaplai/core/body/schema';
import type { NoteCode } from '../notes';
import { numberFormats } from './number-formats';
import { inherited, type Styles } from './styles';
import { child, findAll, indexBy, isOn, valueOf, wholeBetween, type Tag } from './xml';

export interface ListItem {
  /** What Word shows before the paragraph; a dash for any bullet. */
  label: string;
  /** The level's definition, which may indent the paragraph. */
  level: Tag;
}

/** Called for each paragraph in reading order, with the paragraph and then its styles. */
export type ListCounter = (owners: Tag[]) => ListItem | undefined;

interface List {
  /** Shared by all the lists with one definition, which count on from each other. */
  counts: number[];
  levels: { tag: Tag | undefined; start: number; restartsOnce: boolean }[];
}

function readLists(root: Tag | undefined, styles: Styles): Map<string | undefined, List> {
  const definitions = indexBy(findAll(root, 'abstractNum'), 'abstractNumId');
  const nums = indexBy(findAll(root, 'num'), 'numId');
  const definitionOf = (num?: Tag): Tag | undefined =>
    definitions.get(valueOf(num, 'abstractNumId'));
  const sharedCounts = new Map<Tag | undefined, number[]>();

  const listOf = (num: Tag): List => {
    const [listStyle] = styles.lineage(valueOf(definitionOf(num), 'numStyleLink'));
    const definition = definitionOf(nums.get(valueOf(listStyle, 'pPr', 'numPr', 'numId')) ?? num);
    const counts = sharedCounts.get(definition) ?? [];
    sharedCounts.set(definition, counts);
    const levels = Array.from({ length: 9 }, (_, depth) => {
      const atDepth = (parent?: Tag): Tag | undefined =>
        parent?.children.find(({ attrs }) => attrs.ilvl === String(depth));
      const tag = child(atDepth(num), 'lvl') ?? atDepth(definition);
      const restart = valueOf(atDepth(num), 'startOverride');
      const start = wholeBetween(0, 32_767, Number(restart ?? valueOf(tag, 'start')));
      return { tag, start, restartsOnce: restart !== undefined };
    });
    return { counts, levels };
  };
  return new Map([...nums].map(([id, num]) => [id, listOf(num)]));
}

function advance({ counts, levels }: List, depth: number): void {
  levels.forEach((level, at) => {
    const count = counts[at] ?? -1;
    if (at < depth && count < 0) counts[at] = level.start;
    if (at === depth) counts[at] = count < 0 || level.restartsOnce ? level.start : count + 1;
    if (at === depth) level.restartsOnce = false;
    if (at > depth && depth < Number(valueOf(level.tag, 'lvlRestart') ?? at)) counts[at] = -1;
  });
}

/** A Word file holds no clause numbers, only the rules from which Word counts them. */
export function listCounter(
  root: Tag | undefined,
  styles: Styles,
  note: (code: NoteCode) => void,
): ListCounter {
  const lists = readLists(root, styles);
  return (owners) => {
    const list = lists.get(inherited(owners, 'pPr', 'numPr', 'numId')?.attrs.val);
    if (!list) return undefined;
    const depthOfStyle = list.levels.findIndex(({ tag }) =>
      owners.some(({ attrs }) => attrs.styleId && attrs.styleId === valueOf(tag, 'pStyle')),
    );
    const depth = wholeBetween(
      0,
      8,
      Number(inherited(owners, 'pPr', 'numPr', 'ilvl')?.attrs.val ?? depthOfStyle),
    );
    const level = list.levels[depth]?.tag;
    if (!level) return undefined;
    advance(list, depth);

    const pattern = (valueOf(level, 'lvlText') ?? '').slice(0, maxLabelLength);
    if (valueOf(level, 'numFmt') === 'bullet' && pattern.trim().length === 1)
      return { label: '–', level };
    const label = pattern.replace(/%([1-9])/g, (_, digit: string) => {
      const at = Number(digit) - 1;
      const name = isOn(child(level, 'isLgl'))
        ? 'decimal'
        : valueOf(list.levels[at]?.tag, 'numFmt');
      const format = numberFormats.get(name ?? 'decimal');
      if (!format) note('number_style');
      return (format ?? String)(Math.max(0, list.counts[at] ?? 0));
    });
    return { label: tidyText(label.slice(0, maxLabelLength)).trim(), level };
  };
}
