import type { OutputOf } from '@giaplai/core/api/endpoint';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { roomState, type CallSide } from '@giaplai/core/identity/video';
import type { callPageEndpoints, videoEndpoints } from '@giaplai/core/identity/video-endpoints';
import { hashToken } from '../accounts/authenticate';
import { instant, SECOND } from '../clock';
import type { Call, OpenCall } from '../http/route';
import { storeCapture } from '../identity/captures';
import { requireUsablePicture } from '../identity/pictures';
import { changeSession, findSession } from '../identity/sessions';
import { randomToken } from '../secrets';
import { slotOf } from './slots';

type Exchange = typeof callPageEndpoints.exchange;

/** A page reports every second or so. One that is silent this long has left. */
const GONE_MS = 15 * SECOND;

/** Only whoever booked the call and the operator of its slot get a ticket. */
export async function joinCall(call: Call<typeof videoEndpoints.join>): Promise<{ path: string }> {
  const { db, clock } = call.services;
  const { id: sessionId, userId, stage } = await findSession(db, call.input.sessionId);
  const slot = await slotOf(db, sessionId);
  refuseUnless([userId, slot?.operatorId].includes(call.user.id), 'not_found');
  const room = slot && stage === 'call' ? roomState(slot, clock.now()) : 'closed';
  refuseUnless(room === 'open', room === 'early' ? 'call_not_open' : 'call_ended');

  const ticket = randomToken();
  const seat = { ticketHash: hashToken(ticket), signInId: call.sessionId, presence: null };
  await db
    .insertInto('videoSeats')
    .values({ ...seat, sessionId, side: call.user.id === userId ? 'applicant' : 'operator' })
    .onConflict((conflict) => conflict.columns(['sessionId', 'side']).doUpdateSet(seat))
    .execute();
  return { path: `/call/${call.language}#${ticket}` };
}

export async function seatOf({
  services: { db, clock },
  token,
}: Pick<OpenCall, 'services' | 'token'>): Promise<{ sessionId: string; side: CallSide }> {
  const seat = await db
    .selectFrom('videoSeats')
    .innerJoin('videoSlots', 'videoSlots.sessionId', 'videoSeats.sessionId')
    .innerJoin('kycSessions', 'kycSessions.id', 'videoSeats.sessionId')
    .select(['videoSeats.sessionId', 'side', 'stage', 'startsAt', 'endsAt'])
    .where('ticketHash', '=', hashToken(token))
    .executeTakeFirst();
  refuseUnless(seat, 'unauthenticated');
  refuseUnless(seat.stage === 'call' && roomState(seat, clock.now()) === 'open', 'call_ended');
  return seat;
}

export async function exchangePresence(call: OpenCall<Exchange>): Promise<OutputOf<Exchange>> {
  const { db, clock } = call.services;
  const { sessionId, side } = await seatOf(call);
  await db
    .updateTable('videoSeats')
    .set({ presence: call.input, seenAt: instant(clock) })
    .where('ticketHash', '=', hashToken(call.token))
    .execute();
  const other = await db
    .selectFrom('videoSeats')
    .select('presence')
    .where('sessionId', '=', sessionId)
    .where('side', '<>', side)
    .where('seenAt', '>', instant(clock, -GONE_MS))
    .executeTakeFirst();
  return { other: other?.presence ?? null };
}

export async function keepStill(
  call: OpenCall<typeof callPageEndpoints.uploadStill>,
): Promise<void> {
  const { services, input, bytes } = call;
  const { sessionId, side } = await seatOf(call);
  refuseUnless(side === 'operator', 'forbidden');
  await requireUsablePicture(bytes);
  await changeSession(services, { sessionId }, async ({ trx, session }) => {
    refuseUnless(session.stage === 'call', 'call_ended');
    await storeCapture(services, trx, { sessionId, kind: input.kind }, bytes);
  });
}
