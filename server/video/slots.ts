import { callRules, type Booking, type Slot } from '@giaplai/core/identity/video';
import type { Selectable } from 'kysely';
import { instant, MINUTE, type Clock } from '../clock';
import type { Database } from '../database/connect';
import type { Services } from '../services';
import type { VideoTables } from './tables';

export type SlotRow = Selectable<VideoTables['videoSlots']>;

/** A slot that is under way can still be booked, so that a free operator can be called at once. */
export function earliestBookableStart(clock: Clock): string {
  return instant(clock, -callRules.slotMinutes * MINUTE);
}

/** One for each time, however many operators are free then. */
export function listFreeSlots({ db, clock }: Services): Promise<Slot[]> {
  return db
    .selectFrom('videoSlots')
    .distinctOn('startsAt')
    .select(['id', 'startsAt', 'endsAt'])
    .where('sessionId', 'is', null)
    .where('startsAt', '>', earliestBookableStart(clock))
    .orderBy('startsAt')
    .execute();
}

export function slotOf(db: Database, sessionId: string): Promise<SlotRow | undefined> {
  return db
    .selectFrom('videoSlots')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
}

export async function bookingOf(db: Database, userId: string): Promise<Booking | null> {
  const row = await db
    .selectFrom('kycSessions')
    .innerJoin('videoSlots', 'videoSlots.sessionId', 'kycSessions.id')
    .select(['kycSessions.id as sessionId', 'videoSlots.id', 'startsAt', 'endsAt'])
    .where('userId', '=', userId)
    .where('stage', '=', 'call')
    .executeTakeFirst();
  if (!row) return null;
  const { sessionId, ...slot } = row;
  return { sessionId, slot };
}

export async function releaseSlot(trx: Database, sessionId: string): Promise<void> {
  await trx.deleteFrom('videoSeats').where('sessionId', '=', sessionId).execute();
  await trx
    .updateTable('videoSlots')
    .set({ sessionId: null })
    .where('sessionId', '=', sessionId)
    .execute();
}

/** Seats hold the callers' network addresses, which are of no use once a call is decided. */
export async function forgetPastCalls({ db, clock }: Services): Promise<void> {
  await db
    .deleteFrom('videoSeats')
    .using('kycSessions')
    .whereRef('kycSessions.id', '=', 'sessionId')
    .where('stage', '<>', 'call')
    .execute();
  await db
    .deleteFrom('videoSlots')
    .where('sessionId', 'is', null)
    .where('startsAt', '<=', earliestBookableStart(clock))
    .execute();
}
