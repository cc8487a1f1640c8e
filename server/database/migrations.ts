import { accountsMigration } from '../accounts/migration';
import { httpMigration } from '../http/migration';

/** SQL scripts, each run once, in the order of their names. */
export const migrations: Record<string, string> = {
  '001-http': httpMigration,
  '010-accounts': accountsMigration,
};
