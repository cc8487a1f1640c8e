import { dateInVietnam, daysAfter, laterOf } from '../calendar';
import { acts } from '../contracts/acts';
import type { CommandInputs } from '../contracts/commands';
import type { HappeningKind } from '../contracts/happenings';
import { byId } from '../contracts/lookups';
import { obstacleTo } from '../contracts/obstacles';
import { activeGrants } from '../contracts/readers';
import type { CourtGrant } from '../contracts/records/access';
import { refuseIf, refuseUnless } from '../errors/refusal';
import { actingParty, announce, demandOwnAct, type ActorChange, type Change } from './change';

function tellPartiesAndReviewer(change: Change, kind: HappeningKind, grant: CourtGrant): void {
  const { courtName, caseNumber, reviewerEmail: email, courtUserId: userId } = grant;
  announce(change, kind, { courtName, caseNumber, email, date: dateInVietnam(grant.expiresAt) });
  change.announcements.at(-1)?.recipients.push({ email, userId });
}

export function grantCourtAccess(
  change: ActorChange,
  input: CommandInputs['grantCourtAccess'],
): void {
  const { state } = change;
  const { grantId: id, reviewerEmail, caseNumber, days, act } = input;
  refuseIf(obstacleTo.grantCourtAccess(change));
  if (state.grants.some((grant) => grant.id === id)) return;
  const reviewer = state.people.find(({ email }) => email === reviewerEmail);
  refuseUnless(reviewer?.role === 'court' && reviewer.courtName, 'reviewer_unknown');
  const grant: CourtGrant = {
    id,
    contractId: state.contract.id,
    courtUserId: reviewer.id,
    reviewerEmail,
    courtName: reviewer.courtName,
    caseNumber,
    grantedBy: change.actor.id,
    side: actingParty(change).side,
    act,
    state: 'active',
    expiresAt: daysAfter(change.now, days),
    createdAt: change.at,
  };
  demandOwnAct(change, acts.grant(grant.contractId, grant), act);
  state.grants.push(grant);
  tellPartiesAndReviewer(change, 'court_granted', grant);
}

export function renewCourtAccess(
  change: ActorChange,
  { grantId, days }: CommandInputs['renewCourtAccess'],
): void {
  const grant = byId(change.state.grants, grantId);
  refuseIf(obstacleTo.changeGrant(change, grant));
  grant.expiresAt = laterOf(grant.expiresAt, daysAfter(change.now, days));
  tellPartiesAndReviewer(change, 'court_renewed', grant);
}

export function revokeCourtAccess(
  change: ActorChange,
  { grantId }: CommandInputs['revokeCourtAccess'],
): void {
  const grant = byId(change.state.grants, grantId);
  refuseIf(obstacleTo.changeGrant(change, grant));
  Object.assign(grant, { state: 'revoked', expiresAt: change.at });
  tellPartiesAndReviewer(change, 'court_revoked', grant);
}

export function expireGrants(change: Change): void {
  for (const grant of activeGrants(change.state).filter(
    ({ expiresAt }) => expiresAt <= change.at,
  )) {
    grant.state = 'expired';
    tellPartiesAndReviewer(change, 'court_expired', grant);
  }
}
