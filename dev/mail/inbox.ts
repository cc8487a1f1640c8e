import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type Attachment } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  links: string[];
  /** The six digits on a line of their own, if any. */
  code: string | undefined;
  attachments: Attachment[];
  receivedAt: Date;
}

/** A real SMTP server on the loopback address, which keeps what it gets and passes nothing on. */
export interface Inbox {
  port: number;
  mails: ReceivedMail[];
  /** While set, every message is turned away. */
  refusing: boolean;
  to(address: string): ReceivedMail[];
  /** The latest mail to this address whose subject or text matches, once there is one. */
  waitFor(address: string, pattern?: RegExp): Promise<ReceivedMail>;
  stop(): Promise<void>;
}

export async function startInbox(options: SMTPServerOptions = {}): Promise<Inbox> {
  const arrivals = new EventEmitter().setMaxListeners(0);
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_from, _session, done) =>
      done(inbox.refusing ? new Error('Not accepting mail') : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html, attachments }) => {
        inbox.mails.push({
          to: envelope.rcptTo.map(({ address }) => address).join(),
          subject,
          text,
          html: html || '',
          links: text.match(/https?:\/\/\S+/g) ?? [],
          code: /^\d{6}$/m.exec(text)?.[0],
          attachments,
          receivedAt: new Date(),
        });
        arrivals.emit('mail');
        done();
      }, done);
    },
    ...options,
  });
  // A sender that hangs up is not this server's failure.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const inbox: Inbox = {
    port: (smtp.server.address() as AddressInfo).port,
    mails: [],
    refusing: false,
    to: (address) => inbox.mails.filter(({ to }) => to === address),
    async waitFor(address, pattern = /./) {
      const signal = AbortSignal.timeout(30_000);
      for (;;) {
        const mail = inbox
          .to(address)
          .findLast(({ subject, text }) => pattern.test(`${subject}\n${text}`));
        if (mail) return mail;
        await once(arrivals, 'mail', { signal }).catch(() => {
          throw new Error(`No mail to ${address} matches ${pattern}.`);
        });
      }
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return inbox;
}
