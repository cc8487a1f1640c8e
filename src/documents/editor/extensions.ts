import { alignments } from '@giaplai/core/body/schema';
import { hex } from '@scure/base';
import { Mark, Node, type Extensions } from '@tiptap/core';
import { Table, TableCell, TableHeader, TableRow } from '@tiptap/extension-table';
import { TextAlign } from '@tiptap/extension-text-align';
import { UniqueID } from '@tiptap/extension-unique-id';
import { StarterKit } from '@tiptap/starter-kit';
import { Clauses } from './clauses';
import { pictureNode, type PictureSource } from './picture';

const leaves = ['paragraph', 'heading', 'image'];
const cellContent = `(${leaves.join(' | ')})+`;

export const newBlockId = (): string => hex.encode(crypto.getRandomValues(new Uint8Array(6)));

const Body = Node.create({
  name: 'doc',
  topNode: true,
  content: 'block+',
  addAttributes: () => ({ language: { default: 'vi' } }),
});

/** Drawn one level down, below the screen's own title. */
const Heading = Node.create({
  name: 'heading',
  group: 'block',
  content: 'inline*',
  defining: true,
  addAttributes: () => ({
    level: {
      default: 2,
      parseHTML: ({ dataset, tagName }) =>
        [1, 2].find((level) => level === Number(dataset.level ?? tagName[1])) ?? 3,
      renderHTML: ({ level }) => ({ 'data-level': level }),
    },
  }),
  parseHTML: () => [{ tag: 'h1, h2, h3, h4, h5, h6' }],
  renderHTML: ({ node, HTMLAttributes }) => [`h${node.attrs.level + 1}`, HTMLAttributes, 0],
});

const Footnote = Node.create({
  name: 'footnote',
  group: 'inline',
  inline: true,
  atom: true,
  addAttributes: () => ({
    text: {
      default: '',
      parseHTML: ({ title }) => title,
      renderHTML: ({ text }) => ({ title: text }),
    },
  }),
  parseHTML: () => [{ tag: 'sup.footnote', priority: 60 }],
  renderHTML: ({ HTMLAttributes }) => ['sup', { ...HTMLAttributes, class: 'footnote' }],
});

const Alignment = TextAlign.extend({
  addGlobalAttributes: () => [
    {
      types: leaves,
      attributes: {
        textAlign: {
          parseHTML: (block) =>
            alignments.find((side) =>
              [block.dataset.align, block.style.textAlign, block.getAttribute('align')].includes(
                side,
              ),
            ),
          renderHTML: ({ textAlign }) => ({ 'data-align': textAlign }),
        },
      },
    },
  ],
});

const RuledTable = Table.extend({
  addAttributes: () => ({
    borderless: {
      default: false,
      parseHTML: (table) => table.hasAttribute('data-borderless'),
      renderHTML: ({ borderless }) => (borderless ? { 'data-borderless': 'true' } : {}),
    },
  }),
});

const plainMark = (name: string, tag: string): Mark =>
  Mark.create({ name, parseHTML: () => [{ tag }], renderHTML: () => [tag, 0] });

/** Allows exactly what `bodyDocumentSchema` does. */
export function bodyExtensions(pictures: PictureSource, flags: [string, string][]): Extensions {
  return [
    StarterKit.configure({
      document: false,
      heading: false,
      blockquote: false,
      bulletList: false,
      orderedList: false,
      listItem: false,
      listKeymap: false,
      code: false,
      codeBlock: false,
      horizontalRule: false,
      link: false,
      trailingNode: false,
    }),
    Body,
    Heading,
    Footnote,
    pictureNode(pictures),
    plainMark('superscript', 'sup'),
    plainMark('subscript', 'sub'),
    RuledTable,
    TableRow,
    TableCell.extend({ content: cellContent }),
    TableHeader.extend({ content: cellContent }),
    Alignment.configure({ types: leaves }),
    Clauses.configure({ flags }),
    UniqueID.configure({ types: [...leaves, 'table'], generateID: newBlockId }),
  ];
}
