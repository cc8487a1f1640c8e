import { dateInVietnam, laterOf } from '../calendar';
import { claimsNamedBy, scheduledEvents, targetStands } from './event-kinds';
import { byId, openClaims, partyAt, standsAt } from './lookups';
import { obstacleTo, type Obstacle, type Situation } from './obstacles';
import type { Contract } from './records/contract';
import type { EventStatement } from './statements';

export function defaultEffectiveDate(contract: Contract, now: Date): string {
  return laterOf(dateInVietnam(now), contract.startDate);
}

/** Why this person cannot propose this event, or null. The form and the rules both ask. */
export function faultInEvent(
  it: Situation,
  { terms, effectiveDate }: Pick<EventStatement, 'terms' | 'effectiveDate'>,
): Obstacle {
  const { state } = it;
  const { contract } = state;
  const obstacle = obstacleTo.proposeEvent(it, terms.type);
  if (obstacle) return obstacle;
  if (effectiveDate < contract.startDate) return 'effective_before_start';
  const open = openClaims(state).map(({ id }) => id);
  if (!targetStands(state, terms) || !claimsNamedBy(terms).every((id) => open.includes(id)))
    return 'event_target_invalid';

  switch (terms.type) {
    case 'appendix':
      return terms.newEndDate && terms.newEndDate < contract.startDate ? 'end_before_start' : null;
    case 'unilateral_termination':
      return effectiveDate < dateInVietnam(it.now) ? 'notice_backdated' : null;
    case 'resume': {
      const follows =
        standsAt(contract, 'suspended') ||
        scheduledEvents(state, 'suspension').some((pause) => pause.effectiveDate <= effectiveDate);
      return follows ? null : 'resume_before_suspension';
    }
    case 'claim_withdrawal':
      return obstacleTo.withdrawClaim(it, byId(state.events, terms.claimId));
    case 'representative_change': {
      const outgoing = partyAt(state, terms.outgoingEmail);
      const incoming = partyAt(state, terms.successor.email);
      if (!outgoing) return 'event_target_invalid';
      if (incoming && (incoming.role === 'signer' || incoming.side !== outgoing.side))
        return 'party_repeated';
      return obstacleTo.replaceSigner(it, outgoing);
    }
    default:
      return null;
  }
}
