import type { ParsedInputOf } from '@giaplai/core/api/endpoint';
import { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { parseOrRefuse } from '@giaplai/core/errors/refusal';
import { idSchema, instantSchema } from '@giaplai/core/fields';
import { foldForSearch } from '@giaplai/core/text/fold';
import { z } from 'zod';
import { callerIdSql, callerValues } from '../accounts/authenticate';
import { prepared } from '../database/prepared';
import type { Services } from '../services';

export interface FoundRow {
  summary: string;
  /** Whether something has fallen due on any of the caller's contracts. */
  isBehind: boolean;
}

const callerId = callerIdSql(contractEndpoints.list);
const cursorSchema = z.tuple([instantSchema.startsWith('2'), idSchema]);

// A search walks the index alone, and fetches from the table only the rows that match. The offset
// keeps the planner from turning those fetches into a second scan.
const searchSource = `list_rows entry, lateral (
  select * from list_rows where contract_id = entry.contract_id and user_id = entry.user_id offset 0
) list`;

/** Every word must occur, in any order. */
function patternsOf(text?: string): string[] | undefined {
  const words = text ? foldForSearch(text).match(/\S+/g) : null;
  return words?.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

/** Checks the session and finds one row more than the limit, in one round trip. */
export async function findListRows(
  services: Services,
  token: string,
  input: ParsedInputOf<typeof contractEndpoints.list>,
): Promise<FoundRow[]> {
  const { tab, only, externalRef, type, endsFrom, endsBy, cursor, limit } = input;
  const values: unknown[] = callerValues(services, token);
  const bind = (value: unknown): string => `$${values.push(value)}`;
  const after = cursor && parseOrRefuse(cursorSchema, cursor.split('_'));
  const search = patternsOf(input.search);
  const counterparty = patternsOf(input.counterparty);

  const walked = search ? 'entry' : 'list';
  const source = search ? searchSource : 'list_rows list';
  const usual = [
    `${walked}.user_id = caller.id`,
    '(list.readable_until is null or list.readable_until > $2)',
    tab && `${walked}.tab = ${bind(tab)}`,
    only && `list.${only}`,
    after && `(${walked}.updated_at, ${walked}.contract_id) < (${after.map(bind).join()})`,
    search && `entry.short_search like all(${bind(search)}) is not false`,
    search && `list.search like all(${bind(search)})`,
  ].filter(Boolean);
  const unusual = [
    externalRef && `list.external_ref = ${bind(externalRef)}`,
    counterparty && `list.counterparties like all(${bind(counterparty)})`,
    type && `list.type = ${bind(foldForSearch(type))}`,
    endsFrom && `list.end_date >= ${bind(endsFrom)}`,
    endsBy && `list.end_date <= ${bind(endsBy)}`,
  ].filter(Boolean);

  // The planner expects an average user's few rows. A limit that it cannot see makes it read the
  // index in order all the same, which someone with ten thousand needs.
  const text = `
    with caller as materialized (select ${callerId} as id)
    select page.summary, exists(
      select from list_rows where user_id = (select id from caller) and due_at <= $2
    ) as "isBehind"
    from caller, lateral (
      select list.summary from ${source}
      where ${[...usual, ...unusual].join(' and ')}
      order by ${walked}.updated_at desc, ${walked}.contract_id desc
      limit (select ${bind(limit + 1)}::integer)
    ) page`;

  if (unusual.length > 0) return (await services.pool.query<FoundRow>(text, values)).rows;
  return prepared<FoundRow>(text)(services.pool, values);
}
