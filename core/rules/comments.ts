import type { CommandInputs } from '../contracts/commands';
import { byId, statementOf } from '../contracts/lookups';
import { obstacleTo } from '../contracts/obstacles';
import { refuseIf, refuseUnless } from '../errors/refusal';
import { announce, type ActorChange } from './change';
import { detailOf } from './detail';

export function comment(change: ActorChange, input: CommandInputs['comment']): void {
  const { state, actor } = change;
  const { commentId: id, versionId, eventId, clauseAnchor, parentId, text } = input;
  refuseIf(obstacleTo.comment(change));
  const earlier = state.comments.find((other) => other.id === id);
  if (earlier) return refuseUnless(earlier.authorId === actor.id, 'id_taken');
  const statement = statementOf(state, input);
  const parent = parentId ? byId(state.comments, parentId) : null;
  refuseUnless(
    !parent || (parent.parentId === null && parent.eventId === eventId),
    'invalid_input',
  );

  state.comments.push({
    id,
    contractId: state.contract.id,
    versionId,
    eventId,
    clauseAnchor,
    parentId,
    text,
    authorId: actor.id,
    resolvedAt: null,
    createdAt: change.at,
  });
  announce(change, 'commented', detailOf(statement));
}

export function resolveComment(
  change: ActorChange,
  { commentId, resolved }: CommandInputs['resolveComment'],
): void {
  refuseIf(obstacleTo.comment(change));
  const thread = byId(change.state.comments, commentId);
  refuseUnless(thread.parentId === null, 'invalid_input');
  thread.resolvedAt = resolved ? (thread.resolvedAt ?? change.at) : null;
}
