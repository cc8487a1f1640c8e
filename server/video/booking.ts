import { refuseUnless } from '@giaplai/core/errors/refusal';
import type { KycConsent } from '@giaplai/core/identity/session';
import type { Booking } from '@giaplai/core/identity/video';
import { DAY } from '../clock';
import { refreshKycStatus, withdrawSession } from '../identity/outcomes';
import {
  insertSession,
  lockUser,
  sessionsAt,
  updateSession,
  type Locked,
} from '../identity/sessions';
import type { SessionRow } from '../identity/tables';
import type { Services } from '../services';
import { tellApplicant, tellOperator } from './letters';
import { earliestBookableStart, releaseSlot, slotOf, type SlotRow } from './slots';

/** A call that has no decision this long after its slot counts as missed. */
const UNDECIDED_MS = DAY;

function openVideoSession(
  applicant: Omit<Locked, 'session'>,
  consent?: KycConsent,
): Promise<SessionRow> {
  refuseUnless(applicant.user.kycMethod !== 'video', 'kyc_already_verified');
  refuseUnless(consent, 'kyc_consent_required');
  return insertSession(applicant, consent, {
    method: 'video',
    stage: 'call',
    providerRef: 'giaplai-video',
    eraseAt: null,
  });
}

/** One statement, so that of two people who want a slot exactly one gets it. */
async function takeSlot(
  { services, trx, session }: Locked,
  id: string,
  revision: number,
): Promise<SlotRow> {
  const slot = await trx
    .updateTable('videoSlots')
    .set({ sessionId: session.id, revision })
    .where('id', '=', id)
    .where('sessionId', 'is', null)
    .where('startsAt', '>', earliestBookableStart(services.clock))
    .returningAll()
    .executeTakeFirst();
  refuseUnless(slot, 'slot_taken');
  return slot;
}

async function moveTo(locked: Locked, slotId: string): Promise<SlotRow> {
  const { trx, session } = locked;
  const earlier = await slotOf(trx, session.id);
  if (earlier?.id === slotId) return earlier;

  await releaseSlot(trx, session.id);
  const slot = await takeSlot(locked, slotId, earlier ? earlier.revision + 1 : 0);
  await updateSession(locked, {
    eraseAt: new Date(Date.parse(slot.endsAt) + UNDECIDED_MS).toISOString(),
  });
  await refreshKycStatus(locked);

  await tellApplicant(locked, slot, 'booked');
  await tellOperator(locked, slot, 'booked');
  if (earlier && earlier.operatorId !== slot.operatorId)
    await tellOperator(locked, earlier, 'cancelled');
  return slot;
}

export function bookCall(
  services: Services,
  userId: string,
  { slotId, consent }: { slotId: string; consent?: KycConsent },
): Promise<Booking> {
  return services.db.transaction().execute(async (trx) => {
    const applicant = { services, trx, user: await lockUser(trx, userId) };
    const [booked] = await sessionsAt(trx, userId, ['call']);
    const session = booked ?? (await openVideoSession(applicant, consent));
    const { id, startsAt, endsAt } = await moveTo({ ...applicant, session }, slotId);
    return { sessionId: session.id, slot: { id, startsAt, endsAt } };
  });
}

export async function callOff(locked: Locked): Promise<void> {
  const slot = await slotOf(locked.trx, locked.session.id);
  await withdrawSession(locked);
  if (!slot) return;
  await tellApplicant(locked, slot, 'cancelled');
  await tellOperator(locked, slot, 'cancelled');
}

export function cancelCall(services: Services, userId: string): Promise<void> {
  return services.db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, userId);
    const [session] = await sessionsAt(trx, userId, ['call']);
    if (session) await callOff({ services, trx, user, session });
  });
}
