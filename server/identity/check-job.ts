import { dateInVietnam } from '@giaplai/core/calendar';
import type { CaptureKind } from '@giaplai/core/identity/capture';
import type { Findings } from '@giaplai/core/identity/findings';
import { instant, MINUTE } from '../clock';
import { defineJob, enqueue, type Job } from '../jobs/job';
import type { Services } from '../services';
import { applyFindings } from './apply-findings';
import { openCapture } from './captures';
import { rejectSession } from './outcomes';
import { changeSession } from './sessions';
import type { SessionRow } from './tables';

/** A check that began this long ago died with its server. */
const ABANDONED_MS = 5 * MINUTE;

function nextUnchecked({ db, clock }: Services) {
  return db
    .selectFrom('kycSessions')
    .select('id')
    .where('stage', '=', 'checks')
    .where((eb) =>
      eb('checkStartedAt', 'is', null).or('checkStartedAt', '<', instant(clock, -ABANDONED_MS)),
    )
    .orderBy('position')
    .limit(1);
}

async function examine(services: Services, session: SessionRow): Promise<Findings> {
  const { db, clock, identity } = services;
  const { email } = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', session.userId)
    .executeTakeFirstOrThrow();
  const captures = await db
    .selectFrom('kycCaptures')
    .selectAll()
    .where('sessionId', '=', session.id)
    .execute();
  const pictureOf = (wanted: CaptureKind): Buffer => {
    const capture = captures.find(({ kind }) => kind === wanted);
    if (!capture) throw new Error('The pictures were erased before their check');
    return openCapture(services, capture);
  };
  return identity.checker.check({
    account: { email, fullName: session.fullName },
    today: dateInVietnam(clock.now()),
    front: pictureOf('front'),
    back: pictureOf('back'),
    selfies: (session.challenge?.poses ?? []).map((pose) => ({ pose, picture: pictureOf(pose) })),
  });
}

async function checkNext(services: Services): Promise<void> {
  const session = await services.db
    .updateTable('kycSessions')
    .set({ checkStartedAt: instant(services.clock) })
    .where('id', '=', nextUnchecked(services).forUpdate().skipLocked())
    .returningAll()
    .executeTakeFirst();
  if (!session) return;

  const findings = await examine(services, session).catch((err: unknown) => {
    services.log.error({ err, sessionId: session.id }, 'identity check failed');
  });
  await changeSession(services, { sessionId: session.id }, async (locked) => {
    if (locked.session.stage !== 'checks') return;
    await (findings ? applyFindings(locked, findings) : rejectSession(locked, 'check_failed'));
  });
}

export async function resumeChecks(services: Services): Promise<void> {
  if (await nextUnchecked(services).executeTakeFirst())
    await enqueue(services.db, checkNextJob, {});
}

const checking = new WeakSet<Services>();

/** One check at a time on each server, oldest first, so that a rush never holds up other jobs. */
export const checkNextJob: Job<object> = defineJob('check-identity', async (services) => {
  if (checking.has(services)) return;
  checking.add(services);
  await checkNext(services).finally(() => checking.delete(services));
  await resumeChecks(services);
});
