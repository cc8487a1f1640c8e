import type { BodyDocument } from './schema';
import { allBlocks } from './walk';

export function imageHashesOf(document: BodyDocument): string[] {
  const images = allBlocks(document.content).filter((block) => block.type === 'image');
  return [...new Set(images.map(({ attrs }) => attrs.sha256))];
}
