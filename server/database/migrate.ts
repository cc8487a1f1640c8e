import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import { workerLogger } from '../jobs/worker';
import type { Services } from '../services';
import { migrations } from './migrations';

const asMigration = (script: string): Migration => ({
  async up(db) {
    await sql.raw(script).execute(db);
  },
});

export async function migrate({
  db,
  pool,
  log,
}: Pick<Services, 'db' | 'pool' | 'log'>): Promise<void> {
  const getMigrations = async (): Promise<Record<string, Migration>> =>
    Object.fromEntries(
      Object.entries(migrations).map(([name, script]) => [name, asMigration(script)]),
    );
  const migrator = new Migrator({
    db,
    provider: { getMigrations },
    allowUnorderedMigrations: true,
  });

  // The transaction only holds the lock, so that servers that start together take turns.
  await db.transaction().execute(async (turn) => {
    await sql`select pg_advisory_xact_lock(hashtext('giaplai migrations'))`.execute(turn);
    await runMigrations({ pgPool: pool, logger: workerLogger(log) });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  });
}
