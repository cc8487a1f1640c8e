import { citationsOf } from '@giaplai/core/body/citations';
import { labelsOf } from '@giaplai/core/body/numbering';
import { blockText, footnotesOf } from '@giaplai/core/body/plain-text';
import type { BodyDocument, LeafBlock } from '@giaplai/core/body/schema';
import { allBlocks, isTextBlock } from '@giaplai/core/body/walk';
import { memo, use, useMemo, type ReactNode } from 'react';
import { viewer } from '@/lang/viewer';
import { Glyph } from '../dom/Glyph';
import { LanguageContext, useWords } from '../dom/Surface';
import { Inlines } from './Inlines';
import { Leaf } from './Leaf';
import { Cell, Table } from './Table';
import type { Marks } from './types';

interface ClauseProps {
  block: LeafBlock;
  label?: string;
  citation?: string;
  firstFootnote?: number;
  comments?: number;
  selected: boolean;
  onPick?(place: string): void;
}

const Clause = memo(function Clause({
  block,
  label,
  citation,
  firstFootnote,
  comments,
  selected,
  onPick,
}: ClauseProps) {
  const word = useWords(viewer);
  const { id } = block.attrs;
  const opening = block.type === 'image' ? word('picture') : blockText(block).trim().slice(0, 40);
  const pick = opening && onPick ? () => onPick(id) : undefined;
  return (
    <div
      className="clause"
      data-place={id}
      data-selected={selected || undefined}
      data-discussed={!!comments || undefined}
    >
      {/* Dragging over words to copy them also ends in a click. */}
      <div onClick={pick && (() => getSelection()?.type !== 'Range' && pick())}>
        <Leaf block={block}>
          {label && `${label} `}
          {block.type !== 'image' && (
            <Inlines content={block.content} firstFootnote={firstFootnote} />
          )}
        </Leaf>
      </div>
      {pick && (
        <button
          className="remark"
          aria-label={`${word('commentOn')} ${citation ?? opening}${comments ? ` (${comments})` : ''}`}
          onClick={pick}
        >
          {comments ? (
            <span className="count">{comments}</span>
          ) : (
            <Glyph name="comment" size={18} />
          )}
        </button>
      )}
    </div>
  );
});

function firstFootnotes(document: BodyDocument): Map<string, number> {
  const numbers = new Map<string, number>();
  let next = 1;
  for (const { attrs, content } of allBlocks(document.content).filter(isTextBlock)) {
    numbers.set(attrs.id, next);
    next += content.filter(({ type }) => type === 'footnote').length;
  }
  return numbers;
}

interface WrittenBodyProps extends Marks {
  document: BodyDocument;
  blockCount: number;
  onPick?(place: string): void;
}

export function WrittenBody({
  document,
  blockCount,
  comments = {},
  selected,
  onPick,
}: WrittenBodyProps): ReactNode {
  const language = use(LanguageContext);
  const { labels, citations, numbers, footnotes } = useMemo(
    () => ({
      labels: labelsOf(document),
      citations: citationsOf(document, language),
      numbers: firstFootnotes(document),
      footnotes: footnotesOf(document),
    }),
    [document, language],
  );
  const counts = new Map(Object.entries(comments));
  const clause = (block: LeafBlock): ReactNode => {
    const { id } = block.attrs;
    return (
      <Clause
        key={id}
        block={block}
        label={labels.get(id)}
        citation={citations.get(id)}
        firstFootnote={numbers.get(id)}
        comments={counts.get(id)}
        selected={id === selected}
        onPick={onPick}
      />
    );
  };
  return (
    <article className="written" lang={document.attrs.language} translate="no">
      {document.content.slice(0, blockCount).map((block) =>
        block.type === 'table' ? (
          <Table key={block.attrs.id} block={block}>
            {block.content.map((row, y) => (
              <tr key={y}>
                {row.content.map((cell, x) => (
                  <Cell key={x} cell={cell}>
                    {cell.content.map(clause)}
                  </Cell>
                ))}
              </tr>
            ))}
          </Table>
        ) : (
          clause(block)
        ),
      )}
      {footnotes.length > 0 && (
        <ol className="footnotes">
          {footnotes.map((text, index) => (
            <li key={index}>{text}</li>
          ))}
        </ol>
      )}
    </article>
  );
}
