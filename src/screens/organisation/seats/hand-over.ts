import { isUnderWay, partyOf } from '@giaplai/core/contracts/lookups';
import {
  administers,
  obstacleTo,
  type Obstacle,
  type Situation,
} from '@giaplai/core/contracts/obstacles';
import type { Party } from '@giaplai/core/contracts/records/contract';
import { router } from 'expo-router';

/** Offered for one's own seat, a vacant one on one's side, and those that one administers. */
export function obstacleToHandOver(it: Situation, seat: Party): Obstacle {
  const own = partyOf(it.state, it.actor.id);
  const isOurs =
    seat === own || administers(it, seat) || (!!seat.leftAt && seat.side === own?.side);
  if (seat.role !== 'signer' || !isOurs) return 'forbidden';
  return isUnderWay(it.state.contract) ? obstacleTo.revise(it) : obstacleTo.replaceSigner(it, seat);
}

export function openHandOver({ contractId, id }: Party): void {
  router.push(`/contracts/${contractId}/hand-over?seat=${id}`);
}
