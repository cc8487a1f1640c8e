import type { Changes } from '@giaplai/core/feed/endpoints';
import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { takeTurn } from '../database/take-turn';
import type { FeedTables } from './tables';

/**
 * Writers leave their changes unnumbered, and readers take turns to number those that have been
 * committed. So a slow transaction can never commit behind a cursor that was already given out.
 */
function numberNewChanges(db: Database, userId: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await takeTurn(trx, `feed ${userId}`);
    await sql`
      update feed set position = nextval('feed_position')
      where (user_id, topic, subject_id) in (
        select user_id, topic, subject_id from feed
        where user_id = ${userId} and position is null for update skip locked
      )`.execute(trx);
  });
}

function asChanges(rows: FeedTables['feed'][], cursor: number): Changes {
  return {
    cursor: String(rows.at(-1)?.position ?? cursor),
    contracts: rows
      .filter(({ topic }) => topic === 'contract')
      .map(({ subjectId, revision, lost }) => ({ id: subjectId, revision, lost })),
    notices: rows.some(({ topic }) => topic === 'notices'),
    account: rows.some(({ topic }) => topic === 'account'),
  };
}

export async function presentCursor(db: Database, userId: string): Promise<Changes> {
  await numberNewChanges(db, userId);
  const { latest } = await db
    .selectFrom('feed')
    .select(({ fn }) => fn.max('position').as('latest'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return asChanges([], latest ?? 0);
}

export async function changesSince(
  db: Database,
  userId: string,
  cursor: number,
  limit: number,
): Promise<Changes> {
  const { hasNew, highest } = await db
    .selectNoFrom([
      sql<boolean>`exists(select from feed where user_id = ${userId} and position is null)`.as(
        'hasNew',
      ),
      sql<number>`(select last_value from feed_position)`.as('highest'),
    ])
    .executeTakeFirstOrThrow();
  if (hasNew) await numberNewChanges(db, userId);
  // A cursor that was never given out dates from before a backup was restored.
  const after = cursor > highest ? 0 : cursor;
  const rows = await db
    .selectFrom('feed')
    .selectAll()
    .where('userId', '=', userId)
    .where('position', '>', after)
    .orderBy('position')
    .limit(limit)
    .execute();
  return asChanges(rows, after);
}
