import { DAY, instant, MINUTE, SECOND } from '../clock';
import { defineJob, defineSchedule, enqueue, type Job } from '../jobs/job';
import type { Services } from '../services';
import { attemptNext } from './attempt';

const RECEIVERS_AT_ONCE = 50;
const ROUND_MS = 5 * SECOND;
const LOG_DAYS = 30;

function waitingWebhooks({ db }: Services): Promise<{ webhookId: string; dueAt: string }[]> {
  return db
    .selectFrom('webhookDeliveries')
    .innerJoin('webhooks', 'webhooks.id', 'webhookId')
    .select(({ fn }) => ['webhookId', fn.min<string>('nextAttemptAt').as('dueAt')])
    .where('nextAttemptAt', 'is not', null)
    .where('webhooks.state', '=', 'on')
    .groupBy('webhookId')
    .orderBy('dueAt')
    .limit(RECEIVERS_AT_ONCE)
    .execute();
}

/** Receivers are served side by side, each one delivery at a time. */
async function runRound(services: Services): Promise<void> {
  const end = performance.now() + ROUND_MS;
  const due = (await waitingWebhooks(services)).filter(
    ({ dueAt }) => dueAt <= instant(services.clock),
  );
  const serve = async (webhookId: string): Promise<void> => {
    while (performance.now() < end) if (!(await attemptNext(services, webhookId))) return;
  };
  await Promise.all(
    due.map(({ webhookId }) =>
      serve(webhookId).catch((err: unknown) =>
        services.log.error({ err, webhookId }, 'webhook not served'),
      ),
    ),
  );
}

const inRound = new WeakSet<Services>();

/** One round at a time on a server, so silent receivers hold one worker and no mail or anchor. */
export const deliverJob: Job<object> = defineJob('deliver-webhooks', async (services) => {
  if (inRound.has(services)) return;
  inRound.add(services);
  await runRound(services).finally(() => inRound.delete(services));
  const [next] = await waitingWebhooks(services);
  if (!next) return;
  const delayMs = Math.max(0, Date.parse(next.dueAt) - services.clock.now().getTime());
  await enqueue(services.db, deliverJob, {}, { key: 'next', delayMs });
});

/** Also takes up the deliveries of a server that died in the middle of a round. */
export const webhookSweep = defineSchedule('sweep-webhooks', 10 * MINUTE, async ({ db, clock }) => {
  await db
    .deleteFrom('webhookDeliveries')
    .where('createdAt', '<', instant(clock, -LOG_DAYS * DAY))
    .execute();
  await enqueue(db, deliverJob, {}, { key: 'sweep' });
});
