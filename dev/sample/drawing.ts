import { createHash } from 'node:crypto';
import type { Drawing } from '@giaplai/core/signing/drawing';
import { getStroke } from 'perfect-freehand';

const POINTS = 160;

/** Loops that pass for handwriting, the same each time for the same name. */
export function drawingFor(name: string): Drawing {
  const [loops = 0, slant = 0, wave = 0] = createHash('sha256').update(name).digest();
  const pen = Array.from({ length: POINTS }, (_, index) => {
    const along = index / POINTS;
    const turn = along * 2 * Math.PI * (4 + (loops % 3));
    const rise = Math.cos(turn) * (48 - 30 * along) * (0.75 + 0.25 * Math.sin(wave + along * 9));
    return [35 + along * 240 + Math.sin(turn) * 20 - (rise * slant) / 600, 70 + rise];
  });
  const outline = getStroke(pen, { size: 4 }).map((point) =>
    point.map((value) => value.toFixed(1)).join(' '),
  );
  return { width: 320, height: 140, path: `M${outline.join('L')}Z` };
}
