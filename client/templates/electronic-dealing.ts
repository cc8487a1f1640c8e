import { citationsOf } from '@giaplai/core/body/citations';
import { articleWord } from '@giaplai/core/body/numbering';
import { plainText } from '@giaplai/core/body/plain-text';
import type { BodyDocument } from '@giaplai/core/body/schema';
import { allBlocks, isTextBlock, withBlockIds } from '@giaplai/core/body/walk';
import { foldForSearch } from '@giaplai/core/text/fold';
import { blocksOf } from './outline';
import { common } from './texts/common';

/** Whether the text speaks of dealing electronically at all, in our words or in others. */
export function hasElectronicDealing(document: BodyDocument): boolean {
  return /phuong tien dien tu|electronic means/.test(foldForSearch(plainText(document)));
}

/** Adds the clause as the last article, before a closing table of signature lines if there is one. */
export function withElectronicDealing(document: BodyDocument): BodyDocument {
  const { content, attrs } = document;
  const existing = allBlocks(content);
  const taken = new Set(existing.map((block) => block.attrs.id));
  let count = 0;
  const freeId = (): string => (taken.has(`dealing-${++count}`) ? freeId() : `dealing-${count}`);
  const added = withBlockIds(blocksOf(common[attrs.language].electronicDealing), freeId);

  // Articles whose numbers were typed by hand are not counted automatically.
  const lastShown = Number(/\d+$/.exec([...citationsOf(document, 'en').values()].at(-1) ?? ''));
  const automatic = existing
    .filter(isTextBlock)
    .filter((block) => block.attrs.numbering === 'article');
  const [title] = added.filter(isTextBlock);
  if (title && lastShown > automatic.length)
    title.attrs.label = `${articleWord[attrs.language]} ${lastShown + 1}.`;

  const closing = content.filter((block) => !isTextBlock(block) || block.content.length).at(-1);
  const end =
    closing?.type === 'table' && closing.attrs.borderless
      ? content.indexOf(closing)
      : content.length;
  return { ...document, content: [...content.slice(0, end), ...added, ...content.slice(end)] };
}
