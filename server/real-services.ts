import { connectChain } from './anchors/connect-chain';
import { phoneApps } from './app-links/settings';
import { realPki } from './certificates/pki-settings';
import { createProvider } from './certificates/providers/create-provider';
import { systemClock } from './clock';
import { randomCodes } from './codes';
import { connectDatabase } from './database/connect';
import { openFileStore } from './files/open-store';
import { ownIdentityService } from './identity/own-identity-service';
import { createLog } from './log';
import { smtpMailer } from './mail/smtp-mailer';
import type { Services } from './services';
import type { Settings } from './settings';
import { smsGateway } from './sms/settings';
import { turnRelay } from './video/turn';
import { webhookReach } from './webhooks/reach';

export async function realServices(settings: Settings): Promise<Services> {
  const log = createLog(settings.LOG_LEVEL);
  const { db, pool } = await connectDatabase(settings.DATABASE_URL, log);
  return {
    db,
    pool,
    clock: systemClock,
    log,
    publicUrl: settings.PUBLIC_URL,
    secret: settings.SERVER_SECRET,
    files: await openFileStore(settings),
    mail: smtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    sms: smsGateway(settings),
    codes: randomCodes,
    identity: ownIdentityService(settings),
    turn: turnRelay(settings),
    signingProviders: settings.SIGNING_PROVIDERS.map((entry) => createProvider(entry)),
    chain: await connectChain(settings, log),
    phoneApps: phoneApps(settings),
    pki: realPki(db, settings),
    webhooks: webhookReach(settings.WEBHOOK_ALLOWED_NETWORKS),
  };
}
