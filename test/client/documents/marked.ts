import type { Redline, RedlineBlock, RedlineLeaf } from '@giaplai/client/redline/types';
import { inlineText } from '@giaplai/core/body/plain-text';

export function leavesOf(
  blocks: RedlineBlock[],
  keep: (part: { status: string }) => boolean = () => true,
): RedlineLeaf[] {
  return blocks
    .filter(keep)
    .flatMap((block) =>
      block.type === 'leaf'
        ? block
        : block.rows
            .filter(keep)
            .flatMap(({ cells }) => cells.flatMap((cell) => leavesOf(cell.blocks, keep))),
    );
}

/** Each block with changed words, written as "kept [-removed-]{+added+}". */
export function marked({ blocks }: Redline): string[] {
  return leavesOf(blocks)
    .filter(({ spans }) => spans.some(({ change }) => change))
    .map(({ spans }) =>
      spans
        .map((span) => {
          const text = inlineText([span]);
          return span.change === 'added'
            ? `{+${text}+}`
            : span.change === 'removed'
              ? `[-${text}-]`
              : text;
        })
        .join(''),
    );
}
