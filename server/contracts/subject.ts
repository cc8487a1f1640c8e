import { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { openRoute, route } from '../http/route';
import type { Subject } from '../subject';
import { announceAccountChange, bindInvitations, refreshContractsJob } from './account-changes';
import { catchUpAtStart, dueContractsJob } from './catch-up';
import { commandRoutes } from './command-routes';
import { deleteDraft } from './delete-draft';
import { listHistory } from './history';
import { listContracts } from './list';
import { readContract } from './read';

export const contracts: Subject = {
  routes: [
    openRoute(contractEndpoints.list, listContracts),
    route(contractEndpoints.get, ({ services, user, input }) =>
      readContract(services, user, input.contractId),
    ),
    route(contractEndpoints.history, listHistory),
    route(contractEndpoints.deleteDraft, async ({ services, user, input }) => {
      await services.db
        .transaction()
        .execute((trx) => deleteDraft(services, trx, user, input.contractId));
      return {};
    }),
    ...commandRoutes,
  ],
  jobs: [dueContractsJob, refreshContractsJob],
  start: catchUpAtStart,
  onSignUp: bindInvitations,
  onKeysReplaced: (_services, trx, user) => announceAccountChange(trx, user.id),
};
