import type { Block, LeafBlock, TextBlock } from './schema';

export function isTextBlock(block: Block): block is TextBlock {
  return block.type === 'paragraph' || block.type === 'heading';
}

/** The blocks in reading order, each table followed by those inside it. */
export function allBlocks(blocks: Block[]): Block[] {
  return blocks.flatMap((block): Block | Block[] =>
    block.type === 'table'
      ? [block, ...block.content.flatMap((row) => row.content.flatMap((cell) => cell.content))]
      : block,
  );
}

/** A copy with other ids, asked for in reading order. */
export function withBlockIds(blocks: Block[], idOf: (block: Block) => string): Block[] {
  const renamed = <Kind extends Block>(block: Kind): Kind => ({
    ...block,
    attrs: { ...block.attrs, id: idOf(block) },
  });
  return blocks.map((block) =>
    block.type === 'table'
      ? {
          ...renamed(block),
          content: block.content.map((row) => ({
            ...row,
            content: row.content.map((cell) => ({
              ...cell,
              content: cell.content.map(renamed<LeafBlock>),
            })),
          })),
        }
      : renamed(block),
  );
}
