import type { QueryResultRow } from 'pg';
import type { Database } from './connect';
import { prepared } from './prepared';
import type { Tables } from './tables';

/** A statement that changes rows. `bind` gives the placeholder for a value. */
export type Write = (bind: (value: unknown) => string) => string;

export function sqlName(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

const columnsOf = (row: object): string[] =>
  Object.keys(row)
    .map((field) => `"${sqlName(field)}"`)
    .sort();

const withSqlNames = (row: object): object =>
  Object.fromEntries(Object.entries(row).map(([field, value]) => [sqlName(field), value]));

/** Rows travel as one JSON value, so there is no limit on their number and no type to convert. */
export function inserting(table: keyof Tables, rows: object[]): Write[] {
  if (!rows[0]) return [];
  const columns = columnsOf(rows[0]);
  const json = JSON.stringify(rows.map(withSqlNames));
  return [
    (bind) => `
      insert into ${sqlName(table)} (${columns})
      select ${columns} from json_populate_recordset(null::${sqlName(table)}, ${bind(json)})`,
  ];
}

export function upserting(table: keyof Tables, rows: object[]): Write[] {
  const changes = columnsOf(rows[0] ?? {}).map((column) => `${column} = excluded.${column}`);
  return inserting(table, rows).map(
    (insert) => (bind) =>
      `${insert(bind)} on conflict on constraint ${sqlName(table)}_pkey do update set ${changes}`,
  );
}

/**
 * Makes the writes in one statement, and returns the rows of the first. None sees what another
 * wrote, so no two may touch the same row. References are checked once all are done.
 */
export function writeTogether<Row extends QueryResultRow>(
  trx: Database,
  first: Write,
  others: Write[],
): Promise<Row[]> {
  const values: unknown[] = [];
  const bind = (value: unknown): string => `$${values.push(value)}`;
  const clauses = others.map((write, index) => `write_${index} as (${write(bind)})`);
  return prepared<Row>(`with ${clauses} ${first(bind)}`)(trx, values);
}
