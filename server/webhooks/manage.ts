import { randomBytes, randomUUID } from 'node:crypto';
import type { Page } from '@giaplai/core/api/page';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import {
  webhookDeliverySchema,
  webhookSchema,
  type Webhook,
  type WebhookDelivery,
  type webhookEndpoints,
} from '@giaplai/core/webhooks/endpoints';
import { HOUR, instant } from '../clock';
import type { Database } from '../database/connect';
import { pageByPosition, positionBefore } from '../database/paging';
import { spendAttempt, type RateLimit } from '../http/rate-limit';
import type { Call } from '../http/route';
import { enqueue } from '../jobs/job';
import { administer, administeredOrganisation } from '../organisations/administer';
import { encryptAtRest } from '../secrets';
import { permittedAddresses } from './addresses';
import { secretPurpose } from './attempt';
import { deliverJob } from './deliver';
import { endPendingDeliveries } from './switch-off';

type Endpoints = typeof webhookEndpoints;

const MOST_WEBHOOKS = 5;
/** Each makes the server look up, or call, a host of the caller's choosing. */
const outwardLimit: RateLimit = { name: 'webhook-requests', attempts: 300, windowMs: HOUR };

export function webhooksOf(db: Database, organisationId: string): Promise<Webhook[]> {
  return db
    .selectFrom('webhooks')
    .select(webhookSchema.keyof().options)
    .where('organisationId', '=', organisationId)
    .orderBy('createdAt')
    .execute();
}

async function findWebhook(
  db: Database,
  named: { organisationId: string; webhookId: string },
): Promise<Webhook> {
  const webhook = (await webhooksOf(db, named.organisationId)).find(
    ({ id }) => id === named.webhookId,
  );
  refuseUnless(webhook, 'not_found');
  return webhook;
}

export async function createWebhook(
  call: Call<Endpoints['create']>,
): Promise<{ id: string; secret: string }> {
  const { services, user, input } = call;
  await administeredOrganisation(call);
  await spendAttempt(services, outwardLimit, user.id);
  await permittedAddresses(services.webhooks, new URL(input.url));
  const id = randomUUID();
  const secret = `whsec_${randomBytes(32).toString('base64')}`;
  const now = instant(services.clock);
  return administer(call, async (trx) => {
    refuseUnless(
      (await webhooksOf(trx, input.organisationId)).length < MOST_WEBHOOKS,
      'too_many_webhooks',
    );
    await trx
      .insertInto('webhooks')
      .values({
        ...input,
        id,
        state: 'on',
        madeBy: user.id,
        createdAt: now,
        workingAt: now,
        secret: encryptAtRest(services.secret, secretPurpose(id), Buffer.from(secret)),
      })
      .execute();
    return { id, secret };
  });
}

export function switchWebhook(call: Call<Endpoints['switch']>): Promise<void> {
  const { services, input } = call;
  return administer(call, async (trx) => {
    const { id } = await findWebhook(trx, input);
    await trx
      .updateTable('webhooks')
      .set({ state: input.on ? 'on' : 'off', workingAt: instant(services.clock) })
      .where('id', '=', id)
      .execute();
    if (!input.on) await endPendingDeliveries(trx, id);
  });
}

export function deleteWebhook(call: Call<Endpoints['delete']>): Promise<void> {
  return administer(call, async (trx) => {
    const { id } = await findWebhook(trx, call.input);
    await trx.deleteFrom('webhooks').where('id', '=', id).execute();
  });
}

export async function listDeliveries(
  call: Call<Endpoints['deliveries']>,
): Promise<Page<WebhookDelivery>> {
  const { services, input } = call;
  await administeredOrganisation(call);
  const { id } = await findWebhook(services.db, input);
  const rows = await services.db
    .selectFrom('webhookDeliveries')
    .select([...webhookDeliverySchema.keyof().options, 'position'])
    .where('webhookId', '=', id)
    .where('position', '<', positionBefore(input.cursor))
    .orderBy('position', 'desc')
    .limit(input.limit + 1)
    .execute();
  return pageByPosition(rows, input.limit);
}

export async function resendDelivery(call: Call<Endpoints['resend']>): Promise<void> {
  const { services, user, input } = call;
  await spendAttempt(services, outwardLimit, user.id);
  await administer(call, async (trx) => {
    const { id: webhookId, state } = await findWebhook(trx, input);
    refuseUnless(state === 'on', 'webhook_off');
    const { numUpdatedRows } = await trx
      .updateTable('webhookDeliveries')
      .set({ state: 'pending', nextAttemptAt: instant(services.clock) })
      .where((where) => where.and({ id: input.deliveryId, webhookId }))
      .executeTakeFirst();
    refuseUnless(numUpdatedRows > 0, 'not_found');
    await enqueue(trx, deliverJob, {});
  });
}
