import { createHash, randomBytes } from 'node:crypto';
import { connectDatabase } from '@giaplai/server/database/connect';
import { migrate } from '@giaplai/server/database/migrate';
import { migrations } from '@giaplai/server/database/migrations';
import { createLog } from '@giaplai/server/log';
import type pg from 'pg';
import { createDatabase, databaseUrlFor, withDatabase, withPostgres } from '../../dev/databases';

const schemaHash = createHash('sha256').update(JSON.stringify(migrations)).digest('hex');
const template = `giaplai_template_${schemaHash.slice(0, 12)}`;

export interface TestDatabase {
  url: string;
  drop(): Promise<unknown>;
}

/** Not `with (force)`, which PostgreSQL refuses to an ordinary role while autovacuum is at work. */
async function dropDatabase(client: pg.Client, name: string): Promise<void> {
  await client.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = $1 and usename = current_user`,
    [name],
  );
  await client.query(`drop database if exists ${name}`);
}

async function refreshTemplate(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ datname: string }>(
    `select datname from pg_database where starts_with(datname, 'giaplai_template_')`,
  );
  if (rows.some(({ datname }) => datname === template)) return;
  for (const { datname } of rows) await dropDatabase(client, datname);

  // Named only once it is whole, so that a run cut short leaves no half-made template.
  const unfinished = `${template}_new`;
  await createDatabase(client, unfinished);
  const log = createLog('warn');
  const database = await connectDatabase(databaseUrlFor(unfinished), log);
  await migrate({ ...database, log }).finally(() => database.pool.end());
  await client.query(`alter database ${unfinished} rename to ${template}`);
}

/** Every row of every table, the job queue's too, as text. Bytes are in hex. */
export async function dumpDatabase(pool: pg.Pool): Promise<string> {
  const { rows: tables } = await pool.query(`
    select format('select t::text as line from %I.%I t', schemaname, tablename) as query
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
  const { rows } = await pool.query(tables.map(({ query }) => query).join(' union all '));
  return rows.map(({ line }) => line).join('\n');
}

/** A database of the test's own, copied from a migrated template unless it is `empty` or a `dump`. */
export async function createTestDatabase({
  dump = '',
  empty = !!dump,
}: { dump?: string; empty?: boolean } = {}): Promise<TestDatabase> {
  const name = `giaplai_test_${randomBytes(6).toString('hex')}`;
  await withPostgres(async (client) => {
    if (empty) return createDatabase(client, name);
    await client.query(`select pg_advisory_lock(hashtext('giaplai template'))`);
    await refreshTemplate(client);
    await createDatabase(client, name, template);
  });
  if (dump) await withDatabase(name, (client) => client.query(dump));
  return {
    url: databaseUrlFor(name),
    drop: () => withPostgres((client) => dropDatabase(client, name)),
  };
}
