import { cell, paragraph, table, text } from '@giaplai/core/body/builders';
import type { Block, LeafBlock, TableBlock, TableCell } from '@giaplai/core/body/schema';
import { maxColumns } from '@giaplai/core/body/table-grid';
import { isTextBlock } from '@giaplai/core/body/walk';
import { headerFill } from '../../export/page';
import type { Reading } from './reading';
import { inherited } from './styles';
import { child, findAll, isOn, twips, valueOf, wholeBetween, type Tag } from './xml';

/** A row of plain cells becomes one line; any other keeps its blocks, one after another. */
function flatten(nested: TableBlock): LeafBlock[] {
  return nested.content.flatMap((row) => {
    const blocks = row.content.flatMap(({ content }) => content);
    const plain = blocks.filter(isTextBlock).filter(({ attrs }) => !attrs.label);
    if (plain.length !== blocks.length || blocks.length !== row.content.length) return blocks;
    return paragraph(
      plain.flatMap(({ content }, at) => (at ? [text(' | '), ...content] : content)),
    );
  });
}

function hasBorders(tag: Tag, { styles }: Reading): boolean {
  const owners = [tag, ...styles.lineage(valueOf(tag, 'tblPr', 'tblStyle'))];
  return [
    inherited(owners, 'tblPr', 'tblBorders'),
    ...owners.flatMap((each) => findAll(each, 'tcBorders')),
  ].some((borders) =>
    borders?.children.some(({ attrs }) => !['nil', 'none'].includes(attrs.val ?? 'nil')),
  );
}

export function readTable(
  tag: Tag,
  reading: Reading,
  readBlocks: (parent: Tag, reading: Reading) => Block[],
): TableBlock[] {
  const widths = (child(tag, 'tblGrid')?.children ?? []).map(({ attrs }) =>
    wholeBetween(0, 10_000, twips(attrs.w) / 15),
  );
  const contentOf = (source: Tag): LeafBlock[] =>
    readBlocks(source, reading).flatMap((block) => {
      if (block.type !== 'table') return block;
      reading.note('nested_tables');
      return flatten(block);
    });

  let above = new Map<number, TableCell>();
  const readRow = (row: Tag): TableCell[] => {
    const here = new Map<number, TableCell>();
    const cells: TableCell[] = [];
    let column = wholeBetween(0, maxColumns, Number(valueOf(row, 'trPr', 'gridBefore')));
    if (column) cells.push(cell('', { colspan: column }));
    for (const source of findAll(row, 'tc').filter((each) => !child(each, 'tcPr', 'cellDel'))) {
      const colspan = wholeBetween(1, maxColumns, Number(valueOf(source, 'tcPr', 'gridSpan')));
      const merge = child(source, 'tcPr', 'vMerge');
      let placed = merge && merge.attrs.val !== 'restart' ? above.get(column) : undefined;
      if (placed?.attrs.colspan === colspan) placed.attrs.rowspan += 1;
      else {
        const content = contentOf(source);
        const colwidth = widths.slice(column, column + colspan);
        placed = cell(content.length ? content : '', {
          colspan,
          colwidth: colwidth.length === colspan ? colwidth : null,
        });
        if (
          isOn(child(row, 'trPr', 'tblHeader')) ||
          child(source, 'tcPr', 'shd')?.attrs.fill === headerFill
        )
          placed.type = 'tableHeader';
        cells.push(placed);
      }
      here.set(column, placed);
      column += colspan;
    }
    above = here;
    return cells;
  };

  const rows = findAll(tag, 'tr')
    .filter((row) => !child(row, 'trPr', 'del'))
    .map(readRow);
  return rows.some((cells) => cells.length)
    ? [table(rows, { borderless: !hasBorders(tag, reading) })]
    : [];
}
