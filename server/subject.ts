import type { User } from '@giaplai/core/accounts/user';
import type { Hono } from 'hono';
import type { AdminCommand, OfflineCommand } from './admin/command';
import type { Database } from './database/connect';
import type { Route } from './http/route';
import type { Job } from './jobs/job';
import type { Services } from './services';

/** Runs inside the transaction that changes the account. */
export type AccountHook = (services: Services, trx: Database, user: User) => Promise<void>;

/** What one folder of the server adds to the whole. */
export interface Subject {
  routes?: Route[];
  jobs?: Job<never>[];
  adminCommands?: (AdminCommand | OfflineCommand)[];
  /** Adds what is served outside the API. */
  pages?(app: Hono, services: Services): void;
  /** Starts what lives as long as the server, and returns the way to stop it. */
  start?(services: Services): Promise<() => Promise<void>>;
  onSignUp?: AccountHook;
  /** The user lost both password and recovery code, and now has new keys. */
  onKeysReplaced?: AccountHook;
}
