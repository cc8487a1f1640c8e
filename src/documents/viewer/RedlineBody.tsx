import type { Redline, RedlineBlock, RedlineLeaf, RedlineRow } from '@giaplai/client/redline/types';
import { memo, type ReactNode } from 'react';
import { viewer } from '@/lang/viewer';
import { useWords } from '../dom/Surface';
import { Inlines } from './Inlines';
import { Leaf } from './Leaf';
import { Cell, Table } from './Table';
import { changePlace, type Marks } from './types';

/** Names the changes that underlining and striking through cannot show. */
function Captions({ part }: { part: RedlineBlock }): ReactNode {
  const word = useWords(viewer);
  const { status, restyled } = part;
  const spans = part.type === 'leaf' ? part.spans : [];
  const captions = [
    part.type === 'leaf' && part.changeNumber && part.page && `${word('page')} ${part.page}`,
    (status === 'moved_from' || status === 'moved_to') && word(status),
    (status === 'added' || status === 'removed') && spans.length === 0 && word(status),
    (restyled || spans.some(({ change }) => change === 'formatted')) && word('restyled'),
  ].filter(Boolean);
  return captions.length > 0 && <div className="caption">{captions.join(' · ')}</div>;
}

function Label({ status, label, previousLabel }: RedlineLeaf): ReactNode {
  const number = label ?? previousLabel;
  if (!number) return null;
  if (status === 'added') return <ins>{number} </ins>;
  if (status === 'removed') return <del>{number} </del>;
  if (label === previousLabel || status === 'moved_from') return `${number} `;
  return (
    <>
      {previousLabel && <del>{previousLabel}</del>}
      {label && <ins>{label}</ins>}{' '}
    </>
  );
}

const ChangedLeaf = memo(function ChangedLeaf({ leaf }: { leaf: RedlineLeaf }) {
  return (
    <div data-status={leaf.status}>
      <Captions part={leaf} />
      <Leaf block={leaf.block}>
        <Label {...leaf} />
        <Inlines content={leaf.spans} />
      </Leaf>
    </div>
  );
});

interface RedlineBodyProps extends Marks {
  redline: Redline;
  blockCount: number;
}

export function RedlineBody({ redline, blockCount, selected }: RedlineBodyProps): ReactNode {
  const placeOf = ({ changeNumber }: RedlineBlock | RedlineRow): object | null => {
    if (changeNumber === null) return null;
    const place = changePlace(changeNumber);
    return { 'data-place': place, 'data-selected': place === selected || undefined };
  };
  return (
    <article className="written redline" translate="no">
      {redline.blocks.slice(0, blockCount).map((part, index) => (
        <div key={index} className="clause" {...placeOf(part)}>
          {part.type === 'leaf' ? (
            <ChangedLeaf leaf={part} />
          ) : (
            <>
              <Captions part={part} />
              <Table block={part.block}>
                {part.rows.map((row, y) => (
                  <tr key={y} data-status={row.status} {...placeOf(row)}>
                    {row.cells.map(({ cell, blocks }, x) => (
                      <Cell key={x} cell={cell}>
                        {blocks.map((leaf, at) => (
                          <ChangedLeaf key={at} leaf={leaf} />
                        ))}
                      </Cell>
                    ))}
                  </tr>
                ))}
              </Table>
            </>
          )}
        </div>
      ))}
    </article>
  );
}
