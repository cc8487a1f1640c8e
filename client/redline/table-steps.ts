import { blockText } from '@giaplai/core/body/plain-text';
import type { TableBlock, TableCell, TableRow } from '@giaplai/core/body/schema';
import { align, type Step } from './align';

const cellText = (cell: TableCell): string =>
  cell.content.map((block) => blockText(block)).join(' ');

export function alignRows(before: TableBlock, after: TableBlock): Step<TableRow>[] {
  return align(before.content, after.content, ({ content }) => ({
    kind: 'row',
    text: content.map(cellText).join('\t'),
  }));
}

/** Cells keep their column, unless the row gained or lost some. */
export function alignCells(before: TableRow, after: TableRow): Step<TableCell>[] {
  if (before.content.length !== after.content.length)
    return align(before.content, after.content, (cell) => ({ kind: 'cell', text: cellText(cell) }));
  return after.content.map((cell, at) => ({
    step: 'kept',
    before: before.content[at] as TableCell,
    after: cell,
  }));
}
