import { z } from 'zod';
import { failsAs, hashSchema } from '../fields';

/** A drawn signature: the outline of its strokes as SVG path data, to be filled. */
export const drawingSchema = z.object({
  width: z.number().min(1).max(4000),
  height: z.number().min(1).max(4000),
  path: z
    .string()
    .max(400_000, failsAs('too_long'))
    .regex(/^M[MLQCTZ\d\s.,-]+$/, failsAs('drawing_required')),
});
export type Drawing = z.output<typeof drawingSchema>;

/** An act's `drawingSha256` is the canonical hash of this. */
export const saltedDrawingSchema = drawingSchema.extend({ salt: hashSchema });
