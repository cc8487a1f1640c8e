import { z } from 'zod';
import { activeParties, hasSigned, nameOf, partyOf, signersOf, standsAt } from './lookups';
import { isTurnOf } from './obstacles';
import { activeGrants } from './readers';
import { contractSchema, type BaseStatus, type Contract, type Party } from './records/contract';
import type { ContractState } from './state';

export const tabSchema = z.enum([
  'drafts',
  'negotiating',
  'awaiting_signature',
  'in_force',
  'closed',
]);
export type Tab = z.infer<typeof tabSchema>;

const tabs: Record<BaseStatus, Tab> = {
  draft: 'drafts',
  negotiating: 'negotiating',
  agreed: 'awaiting_signature',
  signing: 'awaiting_signature',
  in_force: 'in_force',
  suspended: 'in_force',
  terminated: 'closed',
  cancelled: 'closed',
};

export function tabOf(contract: Pick<Contract, 'baseStatus' | 'termEnded'>): Tab {
  return contract.termEnded ? 'closed' : tabs[contract.baseStatus];
}

const awaitedActionSchema = z.enum(['approve', 'sign', 'counter_sign']);
type AwaitedAction = z.infer<typeof awaitedActionSchema>;

export function actionAwaitedFrom(
  state: ContractState,
  party: Party | undefined,
): AwaitedAction | null {
  if (party?.role !== 'signer' || party.leftAt) return null;
  const { contract, events } = state;
  if (standsAt(contract, 'negotiating') && !party.approvedVersionId) return 'approve';
  if (standsAt(contract, 'agreed', 'signing') && !party.signedAt && isTurnOf(state, party))
    return 'sign';
  const awaits = events.some(
    ({ id, state: stage }) =>
      stage === 'pending' && !(party.userId && hasSigned(state, party.userId, id)),
  );
  return awaits ? 'counter_sign' : null;
}

/** A row of one user's list. */
export const contractSummarySchema = contractSchema
  .pick({
    id: true,
    title: true,
    type: true,
    number: true,
    valueVnd: true,
    startDate: true,
    endDate: true,
    status: true,
    baseStatus: true,
    abandonedBecause: true,
    termEnded: true,
    updatedAt: true,
  })
  .extend({
    counterparties: z.array(z.string()),
    signedCount: z.int(),
    signerCount: z.int(),
    awaitedAction: awaitedActionSchema.nullable(),
    /** Only in a court reviewer's list. */
    caseNumbers: z.array(z.string()).optional(),
  });
export type ContractSummary = z.output<typeof contractSummarySchema>;

function counterpartiesOf(state: ContractState, user: { id: string; email: string }): string[] {
  const parties =
    state.drafts[0]?.parties.map((party) => ({ ...party, name: party.name ?? party.email })) ??
    activeParties(state).map((party) => ({
      ...party,
      email: party.inviteEmail,
      name: nameOf(state, party),
    }));
  const ownSide = parties.find(({ email }) => email === user.email)?.side;
  const others = parties.filter(({ role, side }) => role === 'signer' && side !== ownSide);
  return [...new Set(others.map(({ organisation, name }) => organisation ?? name))];
}

export function summaryFor(
  state: ContractState,
  user: { id: string; email: string },
): ContractSummary {
  const signers = signersOf(state);
  const cases = activeGrants(state)
    .filter(({ courtUserId }) => courtUserId === user.id)
    .map(({ caseNumber }) => caseNumber);
  return contractSummarySchema.parse({
    ...state.contract,
    counterparties: counterpartiesOf(state, user),
    signedCount: signers.filter(({ signedAt }) => signedAt).length,
    signerCount: signers.length,
    awaitedAction: actionAwaitedFrom(state, partyOf(state, user.id)),
    ...(cases.length > 0 && { caseNumbers: [...new Set(cases)] }),
  });
}
