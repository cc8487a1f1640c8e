import { dateInVietnam } from '../calendar';
import type { Contract, Status } from './records/contract';

/** The stored statuses, and three cases that would mislead under the stored name. */
export type Standing = Status | 'not_started' | 'term_ended' | 'not_concluded';

/** Where a contract stands underneath any dispute, which is shown beside it. */
export function standingOf(
  contract: Pick<Contract, 'baseStatus' | 'abandonedBecause' | 'termEnded' | 'startDate'>,
  now = new Date(),
): Exclude<Standing, 'disputed'> {
  if (contract.abandonedBecause) return 'not_concluded';
  if (contract.termEnded) return 'term_ended';
  const isEarly = contract.baseStatus === 'in_force' && contract.startDate > dateInVietnam(now);
  return isEarly ? 'not_started' : contract.baseStatus;
}
