import { connectDatabase } from '@giaplai/server/database/connect';
import { migrate } from '@giaplai/server/database/migrate';
import { migrations } from '@giaplai/server/database/migrations';
import { createLog } from '@giaplai/server/log';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { withPostgres } from '../../../dev/databases';
import { serverForTests } from '../../support/api-server';
import { createTestDatabase } from '../../support/database';
import { accountOf } from '../../support/sign-in';

const server = await serverForTests();

test('three servers that start together migrate an empty database once', async () => {
  const log = createLog('silent');
  const { url, drop } = await createTestDatabase({ empty: true });
  const connections = await Promise.all([1, 2, 3].map(() => connectDatabase(url, log)));
  onTestFinished(() => Promise.all(connections.map(({ pool }) => pool.end())).then(drop));

  await Promise.all(connections.map((connection) => migrate({ ...connection, log })));

  const { rows } = await connections[0].pool.query('select name from kysely_migration');
  expect(rows.map(({ name }) => name).sort()).toEqual(Object.keys(migrations).sort());
});

test('columns come back as the records hold them, in any time zone', async () => {
  const { rows } = await server.db.transaction().execute(async (trx) => {
    await sql`set local timezone = 'America/Los_Angeles'`.execute(trx);
    return sql`
      select 9007199254740991::int8 as value_vnd, '2027-01-01'::date as start_date,
        '2027-01-01 06:30+07'::timestamptz as signed_at, '{"in_force": 1}'::jsonb as by_status`.execute(
      trx,
    );
  });
  expect(rows).toEqual([
    {
      valueVnd: Number.MAX_SAFE_INTEGER,
      startDate: '2027-01-01',
      signedAt: '2026-12-31T23:30:00.000Z',
      byStatus: { in_force: 1 },
    },
  ]);
});

test('the server says when PostgreSQL is away, and carries on when it is back', async () => {
  const an = await server.signUp();
  const name = new URL(server.databaseUrl).pathname.slice(1);
  const health = async () => (await fetch(`${server.url}/health`)).status;
  await server.runDueJobs();

  await withPostgres(async (postgres) => {
    await postgres.query(`alter database ${name} allow_connections false`);
    await postgres.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
      [name],
    );
    await expect.poll(health, { timeout: 30_000 }).toBe(503);
    await postgres.query(`alter database ${name} allow_connections true`);
  });

  await expect.poll(health, { timeout: 30_000 }).toBe(200);
  await expect.poll(() => accountOf(server, an), { timeout: 30_000 }).toEqual(an.user);
});
