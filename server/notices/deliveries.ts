import type { Page } from '@giaplai/core/api/page';
import type { noticeEndpoints } from '@giaplai/core/notices/endpoints';
import { deliverySchema, type Delivery } from '@giaplai/core/notices/notice';
import { sql } from 'kysely';
import { demandReader } from '../contracts/read';
import { pageByPosition, positionBefore } from '../database/paging';
import type { Call } from '../http/route';

export async function listDeliveries({
  services,
  user,
  input: { contractId, eventId, cursor, limit },
}: Call<typeof noticeEndpoints.deliveries>): Promise<Page<Delivery>> {
  await demandReader(services, user, contractId);
  const rows = await services.db
    .selectFrom('notices')
    .select([...deliverySchema.keyof().options, 'position'])
    .where('contractId', '=', contractId)
    .$if(!!eventId, (query) => query.where(sql`detail ->> 'eventId'`, '=', eventId))
    .where('position', '<', positionBefore(cursor))
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  return pageByPosition(rows, limit);
}
