import type { TableBlock } from './schema';

/** As many as Word allows. */
export const maxColumns = 63;

interface Spanning {
  attrs: { colspan: number; rowspan: number };
}

interface PlacedCell<Cell> {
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

/** Each column's whole percentage of the table's width. A column without a width gets the mean. */
export function columnShares(table: TableBlock): number[] {
  const { columns, rows } = tableGrid(table.content);
  const given = new Array<number>(columns).fill(0);
  for (const { cell, column } of rows.flat())
    for (let at = 0; at < cell.attrs.colspan; at += 1)
      given[column + at] ||= cell.attrs.colwidth?.[at] ?? 0;
  const known = given.filter(Boolean);
  const mean = known.reduce((sum, width) => sum + width, 0) / known.length || 1;
  let [reached, edge] = [0, 0];
  return given.map((width, at) => {
    const start = edge;
    reached += (100 * (width || mean)) / (mean * columns);
    edge = Math.min(Math.max(Math.round(reached), start + 1), 100 - (columns - 1 - at));
    return edge - start;
  });
}
