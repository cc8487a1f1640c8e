import type { Block, BodyDocument } from '@giaplai/core/body/schema';
import { withBlockIds } from '@giaplai/core/body/walk';
import type { Step } from './align';
import { alignBlocks } from './blocks';
import { alignCells, alignRows } from './table-steps';

function partners<Item>(steps: Step<Item>[]): [Item, Item][] {
  return steps.flatMap(({ step, before, after }): [Item, Item][] =>
    step === 'kept' || step === 'moved_to' ? [[before, after]] : [],
  );
}

/** Gives an imported file's blocks the ids of those they match, so that comments follow them. */
export function adoptIds(
  previous: BodyDocument,
  imported: BodyDocument,
  newId: () => string,
): BodyDocument {
  const ids = new Map<Block, string>();
  const adopt = (before: Block[], after: Block[]): void => {
    for (const [old, now] of partners(alignBlocks(before, after))) {
      ids.set(now, old.attrs.id);
      if (old.type !== 'table' || now.type !== 'table') continue;
      for (const rows of partners(alignRows(old, now)))
        for (const [oldCell, cell] of partners(alignCells(...rows)))
          adopt(oldCell.content, cell.content);
    }
  };
  adopt(previous.content, imported.content);
  return {
    ...imported,
    content: withBlockIds(imported.content, (block) => ids.get(block) ?? newId()),
  };
}
