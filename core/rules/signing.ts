import { acts } from '../contracts/acts';
import type { CommandInputs } from '../contracts/commands';
import { byId, hasSigned, signersOf, statementOf, subjectIdOf } from '../contracts/lookups';
import { obstacleTo } from '../contracts/obstacles';
import { setsTerms, type Statement } from '../contracts/statements';
import { refuseIf, refuseUnless } from '../errors/refusal';
import { addAnchor } from './anchors';
import { actingParty, announce, demandOwnAct, newRecord, note, type ActorChange } from './change';
import { detailOf } from './detail';
import { addEvent, countEventSignature } from './event-proposals';
import { moveTo } from './status';

type Input = CommandInputs['sign'];

function addSignature(change: ActorChange, input: Input): Statement {
  const { versionId, eventId, signing, act, signatureBlobRef, certificate } = input;
  const { email, fullName, kycMethod } = change.actor;
  const party = actingParty(change);
  const statement = statementOf(change.state, input);
  refuseUnless((signing.method === 'certificate') === (certificate !== null), 'invalid_input');
  refuseUnless(
    certificate || !(party.requireCertificate && setsTerms(statement)),
    'certificate_required',
  );
  demandOwnAct(change, acts.sign(statement, signing), act);
  change.state.signatures.push({
    ...newRecord(change),
    versionId,
    eventId,
    partyId: party.id,
    method: signing.method,
    provider: certificate?.provider ?? null,
    certSerial: certificate?.serial ?? null,
    signatureBlobRef,
    signing,
    act,
    certificate,
    signer: { email, fullName, kycMethod },
    signedAt: change.at,
    replacedAt: null,
  });
  return statement;
}

function signVersion(change: ActorChange, input: Input): void {
  const { state } = change;
  refuseUnless(input.newEvent === null, 'invalid_input');
  refuseUnless(
    actingParty(change).role !== 'signer' || input.versionId === state.contract.currentVersionId,
    'stale_version',
  );
  refuseIf(obstacleTo.sign(change));
  const detail = detailOf(addSignature(change, input));
  actingParty(change).signedAt = change.at;
  moveTo(change, 'signing');
  const isLast = signersOf(state).every(({ signedAt }) => signedAt);
  (isLast ? note : announce)(change, 'signed', { ...detail, method: input.signing.method });
  if (!isLast) return;
  state.contract.concludedAt = change.at;
  moveTo(change, 'in_force');
  addAnchor(change, input);
  announce(change, 'concluded', detail);
}

export function sign(change: ActorChange, input: Input): void {
  if (hasSigned(change.state, change.actor.id, subjectIdOf(input))) return;
  if (input.eventId === null) return signVersion(change, input);
  if (input.newEvent) {
    refuseUnless(input.newEvent.statement.eventId === input.eventId, 'invalid_input');
    addEvent(change, input.newEvent);
  } else {
    refuseIf(obstacleTo.signEvent(change, byId(change.state.events, input.eventId)));
  }
  addSignature(change, input);
  countEventSignature(change, byId(change.state.events, input.eventId), input.signing.method);
}
