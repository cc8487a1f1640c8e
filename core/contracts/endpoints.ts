import { z } from 'zod';
import type { Role } from '../accounts/user';
import { defineEndpoint } from '../api/endpoint';
import { pageInput, pageOf } from '../api/page';
import { dateSchema, idSchema, lineSchema } from '../fields';
import { commandInputs as inputs, type DeviceCommandName } from './commands';
import { happeningSchema, historyEntrySchema } from './happenings';
import { contractStateSchema } from './state';
import { contractSummarySchema, tabSchema } from './summary';

export const readerRoles = ['party', 'court', 'integration'] as const;
export const writerRoles = ['party', 'integration'] as const;
const inPerson = ['party'] as const;

const oneContract = z.object({ contractId: idSchema });

function command<Shape extends z.ZodRawShape>(
  name: DeviceCommandName,
  input: z.ZodObject<Shape>,
  access: readonly Role[],
  summary: string,
) {
  const action = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  return defineEndpoint({
    name,
    summary,
    access,
    method: 'post',
    path: `/contracts/{contractId}/${action}`,
    input: input.extend(oneContract.shape),
    output: contractStateSchema,
  });
}

/** Each answers with the contract as it then stands. */
export const commandEndpoints = {
  saveDraft: command('saveDraft', inputs.saveDraft, writerRoles, 'Create or save a draft'),
  propose: command('propose', inputs.propose, writerRoles, 'Send a draft, or propose a revision'),
  approve: command('approve', inputs.approve, inPerson, 'Approve the current version'),
  decline: command('decline', inputs.decline, inPerson, 'Decline to conclude the contract'),
  withdraw: command('withdraw', inputs.withdraw, writerRoles, 'Withdraw the offer'),
  remind: command('remind', inputs.remind, writerRoles, 'Remind a party, or invite them again'),
  comment: command('comment', inputs.comment, inPerson, 'Post a sealed comment'),
  resolveComment: command(
    'resolveComment',
    inputs.resolveComment,
    inPerson,
    'Resolve or reopen a thread',
  ),
  addViewer: command('addViewer', inputs.addViewer, writerRoles, 'Add a viewer'),
  removeViewer: command('removeViewer', inputs.removeViewer, writerRoles, 'Remove a viewer'),
  actForOrganisation: command(
    'actForOrganisation',
    inputs.actForOrganisation,
    writerRoles,
    'Act for your organisation, and admit its stewards',
  ),
  moveOwnership: command('moveOwnership', inputs.moveOwnership, inPerson, 'Name another owner'),
  shareKeys: command('shareKeys', inputs.shareKeys, writerRoles, 'Wrap keys for other readers'),
  createLink: command('createLink', inputs.createLink, writerRoles, 'Make an invitation link'),
  redeemLink: command('redeemLink', inputs.redeemLink, inPerson, 'Use an invitation link'),
  declineEvent: command('declineEvent', inputs.declineEvent, inPerson, 'Decline an event'),
  withdrawEvent: command('withdrawEvent', inputs.withdrawEvent, inPerson, 'Withdraw an event'),
  retryAnchor: command('retryAnchor', inputs.retryAnchor, writerRoles, 'Retry a failed anchor'),
  grantCourtAccess: command(
    'grantCourtAccess',
    inputs.grantCourtAccess,
    inPerson,
    'Let a court reviewer read',
  ),
  renewCourtAccess: command('renewCourtAccess', inputs.renewCourtAccess, inPerson, 'Renew a grant'),
  revokeCourtAccess: command(
    'revokeCourtAccess',
    inputs.revokeCourtAccess,
    inPerson,
    'End a grant',
  ),
} satisfies Record<DeviceCommandName, unknown>;

const contractFilterSchema = z
  .object({
    tab: tabSchema,
    /** Matches the title, number and parties, whatever the accents and letter case. */
    search: lineSchema(0, 200),
    only: z.enum(['needs_action', 'disputed', 'owed_keys']),
    counterparty: lineSchema(0, 200),
    type: lineSchema(0, 60),
    endsFrom: dateSchema,
    endsBy: dateSchema,
    externalRef: lineSchema(0, 200),
  })
  .partial();
export type ContractFilter = z.infer<typeof contractFilterSchema>;

export const contractEndpoints = {
  list: defineEndpoint({
    name: 'listContracts',
    method: 'get',
    path: '/contracts',
    summary: 'List contracts, the latest update first',
    access: readerRoles,
    input: contractFilterSchema.extend(pageInput),
    output: pageOf(contractSummarySchema),
  }),
  get: defineEndpoint({
    name: 'getContract',
    method: 'get',
    path: '/contracts/{contractId}',
    summary: 'Read a contract with all its records',
    access: readerRoles,
    input: oneContract,
    output: contractStateSchema,
  }),
  deleteDraft: defineEndpoint({
    name: 'deleteDraft',
    method: 'delete',
    path: '/contracts/{contractId}',
    summary: 'Delete your own draft',
    access: writerRoles,
    input: oneContract,
    output: z.object({}),
  }),
  history: defineEndpoint({
    name: 'listHistory',
    method: 'get',
    path: '/contracts/{contractId}/history',
    summary: 'Read the history, newest first',
    access: readerRoles,
    input: oneContract.extend({ ...pageInput, kind: happeningSchema.shape.kind.optional() }),
    output: pageOf(historyEntrySchema),
  }),
};
