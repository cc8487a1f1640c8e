import type { Language } from '../language';
import type { Inline, MarkType } from './inline';
import {
  bodyDocumentSchema,
  type Block,
  type BodyDocument,
  type ImageBlock,
  type LeafBlock,
  type TableBlock,
  type TableCell,
  type TextAttrs,
  type TextBlock,
} from './schema';
import { withBlockIds } from './walk';

type Content = string | (string | Inline)[];

export function text(value: string, ...marks: MarkType[]): Inline {
  return { type: 'text', text: value, marks: marks.map((type) => ({ type })) };
}

export function footnote(value: string): Inline {
  return { type: 'footnote', attrs: { text: value } };
}

export function paragraph(content: Content = [], attrs: Partial<TextAttrs> = {}): TextBlock {
  return {
    type: 'paragraph',
    attrs: { id: '', textAlign: null, indent: 0, numbering: null, label: null, ...attrs },
    content: [content].flat().map((part) => (typeof part === 'string' ? text(part) : part)),
  };
}

export function heading(level: number, content: Content, attrs?: Partial<TextAttrs>): TextBlock {
  const block = paragraph(content, attrs);
  return { ...block, type: 'heading', attrs: { ...block.attrs, level } };
}

export const article = (title: Content): TextBlock => heading(2, title, { numbering: 'article' });

export const clause = (content: Content): TextBlock =>
  paragraph(content, { numbering: 'clause', textAlign: 'justify' });

export const point = (content: Content): TextBlock =>
  paragraph(content, { numbering: 'point', textAlign: 'justify', indent: 1 });

export function image(sha256: string, width: number, height: number): ImageBlock {
  return { type: 'image', attrs: { id: '', textAlign: null, sha256, width, height, alt: null } };
}

export function cell(
  content: string | LeafBlock[],
  attrs?: Partial<TableCell['attrs']>,
): TableCell {
  return {
    type: 'tableCell',
    attrs: { colspan: 1, rowspan: 1, colwidth: null, ...attrs },
    content: typeof content === 'string' ? [paragraph(content)] : content,
  };
}

export function table(rows: (string | TableCell)[][], { borderless = false } = {}): TableBlock {
  return {
    type: 'table',
    attrs: { id: '', borderless },
    content: rows.map((cells) => ({
      type: 'tableRow',
      content: cells.map((each) => (typeof each === 'string' ? cell(each) : each)),
    })),
  };
}

/** A string stands for a paragraph. Blocks without an id are named by position: b1, b2 and so on. */
export function bodyOf(blocks: (string | Block)[], language: Language = 'vi'): BodyDocument {
  let position = 0;
  const content = withBlockIds(
    (blocks.length ? blocks : ['']).map((each) =>
      typeof each === 'string' ? paragraph(each) : each,
    ),
    ({ attrs }) => {
      position += 1;
      return attrs.id || `b${position}`;
    },
  );
  return bodyDocumentSchema.parse({ type: 'doc', attrs: { language }, content });
}
