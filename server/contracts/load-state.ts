import { personSchema } from '@giaplai/core/accounts/user';
import { contractSchema } from '@giaplai/core/contracts/records/contract';
import {
  collectionNames,
  collectionsSchema,
  type ContractState,
} from '@giaplai/core/contracts/state';
import { instantSchema } from '@giaplai/core/fields';
import { z } from 'zod';
import type { Database } from '../database/connect';
import { prepared } from '../database/prepared';
import { sqlName } from '../database/writes';

function fieldsOf({ shape }: z.ZodObject): string {
  return Object.entries(shape)
    .map(([field, schema]) => {
      const isInstant =
        (schema instanceof z.ZodNullable ? schema.unwrap() : schema) === instantSchema;
      return `${isInstant ? `iso(${sqlName(field)})` : sqlName(field)} as "${field}"`;
    })
    .join(', ');
}

const asJsonList = (query: string): string =>
  `(select coalesce(json_agg(item), '[]') from (${query}) item)`;

const collections = collectionNames.map((name) => {
  const fields = fieldsOf(collectionsSchema.shape[name].element);
  const query = `select ${fields} from ${sqlName(name)} where contract_id = $1 order by position`;
  return `${asJsonList(query)} as "${name}"`;
});

const people = `
  select ${fieldsOf(personSchema)} from users
  where id = any(array(
      select user_id from parties where contract_id = $1
      union all select court_user_id from grants where contract_id = $1
    ) || contract."ownerId")
    or email = any(array(
      select invite_email from parties where contract_id = $1 and user_id is null
    ) || $2::text[])
  order by id`;

// One statement sees one moment, so even a reader who takes no lock gets a consistent state.
const findState = prepared<ContractState>(`
  select to_json(contract) as contract, ${asJsonList(people)} as people, ${collections.join(', ')}
  from (select ${fieldsOf(contractSchema)} from contracts where id = $1) contract`);

/**
 * As stored: it checks no access, and applies nothing that has fallen due. The accounts at the
 * addresses are among its people.
 */
export async function loadState(
  db: Database,
  contractId: string,
  addresses: string[] = [],
): Promise<ContractState | null> {
  const [state] = await findState(db, [contractId, addresses]);
  return state ?? null;
}
