import { Webhook as Signer } from 'standardwebhooks';
import { HOUR, instant, MINUTE, SECOND } from '../clock';
import { decryptAtRest } from '../secrets';
import type { Services } from '../services';
import { giveUpOn } from './switch-off';
import { post } from './post';

/** The waits between attempts: eight attempts in all, over about 28 hours. */
const retryDelays = [MINUTE, 5 * MINUTE, 30 * MINUTE, 2 * HOUR, 5 * HOUR, 10 * HOUR, 10 * HOUR];
/** A delivery that was claimed this long ago belonged to a server that died. */
const LEASE_MS = 5 * MINUTE;
const GONE = 410;

export const secretPurpose = (webhookId: string): string => `webhook ${webhookId}`;

function claimNext({ db, clock }: Services, webhookId: string) {
  const next = db
    .selectFrom('webhookDeliveries')
    .select('id')
    .where('webhookId', '=', webhookId)
    .where('nextAttemptAt', '<=', instant(clock))
    .orderBy('nextAttemptAt')
    .orderBy('position')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('webhookDeliveries as delivery')
    .from('webhooks')
    .set((column) => ({
      attempts: column('attempts', '+', 1),
      lastAttemptAt: instant(clock),
      nextAttemptAt: instant(clock, LEASE_MS),
    }))
    .whereRef('webhooks.id', '=', 'webhookId')
    .where('webhooks.state', '=', 'on')
    .where('delivery.id', '=', next)
    .returning([
      'delivery.id',
      'delivery.createdAt',
      'payload',
      'attempts',
      'url',
      'secret',
      'workingAt',
    ])
    .executeTakeFirst();
}

/** Makes one attempt at a webhook's longest-due delivery. Resolves with whether there was one. */
export async function attemptNext(services: Services, webhookId: string): Promise<boolean> {
  const { db, clock } = services;
  const delivery = await claimNext(services, webhookId);
  if (!delivery) return false;

  const now = clock.now();
  const body = JSON.stringify(delivery.payload);
  const signer = new Signer(
    decryptAtRest(services.secret, secretPurpose(webhookId), delivery.secret).toString(),
  );
  const headers = {
    'content-type': 'application/json',
    'user-agent': 'GiapLai-Webhooks',
    'webhook-id': delivery.id,
    'webhook-timestamp': String(Math.floor(now.getTime() / SECOND)),
    'webhook-signature': signer.sign(delivery.id, now, body),
  };
  const outcome = await post(services.webhooks, new URL(delivery.url), { headers, body });

  const status = outcome.responseStatus ?? 0;
  const isAccepted = status >= 200 && status < 300;
  const delay = isAccepted || status === GONE ? undefined : retryDelays[delivery.attempts - 1];
  const record = db.updateTable('webhookDeliveries').where('id', '=', delivery.id);
  if (delay) {
    // Turning the webhook off in the meantime has ended the delivery, and it stays ended.
    await record
      .set({ ...outcome, nextAttemptAt: instant(clock, delay) })
      .where('state', '=', 'pending')
      .execute();
    return true;
  }
  await record
    .set({ ...outcome, nextAttemptAt: null, state: isAccepted ? 'delivered' : 'failed' })
    .execute();
  if (isAccepted)
    await db
      .updateTable('webhooks')
      .set({ workingAt: instant(clock) })
      .where('id', '=', webhookId)
      .execute();
  else if (status === GONE || delivery.workingAt <= delivery.createdAt)
    await giveUpOn(services, webhookId);
  return true;
}
