import { refuseUnless } from '@giaplai/core/errors/refusal';
import type { Organisation } from '@giaplai/core/organisations/organisation';
import type { Database } from '../database/connect';
import type { Call } from '../http/route';
import { dismissIntegration } from '../integrations/api-keys';
import { administer, type OrganisationCall } from './administer';
import { endMembership } from './end-membership';

/** Its row stays, with nobody in it, so that its id is never given out again. */
export async function dissolve(
  call: Pick<Call, 'services' | 'user'>,
  trx: Database,
  organisation: Organisation,
): Promise<void> {
  for (const table of ['apiKeys', 'webhooks', 'memberInvitations'] as const)
    await trx.deleteFrom(table).where('organisationId', '=', organisation.id).execute();
  for (const { role, userId } of organisation.members)
    await (role === 'integration' ? dismissIntegration : endMembership)(
      call,
      trx,
      organisation,
      userId,
    );
}

export function deleteOrganisation(call: OrganisationCall): Promise<void> {
  return administer(call, async (trx, organisation) => {
    const seat = await trx
      .selectFrom('parties')
      .select('id')
      .where((where) => where.and({ organisationId: organisation.id, removedAt: null }))
      .limit(1)
      .executeTakeFirst();
    refuseUnless(!seat, 'organisation_has_contracts');
    await dissolve(call, trx, organisation);
  });
}
