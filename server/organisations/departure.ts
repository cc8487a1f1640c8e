import { Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import type { organisationEndpoints } from '@giaplai/core/organisations/endpoints';
import {
  administratorsOf,
  isAdministrator,
  isLastAdministrator,
  memberOf,
  type Organisation,
} from '@giaplai/core/organisations/organisation';
import { sql } from 'kysely';
import { instant } from '../clock';
import { takeTurn } from '../contracts/locks';
import type { Database } from '../database/connect';
import type { Call } from '../http/route';
import { queueLetter } from '../mail/send';
import { administer, demandAdministrator, ownOrganisation } from './administer';
import { removalLetter } from './letters';
import { setRole, wakeMembers } from './members';
import { releaseSeats, type Sequel } from './release-seats';

type Endpoints = typeof organisationEndpoints;

/** Only a party's device can admit a reader, so each contract must keep an administrator on it. */
export async function standDown(
  trx: Database,
  organisation: Organisation,
  userId: string,
): Promise<void> {
  refuseUnless(!isLastAdministrator(organisation, userId), 'last_administrator');
  const administratorIds = administratorsOf(organisation).map((member) => member.userId);
  const stranded = await trx
    .selectFrom('parties')
    .select('contractId')
    .where((where) =>
      where.and({ organisationId: organisation.id, isSteward: true, removedAt: null }),
    )
    .where('userId', 'in', administratorIds)
    .groupBy('contractId')
    .having(sql<boolean>`every(user_id = ${userId})`)
    .execute();
  if (stranded.length > 0) throw new Refusal('administrator_needed', { count: stranded.length });
  // Or they could come back in under another address.
  await trx
    .deleteFrom('memberInvitations')
    .where((where) => where.and({ organisationId: organisation.id, invitedBy: userId }))
    .execute();
}

/** What the leaver owned goes to the caller, or else to another administrator. */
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
  const heirIds = [user.id, ...administratorsOf(organisation).map((member) => member.userId)];
  return releaseSeats(trx, seats, {
    type: 'vacateSeat',
    userId,
    heirIds,
    organisation: { id: organisationId, taxCode },
  });
}

export async function removeMember(call: Call<Endpoints['removeMember']>): Promise<void> {
  const { services, user } = call;
  const { organisationId, userId } = call.input;
  const sequel = await services.db.transaction().execute(async (trx) => {
    await takeTurn(trx, organisationId);
    const organisation = await ownOrganisation(call, trx);
    if (userId !== user.id) demandAdministrator(organisation, user);
    const role = memberOf(organisation, userId)?.role;
    refuseUnless(role === 'member' || role === 'administrator', 'not_found');
    if (role === 'administrator') await standDown(trx, organisation, userId);
    if (userId !== user.id) {
      const leaver = await trx
        .selectFrom('users')
        .selectAll()
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
      await queueLetter(trx, removalLetter(leaver, organisation));
    }
    return endMembership(call, trx, organisation, userId);
  });
  await sequel(services);
}

export async function demoteAdministrator(call: Call<Endpoints['demote']>): Promise<void> {
  const { organisationId, userId } = call.input;
  const sequel = await administer(call, async (trx, organisation) => {
    refuseUnless(isAdministrator(organisation, userId), 'not_found');
    await standDown(trx, organisation, userId);
    await setRole(trx, call.input, 'member');
    const seats = await trx
      .selectFrom('parties')
      .select('contractId')
      .where((where) => where.and({ organisationId, userId, isSteward: true, removedAt: null }))
      .execute();
    return releaseSeats(trx, seats, { type: 'endStewardship', userId });
  });
  await sequel(call.services);
}
