import { hash } from 'node:crypto';
import { CompiledQuery, Kysely, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type { Pool, QueryResultRow } from 'pg';
import type { Database } from './connect';

const names = new Map<string, string>();

/**
 * A hot query that each connection plans once. Connections keep every text that they were given,
 * so the set of texts must be small. Name the columns that it returns in camelCase.
 */
export function prepared<Row extends QueryResultRow>(
  text: string,
): (on: Pool | Database, values: unknown[]) => Promise<Row[]> {
  const name = names.get(text) ?? hash('sha256', text, 'base64url');
  names.set(text, name);
  return async (on, values) => {
    const { rows } = await (on instanceof Kysely
      ? on.executeQuery<Row>(CompiledQuery.raw(text, values))
      : on.query<Row>({ name, text, values }));
    return rows;
  };
}

/** The pool as Kysely takes it, so that hot queries stay prepared inside its transactions too. */
export function preparingPool(pool: Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): unknown =>
        client.query({ name: names.get(text), text, values });
      return { query, release: (isBroken) => client.release(isBroken) } as PostgresPoolClient;
    },
  };
}
