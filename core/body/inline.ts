import { z } from 'zod';

export const markTypes = [
  'bold',
  'italic',
  'underline',
  'strike',
  'superscript',
  'subscript',
] as const;
export type MarkType = (typeof markTypes)[number];

/** Controls and direction overrides could make a text read differently from what it says. */
const hidden = '\\p{Cc}\\p{Cs}\\u00ad\\u200b\\u202a-\\u202e\\u2066-\\u2069\\ufeff\\ufffe\\uffff';
const dropped = new RegExp(`(?!\\t)[${hidden}]`, 'gu');
const kept = new RegExp(`[\\t\\r\\n]|[^${hidden}]`, 'u');

export function tidyText(text: string): string {
  return text
    .replace(/[\r\n\u2028\u2029]+/g, ' ')
    .replace(dropped, '')
    .normalize('NFC');
}

const textSchema = z.object({
  type: z.literal('text'),
  text: z.string(),
  marks: z
    .array(z.object({ type: z.enum(markTypes) }))
    .overwrite((marks) =>
      markTypes
        .filter((type) => marks.some((mark) => mark.type === type))
        .map((type) => ({ type })),
    )
    .default([]),
});
type TextNode = z.output<typeof textSchema>;

const inlineSchema = z.discriminatedUnion('type', [
  textSchema,
  z.object({ type: z.literal('hardBreak') }),
  z.object({
    type: z.literal('footnote'),
    attrs: z.object({ text: z.string().overwrite(tidyText) }),
  }),
]);
export type Inline = z.output<typeof inlineSchema>;

export const marksOf = (node: TextNode): MarkType[] => node.marks.map(({ type }) => type);

/** Joins before normalising, because Word may put a letter and its tone mark in separate runs. */
function joinRuns(nodes: Inline[]): Inline[] {
  const joined: Inline[] = [];
  for (const node of nodes) {
    if (node.type === 'text' && !kept.test(node.text)) continue;
    const last = joined.at(-1);
    if (node.type === 'text' && last?.type === 'text' && `${marksOf(node)}` === `${marksOf(last)}`)
      last.text += node.text;
    else joined.push({ ...node });
  }
  return joined.map((node) =>
    node.type === 'text' ? { ...node, text: tidyText(node.text) } : node,
  );
}

export const inlineContentSchema = z.array(inlineSchema).overwrite(joinRuns).default([]);
