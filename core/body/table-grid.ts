/** As many as Word allows. */
export const maxColumns = 63;

interface Spanning {
  attrs: { colspan: number; rowspan: number };
}

export interface PlacedCell<Cell> {
  cell: Cell;
  column: number;
  /** Cut off at the table's last row. */
  rowspan: number;
}

/** Finds the column of each cell, given that a merged cell appears only in its first row. */
export function tableGrid<Cell extends Spanning>(
  rows: { content: Cell[] }[],
): { columns: number; rows: PlacedCell<Cell>[][] } {
  const freeFromRow: number[] = [];
  let columns = 0;
  const placed = rows.map(({ content }, row) => {
    let next = 0;
    return content.map((cell) => {
      const { colspan } = cell.attrs;
      while (freeFromRow.slice(next, next + colspan).some((free) => free > row)) next += 1;
      const column = next;
      const rowspan = Math.min(cell.attrs.rowspan, rows.length - row);
      next += colspan;
      for (let at = column; at < Math.min(next, maxColumns); at += 1)
        freeFromRow[at] = row + rowspan;
      columns = Math.max(columns, next);
      return { cell, column, rowspan };
    });
  });
  return { columns, rows: placed };
}
