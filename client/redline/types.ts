import type { Inline } from '@giaplai/core/body/inline';
import type { BodyDocument, LeafBlock, TableBlock, TableCell } from '@giaplai/core/body/schema';

export interface PdfText {
  sha256: string;
  pages: string[];
}

export type Comparable = BodyDocument | PdfText;

/** A moved block appears twice: where it was, and where it is. */
export type BlockStatus =
  'same' | 'renumbered' | 'changed' | 'added' | 'removed' | 'moved_from' | 'moved_to';

export type Span = Inline & { change: 'added' | 'removed' | 'formatted' | null };

interface Marked {
  status: BlockStatus;
  /** Counts from 1, for "next" and "previous". Null where nothing changed, and inside a row. */
  changeNumber: number | null;
}

export interface RedlineLeaf extends Marked {
  type: 'leaf';
  /** As it is now, or as it was when `removed` or `moved_from`. */
  block: LeafBlock;
  /** What to show in place of the block's content. Empty for an image. */
  spans: Span[];
  label: string | null;
  /** The same as `label` unless the number changed. */
  previousLabel: string | null;
  /** Its alignment, indent, heading level, kind of numbering or size changed. */
  restyled: boolean;
  /** Set when the newer version is a PDF. */
  page?: number;
}

export interface RedlineCell {
  /** Its `rowspan` counts the rows of the redline, removed ones included. */
  cell: TableCell;
  blocks: RedlineLeaf[];
}

export interface RedlineRow extends Marked {
  cells: RedlineCell[];
}

export interface RedlineTable extends Marked {
  type: 'table';
  block: TableBlock;
  rows: RedlineRow[];
  /** Its borders or the widths of its columns changed. */
  restyled: boolean;
}

export type RedlineBlock = RedlineLeaf | RedlineTable;

export interface Redline {
  /** By `text` when either version is a PDF: pictures and layout are then not compared. */
  comparedBy: 'clause' | 'text';
  /** `unseen`: the versions differ, but in nothing that this comparison can show. */
  verdict: 'same' | 'changed' | 'unseen';
  changeCount: number;
  blocks: RedlineBlock[];
}
