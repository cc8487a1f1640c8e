import sharp from 'sharp';
import { asGrey, type Grey } from './grey';

export interface Point {
  x: number;
  y: number;
}

/** The middle of a patch of ink, and its longer side in pixels. */
export interface Mark extends Point {
  size: number;
}

const characterPixels = { least: 10, most: 110 };

/** Ink is judged against its surroundings, because a card is never evenly lit. */
async function findInk({ pixels, width, height }: Grey): Promise<Uint8Array> {
  const around = await asGrey(sharp(pixels, { raw: { width, height, channels: 1 } }).blur(16));
  return pixels.map((value, at) => Number(value < 0.78 * (around.pixels[at] ?? 0)));
}

/** Every connected patch of ink that is about the size of a printed character. */
export async function findMarks(picture: Grey): Promise<Mark[]> {
  const { width } = picture;
  const ink = await findInk(picture);
  const marks: Mark[] = [];
  for (let seed = ink.indexOf(1); seed >= 0; seed = ink.indexOf(1, seed)) {
    const top = Math.floor(seed / width);
    let [left, right, bottom] = [width, 0, top];
    const open = [seed];
    for (let at = open.pop(); at !== undefined; at = open.pop()) {
      if (!ink[at]) continue;
      ink[at] = 0;
      left = Math.min(left, at % width);
      right = Math.max(right, at % width);
      bottom = Math.max(bottom, Math.floor(at / width));
      open.push(at - 1, at + 1, at - width, at + width);
    }
    const size = Math.max(right - left, bottom - top);
    if (size >= characterPixels.least && size <= characterPixels.most) {
      marks.push({ x: (left + right) / 2, y: (top + bottom) / 2, size });
    }
  }
  return marks;
}
