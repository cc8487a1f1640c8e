import type { TableBlock, TableCell } from '@giaplai/core/body/schema';
import type { ReactNode } from 'react';
import { viewer } from '@/lang/viewer';
import { useWords } from '../dom/Surface';

export function Table({ block, children }: { block: TableBlock; children: ReactNode }): ReactNode {
  const word = useWords(viewer);
  return (
    <div className="tableWrapper" role="group" aria-label={word('table')} tabIndex={0}>
      <table data-borderless={block.attrs.borderless || undefined}>
        <tbody>{children}</tbody>
      </table>
    </div>
  );
}

export function Cell({ cell, children }: { cell: TableCell; children: ReactNode }): ReactNode {
  const Tag = cell.type === 'tableHeader' ? 'th' : 'td';
  const { colspan, rowspan, colwidth } = cell.attrs;
  const width = colwidth?.reduce((sum, column) => sum + column, 0) || undefined;
  return (
    <Tag colSpan={colspan} rowSpan={rowspan} style={{ width }}>
      {children}
    </Tag>
  );
}
