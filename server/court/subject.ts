import { obstacleTo } from '@giaplai/core/contracts/obstacles';
import { courtEndpoints } from '@giaplai/core/court/endpoints';
import { refuseIf } from '@giaplai/core/errors/refusal';
import { readContract } from '../contracts/read';
import { route } from '../http/route';
import type { Subject } from '../subject';
import { courtCommands } from './admin-commands';
import { listCourts } from './courts';

export const court: Subject = {
  routes: [
    route(courtEndpoints.list, async ({ services, user, input }) => {
      const state = await readContract(services, user, input.contractId);
      refuseIf(obstacleTo.grantCourtAccess({ state, actor: user, now: services.clock.now() }));
      const courts = await listCourts(services.db);
      return { courts: courts.filter(({ reviewers }) => reviewers.length > 0) };
    }),
  ],
  adminCommands: courtCommands,
};
