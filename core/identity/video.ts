import { z } from 'zod';
import { idSchema, instantSchema } from '../fields';

const MINUTE_MS = 60_000;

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

export function roomState(
  { startsAt, endsAt }: Omit<Slot, 'id'>,
  now: Date,
): 'early' | 'open' | 'closed' {
  if (+now < Date.parse(startsAt) - callRules.opensMinutesBefore * MINUTE_MS) return 'early';
  return +now < Date.parse(endsAt) + callRules.closesMinutesAfter * MINUTE_MS ? 'open' : 'closed';
}
