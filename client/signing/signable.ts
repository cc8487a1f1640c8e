import { acts, type Signing } from '@giaplai/core/contracts/acts';
import type { SignatureInput } from '@giaplai/core/contracts/commands';
import { signaturesOn, subjectOf } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { Statement } from '@giaplai/core/contracts/statements';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { statementToSign } from '../contracts/approve';
import { contentKeyOf } from '../contracts/content-keys';
import { openEvent, sealEvent, type OpenedEvent } from '../contracts/events';
import { trustIn } from '../contracts/trust';
import type { Device } from '../device';
import { demandFilesOpen } from '../files/check-files';
import { attest } from '../keys/account-keys';

/** What the Sign screen was opened for. */
export type SigningTarget = { versionId: string } | { eventId: string } | { newEvent: OpenedEvent };

/** A statement that this device has checked, with what either method needs to sign it. */
export interface Signable {
  statement: Statement;
  contentKey: Uint8Array;
  newEvent: SignatureInput['newEvent'];
}

async function checkEvent(
  device: Device,
  state: ContractState,
  eventId: string,
): Promise<Statement> {
  const { statement, attachments } = await openEvent(device, state, eventId);
  // The proposer's keys may be new, which the event's screen says. The others had to be given its key.
  const counterSignatures = signaturesOn(state, eventId).slice(1);
  refuseUnless(
    counterSignatures.every((signature) => trustIn(state).isGenuine(signature, statement)),
    'content_altered',
  );
  await demandFilesOpen(device, state.contract.id, attachments);
  return statement;
}

export async function prepareSignable(
  device: Device,
  state: ContractState,
  target: SigningTarget,
  newEventKey = device.crypto.randomBytes(32),
): Promise<Signable> {
  if ('newEvent' in target) {
    return {
      statement: target.newEvent.statement,
      contentKey: newEventKey,
      newEvent: await sealEvent(device, state, target.newEvent, newEventKey),
    };
  }
  const statement =
    'eventId' in target
      ? await checkEvent(device, state, target.eventId)
      : await statementToSign(device, state, target.versionId);
  return {
    statement,
    contentKey: await contentKeyOf(device, state, subjectOf(statement)),
    newEvent: null,
  };
}

export function signAct(
  { keys }: Device,
  { statement, newEvent }: Signable,
  signing: Signing,
): SignatureInput {
  return {
    ...subjectOf(statement),
    newEvent,
    signing,
    act: attest(keys, acts.sign(statement, signing)),
  };
}
