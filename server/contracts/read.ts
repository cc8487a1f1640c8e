import type { Person } from '@giaplai/core/accounts/user';
import { maySee, stateSeenBy } from '@giaplai/core/contracts/readers';
import type { ContractState } from '@giaplai/core/contracts/state';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { instant } from '../clock';
import { logCourtRead, type CourtRead } from '../court/log-read';
import { prepared } from '../database/prepared';
import { refuseLeaver } from '../organisations/membership';
import type { Services } from '../services';
import { catchUp, isBehind } from './catch-up';
import { loadState } from './load-state';

/** The contract as it stands now and as this user may see it. A reviewer's read is logged. */
export async function readContract(
  services: Services,
  user: Person,
  contractId: string,
): Promise<ContractState> {
  const stored = await loadState(services.db, contractId);
  refuseUnless(stored && maySee(stored, user.id, services.clock.now()), 'not_found');
  await refuseLeaver(services.db, stored, user.id);
  const state = isBehind(services, stored.contract) ? await catchUp(services, contractId) : stored;
  await logCourtRead(services, user, contractId, 'records');
  return stateSeenBy(state, user);
}

const findListRow = prepared<{ dueAt: string | null }>(`
  select due_at as "dueAt" from list_rows
  where contract_id = $1 and user_id = $2 and (readable_until is null or readable_until > $3)`);

/** The same checks, for a route that reads something of a contract other than its state. */
export async function demandReader(
  services: Services,
  user: Person,
  contractId: string,
  read: CourtRead = 'records',
): Promise<void> {
  const [row] = await findListRow(services.pool, [contractId, user.id, instant(services.clock)]);
  refuseUnless(row, 'not_found');
  if (isBehind(services, row)) await catchUp(services, contractId);
  await logCourtRead(services, user, contractId, read);
}
