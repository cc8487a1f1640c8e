import type { TableBlock, TableCell, TableRow } from '@giaplai/core/body/schema';
import { columnShares } from '@giaplai/core/body/table-grid';
import type { Step } from './align';
import { alignBlocks } from './blocks';
import { compareLeaves, oneSidedLeaf, type Labels, type OneSided } from './leaves';
import { alignCells, alignRows } from './table-steps';
import type { BlockStatus, RedlineCell, RedlineRow, RedlineTable } from './types';

const shapeOf = ({ type, attrs }: TableCell): string => `${type} ${attrs.colspan} ${attrs.rowspan}`;
const isGone = (status: BlockStatus): boolean => status === 'removed' || status === 'moved_from';

function statusOfParts(parts: { status: BlockStatus }[]): BlockStatus {
  const differing = parts.filter(({ status }) => status !== 'same');
  if (!differing.length) return 'same';
  return differing.every(({ status }) => status === 'renumbered') ? 'renumbered' : 'changed';
}

function oneSidedCell(cell: TableCell, status: OneSided, labels: Labels): RedlineCell {
  return { cell, blocks: cell.content.map((block) => oneSidedLeaf(block, status, labels)) };
}

function oneSidedRow(row: TableRow, status: OneSided, labels: Labels): RedlineRow {
  return {
    status,
    changeNumber: null,
    cells: row.content.map((cell) => oneSidedCell(cell, status, labels)),
  };
}

function compareCells({ step, before, after }: Step<TableCell>, labels: Labels): RedlineCell {
  if (step === 'added' || step === 'moved_to') return oneSidedCell(after, 'added', labels);
  if (step !== 'kept') return oneSidedCell(before, 'removed', labels);
  const steps = alignBlocks(before.content, after.content);
  return { cell: after, blocks: steps.map((each) => compareLeaves(each, labels)) };
}

function compareRows({ step, before, after }: Step<TableRow>, labels: Labels): RedlineRow {
  if (step === 'added') return oneSidedRow(after, step, labels);
  if (step === 'removed' || step === 'moved_from') return oneSidedRow(before, step, labels);
  const cells = alignCells(before, after).map((each) => compareCells(each, labels));
  const isReshaped = `${before.content.map(shapeOf)}` !== `${after.content.map(shapeOf)}`;
  const inPlace = isReshaped ? 'changed' : statusOfParts(cells.flatMap(({ blocks }) => blocks));
  return { status: step === 'kept' ? inPlace : step, changeNumber: null, cells };
}

/** Lets a merged cell reach over the removed rows that are shown among its own. */
function stretchMergedCells(rows: RedlineRow[]): void {
  const current = rows.flatMap(({ status }, at) => (isGone(status) ? [] : at));
  let passed = 0;
  rows.forEach(({ status, cells }, at) => {
    for (const each of cells.filter(({ cell }) => cell.attrs.rowspan > 1)) {
      const { attrs } = each.cell;
      const end = isGone(status)
        ? Math.min(at + attrs.rowspan, current[passed] ?? rows.length)
        : (current[passed + attrs.rowspan - 1] ?? rows.length - 1) + 1;
      each.cell = { ...each.cell, attrs: { ...attrs, rowspan: end - at } };
    }
    if (!isGone(status)) passed += 1;
  });
}

export function compareTables(
  { step, before, after }: Step<TableBlock>,
  labels: Labels,
): RedlineTable {
  const oneSided = (block: TableBlock, status: OneSided): RedlineTable => ({
    type: 'table',
    status,
    changeNumber: null,
    block,
    rows: block.content.map((row) => oneSidedRow(row, status, labels)),
    restyled: false,
  });
  if (step === 'added') return oneSided(after, step);
  if (step === 'removed' || step === 'moved_from') return oneSided(before, step);
  const rows = alignRows(before, after).map((each) => compareRows(each, labels));
  stretchMergedCells(rows);
  const restyled =
    before.attrs.borderless !== after.attrs.borderless ||
    `${columnShares(before)}` !== `${columnShares(after)}`;
  const inPlace = restyled ? 'changed' : statusOfParts(rows);
  const status = step === 'kept' ? inPlace : step;
  return { type: 'table', status, changeNumber: null, block: after, rows, restyled };
}
