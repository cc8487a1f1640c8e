import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Chain } from './anchors/chain';
import type { PhoneApps } from './app-links/settings';
import type { Pki } from './certificates/pki';
import type { SigningProvider } from './certificates/provider';
import type { Clock } from './clock';
import type { Codes } from './codes';
import type { Database } from './database/connect';
import type { FileStore } from './files/file-store';
import type { IdentityService } from './identity/identity-service';
import type { Mailer } from './mail/mailer';
import type { SmsGateway } from './sms/gateway';
import type { TurnRelay } from './video/turn';
import type { WebhookReach } from './webhooks/reach';

/** All that the server needs from outside. Whoever starts it chooses what stands behind each. */
export interface Services {
  db: Database;
  /** The connections under `db`, for prepared statements and LISTEN. */
  pool: Pool;
  clock: Clock;
  log: Logger;
  /** The web app's address as users reach it, with no slash at the end. */
  publicUrl: string;
  /** Keys what is hashed or encrypted at rest. The same for every server process. */
  secret: string;
  files: FileStore;
  mail: Mailer;
  sms?: SmsGateway;
  codes: Codes;
  identity: IdentityService;
  /** Without one, a call connects only where the two devices can reach each other. */
  turn?: TurnRelay;
  chain: Chain;
  /** The remote-signing services that signers are offered. */
  signingProviders: SigningProvider[];
  pki: Pki;
  phoneApps?: PhoneApps;
  webhooks: WebhookReach;
}
