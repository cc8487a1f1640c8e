import type { AccountTables } from '../accounts/tables';
import type { AnchorTables } from '../anchors/tables';
import type { CertificateTables } from '../certificates/tables';
import type { ContractTables } from '../contracts/tables';
import type { CourtTables } from '../court/tables';
import type { FeedTables } from '../feed/tables';
import type { FileTables } from '../files/tables';
import type { HttpTables } from '../http/tables';
import type { IdentityTables } from '../identity/tables';
import type { IntegrationTables } from '../integrations/tables';
import type { NoticeTables } from '../notices/tables';
import type { OrganisationTables } from '../organisations/tables';
import type { SigningTables } from '../signing/tables';
import type { SmsTables } from '../sms/tables';
import type { TemplateTables } from '../templates/tables';
import type { VideoTables } from '../video/tables';
import type { WebhookTables } from '../webhooks/tables';

/** Names are camelCase here and snake_case in PostgreSQL. */
export type Tables = AccountTables &
  HttpTables &
  IdentityTables &
  VideoTables &
  SmsTables &
  ContractTables &
  AnchorTables &
  FileTables &
  TemplateTables &
  SigningTables &
  CertificateTables &
  FeedTables &
  NoticeTables &
  OrganisationTables &
  IntegrationTables &
  WebhookTables &
  CourtTables;
