import type { User } from '@giaplai/core/accounts/user';
import type { KycStanding } from '@giaplai/core/identity/endpoints';
import { roomState } from '@giaplai/core/identity/video';
import type { Database } from '../database/connect';
import type { Services } from '../services';
import { bookingOf } from '../video/slots';
import { asKycSession } from './sessions';
import type { SessionRow } from './tables';

/** Pictures that await a decision, or else whatever was last booked or decided. */
export async function currentSession(
  db: Database,
  user: Pick<User, 'id' | 'kycStatus'>,
): Promise<SessionRow | undefined> {
  const session = await db
    .selectFrom('kycSessions')
    .selectAll()
    .where('userId', '=', user.id)
    .where('stage', 'not in', ['capturing', 'withdrawn'])
    .orderBy((eb) => eb('stage', 'in', ['checks', 'operator']), 'desc')
    .orderBy(({ fn }) => fn.coalesce('decidedAt', 'createdAt'), 'desc')
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  // A pass from before the user lost their keys no longer counts.
  return session?.stage === 'verified' && user.kycStatus !== 'verified' ? undefined : session;
}

/** Read from one snapshot, so that a decision never shows in the session and not in the status. */
export function readStanding(
  { db, clock, identity }: Services,
  userId: string,
): Promise<KycStanding> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      const kyc = await trx
        .selectFrom('users')
        .select(['kycStatus', 'kycMethod', 'kycVerifiedAt'])
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
      const session = await currentSession(trx, { id: userId, ...kyc });
      const booking = await bookingOf(trx, userId);
      return {
        ...kyc,
        session: session ? await asKycSession(trx, session) : null,
        booking: booking && { ...booking, room: roomState(booking.slot, clock.now()) },
        controller: identity.controller,
        retentionDays: identity.retentionDays,
      };
    });
}
