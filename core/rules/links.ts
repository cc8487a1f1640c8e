import { daysAfter } from '../calendar';
import { acts } from '../contracts/acts';
import type { CommandInputs } from '../contracts/commands';
import { partyAt } from '../contracts/lookups';
import { obstacleTo } from '../contracts/obstacles';
import { currentPin, readersOf } from '../contracts/readers';
import { refuseIf, refuseUnless } from '../errors/refusal';
import { demandOwnAct, newRecord, note, type ActorChange, type Change } from './change';
import { addPin, storeKeys } from './keys';

export const inviteLinkDays = 7;

export function createLink(
  change: ActorChange,
  { email, signingKey, keys, act }: CommandInputs['createLink'],
): void {
  const { state } = change;
  refuseIf(obstacleTo.invite(change));
  if (state.links.some((link) => link.signingKey === signingKey)) return;
  refuseUnless(partyAt(state, email), 'not_found');
  demandOwnAct(change, acts.link(state.contract.id, { email, signingKey }), act);
  for (const earlier of state.links) if (earlier.email === email) earlier.keys = [];
  state.links.push({
    ...newRecord(change),
    email,
    signingKey,
    keys,
    act,
    expiresAt: daysAfter(change.now, inviteLinkDays),
  });
  note(change, 'link_created', { email });
}

/** The link's own key signs the invitee's pin, which shows that they were given its secret. */
export function redeemLink(change: ActorChange, { act, keys }: CommandInputs['redeemLink']): void {
  const { state, actor } = change;
  const link = state.links.find(({ signingKey }) => signingKey === act.signingKey);
  refuseUnless(link && link.email === actor.email && link.keys.length > 0, 'link_invalid');
  refuseUnless(
    readersOf(state).some(({ id }) => id === actor.id),
    'identity_required',
  );
  if (!currentPin(state, actor)) addPin(change, actor, act);
  storeKeys(change, keys);
  link.keys = [];
}

export function emptyDeadLinks({ state, at }: Change): void {
  for (const link of state.links) {
    if (link.keys.length > 0 && (link.expiresAt <= at || !partyAt(state, link.email)))
      link.keys = [];
  }
}
