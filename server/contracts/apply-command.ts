import { randomBytes } from 'node:crypto';
import { addressesNamedBy, organisationNamedBy } from '@giaplai/core/contracts/command-references';
import type { Command } from '@giaplai/core/contracts/commands';
import type { Actor } from '@giaplai/core/contracts/obstacles';
import type { ContractState } from '@giaplai/core/contracts/state';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { decide } from '@giaplai/core/rules/decide';
import { isAttested } from '../attestation';
import type { Database } from '../database/connect';
import { keepFilesNamedBy } from '../files/keep-files';
import { countInvitations } from '../notices/invitation-limit';
import { actorOn } from '../organisations/membership';
import type { Services } from '../services';
import { chargeAllowance } from './allowance';
import { lockContract } from './locks';
import { storeDecision } from './store-decision';

export interface Order {
  contractId: string;
  command: Command;
  /** Null for what the server does by itself. */
  actor: Actor | null;
}

export interface PreparedCommand {
  before: ContractState | null;
  after: ContractState;
  store(): Promise<void>;
}

/** Locks and decides, and leaves the storing to a caller who has one more check to make. */
export async function prepareCommand(
  services: Services,
  { contractId, command, actor: user }: Order,
  trx: Database,
): Promise<PreparedCommand> {
  const organisationId = organisationNamedBy(command);
  // An organisation is held like an address, so that its members cannot change meanwhile.
  const before = await lockContract(
    trx,
    contractId,
    addressesNamedBy(command).concat(organisationId ?? []),
  );
  const actor = user && (await actorOn(trx, before, user, organisationId));
  const surroundings = { now: services.clock.now(), randomBytes, isAttested };
  const decision = decide(before, command, actor, surroundings);
  // A new contract's id is derived from its founder's key, and must be the one that was locked.
  refuseUnless(decision.state.contract.id === contractId, 'not_found');
  return {
    before,
    after: decision.state,
    async store() {
      if (decision.state === before) return;
      if (actor) await keepFilesNamedBy(services, trx, { contractId, command, actorId: actor.id });
      if (actor && before) await chargeAllowance(trx, actor.id, before, decision.state);
      await storeDecision(services, trx, before, decision);
      if (actor) await countInvitations(services, trx, actor, decision);
    },
  };
}

/**
 * The one way to write a contract, in the given transaction or in one of its own. A transaction
 * that writes several takes them in the order of their ids. Pass the result through `stateSeenBy`
 * before sending it to anyone.
 */
export async function applyCommand(
  services: Services,
  order: Order,
  trx?: Database,
): Promise<ContractState> {
  if (!trx) return services.db.transaction().execute((own) => applyCommand(services, order, own));
  const { after, store } = await prepareCommand(services, order, trx);
  await store();
  return after;
}
