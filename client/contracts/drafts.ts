import { contractIdFor } from '@giaplai/core/contracts/acts';
import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import type { ContractState } from '@giaplai/core/contracts/state';
import { inviteeSchema, termsSchema } from '@giaplai/core/contracts/terms';
import { canonicalHash } from '@giaplai/core/crypto/canonical';
import { randomHex } from '@giaplai/core/crypto/hex';
import { uuidFromHex } from '@giaplai/core/crypto/ids';
import { parseOrRefuse, refuseUnless } from '@giaplai/core/errors/refusal';
import { hex } from '@scure/base';
import { z } from 'zod';
import type { Device } from '../device';
import { storedFileSchema, type TransferOptions } from '../files/stored-file';
import { demandNotStopped } from '../files/transfer';
import { openJson, sealJson } from '../sealing/sealed-json';
import { bodySchema, moveFiles, type ContractContent } from './content';

// The terms and parties are sealed too, so that the server cannot slip a reader into a draft.
const sealedDraftSchema = z.object({
  terms: termsSchema,
  parties: z.array(inviteeSchema),
  body: bodySchema,
  attachments: z.array(storedFileSchema),
});

/** A draft's identity, known before its first save, and the save that the next one replaces. */
export interface DraftRef {
  contractId: string;
  nonce: string;
  saveId: string | null;
}

export function newDraftRef({ crypto, keys }: Device): DraftRef {
  const nonce = randomHex(crypto);
  return { contractId: contractIdFor(keys.signingKey, nonce), nonce, saveId: null };
}

export function draftRefOf({ contract, drafts }: ContractState): DraftRef {
  return { contractId: contract.id, nonce: contract.nonce, saveId: drafts[0]?.id ?? null };
}

/** Refuses with `stale_draft` if another device saved first; `saveAsNewDraft` then keeps both. */
export async function saveDraft(
  { api, crypto, keys }: Device,
  { contractId, nonce, saveId: replaces }: DraftRef,
  typed: ContractContent,
  externalRef?: string,
): Promise<ContractState> {
  const content = parseOrRefuse(sealedDraftSchema, typed);
  const { terms, parties, body, attachments } = content;
  // The same save has the same id, so a retry after a lost reply is no conflict. The secret keeps
  // the id from confirming a guess at the text.
  const secret = hex.encode(keys.personalKey);
  const saveId = uuidFromHex(canonicalHash({ secret, contractId, replaces, content }));
  const place = { contractId, recordId: saveId, purpose: 'draft' } as const;
  const files = [...(body.format === 'pdf' ? [body.file] : body.images), ...attachments];
  return api.call(commandEndpoints.saveDraft, {
    contractId,
    nonce,
    saveId,
    replaces,
    terms,
    parties,
    externalRef,
    sealedContent: await sealJson(crypto, keys.personalKey, place, content),
    fileIds: files.map(({ id }) => id),
  });
}

export async function openDraft(
  { crypto, keys }: Device,
  { contract, drafts: [draft] }: ContractState,
): Promise<ContractContent> {
  refuseUnless(draft, 'wrong_status');
  const place = { contractId: contract.id, recordId: draft.id, purpose: 'draft' } as const;
  return openJson(crypto, keys.personalKey, place, draft.sealedContent, sealedDraftSchema);
}

/** Copies content whose files belong to another contract into a draft of its own. */
export async function saveAsNewDraft(
  device: Device,
  fromContractId: string,
  content: ContractContent,
  options?: TransferOptions,
): Promise<ContractState> {
  const ref = newDraftRef(device);
  const moved = await moveFiles(device, content, fromContractId, ref.contractId, options);
  demandNotStopped(options);
  return saveDraft(device, ref, moved);
}
