import type { Drawing } from '@giaplai/core/signing/drawing';
import svgPath from 'svgpath';

export interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

const inkBlue = '0.11 0.23 0.58 rg';
const operators = { M: 'm', L: 'l', C: 'c', Q: 'c', Z: 'h' } as Record<string, string>;
/** Older readers take no larger number (ISO 32000-1, annex C). */
const farthest = 32_767;
/** More than the signature pad can put in a drawing. Terser paths would swell the PDF tenfold. */
const mostSegments = 25_000;

export const written = (...numbers: number[]): string =>
  numbers.map((number) => number.toFixed(2)).join(' ');

/** PDF has only cubic curves. */
function asCubic(x: number, y: number, [cx = 0, cy = 0, toX = 0, toY = 0]: number[]): number[] {
  return [(x + 2 * cx) / 3, (y + 2 * cy) / 3, (toX + 2 * cx) / 3, (toY + 2 * cy) / 3, toX, toY];
}

/** The commands that fill a drawing, centred in an area and kept inside it. Null if it is malformed. */
export function inkOf({ width, height, path }: Drawing, area: Area): string | null {
  const parsed = svgPath(path);
  if (!parsed.segments.length || parsed.segments.length > mostSegments) return null;
  const scale = Math.min(area.width / width, area.height / height);
  const left = area.x + (area.width - width * scale) / 2;
  const top = area.y + (area.height + height * scale) / 2;
  const outline: string[] = [];
  let isInRange = true;
  parsed
    .unshort()
    .matrix([scale, 0, 0, -scale, left, top])
    .iterate(([command, ...values], _, x, y) => {
      const points = command === 'Q' ? asCubic(x, y, values) : values;
      isInRange &&= points.every((value) => Math.abs(value) <= farthest);
      outline.push(`${written(...points)} ${operators[command]}`);
    });
  if (!isInRange) return null;
  const clip = `${written(area.x, area.y, area.width, area.height)} re W n`;
  return ['q', clip, inkBlue, outline.join('\n'), 'f', 'Q'].join('\n');
}
