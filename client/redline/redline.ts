import { labelsOf } from '@giaplai/core/body/numbering';
import type { BodyDocument, LeafBlock, TableBlock } from '@giaplai/core/body/schema';
import type { Step } from './align';
import { alignBlocks } from './blocks';
import { compareByText } from './by-text';
import { compareLeaves } from './leaves';
import { compareTables } from './tables';
import type { Comparable, Redline, RedlineBlock, RedlineLeaf, RedlineRow } from './types';

function compareByClause(before: BodyDocument, after: BodyDocument): RedlineBlock[] {
  const labels = { before: labelsOf(before), after: labelsOf(after) };
  return alignBlocks(before.content, after.content).map((step) =>
    (step.after ?? step.before).type === 'table'
      ? compareTables(step as Step<TableBlock>, labels)
      : compareLeaves(step as Step<LeafBlock>, labels),
  );
}

function leavesOf(part: RedlineBlock | RedlineRow): RedlineLeaf[] {
  if ('cells' in part) return part.cells.flatMap(({ blocks }) => blocks);
  return part.type === 'table' ? part.rows.flatMap(leavesOf) : [part];
}

const shiftsNumbers = ({ status, restyled, label, previousLabel }: RedlineLeaf): boolean =>
  (label ?? previousLabel) !== null &&
  (restyled || !['same', 'renumbered', 'changed'].includes(status));

/** A new number is no change of its own when a clause above it came, went or moved. */
function numberChanges(blocks: RedlineBlock[]): number {
  let [count, numbersShifted] = [0, false];
  for (const block of blocks) {
    const byRow = block.type === 'table' && block.status === 'changed' && !block.restyled;
    for (const part of byRow ? block.rows : [block]) {
      if (part.status === 'same' || (part.status === 'renumbered' && numbersShifted)) continue;
      part.changeNumber = ++count;
      numbersShifted ||= leavesOf(part).some(shiftsNumbers);
    }
  }
  return count;
}

export function redline(before: Comparable, after: Comparable): Redline {
  const byText = 'pages' in before || 'pages' in after;
  const blocks = byText ? compareByText(before, after) : compareByClause(before, after);
  const changeCount = numberChanges(blocks);
  const uncompared = (version: Comparable): string =>
    'pages' in version ? version.sha256 : 'written';
  const withoutChanges = uncompared(before) === uncompared(after) ? 'same' : 'unseen';
  return {
    comparedBy: byText ? 'text' : 'clause',
    verdict: changeCount ? 'changed' : withoutChanges,
    changeCount,
    blocks,
  };
}
