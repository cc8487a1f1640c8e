import type { AccountTables } from '../accounts/tables';
import type { HttpTables } from '../http/tables';

/** Names are camelCase here and snake_case in PostgreSQL. */
export type Tables = AccountTables & HttpTables;
