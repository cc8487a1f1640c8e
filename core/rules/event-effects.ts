import { dateInVietnam, laterOf, startOfDate } from '../calendar';
import {
  claimsNamedBy,
  currentSigners,
  eventKinds,
  scheduledEvents,
  targetStands,
  typeFits,
} from '../contracts/event-kinds';
import { byId, capacityOf, partyAt, signaturesOn, standsAt, subjectOf } from '../contracts/lookups';
import type { ContractEvent } from '../contracts/records/event';
import type { ContractState } from '../contracts/state';
import type { EventTerms } from '../contracts/statements';
import { isSameJson } from '../crypto/canonical';
import { refuseUnless } from '../errors/refusal';
import { addAnchor } from './anchors';
import { announce, type Change } from './change';
import { detailOf } from './detail';
import { passAffiliation, seatSigner, unseatSigner } from './parties';
import { moveTo, reflectClaims } from './status';

export function isDue(event: ContractEvent, now: Date): boolean {
  return eventKinds[event.type].immediate ?? event.effectiveDate <= dateInVietnam(now);
}

function replaceRepresentative(
  change: Change,
  terms: EventTerms & { type: 'representative_change' },
): void {
  const { state } = change;
  const outgoing = partyAt(state, terms.outgoingEmail);
  refuseUnless(outgoing, 'event_target_invalid');
  const successor = seatSigner(change, { ...capacityOf(outgoing), ...terms.successor });
  passAffiliation(outgoing, successor);
  unseatSigner(change, outgoing);
  // A mistyped address must not leave a side with nobody who can act for it.
  refuseUnless(successor.userId && !successor.leftAt, 'successor_without_account');
  if (state.contract.ownerId === outgoing.userId) state.contract.ownerId = successor.userId;
}

function applyTerms(change: Change, event: ContractEvent): void {
  const { contract, events } = change.state;
  const { terms } = event.statement;
  for (const claimId of claimsNamedBy(terms)) byId(events, claimId).closedByEventId ??= event.id;
  if (terms.type === 'appendix') {
    contract.valueVnd = terms.newValueVnd ?? contract.valueVnd;
    contract.endDate = terms.newEndDate ?? contract.endDate;
  } else if (terms.type === 'call_off') {
    Object.assign(byId(events, terms.scheduledEventId), {
      state: 'withdrawn',
      closedByEventId: event.id,
    });
  } else if (terms.type === 'representative_change') {
    replaceRepresentative(change, terms);
  }
}

function takeEffect(change: Change, event: ContractEvent): void {
  const { immediate, leadsTo } = eventKinds[event.type];
  const signedAt = signaturesOn(change.state, event.id)
    .map((signature) => signature.signedAt)
    .reduce(laterOf);
  const when = immediate ? signedAt : laterOf(signedAt, startOfDate(event.effectiveDate));
  event.state = 'effective';
  event.tookEffectAt = when;
  event.anchorId = addAnchor(change, subjectOf(event.statement));
  announce(change, 'event_effective', { ...detailOf(event.statement), date: dateInVietnam(when) });
  applyTerms(change, event);
  if (leadsTo) moveTo(change, leadsTo, when);
  reflectClaims(change, when);
}

function lapse(change: Change, event: ContractEvent): void {
  event.state = 'lapsed';
  announce({ ...change, actor: null }, 'event_lapsed', detailOf(event.statement));
}

function stillFits(
  state: ContractState,
  { state: stage, type, statement }: ContractEvent,
): boolean {
  // What all have agreed in a settlement stands, even if its claim is then withdrawn.
  if (stage === 'scheduled' && type === 'settlement') return true;
  const hasItsSigners =
    stage === 'scheduled' || isSameJson(statement.signers, currentSigners(state));
  return hasItsSigners && typeFits(state, type) && targetStands(state, statement.terms);
}

/** In the order proposed, because an event can depend only on an earlier one. */
function lapseMisfits(change: Change): void {
  for (const event of change.state.events) {
    const isOpen = event.state === 'pending' || event.state === 'scheduled';
    if (isOpen && !stillFits(change.state, event)) lapse(change, event);
  }
}

/** The earliest date first; on one date, the order of last signature. */
function nextDue({ state, now }: Change): ContractEvent | undefined {
  const lastSignature = ({ id }: ContractEvent): number =>
    state.signatures.findLastIndex(({ eventId }) => eventId === id);
  return scheduledEvents(state)
    .filter((event) => isDue(event, now))
    .sort(
      (a, b) =>
        Date.parse(a.effectiveDate) - Date.parse(b.effectiveDate) ||
        lastSignature(a) - lastSignature(b),
    )[0];
}

export function applyDueEvents(change: Change): void {
  lapseMisfits(change);
  for (let event = nextDue(change); event; event = nextDue(change)) {
    if (event.type === 'resume' && !standsAt(change.state.contract, 'suspended'))
      lapse(change, event);
    else takeEffect(change, event);
    lapseMisfits(change);
  }
}
