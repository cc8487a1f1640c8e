import { sql } from 'kysely';
import type { Database } from '../database/connect';
import type { Topic } from './tables';

export const feedChannel = 'feed';

export interface FeedChange {
  userId: string;
  topic: Topic;
  contractId?: string;
  revision?: number;
  lost?: boolean;
}

/** Once the transaction commits, it wakes these users' devices, whichever server they wait on. */
export async function publish(trx: Database, changes: FeedChange[]): Promise<void> {
  if (changes.length === 0) return;
  const rows = changes.map(({ userId, topic, contractId, revision = 0, lost = false }) => ({
    userId,
    topic,
    subjectId: contractId ?? userId,
    revision,
    lost,
  }));
  await trx
    .with('changed', (query) =>
      query
        .insertInto('feed')
        .values(rows)
        .onConflict((conflict) =>
          conflict.columns(['userId', 'topic', 'subjectId']).doUpdateSet(({ ref }) => ({
            revision: ref('excluded.revision'),
            lost: ref('excluded.lost'),
            position: null,
          })),
        )
        .returning('userId'),
    )
    .selectFrom('changed')
    .select(sql`pg_notify(${feedChannel}, user_id::text)`.as('sent'))
    .execute();
}
