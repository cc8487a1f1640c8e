import { sql } from 'kysely';
import type { Database } from '../database/connect';
import type { ContractTables } from './tables';

export function sqlName(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Rows travel as one JSON value, so there is no limit on their number and no type to convert. */
export async function upsertRows(
  trx: Database,
  table: keyof ContractTables,
  rows: object[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]).map((field) => sql.id(field));
  const json = JSON.stringify(
    rows.map((row) =>
      Object.fromEntries(Object.entries(row).map(([field, value]) => [sqlName(field), value])),
    ),
  );
  await sql`
    insert into ${sql.id(table)} (${sql.join(columns)})
    select ${sql.join(columns)} from json_populate_recordset(null::${sql.id(table)}, ${json})
    on conflict on constraint ${sql.id(`${table}Pkey`)}
    do update set ${sql.join(columns.map((column) => sql`${column} = excluded.${column}`))}
  `.execute(trx);
}
