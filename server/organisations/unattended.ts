import type { Page } from '@giaplai/core/api/page';
import type { organisationEndpoints } from '@giaplai/core/organisations/endpoints';
import { sql } from 'kysely';
import type { Call } from '../http/route';
import { ownOrganisation } from './administer';

/** The caller's contracts that `actForOrganisation` would change (core/rules/organisations.ts). */
export async function listUnattended(
  call: Call<typeof organisationEndpoints.unattended>,
): Promise<Page<string>> {
  const { id, taxCode } = await ownOrganisation(call);
  const { cursor, limit } = call.input;
  const rows = await call.services.db
    .selectFrom('parties as own')
    .select('contractId')
    .where((where) =>
      where.and({ organisationId: id, userId: call.user.id, removedAt: null, leftAt: null }),
    )
    .where(
      sql<boolean>`exists(
      select from members
      left join parties seat on seat.contract_id = own.contract_id
        and seat.user_id = members.user_id and seat.removed_at is null
      where members.organisation_id = ${id} and members.left_at is null and case
        when seat.id is null then members.is_steward
        when seat.side <> own.side then false
        when seat.organisation_id is null then coalesce(seat.tax_code = ${taxCode}, members.is_steward)
          and (members.is_steward or seat.role = 'signer')
        else seat.organisation_id = ${id}
          and (seat.left_at is not null or members.is_steward and not seat.is_steward)
      end)`,
    )
    .$if(!!cursor, (query) => query.where('contractId', '>', cursor ?? ''))
    .orderBy('contractId')
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit).map(({ contractId }) => contractId);
  return { items, next: (rows.length > limit && items.at(-1)) || null };
}
