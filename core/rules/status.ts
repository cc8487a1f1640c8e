import { openClaims } from '../contracts/lookups';
import type { BaseStatus, Contract } from '../contracts/records/contract';
import { announce, type Change } from './change';

export function moveTo(
  { state: { contract }, at }: Change,
  status: BaseStatus,
  when: string = at,
): void {
  if (contract.baseStatus === status) return;
  contract.baseStatus = status;
  if (contract.status !== 'disputed') contract.status = status;
  contract.timeline.push({ status, at: when });
}

export function reflectClaims({ state }: Change, when: string): void {
  const { contract } = state;
  const status = openClaims(state).length > 0 ? 'disputed' : contract.baseStatus;
  if (contract.status === status) return;
  contract.status = status;
  contract.timeline.push({ status, at: when });
}

export function abandon(change: Change, because: NonNullable<Contract['abandonedBecause']>): void {
  change.state.contract.abandonedBecause = because;
  moveTo(change, 'cancelled');
  announce(change, because);
}
