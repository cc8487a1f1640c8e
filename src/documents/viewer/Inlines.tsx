import type { Span } from '@giaplai/client/redline/types';
import type { Inline, MarkType } from '@giaplai/core/body/inline';
import { createElement, Fragment, type ReactNode } from 'react';

const markTags: Record<MarkType, string> = {
  bold: 'strong',
  italic: 'em',
  underline: 'u',
  strike: 's',
  superscript: 'sup',
  subscript: 'sub',
};
const changeTags = { added: 'ins', removed: 'del', formatted: 'mark' };

interface InlinesProps {
  content: (Inline | Span)[];
  /** The number of its first footnote. Without one, footnotes are spelt out where they stand. */
  firstFootnote?: number;
}

export function Inlines({ content, firstFootnote }: InlinesProps): ReactNode {
  const footnotes = content.filter(({ type }) => type === 'footnote');
  const show = (node: Inline): ReactNode => {
    if (node.type === 'hardBreak') return <br />;
    if (node.type === 'text')
      return node.marks.reduce<ReactNode>(
        (inner, { type }) => createElement(markTags[type], null, inner),
        node.text,
      );
    if (!firstFootnote) return <small> [{node.attrs.text}]</small>;
    return (
      <sup className="footnote" title={node.attrs.text}>
        {firstFootnote + footnotes.indexOf(node)}
      </sup>
    );
  };
  return content.map((node, key) => {
    const change = 'change' in node && node.change;
    const sign = change && node.type === 'hardBreak' && '↵';
    return createElement(change ? changeTags[change] : Fragment, { key }, sign, show(node));
  });
}
