import { partyOf } from '@giaplai/core/contracts/lookups';
import type { Situation } from '@giaplai/core/contracts/obstacles';
import type { Version } from '@giaplai/core/contracts/records/negotiation';

export function versionsApprovedBy({ state, actor }: Situation): Version[] {
  const own = state.approvals.filter(({ partyId }) => partyId === partyOf(state, actor.id)?.id);
  return state.versions.filter(({ id }) => own.some(({ versionId }) => versionId === id));
}

/** What to compare a version with: the last that the user approved, or wrote, or the one before. */
export function baselineFor(situation: Situation, version: Version): Version | undefined {
  const earlier = situation.state.versions.slice(0, version.number - 1);
  const approved = versionsApprovedBy(situation).findLast(({ number }) => number < version.number);
  const isOwn = ({ authorId }: Version): boolean => authorId === situation.actor.id;
  return approved ?? (isOwn(version) ? undefined : earlier.findLast(isOwn)) ?? earlier.at(-1);
}
