import { marksOf, type Inline } from '@giaplai/core/body/inline';
import type { Block, LeafBlock, TableBlock } from '@giaplai/core/body/schema';
import { columnShares, tableGrid } from '@giaplai/core/body/table-grid';
import {
  FootnoteReferenceRun,
  HeadingLevel,
  ImageRun,
  Paragraph,
  Tab,
  Table,
  TableBorders,
  TableCell,
  TableLayoutType,
  TableRow,
  TextRun,
  WidthType,
  type ParagraphChild,
} from 'docx';
import { headerFill, indentStep, textWidth } from '../page';
import { pictureFile, type Images } from '../pictures';
import type { WordLists } from './lists';

interface Writing {
  images: Images;
  places: WordLists['places'];
  footnoteCount: number;
}

export const toTwips = (points: number): number => Math.round(points * 20);

const headings = [HeadingLevel.HEADING_1, HeadingLevel.HEADING_2, HeadingLevel.HEADING_3];
const twipsPerPercent = Math.floor(toTwips(textWidth) / 100);

function runsOf(node: Inline, writing: Writing): ParagraphChild | ParagraphChild[] {
  if (node.type === 'hardBreak') return new TextRun({ break: 1 });
  if (node.type === 'footnote') return new FootnoteReferenceRun(++writing.footnoteCount);
  const marks = new Set(marksOf(node));
  // An explicit "off" would undo a heading's style.
  const style = {
    bold: marks.has('bold') || undefined,
    italics: marks.has('italic') || undefined,
    underline: marks.has('underline') ? {} : undefined,
    strike: marks.has('strike') || undefined,
    superScript: marks.has('superscript'),
    subScript: marks.has('subscript'),
  };
  // Among `children`, a text such as "SECTION" or "CURRENT" would become a page number.
  return node.text
    .split(/(\t)/)
    .map(
      (text) =>
        new TextRun({ ...style, ...(text === '\t' ? { children: [new Tab()] } : { text }) }),
    );
}

function paragraphOf(block: LeafBlock, writing: Writing): Paragraph {
  const { id, textAlign } = block.attrs;
  const alignment = textAlign === 'justify' ? 'both' : (textAlign ?? undefined);
  if (block.type === 'image') {
    const { sha256, width, height, alt } = block.attrs;
    const picture = new ImageRun({
      ...pictureFile(writing.images, sha256),
      transformation: { width, height },
      altText: { name: id, description: alt ?? '' },
    });
    return new Paragraph({ alignment, children: [picture] });
  }
  return new Paragraph({
    alignment,
    heading: block.type === 'heading' ? headings[block.attrs.level - 1] : undefined,
    numbering: writing.places.get(id),
    indent: { left: toTwips(block.attrs.indent * indentStep) },
    children: block.content.flatMap((node) => runsOf(node, writing)),
  });
}

function tableOf(block: TableBlock, writing: Writing): Table {
  const rows = tableGrid(block.content).rows.map(
    (cells) =>
      new TableRow({
        children: cells.map(
          ({ cell, rowspan }) =>
            new TableCell({
              columnSpan: cell.attrs.colspan,
              rowSpan: rowspan,
              shading: cell.type === 'tableHeader' ? { fill: headerFill } : undefined,
              children: cell.content.map((inner) => paragraphOf(inner, writing)),
            }),
        ),
      }),
  );
  return new Table({
    rows,
    layout: TableLayoutType.FIXED,
    width: { type: WidthType.DXA, size: 100 * twipsPerPercent },
    columnWidths: columnShares(block).map((share) => share * twipsPerPercent),
    margins: { top: toTwips(3), left: toTwips(4), right: toTwips(4) },
    borders: block.attrs.borderless ? TableBorders.NONE : undefined,
  });
}

export function wordBlocksOf(blocks: Block[], writing: Writing): (Paragraph | Table)[] {
  return blocks.flatMap((block, at) => {
    if (block.type !== 'table') return paragraphOf(block, writing);
    // Word joins tables that touch, and wants a paragraph after the last.
    const needsSpacer = (blocks[at + 1]?.type ?? 'table') === 'table';
    return [
      tableOf(block, writing),
      ...(needsSpacer ? [new Paragraph({ run: { vanish: true } })] : []),
    ];
  });
}
