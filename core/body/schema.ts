import { z } from 'zod';
import { hashSchema } from '../fields';
import { languageSchema } from '../language';
import { inlineContentSchema, tidyText } from './inline';
import { maxColumns, tableGrid } from './table-grid';
import { allBlocks } from './walk';

/** "Điều 2.", "1.", "2.1.", "a)" and a dash. `clause` and `decimal` both spell a khoản. */
export const numberingKinds = ['article', 'clause', 'decimal', 'point', 'bullet'] as const;
export type NumberingKind = (typeof numberingKinds)[number];

export const alignments = ['left', 'center', 'right', 'justify'] as const;
export type Alignment = (typeof alignments)[number];

export const maxIndent = 8;
export const maxLabelLength = 100;

const id = z.string().regex(/^[\w-]{1,64}$/);
const textAlign = z
  .enum(alignments)
  .nullable()
  .overwrite((alignment) => (alignment === 'left' ? null : alignment))
  .default(null);
const pixels = z.int().min(1).max(10_000);

const textAttrs = z.object({
  id,
  textAlign,
  indent: z.int().min(0).max(maxIndent).default(0),
  numbering: z.enum(numberingKinds).nullable().default(null),
  /** The number that Word showed, where it differs from the automatic one. */
  label: z.string().overwrite(tidyText).min(1).max(maxLabelLength).nullable().default(null),
});

const paragraphSchema = z.object({
  type: z.literal('paragraph'),
  attrs: textAttrs,
  content: inlineContentSchema,
});

const headingSchema = z.object({
  type: z.literal('heading'),
  attrs: textAttrs.extend({ level: z.int().min(1).max(3) }),
  content: inlineContentSchema,
});

/** A PNG or JPEG file named by its hash, with its size on the page in CSS pixels. */
const imageSchema = z.object({
  type: z.literal('image'),
  attrs: z.object({
    id,
    textAlign,
    sha256: hashSchema,
    width: pixels,
    height: pixels,
    alt: z.string().overwrite(tidyText).nullable().default(null),
  }),
});

const leafSchema = z.discriminatedUnion('type', [paragraphSchema, headingSchema, imageSchema]);

const cellSchema = z.object({
  type: z.enum(['tableCell', 'tableHeader']),
  attrs: z
    .object({
      colspan: z.int().min(1).max(maxColumns).default(1),
      rowspan: z.int().min(1).default(1),
      colwidth: z.array(z.number().min(0).max(10_000)).max(maxColumns).nullable().default(null),
    })
    .prefault({}),
  content: z.array(leafSchema).min(1),
});

const rowSchema = z.object({
  type: z.literal('tableRow'),
  content: z.array(cellSchema).max(maxColumns).default([]),
});

const tableSchema = z.object({
  type: z.literal('table'),
  attrs: z.object({ id, borderless: z.boolean().default(false) }),
  content: z.array(rowSchema).refine((rows) => {
    const { columns } = tableGrid(rows);
    return columns >= 1 && columns <= maxColumns;
  }),
});

const blockSchema = z.discriminatedUnion('type', [...leafSchema.options, tableSchema]);

/**
 * A written body, shaped as the editor's JSON. Clauses are numbered paragraphs, as in Word, and a
 * table holds no other table, so the depth is fixed. Parsing gives each text one spelling.
 */
export const bodyDocumentSchema = z
  .object({
    type: z.literal('doc'),
    /** The language of automatic numbers: "Điều 1" or "Article 1". */
    attrs: z.object({ language: languageSchema.default('vi') }).prefault({}),
    content: z.array(blockSchema).min(1),
  })
  .refine(({ content }) => {
    const ids = allBlocks(content).map(({ attrs }) => attrs.id);
    return new Set(ids).size === ids.length;
  });

export type BodyDocument = z.output<typeof bodyDocumentSchema>;
export type Block = z.output<typeof blockSchema>;
export type LeafBlock = z.output<typeof leafSchema>;
export type TextBlock = z.output<typeof paragraphSchema | typeof headingSchema>;
export type TextAttrs = z.output<typeof textAttrs>;
export type ImageBlock = z.output<typeof imageSchema>;
export type TableBlock = z.output<typeof tableSchema>;
export type TableRow = z.output<typeof rowSchema>;
export type TableCell = z.output<typeof cellSchema>;
