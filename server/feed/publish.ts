import type { Database } from '../database/connect';
import { prepared } from '../database/prepared';
import type { Topic } from './tables';

export const feedChannel = 'feed';

export interface FeedChange {
  userId: string;
  topic: Topic;
  contractId?: string;
  revision?: number;
  lost?: boolean;
}

const recordChanges = prepared(`
  with changed as (
    insert into feed (user_id, topic, subject_id, revision, lost)
    select "userId", topic, coalesce("contractId", "userId"), coalesce(revision, 0), lost is true
    from json_to_recordset($1)
      as change("userId" uuid, topic text, "contractId" uuid, revision integer, lost boolean)
    on conflict (user_id, topic, subject_id)
    do update set revision = excluded.revision, lost = excluded.lost, position = null
    returning user_id
  )
  select pg_notify('${feedChannel}', user_id::text) from changed`);

/** Once the transaction commits, it wakes these users' devices, whichever server they wait on. */
export async function publish(trx: Database, changes: FeedChange[]): Promise<void> {
  if (changes.length > 0) await recordChanges(trx, [JSON.stringify(changes)]);
}
