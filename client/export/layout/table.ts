import type { LeafBlock, TableBlock } from '@giaplai/core/body/schema';
import { columnShares, tableGrid } from '@giaplai/core/body/table-grid';
import type { Content, TableCell } from 'pdfmake/interfaces';
import { headerFill, paragraphGap, textWidth } from '../page';

export function layOutTable(
  block: TableBlock,
  layOutLeaf: (block: LeafBlock, room: number, isHeader: boolean) => Content,
): Content {
  const { columns, rows } = tableGrid(block.content);
  const line = block.attrs.borderless ? 0 : 0.5;
  const widths = columnShares(block).map((share) => (share * (textWidth - line)) / 100);
  const padding = Math.min(4, Math.min(...widths) / 8);
  const inside = (width: number): number => width - 2 * padding - line;

  const body = rows.map((cells) => {
    const row = widths.map((): TableCell => ({ text: '' }));
    for (const { cell, column, rowspan } of cells) {
      const { colspan } = cell.attrs;
      const room = inside(
        widths.slice(column, column + colspan).reduce((sum, width) => sum + width),
      );
      const isHeader = cell.type === 'tableHeader';
      row[column] = {
        stack: cell.content.map((inner) => layOutLeaf(inner, room, isHeader)),
        colSpan: colspan,
        rowSpan: rowspan,
        ...(isHeader && { fillColor: `#${headerFill}` }),
      };
    }
    return row;
  });
  return {
    table: { widths: widths.map(inside), body },
    layout: {
      hLineWidth: () => line,
      vLineWidth: () => line,
      paddingLeft: () => padding,
      paddingRight: () => padding,
      paddingTop: () => 4,
      paddingBottom: () => 0,
    },
    // Smaller in a wide table, so that figures stay on one line.
    fontSize: Math.max(7, Math.min(12, 17 - columns)),
    marginBottom: 2 * paragraphGap,
  };
}
