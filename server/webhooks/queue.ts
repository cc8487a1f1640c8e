import { randomUUID } from 'node:crypto';
import type { Happening } from '@giaplai/core/contracts/happenings';
import { activeParties, ownerSeat } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import { webhookKindSchema, type WebhookPayload } from '@giaplai/core/webhooks/payload';
import type { Database } from '../database/connect';
import { enqueue } from '../jobs/job';
import { deliverJob } from './deliver';

/** Only writes rows, in the contract's transaction, so no receiver can hold up a signature. */
export async function queueDeliveries(
  trx: Database,
  state: ContractState,
  happenings: Happening[],
): Promise<void> {
  const seats = activeParties(state);
  const organisationIds = seats.flatMap(({ organisationId }) => organisationId ?? []);
  const news = happenings.flatMap((happening) => {
    const kind = webhookKindSchema.options.find((option) => option === happening.kind);
    return kind ? { ...happening, kind } : [];
  });
  if (organisationIds.length === 0 || news.length === 0) return;
  const webhooks = await trx
    .selectFrom('webhooks')
    .select(['id', 'organisationId'])
    .where('organisationId', 'in', organisationIds)
    .where('state', '=', 'on')
    .forKeyShare()
    .execute();
  if (webhooks.length === 0) return;

  const { id: contractId, status, revision } = state.contract;
  const rows = webhooks.flatMap(({ id: webhookId, organisationId }) => {
    const isOwnersSide = seats.some(
      (seat) => seat.organisationId === organisationId && seat.side === ownerSeat(state)?.side,
    );
    const externalRef = isOwnersSide ? state.contract.externalRef : null;
    return news.map(({ kind, at, detail: { eventId = null, eventType = null } }) => {
      const payload: WebhookPayload = {
        type: `contract.${kind}`,
        timestamp: at,
        data: { organisationId, contractId, externalRef, status, revision, eventId, eventType },
      };
      return {
        id: randomUUID(),
        webhookId,
        payload,
        state: 'pending' as const,
        attempts: 0,
        createdAt: at,
        nextAttemptAt: at,
      };
    });
  });
  await trx.insertInto('webhookDeliveries').values(rows).execute();
  await enqueue(trx, deliverJob, {});
}
