import { byId } from '@giaplai/core/contracts/lookups';
import type { ContractEvent, EventState } from '@giaplai/core/contracts/records/event';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { EventType } from '@giaplai/core/contracts/statements';
import type { Look } from '@/screens/contract/standing';

export const eventTypeLooks: Record<EventType, Look> = {
  appendix: { tone: 'success', icon: 'documents-outline' },
  suspension: { tone: 'warning', icon: 'pause-circle-outline' },
  resume: { tone: 'success', icon: 'play-circle-outline' },
  termination: { tone: 'neutral', icon: 'stop-circle-outline' },
  unilateral_termination: { tone: 'error', icon: 'exit-outline' },
  cancellation: { tone: 'neutral', icon: 'close-circle-outline' },
  breach_claim: { tone: 'error', icon: 'alert-circle-outline' },
  claim_withdrawal: { tone: 'success', icon: 'arrow-undo-outline' },
  settlement: { tone: 'success', icon: 'people-outline' },
  call_off: { tone: 'neutral', icon: 'calendar-clear-outline' },
  representative_change: { tone: 'neutral', icon: 'swap-horizontal-outline' },
};

/** A claim is an allegation, so it is never called "in effect". */
export type EventStanding = EventState | 'open_claim' | 'settled_claim';

export const eventStandingLooks: Record<EventStanding, Look> = {
  pending: { tone: 'primary', icon: 'hourglass' },
  scheduled: { tone: 'primary', icon: 'calendar' },
  effective: { tone: 'success', icon: 'checkmark-circle' },
  declined: { tone: 'neutral', icon: 'close-circle' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo-circle' },
  lapsed: { tone: 'neutral', icon: 'remove-circle' },
  open_claim: { tone: 'error', icon: 'alert-circle' },
  settled_claim: { tone: 'success', icon: 'checkmark-circle' },
};

export function eventStandingOf(state: ContractState, event: ContractEvent): EventStanding {
  if (event.type !== 'breach_claim' || event.state !== 'effective') return event.state;
  if (!event.closedByEventId) return 'open_claim';
  return byId(state.events, event.closedByEventId).type === 'settlement'
    ? 'settled_claim'
    : 'withdrawn';
}
