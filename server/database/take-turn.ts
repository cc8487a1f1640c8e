import type { Database } from './connect';
import { prepared } from './prepared';

const lockName = prepared('select pg_advisory_xact_lock(hashtextextended($1, 0))');

/** Holds a name until the transaction ends. Unlike a row, it can be locked before it exists. */
export async function takeTurn(trx: Database, name: string): Promise<void> {
  await lockName(trx, [name]);
}
