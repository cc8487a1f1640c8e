import { maySee } from '@giaplai/core/contracts/readers';
import type { ContractState } from '@giaplai/core/contracts/state';
import { withNames } from '@giaplai/core/notices/wording';
import type { Decision } from '@giaplai/core/rules/decide';
import { wakeAnchorWorker } from '../anchors/wake';
import type { Database } from '../database/connect';
import { inserting, writeTogether } from '../database/writes';
import { publish } from '../feed/publish';
import { giveNotices, noticesOf } from '../notices/give-notices';
import { confirmTaxCodes } from '../organisations/confirm-tax-code';
import type { Services } from '../services';
import { queueDeliveries } from '../webhooks/queue';
import { droppingListRows, listRowWrites } from './list-rows';
import { stateWrites } from './state-writes';

/** Stores a decision on a locked contract, with everything that follows from it. */
export async function storeDecision(
  services: Services,
  trx: Database,
  before: ContractState | null,
  { state, announcements }: Decision,
): Promise<void> {
  const { id: contractId, revision } = state.contract;
  const named = announcements.map((announcement) => withNames(state, announcement));
  const history = named.map(({ recipients, ...entry }) => ({ ...entry, contractId }));
  const notices = await noticesOf(services, trx, state, named);
  const readers = state.people.filter(({ id }) => maySee(state, id, services.clock.now()));
  const formerReaders = await writeTogether<{ userId: string }>(
    trx,
    droppingListRows(contractId, readers),
    [
      ...stateWrites(before, state),
      ...inserting('history', history),
      ...inserting('notices', notices),
      ...listRowWrites(state, readers),
    ],
  );

  const pending = state.anchors.filter(({ status }) => status === 'pending');
  if (pending.some((anchor) => !before?.anchors.includes(anchor))) await wakeAnchorWorker(trx);
  const notified = await giveNotices(trx, state, named, notices);
  await queueDeliveries(trx, state, announcements);
  await confirmTaxCodes(trx, before, state);

  await publish(trx, [
    ...readers.map(({ id }) => ({ userId: id, topic: 'contract', contractId, revision }) as const),
    ...formerReaders.map(
      ({ userId }) => ({ userId, topic: 'contract', contractId, revision, lost: true }) as const,
    ),
    ...notified.map((userId) => ({ userId, topic: 'notices', contractId }) as const),
  ]);
}

/** For what the rules do not decide, such as a new name, so that devices still fetch it. */
export function withNextRevision(state: ContractState): ContractState {
  return { ...state, contract: { ...state.contract, revision: state.contract.revision + 1 } };
}
