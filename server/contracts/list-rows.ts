import type { Person } from '@giaplai/core/accounts/user';
import { activeParties, nameOf } from '@giaplai/core/contracts/lookups';
import { activeGrants, keysOwedIn, stateSeenBy } from '@giaplai/core/contracts/readers';
import type { ContractState } from '@giaplai/core/contracts/state';
import { summaryFor, tabOf } from '@giaplai/core/contracts/summary';
import { foldForSearch } from '@giaplai/core/text/fold';
import { upserting, type Write } from '../database/writes';
import type { ListRow } from './tables';

function searchTextOf(state: ContractState): string {
  const { title, number } = state.contract;
  const parties =
    state.drafts[0]?.parties ??
    activeParties(state).map((party) => ({
      ...party,
      name: nameOf(state, party),
      email: party.inviteEmail,
    }));
  const names = parties.flatMap((party) => [
    party.name,
    party.organisation,
    party.taxCode,
    party.email,
  ]);
  return foldForSearch([title, number, ...new Set(names)].join(' '));
}

function listRowsOf(state: ContractState, readers: Person[]): ListRow[] {
  const { contract } = state;
  const search = searchTextOf(state);
  const keysOwedBy = keysOwedIn(state);
  return readers.map((reader) => {
    const summary = summaryFor(state, reader);
    const grantEnds = activeGrants(state)
      .filter(({ courtUserId }) => courtUserId === reader.id)
      .map(({ expiresAt }) => expiresAt);
    return {
      contractId: contract.id,
      userId: reader.id,
      updatedAt: contract.updatedAt,
      dueAt: contract.dueAt,
      readableUntil: grantEnds.sort().at(-1) ?? null,
      endDate: contract.endDate,
      needsAction: summary.awaitedAction !== null,
      disputed: contract.status === 'disputed',
      owedKeys: keysOwedBy(reader).length > 0,
      tab: tabOf(contract),
      externalRef: stateSeenBy(state, reader).contract.externalRef,
      type: foldForSearch(contract.type),
      counterparties: foldForSearch(summary.counterparties.join(' ')),
      search: [search, ...(summary.caseNumbers ?? []).map(foldForSearch)].join(' '),
      summary: JSON.stringify(summary),
    };
  });
}

export function listRowWrites(state: ContractState, readers: Person[]): Write[] {
  return upserting('listRows', listRowsOf(state, readers));
}

/** Takes a contract off every list but these readers'. Returns the `userId` of each who lost it. */
export function droppingListRows(contractId: string, readers: Person[]): Write {
  return (bind) => `
    delete from list_rows
    where contract_id = ${bind(contractId)} and user_id <> all(${bind(readers.map(({ id }) => id))})
    returning user_id as "userId"`;
}
