import type { Page } from '@giaplai/core/api/page';
import type { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import type { HistoryEntry } from '@giaplai/core/contracts/happenings';
import { pageByPosition, positionBefore } from '../database/paging';
import type { Call } from '../http/route';
import { demandReader } from './read';

export async function listHistory({
  services,
  user,
  input: { contractId, kind, cursor, limit },
}: Call<typeof contractEndpoints.history>): Promise<Page<HistoryEntry>> {
  await demandReader(services, user, contractId);
  const rows = await services.db
    .selectFrom('history')
    .select(['position', 'kind', 'actorId', 'actorName', 'personName', 'detail', 'at'])
    .select(({ cast }) => cast<string>('position', 'text').as('id'))
    .where((where) => where.and({ contractId, kind }))
    .where('position', '<', positionBefore(cursor))
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  return pageByPosition(rows, limit);
}
