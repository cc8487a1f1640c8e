import { webhookEndpoints } from '@giaplai/core/webhooks/endpoints';
import { done, route } from '../http/route';
import { administeredOrganisation } from '../organisations/administer';
import type { Subject } from '../subject';
import { deliverJob, webhookSweep } from './deliver';
import {
  createWebhook,
  deleteWebhook,
  listDeliveries,
  resendDelivery,
  switchWebhook,
  webhooksOf,
} from './manage';

export const webhooks: Subject = {
  routes: [
    route(webhookEndpoints.list, async (call) => {
      const { id } = await administeredOrganisation(call);
      return { items: await webhooksOf(call.services.db, id) };
    }),
    route(webhookEndpoints.create, createWebhook),
    route(webhookEndpoints.switch, (call) => switchWebhook(call).then(done)),
    route(webhookEndpoints.delete, (call) => deleteWebhook(call).then(done)),
    route(webhookEndpoints.deliveries, listDeliveries),
    route(webhookEndpoints.resend, (call) => resendDelivery(call).then(done)),
  ],
  jobs: [deliverJob, webhookSweep],
};
