import type { CommandInputs, SignatureInput } from '../contracts/commands';
import { faultInEvent } from '../contracts/event-faults';
import { currentSigners, eventKinds, isNotice } from '../contracts/event-kinds';
import { byId, isSubjectId, signaturesOn } from '../contracts/lookups';
import { obstacleTo } from '../contracts/obstacles';
import type { ContractEvent } from '../contracts/records/event';
import type { EventStatement } from '../contracts/statements';
import { isSameJson } from '../crypto/canonical';
import { refuseIf, refuseUnless } from '../errors/refusal';
import { actingParty, announce, note, type ActorChange } from './change';
import { detailOf } from './detail';
import { applyDueEvents, isDue } from './event-effects';
import { storeKeysOfNewSubject } from './keys';

/** A notice may name earlier signers, or a side could fend it off by changing its own each time. */
function namesItsSigners(
  { state, actor }: ActorChange,
  { signers, terms }: EventStatement,
): boolean {
  if (isSameJson(signers, currentSigners(state))) return true;
  return (
    isNotice(terms.type) &&
    signers.some(({ email }) => email === actor.email) &&
    state.events.some(
      ({ type, statement }) =>
        type === 'representative_change' && isSameJson(signers, statement.signers),
    )
  );
}

export function addEvent(
  change: ActorChange,
  { statement, reason, fileIds, keys }: NonNullable<SignatureInput['newEvent']>,
): void {
  const { state } = change;
  const { eventId: id, contractId, effectiveDate, terms } = statement;
  refuseIf(faultInEvent(change, statement));
  refuseUnless(contractId === state.contract.id, 'signature_invalid');
  refuseUnless(!isSubjectId(state, id), 'id_taken');
  refuseUnless(
    statement.versionId === state.contract.currentVersionId && namesItsSigners(change, statement),
    'stale_version',
  );
  state.events.push({
    id,
    contractId,
    type: terms.type,
    state: 'pending',
    effectiveDate,
    reason,
    attachmentRef: fileIds[0] ?? null,
    statement,
    createdBy: change.actor.id,
    side: actingParty(change).side,
    counterSignedBy: [],
    anchorId: null,
    tookEffectAt: null,
    closedByEventId: null,
    createdAt: change.at,
  });
  storeKeysOfNewSubject(change, id, keys);
}

export function countEventSignature(
  change: ActorChange,
  event: ContractEvent,
  method: string,
): void {
  const detail = detailOf(event.statement);
  const isProposer = event.createdBy === change.actor.id;
  if (!isProposer) event.counterSignedBy.push(change.actor.id);
  const isComplete =
    eventKinds[event.type].oneSided ||
    signaturesOn(change.state, event.id).length === event.statement.signers.length;
  (isProposer && !isComplete ? announce : note)(
    change,
    isProposer ? 'event_proposed' : 'event_signed',
    { ...detail, method },
  );
  if (!isComplete) return;
  event.state = 'scheduled';
  if (isDue(event, change.now)) applyDueEvents(change);
  else announce(change, 'event_scheduled', detail);
}

export function declineEvent(
  change: ActorChange,
  { eventId }: CommandInputs['declineEvent'],
): void {
  const event = byId(change.state.events, eventId);
  refuseIf(obstacleTo.declineEvent(change, event));
  event.state = 'declined';
  announce(change, 'event_declined', detailOf(event.statement));
}

export function withdrawEvent(
  change: ActorChange,
  { eventId }: CommandInputs['withdrawEvent'],
): void {
  const event = byId(change.state.events, eventId);
  refuseIf(obstacleTo.withdrawEvent(change, event));
  event.state = 'withdrawn';
  announce(change, 'event_withdrawn', detailOf(event.statement));
}
