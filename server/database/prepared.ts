import { createHash } from 'node:crypto';
import type { Pool, QueryResultRow } from 'pg';

/**
 * A hot query that each connection plans once. Connections keep every text that they were given,
 * so the set of texts must be small. Column names come back as the SQL spells them.
 */
export function prepared<Row extends QueryResultRow>(
  text: string,
): (pool: Pool, values: unknown[]) => Promise<Row[]> {
  const name = createHash('sha256').update(text).digest('base64url');
  return async (pool, values) => (await pool.query<Row>({ name, text, values })).rows;
}
