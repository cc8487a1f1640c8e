import { acts } from '@giaplai/core/contracts/acts';
import { eventBodySchema, type EventBody } from '@giaplai/core/contracts/event-body';
import { currentSigners } from '@giaplai/core/contracts/event-kinds';
import { byId, currentVersion, signaturesOn, subjectOf } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import {
  eventStatementSchema,
  type EventStatement,
  type EventTermsInput,
} from '@giaplai/core/contracts/statements';
import type { SignatureInput } from '@giaplai/core/contracts/commands';
import { isAttested } from '@giaplai/core/crypto/attestation';
import { canonicalHash, isSameJson } from '@giaplai/core/crypto/canonical';
import { randomHex } from '@giaplai/core/crypto/hex';
import { randomId } from '@giaplai/core/crypto/ids';
import { parseOrRefuse, refuseUnless } from '@giaplai/core/errors/refusal';
import { limits } from '@giaplai/core/limits';
import { z } from 'zod';
import type { Device } from '../device';
import { storedFileSchema, type StoredFile } from '../files/stored-file';
import { openJson, sealJson } from '../sealing/sealed-json';
import { contentKeyOf, manifestPlace, pinnedReaders, wrapFor } from './content-keys';
import { trustIn } from './trust';

export const eventManifestSchema = z.object({
  body: eventBodySchema,
  attachments: z.array(storedFileSchema).max(limits.attachments),
});

export interface EventForm {
  terms: EventTermsInput;
  effectiveDate: string;
  reason: string;
  attachments?: StoredFile[];
}

/** An event in the clear: one that was opened, or one that its proposer has yet to sign. */
export interface OpenedEvent {
  statement: EventStatement;
  body: EventBody;
  attachments: StoredFile[];
}

/** Nothing reaches the server until the proposer signs it. */
export function composeEvent(
  { crypto }: Device,
  state: ContractState,
  { attachments = [], ...form }: EventForm,
): OpenedEvent {
  const body = parseOrRefuse(eventBodySchema, {
    ...form,
    format: 'giaplai-event-1',
    salt: randomHex(crypto),
  });
  const statement = parseOrRefuse(eventStatementSchema, {
    format: 'giaplai-statement-1',
    subject: 'event',
    contractId: state.contract.id,
    versionId: currentVersion(state).id,
    eventId: randomId(crypto),
    bodySha256: canonicalHash(body),
    attachmentSha256s: attachments.map(({ sha256 }) => sha256),
    effectiveDate: body.effectiveDate,
    terms: body.terms,
    signers: currentSigners(state),
  });
  return { statement, body, attachments };
}

export async function sealEvent(
  { crypto }: Device,
  state: ContractState,
  { statement, body, attachments }: OpenedEvent,
  contentKey: Uint8Array,
): Promise<SignatureInput['newEvent']> {
  const { contractId } = statement;
  const subject = subjectOf(statement);
  return {
    statement,
    reason: await sealJson(crypto, contentKey, manifestPlace(contractId, subject), {
      body,
      attachments,
    }),
    fileIds: attachments.map(({ id }) => id),
    keys: await wrapFor(pinnedReaders(state), contractId, subject, contentKey),
  };
}

export async function openEvent(
  device: Device,
  state: ContractState,
  eventId: string,
): Promise<OpenedEvent> {
  const event = byId(state.events, eventId);
  const { statement } = event;
  const subject = subjectOf(statement);
  const key = await contentKeyOf(device, state, subject);
  const { body, attachments } = await openJson(
    device.crypto,
    key,
    manifestPlace(statement.contractId, subject),
    event.reason,
    eventManifestSchema,
  );
  const [proposal] = signaturesOn(state, eventId);
  const isAsStated = isSameJson(
    [
      eventId,
      event.type,
      event.effectiveDate,
      body.effectiveDate,
      body.terms,
      canonicalHash(body),
      attachments.map(({ sha256 }) => sha256),
    ],
    [
      statement.eventId,
      statement.terms.type,
      statement.effectiveDate,
      statement.effectiveDate,
      statement.terms,
      statement.bodySha256,
      statement.attachmentSha256s,
    ],
  );
  refuseUnless(
    isAsStated && proposal && isAttested(acts.sign(statement, proposal.signing), proposal.act),
    'content_altered',
  );
  return { statement, body, attachments };
}

/** False for a notice from someone whose new keys no party has confirmed yet. */
export function isFromConfirmedKey(state: ContractState, eventId: string): boolean {
  const [proposal] = signaturesOn(state, eventId);
  const { statement } = byId(state.events, eventId);
  return !!proposal && trustIn(state).isGenuine(proposal, statement);
}
