import { z } from 'zod';
import { idSchema, instantSchema } from '../fields';
import { limits } from '../limits';

/** Pictures are JPEG, scaled down on the device so that each fits one request. */
export const pictureLimits = { bytes: limits.partBytes, shortSide: 200, longSide: 2000 } as const;

export const cardSideSchema = z.enum(['front', 'back']);
export type CardSide = z.infer<typeof cardSideSchema>;

/** Left and right are the person's own. */
export const poseSchema = z.enum(['ahead', 'left', 'right', 'up', 'down']);
export type Pose = z.infer<typeof poseSchema>;

export const captureKindSchema = z.enum([...cardSideSchema.options, ...poseSchema.options]);
export type CaptureKind = z.infer<typeof captureKindSchema>;

export const challengeRules = { turns: 3, validSeconds: 90 } as const;

export const challengeSchema = z.object({
  id: idSchema,
  /** `ahead`, then turns in an order that the server drew at random. */
  poses: z.array(poseSchema),
  expiresAt: instantSchema,
});
export type Challenge = z.infer<typeof challengeSchema>;
