import { instant, MINUTE } from '../clock';
import { defineSchedule } from '../jobs/job';
import { eraseCaptures } from './captures';
import { resumeChecks } from './check-job';
import { rejectSession, withdrawSession } from './outcomes';
import { changeSession, type Locked } from './sessions';

async function endAndErase(locked: Locked): Promise<void> {
  const { id, stage, decidedAt, eraseAt } = locked.session;
  if (!eraseAt || eraseAt > instant(locked.services.clock)) return;
  if (stage === 'capturing') return withdrawSession(locked);
  if (!decidedAt) await rejectSession(locked, stage === 'call' ? 'call_missed' : 'check_failed');
  await eraseCaptures(locked.trx, id);
}

export const identitySweep = defineSchedule('sweep-identity', 5 * MINUTE, async (services) => {
  await resumeChecks(services);
  const due = await services.db
    .selectFrom('kycSessions')
    .select('id as sessionId')
    .where('eraseAt', '<=', instant(services.clock))
    .execute();
  for (const session of due) await changeSession(services, session, endAndErase);
});
