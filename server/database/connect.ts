import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { MINUTE, SECOND } from '../clock';
import { SetupError } from '../setup-error';
import { preparingPool } from './prepared';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

function columnTypes(): pg.TypeOverrides {
  const { INT8, DATE, TIMESTAMPTZ } = pg.types.builtins;
  const parseInstant: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(INT8, Number);
  types.setTypeParser(DATE, String);
  types.setTypeParser(TIMESTAMPTZ, (text) => parseInstant(text).toISOString());
  return types;
}

/** `pool.end()` closes both. */
export async function connectDatabase(
  connectionString: string,
  log: Logger,
): Promise<{ db: Database; pool: pg.Pool }> {
  const pool = new pg.Pool({
    connectionString,
    types: columnTypes(),
    max: 12,
    connectionTimeoutMillis: 30 * SECOND,
    // A new connection must read the catalogue and plan every hot query again.
    idleTimeoutMillis: 3 * MINUTE,
  });
  // Without listeners, a connection that PostgreSQL drops would end the process.
  const report = (err: Error): void => log.warn({ err }, 'database connection lost');
  pool.on('error', report);
  pool.on('connect', (client) => client.on('error', report));

  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`DATABASE_URL: cannot use PostgreSQL (${error.message || error.code}).`);
  });
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: preparingPool(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}
