import type { Person } from '@giaplai/core/accounts/user';
import { dateInVietnam } from '@giaplai/core/calendar';
import type { Happening, HappeningDetail } from '@giaplai/core/contracts/happenings';
import { presentParties } from '@giaplai/core/contracts/lookups';
import { activeGrants } from '@giaplai/core/contracts/readers';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import type { Announcement } from '@giaplai/core/rules/change';
import { DAY, instant, MINUTE } from '../clock';
import { lockContract } from '../contracts/locks';
import { storeDecision, withNextRevision } from '../contracts/store-decision';
import type { Database } from '../database/connect';
import type { Services } from '../services';

export type CourtRead = NonNullable<HappeningDetail['read']>;

/** A screen makes many requests, and a file is many parts: together they are one read. */
const SITTING_MS = 15 * MINUTE;

/** Resolves only once the read is in the history, so that nothing is handed over unlogged. */
export async function logCourtRead(
  services: Services,
  { id: actorId, role }: Person,
  contractId: string,
  read: CourtRead,
): Promise<void> {
  if (role !== 'court') return;
  const { db, clock } = services;
  const recentReads = (source: Database): Promise<Happening[]> =>
    source
      .selectFrom('history')
      .selectAll()
      .where((where) => where.and({ contractId, actorId, kind: 'court_read' }))
      .where('at', '>', instant(clock, -DAY))
      .execute();
  const isThisSitting = ({ at, detail }: Happening): boolean =>
    detail.read === read && at > instant(clock, -SITTING_MS);
  if ((await recentReads(db)).some(isThisSitting)) return;

  await db.transaction().execute(async (trx) => {
    const state = await lockContract(trx, contractId);
    const grant =
      state && activeGrants(state).findLast(({ courtUserId }) => courtUserId === actorId);
    refuseUnless(state && grant, 'not_found');
    const earlier = await recentReads(trx);
    if (earlier.some(isThisSitting)) return;

    const at = instant(clock);
    const isFirstToday = earlier.every((entry) => dateInVietnam(entry.at) !== dateInVietnam(at));
    const told = isFirstToday ? presentParties(state) : [];
    const announcement: Announcement = {
      kind: 'court_read',
      actorId,
      at,
      detail: { courtName: grant.courtName, caseNumber: grant.caseNumber, read },
      recipients: told.map(({ inviteEmail, userId }) => ({ email: inviteEmail, userId })),
    };
    await storeDecision(services, trx, state, {
      state: withNextRevision(state),
      announcements: [announcement],
    });
  });
}
