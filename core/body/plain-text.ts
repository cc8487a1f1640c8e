import type { Inline } from './inline';
import { labelsOf } from './numbering';
import type { Block, BodyDocument } from './schema';
import { allBlocks, isTextBlock } from './walk';

export function inlineText(content: Inline[]): string {
  return content
    .map((node) => (node.type === 'text' ? node.text : node.type === 'hardBreak' ? '\n' : ''))
    .join('');
}

/** A table gives a line for each row, with tabs between its cells. */
export function blockText(block: Block, labels?: Map<string, string>): string {
  if (block.type === 'image') return '';
  if (block.type !== 'table') {
    const label = labels?.get(block.attrs.id);
    return (label ? `${label} ` : '') + inlineText(block.content);
  }
  return block.content
    .map((row) =>
      row.content
        .map((cell) => cell.content.map((inner) => blockText(inner, labels)).join(' '))
        .join('\t'),
    )
    .join('\n');
}

/** In reading order: the first is number 1. */
export function footnotesOf(document: BodyDocument): string[] {
  return allBlocks(document.content)
    .filter(isTextBlock)
    .flatMap(({ content }) => content)
    .flatMap((node) => (node.type === 'footnote' ? node.attrs.text : []));
}

export function plainText(document: BodyDocument): string {
  const labels = labelsOf(document);
  return [
    ...document.content.map((block) => blockText(block, labels)),
    ...footnotesOf(document).map((text, index) => `[${index + 1}] ${text}`),
  ].join('\n');
}

export function isBlank(document: BodyDocument): boolean {
  return allBlocks(document.content).every(
    (block) => block.type !== 'image' && !blockText(block).trim(),
  );
}
