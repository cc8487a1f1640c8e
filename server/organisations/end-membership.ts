import { administratorsOf, type Organisation } from '@giaplai/core/organisations/organisation';
import { instant } from '../clock';
import type { Database } from '../database/connect';
import type { Call } from '../http/route';
import { wakeMembers } from './members';
import { releaseSeats, type Sequel } from './release-seats';

/** What the leaver owned goes to an administrator: to the caller, if they are one. */
export async function endMembership(
  { services, user }: Pick<Call, 'services' | 'user'>,
  trx: Database,
  organisation: Organisation,
  userId: string,
): Promise<Sequel> {
  const { id: organisationId, taxCode } = organisation;
  const now = instant(services.clock);
  await wakeMembers(trx, organisationId);
  await trx
    .updateTable('members')
    .set({ leftAt: now })
    .where((where) => where.and({ organisationId, userId }))
    .execute();

  const held = trx
    .selectFrom('parties as own')
    .select('own.contractId')
    .where((where) => where.and({ userId, removedAt: null, leftAt: null }));
  await trx
    .updateTable('listRows')
    .set({ readableUntil: now })
    .where('userId', '=', userId)
    .where('contractId', 'in', held.where('organisationId', '=', organisationId))
    .execute();

  // A seat on the organisation's side can count even if its holder never said so. Those go first.
  const seats = await held
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('parties as colleague')
          .whereRef('colleague.contractId', '=', 'own.contractId')
          .whereRef('colleague.side', '=', 'own.side')
          .where('colleague.organisationId', '=', organisationId),
      ),
    )
    .orderBy('own.organisationId', (order) => order.nullsFirst())
    .execute();
  const heirIds = administratorsOf(organisation).map((member) => member.userId);
  if (heirIds.includes(user.id)) heirIds.unshift(user.id);
  return releaseSeats(trx, seats, {
    type: 'vacateSeat',
    userId,
    heirIds,
    organisation: { id: organisationId, taxCode },
  });
}
