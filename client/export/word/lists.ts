import { alphabets, articleWord, labelsOf, letterAt } from '@giaplai/core/body/numbering';
import type { BodyDocument } from '@giaplai/core/body/schema';
import { allBlocks, isTextBlock } from '@giaplai/core/body/walk';
import { LevelFormat, LevelSuffix, type ILevelsOptions, type INumberingOptions } from 'docx';

export interface WordLists {
  config: INumberingOptions['config'];
  /** The list and level of each numbered block, by its id. */
  places: Map<string, { reference: string; level: number }>;
}

const depths = { article: 0, clause: 1, decimal: 1, point: 2 };

const levelOf = (
  level: number,
  format: ILevelsOptions['format'],
  text: string,
): ILevelsOptions => ({
  level,
  format,
  text,
  suffix: LevelSuffix.SPACE,
});

/**
 * Clauses go into one real Word list, so that they renumber as the other side edits. A number that
 * Word would not arrive at, such as point đ), becomes the fixed text of a list of its own.
 */
export function wordListsOf(document: BodyDocument): WordLists {
  const blocks = allBlocks(document.content).filter(isTextBlock);
  const labels = labelsOf(document);
  const isDecimal = blocks.some(({ attrs }) => attrs.numbering === 'decimal');
  const patterns = [
    `${articleWord[document.attrs.language]} %1.`,
    isDecimal ? '%1.%2.' : '%2.',
    '%3)',
  ];
  const levels = patterns.map((pattern, depth) =>
    levelOf(
      depth,
      depth === depths.point ? LevelFormat.LOWER_LETTER : LevelFormat.DECIMAL,
      pattern,
    ),
  );
  const fixed = new Map<string, string>();
  const places: WordLists['places'] = new Map();

  let counts = [0, 0, 0];
  for (const { attrs } of blocks) {
    const label = labels.get(attrs.id);
    if (!label) continue;
    const depth = attrs.numbering && attrs.numbering !== 'bullet' ? depths[attrs.numbering] : -1;
    // Word counts a level that was skipped as having had its first item.
    const next = counts.map((count, at) =>
      at < depth ? count || 1 : at === depth ? count + 1 : 0,
    );
    const inWord = patterns[depth]?.replace(/%(\d)/g, (_, digit: string) => {
      const count = next[Number(digit) - 1] ?? 0;
      return depth === depths.point ? letterAt(count, alphabets.en) : String(count);
    });
    const skipsLevel = depth > 0 && counts[depth - 1] === 0;
    if (inWord === label && !skipsLevel) {
      counts = next;
      places.set(attrs.id, { reference: 'clauses', level: depth });
    } else {
      const reference = fixed.get(label) ?? `fixed${fixed.size}`;
      fixed.set(label, reference);
      places.set(attrs.id, { reference, level: 0 });
    }
  }
  const fixedLists = [...fixed].map(([label, reference]) => ({
    reference,
    levels: [levelOf(0, label === '–' ? LevelFormat.BULLET : LevelFormat.NONE, label)],
  }));
  return { config: [{ reference: 'clauses', levels }, ...fixedLists], places };
}
