import { image } from '@giaplai/core/body/builders';
import type { ImageBlock } from '@giaplai/core/body/schema';
import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';
import { pictureTypeOf } from '../sniff';
import type { Reading } from './reading';
import { findAll, twips, wholeBetween, type Tag } from './xml';

const emusPerPixel = 9525;

/** Newer drawings give their size in EMUs, older ones in a CSS style. */
function sizeOf(drawing: Tag): [width: number, height: number] {
  const [extent] = findAll(drawing, 'extent');
  const style = findAll(drawing, 'shape')[0]?.attrs.style ?? '';
  const pixels = (emus: string | undefined, property: RegExp): number =>
    wholeBetween(
      1,
      10_000,
      emus ? Number(emus) / emusPerPixel : twips(property.exec(style)?.[1] ?? '2in') / 15,
    );
  return [pixels(extent?.attrs.cx, /width:([^;]+)/), pixels(extent?.attrs.cy, /height:([^;]+)/)];
}

/** What can be kept of a drawing: its pictures, and its text boxes, still to be read. */
export function readDrawing(drawing: Tag, { part, pictures, note }: Reading): (ImageBlock | Tag)[] {
  const contentsOf = (tag: Tag): Tag[] =>
    ['blip', 'imagedata', 'txbxContent'].includes(tag.name)
      ? [tag]
      : tag.children.flatMap(contentsOf);
  const contents = contentsOf(drawing);
  if (!contents.length || drawing.name === 'object') note('shapes');
  if (findAll(drawing, 'srcRect').some(({ attrs }) => Object.values(attrs).some(Number)))
    note('cropped_pictures');
  const size = sizeOf(drawing);
  const alt = findAll(drawing, 'docPr')[0]?.attrs.descr || null;

  return contents.flatMap((tag): (ImageBlock | Tag)[] => {
    if (tag.name === 'txbxContent') {
      note('text_boxes');
      return [tag];
    }
    const bytes = part.fileOf(tag.attrs.embed ?? tag.attrs.id);
    if (!bytes || !pictureTypeOf(bytes)) {
      note('pictures');
      return [];
    }
    const block = image(pictures.get(bytes) ?? hex.encode(sha256(bytes)), ...size);
    pictures.set(bytes, block.attrs.sha256);
    return [{ ...block, attrs: { ...block.attrs, alt } }];
  });
}
