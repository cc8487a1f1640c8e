import { Immer } from 'immer';
import type { Command, CommandInputs } from '../contracts/commands';
import type { Actor } from '../contracts/obstacles';
import { maySee } from '../contracts/readers';
import type { ContractState } from '../contracts/state';
import { refuseUnless } from '../errors/refusal';
import { confirmAnchor, failAnchor, retryAnchor } from './anchors';
import { catchUp } from './catch-up';
import type { ActorChange, Announcement, Change, Surroundings } from './change';
import { comment, resolveComment } from './comments';
import { grantCourtAccess, renewCourtAccess, revokeCourtAccess } from './court';
import { blankState, saveDraft } from './drafts';
import { declineEvent, withdrawEvent } from './event-proposals';
import { shareKeys } from './keys';
import { createLink, redeemLink } from './links';
import { approve, decline, propose, withdraw } from './negotiation';
import { actForOrganisation, endStewardship, moveOwnership, vacateSeat } from './organisations';
import { addViewer, remind, removeViewer } from './parties';
import { sign } from './signing';

const immer = new Immer({ autoFreeze: false });

type ActorCommandName = Exclude<
  keyof CommandInputs,
  'catchUp' | 'confirmAnchor' | 'failAnchor' | 'vacateSeat' | 'endStewardship'
>;

const rules: {
  [Name in ActorCommandName]: (change: ActorChange, input: CommandInputs[Name]) => void;
} = {
  saveDraft,
  propose,
  approve,
  sign,
  decline,
  withdraw,
  remind,
  comment,
  resolveComment,
  addViewer,
  removeViewer,
  actForOrganisation,
  moveOwnership,
  shareKeys,
  createLink,
  redeemLink,
  declineEvent,
  withdrawEvent,
  retryAnchor,
  grantCourtAccess,
  renewCourtAccess,
  revokeCourtAccess,
};

function applyAsActor<Name extends ActorCommandName>(
  change: Change,
  name: Name,
  input: CommandInputs[Name],
): void {
  const { state, actor, now } = change;
  refuseUnless(actor && maySee(state, actor.id, now), 'not_found');
  refuseUnless(actor.role === 'party' || actor.role === 'integration', 'forbidden');
  rules[name]({ ...change, actor }, input);
}

export interface Decision {
  /** Records that did not change are the very objects passed in; so is the state, if none did. */
  state: ContractState;
  announcements: Announcement[];
}

/**
 * The one place where a contract changes. Throws a `Refusal`, and never touches `before`.
 * A command that has already been applied changes nothing and succeeds.
 */
export function decide(
  before: ContractState | null,
  command: Command,
  actor: Actor | null,
  surroundings: Surroundings,
): Decision {
  const at = surroundings.now.toISOString();
  const start =
    before ?? (command.type === 'saveDraft' && actor ? blankState(command, actor, at) : null);
  refuseUnless(start, 'not_found');
  const announcements: Announcement[] = [];
  const after = immer.produce(start, (state) => {
    const change: Change = { ...surroundings, state, actor: null, at, announcements };
    catchUp(change);
    if (command.type === 'catchUp') return;
    if (command.type === 'confirmAnchor') confirmAnchor(change, command);
    else if (command.type === 'failAnchor') failAnchor(change, command);
    else if (command.type === 'vacateSeat') vacateSeat(change, command);
    else if (command.type === 'endStewardship') endStewardship(change, command);
    else applyAsActor({ ...change, actor }, command.type, command);
    catchUp(change);
  });
  if (after === before) return { state: after, announcements };
  const { contract } = after;
  const isNews =
    command.type === 'saveDraft' || announcements.some(({ recipients }) => recipients.length > 0);
  const updatedAt = isNews ? at : contract.updatedAt;
  return {
    state: { ...after, contract: { ...contract, updatedAt, revision: contract.revision + 1 } },
    announcements,
  };
}
