import type { Subject } from '../subject';
import { checkNextJob } from './check-job';
import { withdrawSession } from './outcomes';
import { identityRoutes } from './routes';
import { lockUser, sessionsAt } from './sessions';
import { identitySweep } from './sweep';
import { pendingStages } from './tables';

export const identity: Subject = {
  routes: identityRoutes,
  jobs: [checkNextJob, identitySweep],
  /** What the holder of the old keys began must not verify whoever holds the new ones. */
  async onKeysReplaced(services, trx, { id }) {
    for (const session of await sessionsAt(trx, id, ['capturing', ...pendingStages])) {
      await withdrawSession({ services, trx, user: await lockUser(trx, id), session });
    }
  },
};
