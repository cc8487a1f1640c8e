import { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import type { ContractSummary } from '@giaplai/core/contracts/summary';
import { authenticate } from '../accounts/authenticate';
import { instant } from '../clock';
import { JsonText, type OpenCall } from '../http/route';
import type { Services } from '../services';
import { catchUpEach } from './catch-up';
import { findListRows, type FoundRow } from './list-query';

/** Any more are left to the sweep, so that the list still answers promptly. */
const MOST_CAUGHT_UP = 100;

/** Resolves with whether anything was due. */
async function catchUpListOf(services: Services, userId: string): Promise<boolean> {
  const due = await services.db
    .selectFrom('listRows')
    .select('contractId')
    .where('userId', '=', userId)
    .where('dueAt', '<=', instant(services.clock))
    .limit(MOST_CAUGHT_UP)
    .execute();
  const contractIds = due.map(({ contractId }) => contractId);
  await catchUpEach(services, contractIds);
  return due.length > 0;
}

function cursorAt({ summary }: FoundRow): string {
  const { updatedAt, id } = JSON.parse(summary) as ContractSummary;
  return `${updatedAt}_${id}`;
}

export async function listContracts({
  services,
  token,
  input,
}: OpenCall<typeof contractEndpoints.list>): Promise<JsonText> {
  let rows = await findListRows(services, token, input);
  if (!rows[0] || rows[0].isBehind) {
    const { user } = await authenticate(services, token, contractEndpoints.list);
    if (await catchUpListOf(services, user.id)) rows = await findListRows(services, token, input);
  }
  const items = rows.slice(0, input.limit).map(({ summary }) => summary);
  const last = rows.length > input.limit && rows[input.limit - 1];
  return new JsonText(
    `{"items":[${items.join()}],"next":${JSON.stringify(last ? cursorAt(last) : null)}}`,
  );
}
