import { refuseUnless } from '@giaplai/core/errors/refusal';
import type { organisationEndpoints } from '@giaplai/core/organisations/endpoints';
import { isAdministrator, memberOf } from '@giaplai/core/organisations/organisation';
import { takeTurn } from '../database/take-turn';
import type { Call } from '../http/route';
import { queueLetter } from '../mail/send';
import { administer, demandAdministrator, ownOrganisation } from './administer';
import { endMembership } from './end-membership';
import { removalLetter } from './letters';
import { setRole } from './members';
import { releaseSeats } from './release-seats';
import { standDown } from './stand-down';

type Endpoints = typeof organisationEndpoints;

export async function removeMember(call: Call<Endpoints['removeMember']>): Promise<void> {
  const { services, user } = call;
  const { organisationId, userId } = call.input;
  const sequels = await services.db.transaction().execute(async (trx) => {
    await takeTurn(trx, organisationId);
    const organisation = await ownOrganisation(call, trx);
    if (userId !== user.id) demandAdministrator(organisation, user);
    const role = memberOf(organisation, userId)?.role;
    refuseUnless(role === 'member' || role === 'administrator', 'not_found');
    const ofKeys = role === 'administrator' ? await standDown(call, trx, organisation, userId) : [];
    if (userId !== user.id) {
      const leaver = await trx
        .selectFrom('users')
        .selectAll()
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
      await queueLetter(trx, removalLetter(leaver, organisation));
    }
    return [await endMembership(call, trx, organisation, userId), ...ofKeys];
  });
  for (const sequel of sequels) await sequel(services);
}

export async function demoteAdministrator(call: Call<Endpoints['demote']>): Promise<void> {
  const { organisationId, userId } = call.input;
  const sequels = await administer(call, async (trx, organisation) => {
    refuseUnless(isAdministrator(organisation, userId), 'not_found');
    const ofKeys = await standDown(call, trx, organisation, userId);
    await setRole(trx, call.input, 'member');
    const seats = await trx
      .selectFrom('parties')
      .select('contractId')
      .where((where) => where.and({ organisationId, userId, isSteward: true, removedAt: null }))
      .execute();
    return [await releaseSeats(trx, seats, { type: 'endStewardship', userId }), ...ofKeys];
  });
  for (const sequel of sequels) await sequel(call.services);
}
