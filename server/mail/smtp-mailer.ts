import { unescape } from 'node:querystring';
import { createTransport } from 'nodemailer';
import { SetupError } from '../setup-error';
import type { Mailer } from './mailer';

const protocols = {
  'smtps:': { port: 465, secure: true },
  // Required, not merely tried: otherwise anyone on the way could turn encryption off.
  'smtp:': { port: 587, secure: false, requireTLS: true },
  'smtp+plain:': { port: 25, secure: false, ignoreTLS: true },
};

const remedies: [symptom: RegExp, remedy: string][] = [
  [/wrong version number/, 'This port does not begin with TLS. Use smtp:// for STARTTLS.'],
  [/Greeting never received/, 'If this port begins with TLS, as 465 does, use smtps://.'],
  [/STARTTLS/, 'Use smtp:// if the server has STARTTLS, and smtp+plain:// if it has not.'],
  [/Invalid login|Authentication required/i, 'Check the user name and the password.'],
];

function explain(error: Error): never {
  const remedy = remedies.find(([symptom]) => symptom.test(error.message))?.[1];
  if (!remedy) throw error;
  throw new SetupError(`SMTP_URL: ${remedy} (${error.message.trim()})`, { cause: error });
}

export interface SmtpOptions {
  url: string;
  from: string;
  /** PEM certificates to trust in place of Node's. */
  ca?: string;
}

export function smtpMailer({ url, from, ca }: SmtpOptions): Mailer {
  const { protocol, hostname, port, username, password } = new URL(url);
  const transport = createTransport({
    ...protocols[protocol as keyof typeof protocols],
    ...(port && { port: Number(port) }),
    ...(username && { auth: { user: unescape(username), pass: unescape(password) } }),
    host: hostname,
    tls: { ca },
    // Someone waiting for a code hears of a dead mail server before their request times out.
    connectionTimeout: 5000,
    greetingTimeout: 7000,
    socketTimeout: 10_000,
  });
  return {
    async send(mail) {
      await transport
        .sendMail({
          ...mail,
          from: { name: 'Giáp Lai', address: from },
          to: { name: '', address: mail.to },
          headers: { 'Auto-Submitted': 'auto-generated' },
        })
        .catch(explain);
    },
  };
}
