import { z } from 'zod';
import { MINUTE } from '../durations';
import { idSchema, instantSchema } from '../fields';

export const callRules = {
  slotMinutes: 15,
  opensMinutesBefore: 10,
  /** Calls overrun, so the room outlives its slot. */
  closesMinutesAfter: 30,
  bookableDays: 30,
} as const;

export const slotSchema = z.object({
  id: idSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
});
export type Slot = z.infer<typeof slotSchema>;

export const bookingSchema = z.object({ sessionId: idSchema, slot: slotSchema });
export type Booking = z.infer<typeof bookingSchema>;

export const roomStateSchema = z.enum(['early', 'open', 'closed']);

export function roomState(
  { startsAt, endsAt }: Omit<Slot, 'id'>,
  now: Date,
): z.infer<typeof roomStateSchema> {
  if (+now < Date.parse(startsAt) - callRules.opensMinutesBefore * MINUTE) return 'early';
  return +now < Date.parse(endsAt) + callRules.closesMinutesAfter * MINUTE ? 'open' : 'closed';
}

export const callSideSchema = z.enum(['operator', 'applicant']);
export type CallSide = z.infer<typeof callSideSchema>;

/**
 * All that one side of a call has to tell the other. It is sent whole each time, so that a lost,
 * repeated or late message changes nothing and any server process can pass it on.
 */
export const presenceSchema = z.object({
  /** New for each attempt to connect. */
  id: idSchema,
  /** The attempt of the other side that the rest is meant for. */
  partnerId: idSchema.nullable(),
  sdp: z.string().max(32_000).nullable(),
  candidates: z
    .array(
      z.object({
        candidate: z.string().max(400),
        sdpMLineIndex: z.int().nullable(),
      }),
    )
    .max(100),
});
export type Presence = z.infer<typeof presenceSchema>;

export const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});
export type IceServer = z.infer<typeof iceServerSchema>;
