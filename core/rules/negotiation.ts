import { dateInVietnam } from '../calendar';
import { acts } from '../contracts/acts';
import type { CommandInputs } from '../contracts/commands';
import { currentSigners } from '../contracts/event-kinds';
import { faultInLineUp } from '../contracts/line-up';
import {
  activeParties,
  currentVersion,
  hasBeen,
  isSubjectId,
  partyAt,
  signersOf,
} from '../contracts/lookups';
import { administersSigner, obstacleTo } from '../contracts/obstacles';
import { currentPin, sideSpokenFor } from '../contracts/readers';
import type { Capacity } from '../contracts/terms';
import { isSameJson } from '../crypto/canonical';
import { refuseIf, refuseUnless } from '../errors/refusal';
import { keepsAffiliation, partiesDroppedBy } from '../organisations/seats';
import { actingParty, announce, demandOwnAct, newRecord, note, type ActorChange } from './change';
import { storeKeysOfNewSubject, storePins } from './keys';
import { actForOrganisation } from './organisations';
import { admitViewer, demandSoundLineUp, removeParty, seatSigner, unseatSigner } from './parties';
import { abandon, moveTo } from './status';

/** After a claim, rewriting the other side's signers could take away their court access. */
function demandOtherSidesKept(change: ActorChange, signers: Capacity[]): void {
  const seat = actingParty(change);
  const ownSide = administersSigner(change) ? seat.side : sideSpokenFor(seat);
  const others = (list: Capacity[]): string[] =>
    list
      .filter(({ side }) => side !== ownSide)
      .map(({ side, email }) => `${side} ${email}`)
      .sort();
  refuseUnless(
    isSameJson(others(signers), others(currentSigners(change.state))),
    'signers_fixed_by_dispute',
  );
}

function reseat(
  change: ActorChange,
  { statement: { signers }, newViewers }: CommandInputs['propose'],
): void {
  refuseIf(faultInLineUp(signers.map((signer) => ({ ...signer, role: 'signer' }))));
  const { state, actor } = change;
  const dropped = partiesDroppedBy(state, actor.id, signers);
  for (const party of signersOf(state)) {
    party.approvedVersionId = null;
    party.signedAt = null;
  }
  for (const party of dropped) removeParty(change, party);
  for (const party of signersOf(state))
    if (!signers.some(({ email }) => email === party.inviteEmail)) unseatSigner(change, party);
  for (const signer of signers) {
    const seat = partyAt(state, signer.email);
    if (seat?.organisationId && !keepsAffiliation(state, seat, signer))
      Object.assign(seat, { organisationId: null, affiliation: null, isSteward: false });
  }
  const seated = signers.map((signer) => seatSigner(change, signer));
  for (const party of activeParties(state)) {
    if (party.role === 'signer' || !party.organisationId) continue;
    // Those who read for an organisation follow its signers to another side.
    party.side =
      seated.find(({ organisationId }) => organisationId === party.organisationId)?.side ??
      party.side;
  }
  for (const viewer of newViewers) admitViewer(change, viewer);
  demandSoundLineUp(state);
}

export function propose(change: ActorChange, input: CommandInputs['propose']): void {
  const { state, actor, at } = change;
  const { contract } = state;
  const { statement, act, encryptedBodyRef, sealedManifest } = input;
  const { versionId, versionNumber, bodySha256: sha256, terms } = statement;
  if (
    state.versions.some(
      ({ authorId, proposal }) => authorId === actor.id && proposal.signature === act.signature,
    )
  )
    return;

  if (contract.status === 'draft') {
    refuseIf(obstacleTo.draft(actor));
    refuseUnless(actor.signingKey === contract.founderKey, 'signature_invalid');
    refuseUnless(input.actingFor || actor.role !== 'integration', 'organisation_required');
  } else {
    refuseIf(obstacleTo.revise(change));
    for (const { capacity } of input.newViewers)
      refuseIf(obstacleTo.manageViewers(change, capacity.side));
  }
  refuseUnless(
    input.basedOn === contract.currentVersionId && versionNumber === state.versions.length + 1,
    'stale_version',
  );
  refuseUnless(statement.contractId === contract.id, 'signature_invalid');
  refuseUnless(!isSubjectId(state, versionId), 'id_taken');
  refuseUnless(!terms.deadline || terms.deadline >= dateInVietnam(at), 'deadline_past');
  if (hasBeen(contract, 'disputed')) demandOtherSidesKept(change, statement.signers);
  demandOwnAct(change, acts.propose(statement), act);

  announce(change, 'version_proposed', { versionNumber, sha256 });
  reseat(change, input);
  for (const signature of state.signatures) if (!signature.eventId) signature.replacedAt ??= at;
  state.drafts.length = 0;
  state.versions.push({
    id: versionId,
    contractId: contract.id,
    number: versionNumber,
    authorId: actor.id,
    encryptedBodyRef,
    sha256,
    statement,
    proposal: act,
    sealedManifest,
    createdAt: at,
  });
  Object.assign(contract, terms, { currentVersionId: versionId });
  moveTo(change, 'negotiating');
  storePins(change, input.pins);
  refuseUnless(currentPin(state, actor), 'readers_changed');
  storeKeysOfNewSubject(change, versionId, input.keys);
  if (input.actingFor) actForOrganisation(change, input.actingFor);
}

export function approve(change: ActorChange, { versionId, act }: CommandInputs['approve']): void {
  const { state } = change;
  const party = actingParty(change);
  if (party.approvedVersionId === versionId) return;
  refuseUnless(
    party.role !== 'signer' || versionId === state.contract.currentVersionId,
    'stale_version',
  );
  refuseIf(obstacleTo.approve(change));
  const { statement, number: versionNumber, sha256 } = currentVersion(state);
  demandOwnAct(change, acts.approve(statement), act);

  party.approvedVersionId = versionId;
  state.approvals.push({
    ...newRecord(change),
    versionId,
    partyId: party.id,
    act,
    createdAt: change.at,
  });
  const isAgreed = signersOf(state).every(({ approvedVersionId }) => approvedVersionId);
  (isAgreed ? note : announce)(change, 'approved', { versionNumber, sha256 });
  if (!isAgreed) return;
  moveTo(change, 'agreed');
  announce(change, 'agreed', { versionNumber, sha256 });
}

export function decline(change: ActorChange): void {
  refuseIf(obstacleTo.decline(change));
  abandon(change, 'declined');
}

export function withdraw(change: ActorChange): void {
  refuseIf(obstacleTo.withdraw(change));
  abandon(change, 'withdrawn');
}
