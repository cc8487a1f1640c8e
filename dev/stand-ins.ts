import { join } from 'node:path';
import { folderStore } from '@giaplai/server/files/folder-store';
import { smtpMailer } from '@giaplai/server/mail/smtp-mailer';
import type { Services } from '@giaplai/server/services';
import { devPki } from './certificates/pki';
import { devWallets } from './certificates/wallets';
import { absentChain } from './chain/absent-chain';
import { fixedSigningCode } from './fixed-signing-code';
import { devIdentity } from './identity/stand-in-checker';
import type { Inbox } from './mail/inbox';
import { localProviders } from './providers/local-providers';
import { localReach } from './webhook-reach';

type Basics = 'db' | 'pool' | 'clock' | 'log' | 'publicUrl';

interface Surroundings extends Pick<Services, Basics> {
  /** Where a stand-in keeps its files. */
  dataDir: string;
  inbox: Inbox;
}

/** What development and tests hand to the server in place of the operator's services. */
export function standIns(around: Surroundings): Omit<Services, Basics> {
  return {
    secret: 'a secret for development, known to everyone',
    files: folderStore(join(around.dataDir, 'files')),
    mail: smtpMailer({
      url: `smtp+plain://127.0.0.1:${around.inbox.port}`,
      from: 'no-reply@giaplai.test',
    }),
    chain: absentChain,
    signingProviders: localProviders(devWallets(around.db)),
    pki: devPki(around),
    identity: devIdentity(),
    webhooks: localReach,
    codes: { signingCode: () => fixedSigningCode },
  };
}
