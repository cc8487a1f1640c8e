import { Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import type { ShownDocument } from '@giaplai/core/identity/desk';
import type { deskEndpoints } from '@giaplai/core/identity/desk-endpoints';
import { doubtsOfPerson } from '@giaplai/core/identity/findings';
import { roomState } from '@giaplai/core/identity/video';
import type { Call } from '../../http/route';
import { queueLetter } from '../../mail/send';
import { slotOf } from '../../video/slots';
import { hasCaptures, openHolder } from '../captures';
import { lockNumber, type DocumentNumbers } from '../id-numbers';
import { rejectedLetter, verifiedLetter } from '../letters';
import { rejectSession, verifySession } from '../outcomes';
import { changeSession, type Locked } from '../sessions';

/** Any operator decides on pictures. A call is decided by the one who held it. */
async function requireDecidable(
  { services, trx, session }: Locked,
  operatorId: string,
): Promise<void> {
  if (session.stage === 'operator') return;
  refuseUnless(session.stage === 'call', 'kyc_session_closed');
  const slot = await slotOf(trx, session.id);
  refuseUnless(slot?.operatorId === operatorId, 'forbidden');
  refuseUnless(roomState(slot, services.clock.now()) !== 'early', 'call_not_open');
}

async function numbersOf(
  { services, trx, session }: Locked,
  shown?: ShownDocument,
): Promise<DocumentNumbers> {
  const holder = openHolder(services, session);
  if (holder) return holder;
  refuseUnless(await hasCaptures(trx, session.id, ['ahead', 'front']), 'kyc_pictures_missing');
  if (!shown) throw new Refusal('required', { field: 'document' });
  return { idNumber: shown.number };
}

export function approveCase({
  services,
  user,
  input,
}: Call<typeof deskEndpoints.approve>): Promise<void> {
  return changeSession(services, input, async (locked) => {
    await requireDecidable(locked, user.id);
    const isDoubted = doubtsOfPerson(locked.session.checks).length > 0;
    refuseUnless(!isDoubted || input.personConfirmed, 'identity_doubted');
    const numbers = await numbersOf(locked, input.document);
    const { isSameAsBefore, otherAccounts } = await lockNumber(locked, numbers.idNumber);
    refuseUnless(isSameAsBefore !== false, 'identity_differs');
    if (otherAccounts.length > 0 && !input.allowShared) {
      throw new Refusal('identity_shared', { accounts: otherAccounts.join(', ') });
    }
    await verifySession(locked, numbers, { decidedBy: user.id });
    await queueLetter(locked.trx, verifiedLetter(services, locked.user));
  });
}

export function rejectCase({
  services,
  user,
  input,
}: Call<typeof deskEndpoints.reject>): Promise<void> {
  return changeSession(services, input, async (locked) => {
    await requireDecidable(locked, user.id);
    await rejectSession(locked, input.reason, { decidedBy: user.id, note: input.note || null });
    await queueLetter(locked.trx, rejectedLetter(services, locked.user, input.reason));
  });
}
