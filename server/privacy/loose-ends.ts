import { isLastAdministrator } from '@giaplai/core/organisations/organisation';
import type { LooseEnds } from '@giaplai/core/privacy/endpoints';
import type { Database } from '../database/connect';
import { organisationsOf } from '../organisations/membership';

const MOST_LISTED = 20;

export async function looseEndsOf(db: Database, userId: string): Promise<LooseEnds> {
  const open = await db
    .selectFrom('parties')
    .innerJoin('contracts', 'contracts.id', 'parties.contractId')
    .innerJoin('listRows', (join) =>
      join.onRef('listRows.contractId', '=', 'contracts.id').on('listRows.userId', '=', userId),
    )
    .select(['contracts.id', 'title', 'ownerId', 'role', 'organisationId'])
    .where((where) => where.and({ 'parties.userId': userId, removedAt: null, readableUntil: null }))
    .where((where) => where('tab', '<>', 'closed').or('disputed', '=', true))
    .orderBy('contracts.updatedAt', 'desc')
    .execute();
  const depending = open.filter(({ role, ownerId }) => role === 'signer' || ownerId === userId);
  const headless = (await organisationsOf(db, userId)).filter(
    (organisation) =>
      isLastAdministrator(organisation, userId) &&
      (organisation.members.some(({ role }) => role === 'member') ||
        open.some(({ organisationId }) => organisationId === organisation.id)),
  );
  return {
    contracts: depending.slice(0, MOST_LISTED).map(({ id, title }) => ({ id, title })),
    contractCount: depending.length,
    organisations: headless.map(({ id, name }) => ({ id, name })),
  };
}
