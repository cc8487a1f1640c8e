import sharp from 'sharp';
import { asGrey } from './grey';

const SIDE = 640;
/** The steepest edges, as a share of the range from ink to paper. */
const SHARP_EDGE = 0.3;
const BURNT_OUT = 252;
/** More than this is a white table or a scan, and no reflection. */
const glareShare = { least: 0.01, most: 0.25 };

const percentile = (sorted: Uint8Array, share: number): number =>
  sorted[Math.floor(sorted.length * share)] ?? 0;

/** What is wrong with the picture of a card that could not be read. */
export async function flawOf(picture: Uint8Array): Promise<'blurred' | 'glare' | null> {
  const { pixels, width } = await asGrey(sharp(picture).resize(SIDE, SIDE, { fit: 'inside' }));
  const burnt = pixels.filter((value) => value >= BURNT_OUT).length / pixels.length;
  if (burnt > glareShare.least && burnt < glareShare.most) return 'glare';

  const edges = pixels.map((value, at) => Math.abs(value - (pixels[at + width] ?? value))).sort();
  const tones = pixels.toSorted();
  const range = percentile(tones, 0.99) - percentile(tones, 0.01);
  return percentile(edges, 0.995) < SHARP_EDGE * range ? 'blurred' : null;
}
