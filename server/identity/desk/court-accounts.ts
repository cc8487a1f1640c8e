import type { CourtAccounts } from '@giaplai/core/identity/desk-endpoints';
import { listCourts } from '../../court/courts';
import type { Database } from '../../database/connect';

export async function listCourtAccounts(db: Database): Promise<CourtAccounts[]> {
  const invitations = await db
    .selectFrom('staffInvitations')
    .selectAll()
    .orderBy('createdAt')
    .execute();
  return (await listCourts(db)).map(({ id, name, reviewers }) => ({
    id,
    name,
    reviewers: [
      ...reviewers.map(({ email, fullName }) => ({ email, fullName })),
      ...invitations
        .filter(({ courtName }) => courtName === name)
        .map(({ email }) => ({ email, fullName: null })),
    ],
  }));
}

export async function withdrawInvitation(db: Database, email: string): Promise<void> {
  await db
    .deleteFrom('staffInvitations')
    .where('email', '=', email)
    .where('role', '=', 'court')
    .execute();
}
