import { dateInVietnam } from '@giaplai/core/calendar';
import type { Contract, Status } from '@giaplai/core/contracts/records/contract';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme';

/** The stored statuses, and three cases that would mislead under the stored name. */
export type Standing = Status | 'not_started' | 'term_ended' | 'not_concluded';

export interface Look {
  tone: Tone;
  icon: IconName;
}

export const standingLooks: Record<Standing, Look> = {
  draft: { tone: 'neutral', icon: 'create' },
  negotiating: { tone: 'primary', icon: 'chatbubbles' },
  agreed: { tone: 'primary', icon: 'checkmark-done-circle' },
  signing: { tone: 'primary', icon: 'pencil' },
  not_started: { tone: 'success', icon: 'calendar' },
  in_force: { tone: 'success', icon: 'checkmark-circle' },
  suspended: { tone: 'warning', icon: 'pause-circle' },
  term_ended: { tone: 'neutral', icon: 'time' },
  terminated: { tone: 'neutral', icon: 'stop-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
  not_concluded: { tone: 'neutral', icon: 'remove-circle' },
  disputed: { tone: 'error', icon: 'alert-circle' },
};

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
