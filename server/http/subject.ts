import { DAY, HOUR, instant } from '../clock';
import { defineSchedule } from '../jobs/job';
import type { Subject } from '../subject';

const forgetOldRequests = defineSchedule('forget-old-requests', HOUR, async ({ db, clock }) => {
  await db.deleteFrom('idempotencyKeys').where('claimedAt', '<', instant(clock, -DAY)).execute();
  await db.deleteFrom('rateLimits').where('resetsAt', '<', instant(clock)).execute();
});

export const http: Subject = { jobs: [forgetOldRequests] };
