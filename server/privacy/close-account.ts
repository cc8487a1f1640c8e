import { refuseUnless } from '@giaplai/core/errors/refusal';
import {
  administratorsOf,
  isAdministrator,
  isLastAdministrator,
} from '@giaplai/core/organisations/organisation';
import type { privacyEndpoints } from '@giaplai/core/privacy/endpoints';
import { changeAccount } from '../accounts/change-account';
import { checkPassword } from '../accounts/passwords';
import { takeTurn } from '../database/take-turn';
import type { Call } from '../http/route';
import { queueLetter } from '../mail/send';
import { dissolve } from '../organisations/dissolve';
import { endMembership } from '../organisations/end-membership';
import { organisationsOf } from '../organisations/membership';
import { releaseSeats } from '../organisations/release-seats';
import { standDown } from '../organisations/stand-down';
import { eraseAccount } from './erase';
import { farewellLetter } from './letter';
import { looseEndsOf } from './loose-ends';

export async function closeAccount(
  call: Call<typeof privacyEndpoints.close>,
): Promise<Record<string, never>> {
  const { services, input } = call;
  refuseUnless(await checkPassword(call, call.user.email, input.signInSecret), 'password_wrong');

  const sequel = await changeAccount(call, async ({ trx, user }) => {
    const userId = user.id;
    // No contract may name the address, and no organisation change, between the check and the end.
    const names = [user.email, ...(await organisationsOf(trx, userId)).map(({ id }) => id)];
    for (const name of names.sort()) await takeTurn(trx, name);
    const looseEnds = await looseEndsOf(trx, userId);
    refuseUnless(looseEnds.contractCount === 0, 'contracts_still_open');
    refuseUnless(looseEnds.organisations.length === 0, 'last_administrator');

    const heirIds: string[] = [];
    for (const organisation of await organisationsOf(trx, userId)) {
      if (isLastAdministrator(organisation, userId)) {
        await dissolve(call, trx, organisation);
        continue;
      }
      if (isAdministrator(organisation, userId)) await standDown(call, trx, organisation, userId);
      await endMembership(call, trx, organisation, userId);
      heirIds.push(...administratorsOf(organisation).map((member) => member.userId));
    }
    await eraseAccount(services, trx, user);
    await queueLetter(trx, farewellLetter(user));
    const seats = await trx
      .selectFrom('parties')
      .select('contractId')
      .where((where) => where.and({ userId, removedAt: null, leftAt: null }))
      .execute();
    return releaseSeats(trx, seats, { type: 'vacateSeat', userId, heirIds, organisation: null });
  });
  await sequel(services);
  return {};
}
