import { defineJob, defineSchedule } from '../jobs/job';
import type { Services } from '../services';
import type { Subject } from '../subject';
import { anchorRoutes } from './routes';
import { anchorStatus } from './status-command';
import { anchorJobName } from './wake';
import { advanceAnchors, sweepEveryMs } from './worker';

async function anchorWhatIsDue(services: Services): Promise<void> {
  await advanceAnchors(services);
}

export const anchors: Subject = {
  routes: anchorRoutes,
  jobs: [
    defineJob(anchorJobName, anchorWhatIsDue),
    defineSchedule('sweep-anchors', sweepEveryMs, anchorWhatIsDue),
  ],
  adminCommands: [anchorStatus],
};
