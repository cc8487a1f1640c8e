import type { Database } from '../database/connect';
import type { AccountTables } from './tables';

export function takeStaffInvitation(
  db: Database,
  email: string,
): Promise<AccountTables['staffInvitations'] | undefined> {
  return db
    .deleteFrom('staffInvitations')
    .where('email', '=', email)
    .returningAll()
    .executeTakeFirst();
}
