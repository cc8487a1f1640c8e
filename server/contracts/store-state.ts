import { collectionNames, type ContractState } from '@giaplai/core/contracts/state';
import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { upsertRows } from './rows';

/** The rules hand back the very same object for a record that they left alone. */
export async function storeState(
  trx: Database,
  before: ContractState | null,
  after: ContractState,
): Promise<void> {
  await upsertRows(trx, 'contracts', [after.contract]);
  for (const name of collectionNames) {
    const earlier: { id: string }[] = before?.[name] ?? [];
    const records: { id: string }[] = after[name];
    if (records === earlier) continue;

    const stored = new Set(earlier);
    await upsertRows(
      trx,
      name,
      records.filter((record) => !stored.has(record)),
    );

    const remaining = new Set(records.map(({ id }) => id));
    const dropped = earlier.map(({ id }) => id).filter((id) => !remaining.has(id));
    if (dropped.length === 0) continue;
    await trx
      .deleteFrom(name)
      .where('contractId', '=', after.contract.id)
      .where(sql<boolean>`id = any(${dropped})`)
      .execute();
  }
}
