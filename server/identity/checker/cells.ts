import sharp from 'sharp';
import type { Grey } from './grey';
import type { Place } from './mrz-lines';

/** One character, upright and black on white. */
export type Cell = Uint8ClampedArray;

const WIDTH = 32;
const HEIGHT = 44;

export const blankCell: Cell = new Uint8ClampedArray(WIDTH * HEIGHT).fill(255);

export function cutCell({ pixels, width }: Grey, { x, y, step }: Place): Cell {
  const cell = blankCell.map((_, at) => {
    const along = (at % WIDTH) / WIDTH - 0.5;
    const down = (Math.floor(at / WIDTH) - HEIGHT / 2) / WIDTH;
    const row = Math.round(y + along * step.y + down * step.x);
    return pixels[row * width + Math.round(x + along * step.x - down * step.y)] ?? 255;
  });
  const [ink, paper] = [Math.min(...cell), Math.max(...cell)];
  return cell.map((value) => ((value - ink) / (paper - ink) - 0.25) * 2 * 255);
}

/** From 0 to 1: the share of their ink that two characters have in common. */
export function overlap(first: Cell, second: Cell): number {
  let [shared, either] = [0, 1];
  first.forEach((value, at) => {
    shared += 255 - Math.max(value, second[at] ?? 255);
    either += 255 - Math.min(value, second[at] ?? 255);
  });
  return shared / either;
}

/** The characters side by side, as PNG. */
export function joinCells(cells: Cell[]): Promise<Buffer> {
  const width = WIDTH * cells.length;
  const pixels = new Uint8Array(width * HEIGHT).map((_, at) => {
    const cell = cells[Math.floor((at % width) / WIDTH)];
    return cell?.[Math.floor(at / width) * WIDTH + (at % WIDTH)] ?? 255;
  });
  return sharp(pixels, { raw: { width, height: HEIGHT, channels: 1 } })
    .extend({ top: 12, bottom: 12, left: 20, right: 20, background: 'white' })
    .png()
    .toBuffer();
}
