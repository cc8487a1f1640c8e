import { collectionNames, type ContractState } from '@giaplai/core/contracts/state';
import { sqlName, upserting, type Write } from '../database/writes';

/** The rules hand back the very same object for a record that they left alone. */
export function stateWrites(before: ContractState | null, after: ContractState): Write[] {
  const writes = upserting('contracts', [after.contract]);
  for (const name of collectionNames) {
    const earlier: { id: string }[] = before?.[name] ?? [];
    const records: { id: string }[] = after[name];
    if (records === earlier) continue;

    const stored = new Set(earlier);
    const changed = records.filter((record) => !stored.has(record));
    writes.push(...upserting(name, changed));

    const remaining = new Set(records.map(({ id }) => id));
    const dropped = earlier.map(({ id }) => id).filter((id) => !remaining.has(id));
    if (dropped.length === 0) continue;
    writes.push(
      (bind) => `
        delete from ${sqlName(name)}
        where contract_id = ${bind(after.contract.id)} and id = any(${bind(dropped)})`,
    );
  }
  return writes;
}
