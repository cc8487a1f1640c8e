import { accountsMigration } from '../accounts/migration';
import { anchorsMigration } from '../anchors/migration';
import { certificatesMigration } from '../certificates/migration';
import { guardsMigration } from '../contracts/guards-migration';
import { contractsMigration } from '../contracts/migration';
import { courtMigration } from '../court/migration';
import { feedMigration } from '../feed/migration';
import { filesMigration } from '../files/migration';
import { httpMigration } from '../http/migration';
import { identityMigration } from '../identity/migration';
import { integrationsMigration } from '../integrations/migration';
import { noticesMigration } from '../notices/migration';
import { makersMigration } from '../organisations/makers-migration';
import { organisationsMigration } from '../organisations/migration';
import { signingMigration } from '../signing/migration';
import { smsMigration } from '../sms/migration';
import { templatesMigration } from '../templates/migration';
import { videoMigration } from '../video/migration';
import { webhooksMigration } from '../webhooks/migration';

/** SQL scripts, each run once, in the order of their names. */
export const migrations: Record<string, string> = {
  '001-http': httpMigration,
  '010-accounts': accountsMigration,
  '020-contracts': contractsMigration,
  '021-guards': guardsMigration,
  '022-files': filesMigration,
  '023-signing': signingMigration,
  '024-feed': feedMigration,
  '025-notices': noticesMigration,
  '026-court': courtMigration,
  '027-anchors': anchorsMigration,
  '040-identity': identityMigration,
  '041-video': videoMigration,
  '042-sms': smsMigration,
  '050-templates': templatesMigration,
  '060-certificates': certificatesMigration,
  '070-organisations': organisationsMigration,
  '071-integrations': integrationsMigration,
  '072-webhooks': webhooksMigration,
  '073-makers': makersMigration,
};
