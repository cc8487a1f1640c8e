import type { User } from '@giaplai/core/accounts/user';
import type { KycReason } from '@giaplai/core/identity/reasons';
import { DAY, instant } from '../clock';
import { announceAccountChange } from '../contracts/account-changes';
import { releaseSlot } from '../video/slots';
import { eraseCaptures } from './captures';
import { rememberNumbers, type DocumentNumbers } from './id-numbers';
import { sessionsAt, statusOf, updateSession, type Locked } from './sessions';
import { currentSession } from './standing';
import type { SessionRow } from './tables';

type Decision = Partial<Pick<SessionRow, 'decidedBy' | 'note'>>;

async function updateUser({ trx, user }: Locked, changes: Partial<User>): Promise<void> {
  await trx.updateTable('users').set(changes).where('id', '=', user.id).execute();
  await announceAccountChange(trx, user.id);
}

/** A verified user stays so while a later Video KYC call is pending, missed or refused. */
export async function refreshKycStatus(locked: Locked): Promise<void> {
  const { trx, user } = locked;
  if (user.kycStatus === 'verified') return;
  const [call] = await sessionsAt(trx, user.id, ['call']);
  const session = call ?? (await currentSession(trx, user));
  const kycStatus = session ? statusOf(session.stage) : 'none';
  if (kycStatus !== user.kycStatus) await updateUser(locked, { kycStatus });
}

function decidedNow({ services: { clock, identity } }: Locked): {
  decidedAt: string;
  eraseAt: string;
} {
  return { decidedAt: instant(clock), eraseAt: instant(clock, identity.retentionDays * DAY) };
}

export async function verifySession(
  locked: Locked,
  numbers: DocumentNumbers,
  decision: Decision = {},
): Promise<void> {
  const { services, trx, user, session } = locked;
  const decided = decidedNow(locked);
  await updateSession(locked, { ...decision, ...decided, stage: 'verified' });
  await rememberNumbers({ ...services, db: trx }, user.id, numbers);
  // Contracts can require the call, so pictures that are approved after it do not replace it.
  if (user.kycStatus === 'verified' && user.kycMethod === 'video') return;
  await updateUser(locked, {
    kycStatus: 'verified',
    kycMethod: session.method,
    kycVerifiedAt: decided.decidedAt,
    fullName: session.fullName,
  });
}

export async function rejectSession(
  locked: Locked,
  reason: KycReason,
  decision: Decision = {},
): Promise<void> {
  await updateSession(locked, { ...decision, ...decidedNow(locked), stage: 'rejected', reason });
  await refreshKycStatus(locked);
}

export async function withdrawSession(locked: Locked): Promise<void> {
  const { trx, session } = locked;
  await updateSession(locked, { stage: 'withdrawn' });
  await eraseCaptures(trx, session.id);
  await releaseSlot(trx, session.id);
  await refreshKycStatus(locked);
}
