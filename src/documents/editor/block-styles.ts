import { maxIndent, type NumberingKind } from '@giaplai/core/body/schema';
import type { Command } from '@tiptap/core';
import { closeHistory } from '@tiptap/pm/history';
import type { Node } from '@tiptap/pm/model';

interface BlockStyle {
  /** Makes it a heading. */
  level?: number;
  numbering?: NumberingKind | null;
  indent?: number;
}

const styles = {
  plain: {},
  article: { level: 2, numbering: 'article' },
  clause: { numbering: 'clause' },
  decimal: { numbering: 'decimal' },
  point: { numbering: 'point', indent: 1 },
  bullet: { numbering: 'bullet', indent: 1 },
  title: { level: 1 },
  heading: { level: 2 },
  subheading: { level: 3 },
} satisfies Record<string, BlockStyle>;

export type StyleName = keyof typeof styles;
export const styleNames = Object.keys(styles) as StyleName[];

export function styleOf({ attrs }: Node): StyleName {
  return attrs.numbering ?? ['title', 'heading', 'subheading'][attrs.level - 1] ?? 'plain';
}

/** Each block keeps its id, and with it its comments. */
export function setStyle(name: StyleName): Command {
  const { level, numbering = null, indent = 0 }: BlockStyle = styles[name];
  return ({ tr, state }) => {
    closeHistory(tr);
    const type = state.schema.nodes[level ? 'heading' : 'paragraph'];
    tr.doc.nodesBetween(tr.selection.from, tr.selection.to, (node, position) => {
      if (node.isTextblock)
        tr.setNodeMarkup(position, type, { ...node.attrs, level, numbering, indent, label: null });
    });
    return true;
  };
}

export function indentBy(step: number): Command {
  return ({ tr }) => {
    tr.doc.nodesBetween(tr.selection.from, tr.selection.to, (node, position) => {
      const indent = node.attrs.indent + step;
      if (indent >= 0 && indent <= maxIndent) tr.setNodeAttribute(position, 'indent', indent);
    });
    return tr.docChanged;
  };
}
