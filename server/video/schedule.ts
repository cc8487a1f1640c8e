import { randomUUID } from 'node:crypto';
import { addDays, dateInVietnam, startOfDate } from '@giaplai/core/calendar';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import type { DeskSlot, WorkingHours } from '@giaplai/core/identity/desk';
import { callRules, type Slot } from '@giaplai/core/identity/video';
import { HOUR, MINUTE } from '../clock';
import { changeSession } from '../identity/sessions';
import type { Services } from '../services';
import { callOff } from './booking';
import { earliestBookableStart, slotOf } from './slots';

const SLOT_MS = callRules.slotMinutes * MINUTE;

function slotsWithin({ date, from, to }: WorkingHours): Slot[] {
  const at = (time: string): number =>
    Date.parse(startOfDate(date)) +
    Number(time.slice(0, 2)) * HOUR +
    Number(time.slice(3)) * MINUTE;
  const start = (index: number): string => new Date(at(from) + index * SLOT_MS).toISOString();
  return Array.from({ length: (at(to) - at(from)) / SLOT_MS }, (_, index) => ({
    id: randomUUID(),
    startsAt: start(index),
    endsAt: start(index + 1),
  }));
}

/** Slots that are past, or offered already, are left out. */
export async function publishSlots(
  { db, clock }: Services,
  operatorId: string,
  hours: WorkingHours,
): Promise<void> {
  const slots = slotsWithin(hours).filter(
    ({ startsAt }) => startsAt > earliestBookableStart(clock),
  );
  const lastDate = addDays(dateInVietnam(clock.now()), callRules.bookableDays);
  refuseUnless(slots.length > 0 && hours.date <= lastDate, 'slot_out_of_reach');
  await db
    .insertInto('videoSlots')
    .values(slots.map((slot) => ({ ...slot, operatorId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function listOwnSlots({ db, clock }: Services, operatorId: string): Promise<DeskSlot[]> {
  return db
    .selectFrom('videoSlots')
    .leftJoin('kycSessions', 'kycSessions.id', 'sessionId')
    .select(['videoSlots.id', 'startsAt', 'endsAt', 'sessionId', 'fullName'])
    .where('operatorId', '=', operatorId)
    .where((eb) =>
      eb.or([
        eb('stage', '=', 'call'),
        eb('sessionId', 'is', null).and('startsAt', '>', earliestBookableStart(clock)),
      ]),
    )
    .orderBy('startsAt')
    .execute();
}

export async function removeSlot(
  services: Services,
  operatorId: string,
  id: string,
): Promise<void> {
  const { db } = services;
  await db
    .deleteFrom('videoSlots')
    .where(({ and }) => and({ id, operatorId }))
    .where('sessionId', 'is', null)
    .execute();
  const booked = await db
    .selectFrom('videoSlots')
    .select('sessionId')
    .where(({ and }) => and({ id, operatorId }))
    .executeTakeFirst();
  if (!booked?.sessionId) return;

  await changeSession(services, { sessionId: booked.sessionId }, async (locked) => {
    const { trx, session } = locked;
    const isStillBooked = session.stage === 'call' && (await slotOf(trx, session.id))?.id === id;
    refuseUnless(isStillBooked, 'kyc_session_closed');
    await callOff(locked);
    await trx.deleteFrom('videoSlots').where('id', '=', id).execute();
  });
}
