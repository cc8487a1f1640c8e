import { anchorRecordOf } from '../contracts/anchor-record';
import type { CommandInputs } from '../contracts/commands';
import { activeParties, byId, statementOf } from '../contracts/lookups';
import { obstacleTo } from '../contracts/obstacles';
import type { Subject } from '../contracts/records/contract';
import { canonicalHash } from '../crypto/canonical';
import { randomHex } from '../crypto/hex';
import { refuseIf } from '../errors/refusal';
import { announce, newRecord, note, type ActorChange, type Change } from './change';
import { detailOf } from './detail';

/** Queues the record of what has just taken effect, linked to the one before. Returns its id. */
export function addAnchor(change: Change, { versionId, eventId }: Subject): string {
  const { state, at } = change;
  const previousHash = state.anchors.at(-1)?.subjectHash ?? null;
  const anchor = {
    ...newRecord(change),
    versionId,
    eventId,
    previousHash,
    salt: randomHex(change),
  };
  const subjectHash = canonicalHash(anchorRecordOf(state, anchor));
  state.anchors.push({
    ...anchor,
    subjectHash,
    status: 'pending',
    txId: null,
    blockTime: null,
    inclusion: null,
    queuedAt: at,
    createdAt: at,
  });
  return anchor.id;
}

export function confirmAnchor(
  change: Change,
  { anchorId, txId, blockTime, inclusion }: CommandInputs['confirmAnchor'],
): void {
  const anchor = byId(change.state.anchors, anchorId);
  if (anchor.status === 'confirmed') return;
  Object.assign(anchor, { status: 'confirmed', txId, blockTime, inclusion });
  note(change, 'anchor_confirmed', detailOf(statementOf(change.state, anchor)));
}

export function failAnchor(change: Change, { anchorId }: CommandInputs['failAnchor']): void {
  const { state } = change;
  const anchor = byId(state.anchors, anchorId);
  if (anchor.status !== 'pending') return;
  anchor.status = 'failed';
  const owner = activeParties(state).filter(({ userId }) => userId === state.contract.ownerId);
  announce(change, 'anchor_failed', detailOf(statementOf(state, anchor)), owner);
}

export function retryAnchor(change: ActorChange, { anchorId }: CommandInputs['retryAnchor']): void {
  refuseIf(obstacleTo.retryAnchor(change));
  const anchor = byId(change.state.anchors, anchorId);
  if (anchor.status !== 'failed') return;
  Object.assign(anchor, { status: 'pending', queuedAt: change.at });
  note(change, 'anchor_retried', detailOf(statementOf(change.state, anchor)));
}
