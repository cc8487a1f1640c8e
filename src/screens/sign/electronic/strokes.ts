import type { Drawing } from '@giaplai/core/signing/drawing';
import { getStroke } from 'perfect-freehand';

/** Strokes are kept in these units, so that turning the phone does not distort them. */
export const sheet = { width: 600, height: 300 } as const;

/** Anything smaller is a stray touch. */
const SMALLEST_SIGNATURE = 40;

export type Point = [x: number, y: number];
export type Stroke = Point[];

const outlines = new WeakMap<Stroke, string>();

const written = ([x, y]: Point): string => `${x.toFixed(1)},${y.toFixed(1)}`;
const between = (a: Point, b: Point): Point => [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2];

/** A closed curve through the middles of the outline's edges, which rounds its corners. */
function outlineOf(stroke: Stroke): string {
  const corners = getStroke(stroke, { size: 7, thinning: 0.55, streamline: 0.35, last: true });
  const [first, last] = [corners[0], corners.at(-1)];
  if (!first || !last) return '';
  const curves = corners.map(
    (corner, index) =>
      `Q${written(corner)} ${written(between(corner, corners[index + 1] ?? first))}`,
  );
  return `M${written(between(last, first))}${curves.join('')}Z`;
}

export function drawingOf(strokes: Stroke[]): Drawing {
  // Only the stroke under the finger changes from one frame to the next.
  for (const stroke of strokes) if (!outlines.has(stroke)) outlines.set(stroke, outlineOf(stroke));
  return { ...sheet, path: strokes.map((stroke) => outlines.get(stroke)).join('') };
}

export function looksLikeSignature(strokes: Stroke[]): boolean {
  const [start, ...rest] = strokes.flat();
  return (
    !!start && rest.some(([x, y]) => Math.hypot(x - start[0], y - start[1]) >= SMALLEST_SIGNATURE)
  );
}
