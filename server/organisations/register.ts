import type { Page } from '@giaplai/core/api/page';
import { addDays, dateInVietnam } from '@giaplai/core/calendar';
import { parseOrRefuse } from '@giaplai/core/errors/refusal';
import { dateSchema, idSchema } from '@giaplai/core/fields';
import type { organisationEndpoints } from '@giaplai/core/organisations/endpoints';
import {
  endingSoonDays,
  type RegisterEntry,
  type RegisterTotal,
} from '@giaplai/core/organisations/register';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Call } from '../http/route';
import { ownOrganisation, type OrganisationCall } from './administer';

const noEnd = 'infinity';
const cursorSchema = z.tuple([dateSchema.or(z.literal(noEnd)), idSchema]);

/** Built on the caller's own list, so it shows no contract that they are not a party to. */
function registerOf({ services, user, input }: OrganisationCall): RawBuilder<unknown> {
  const today = dateInVietnam(services.clock.now());
  const isLive = sql`base_status in ('in_force', 'suspended')`;
  return sql`(
    select contracts.id, value_vnd, own.side, list.summary, list.external_ref,
      coalesce(list.end_date, ${noEnd}) as ends_on,
      array_remove(array[
        case
          when abandoned_because is not null then 'not_concluded'
          when term_ended then 'term_ended'
          when base_status = 'in_force' and start_date > ${today} then 'not_started'
          else base_status
        end,
        case when list.disputed then 'disputed' end,
        case when ${isLive} and list.end_date between ${today} and ${addDays(today, endingSoonDays)}
          then 'ending_soon' end,
        case when (list.disputed or list.tab <> 'closed') and exists(
          select from parties where contract_id = own.contract_id and side = own.side
            and role = 'signer' and removed_at is null and left_at is not null
        ) then 'unrepresented' end
      ], null) as groups
    from parties own
    join list_rows list using (contract_id, user_id)
    join contracts on contracts.id = own.contract_id
    where own.organisation_id = ${input.organisationId} and own.user_id = ${user.id}
      and own.removed_at is null and own.left_at is null
  ) register`;
}

export async function registerTotals(call: OrganisationCall): Promise<{ items: RegisterTotal[] }> {
  await ownOrganisation(call);
  const { rows } = await sql<RegisterTotal>`
    select "group", count(*), coalesce(sum(value_vnd), 0)::float8 as value_vnd
    from ${registerOf(call)}, unnest(groups) "group"
    group by 1 order by 1`.execute(call.services.db);
  return { items: rows };
}

export async function listRegister(
  call: Call<typeof organisationEndpoints.register>,
): Promise<Page<RegisterEntry>> {
  await ownOrganisation(call);
  const { group, cursor, limit } = call.input;
  const after = cursor && parseOrRefuse(cursorSchema, cursor.split('_'));
  const { rows } = await sql<
    Pick<RegisterEntry, 'externalRef' | 'representatives'> & { summary: string }
  >`
    select summary, external_ref, array(
      select coalesce(full_name, name, invite_email) from parties left join users on users.id = user_id
      where contract_id = register.id and side = register.side and parties.role = 'signer'
        and removed_at is null and left_at is null
      order by position
    ) as representatives
    from ${registerOf(call)}
    where ${group ? sql`${group} = any(groups)` : true}
      and ${after ? sql`(ends_on, id) > (${sql.join(after)})` : true}
    order by ends_on, id limit ${limit + 1}`.execute(call.services.db);
  const items = rows
    .slice(0, limit)
    .map(({ summary, ...more }): RegisterEntry => ({ ...JSON.parse(summary), ...more }));
  const last = rows.length > limit && items.at(-1);
  return { items, next: last ? `${last.endDate ?? noEnd}_${last.id}` : null };
}
