import { personSchema } from '../accounts/user';
import { contractIdFor } from '../contracts/acts';
import type { CommandInputs } from '../contracts/commands';
import { obstacleTo, type Actor } from '../contracts/obstacles';
import { emptyCollections, type ContractState } from '../contracts/state';
import { refuseIf, refuseUnless } from '../errors/refusal';
import type { ActorChange } from './change';

export function blankState(
  { nonce, terms, replaces }: CommandInputs['saveDraft'],
  owner: Actor,
  at: string,
): ContractState {
  // A late autosave must not bring back a draft that was deleted.
  refuseUnless(replaces === null, 'not_found');
  return {
    ...emptyCollections(),
    people: [personSchema.parse(owner)],
    contract: {
      ...terms,
      id: contractIdFor(owner.signingKey, nonce),
      status: 'draft',
      baseStatus: 'draft',
      timeline: [{ status: 'draft', at }],
      abandonedBecause: null,
      termEnded: false,
      ownerId: owner.id,
      founderKey: owner.signingKey,
      nonce,
      externalRef: null,
      currentVersionId: null,
      remindedOn: null,
      dueAt: null,
      revision: 0,
      concludedAt: null,
      createdAt: at,
      updatedAt: at,
    },
  };
}

export function saveDraft({ state, actor }: ActorChange, input: CommandInputs['saveDraft']): void {
  const { contract } = state;
  const latestSave = state.drafts[0]?.id ?? null;
  if (latestSave === input.saveId) return;
  refuseUnless(contract.ownerId === actor.id, 'owner_only');
  refuseIf(obstacleTo.draft(actor));
  refuseUnless(contract.status === 'draft' && latestSave === input.replaces, 'stale_draft');

  const { saveId, terms, externalRef, parties, sealedContent, fileIds } = input;
  Object.assign(contract, terms, { externalRef: externalRef ?? contract.externalRef });
  state.drafts = [{ id: saveId, contractId: contract.id, parties, sealedContent, fileIds }];
}
