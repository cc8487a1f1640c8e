import { KeyObject, X509Certificate } from 'node:crypto';
import { layOut, type Letter } from '@giaplai/server/mail/letter';
import { smtpMailer } from '@giaplai/server/mail/smtp-mailer';
import type { SMTPServerOptions } from 'smtp-server';
import { afterAll, describe, expect, test } from 'vitest';
import { throwAwayCertificate } from '../../../dev/certificates/throw-away';
import { startInbox } from '../../../dev/mail/inbox';

const { der, privateKey } = await throwAwayCertificate('localhost');
const cert = new X509Certificate(der).toString();
const password = 'p@ss:w/rd#%';
const login = `an%40example.test:${encodeURIComponent(password)}@`;

const guarded: SMTPServerOptions = {
  cert,
  key: KeyObject.from(privateKey).export({ type: 'pkcs8', format: 'pem' }),
  disabledCommands: [],
  authOptional: false,
  onAuth: (given, _, done) =>
    given.username === 'an@example.test' && given.password === password
      ? done(null, { user: 'an' })
      : done(new Error('Wrong')),
};
const servers = {
  'implicit TLS': await startInbox({ ...guarded, secure: true }),
  STARTTLS: await startInbox(guarded),
  'a plain relay': await startInbox(),
};
afterAll(() => Promise.all(Object.values(servers).map((server) => server.stop())));

const letter: Letter = {
  to: 'binh@example.test',
  language: 'vi',
  subject: 'Hợp đồng thuê nhà',
  paragraphs: [],
};

function send(
  start: string,
  kind: keyof typeof servers,
  changes: Partial<Letter> = {},
  ca = cert,
): Promise<void> {
  const mailer = smtpMailer({
    url: `${start}localhost:${servers[kind].port}`,
    from: 'no-reply@example.test',
    ca,
  });
  return mailer.send(layOut({ ...letter, ...changes }));
}

describe.concurrent('Field report: Port 465 and port 587 confused', () => {
  test.each([
    ['implicit TLS', `smtps://${login}`],
    ['STARTTLS', `smtp://${login}`],
    ['a plain relay', 'smtp+plain://'],
  ] as const)('mail goes through %s', async (kind, start) => {
    await send(start, kind);
    expect(servers[kind].mails).toMatchObject([{ to: letter.to, subject: letter.subject }]);
  });

  test.each([
    ['implicit TLS', 'use smtps://', `smtp://${login}`],
    ['STARTTLS', 'Use smtp:// for STARTTLS', `smtps://${login}`],
    ['STARTTLS', 'Use smtp:// if', `smtp+plain://${login}`],
    ['STARTTLS', 'Check the user name', 'smtp://an:wrong@'],
    ['a plain relay', 'smtp+plain:// if it has not', 'smtp://'],
  ] as const)('a mismatch with %s says "%s"', async (kind, remedy, start) => {
    await expect(send(start, kind)).rejects.toThrow(remedy);
  });
});

test('a mail server whose certificate is not trusted gets nothing', async () => {
  await expect(send(`smtp://${login}`, 'STARTTLS', {}, '')).rejects.toThrow(/certificate/);
});

test('what users typed stays text in the headers and in the page', async () => {
  const typed = '<img src=x onerror="alert(1)">';
  await send('smtp+plain://', 'a plain relay', {
    subject: `${typed}\r\nBcc: spy@example.test`,
    paragraphs: [typed],
    note: typed,
    action: { label: typed, url: `https://example.test/"${typed}` },
  });

  const { to, subject, html, text } = servers['a plain relay'].mails.at(-1)!;
  expect({ to, subject }).toEqual({ to: letter.to, subject: `${typed} Bcc: spy@example.test` });
  expect(html).toContain('&lt;img');
  expect(html).not.toMatch(/<img|onerror="/);
  expect(text).toContain(typed);
});
