import { tidyLine } from '@giaplai/core/fields';
import type { Language } from '@giaplai/core/language';
import { html } from 'hono/html';
import type { Mail, MailAttachment } from './mailer';

/** What a mail says, as plain text. The layout escapes it. */
export interface Letter {
  to: string;
  language: Language;
  subject: string;
  /** The subject, when left out. */
  heading?: string;
  paragraphs: string[];
  code?: string;
  action?: { label: string; url: string };
  /** Small print under the code or the button. */
  note?: string;
  attachments?: MailAttachment[];
}

const footers: Record<Language, string> = {
  vi: 'Thư được gửi tự động từ Giáp Lai. Vui lòng không trả lời.',
  en: 'Sent automatically by Giáp Lai. Please do not reply.',
};

const styles = {
  page: 'margin:0;padding:24px 12px;background:#f4f4f5;color:#18181b;font:16px/1.55 -apple-system,Segoe UI,Roboto,Arial,sans-serif',
  column: 'max-width:520px;margin:0 auto',
  brand: 'margin:0 8px 16px;color:#b91c1c;font-size:18px;font-weight:700',
  card: 'padding:28px 24px 12px;background:#ffffff;border-radius:16px;overflow-wrap:anywhere',
  heading: 'margin:0 0 16px;font-size:21px;line-height:1.35',
  code: 'padding:16px;background:#f4f4f5;border-radius:12px;font:700 32px/1.2 Menlo,Consolas,monospace;letter-spacing:6px;text-align:center',
  button:
    'display:inline-block;padding:12px 24px;background:#18181b;color:#ffffff;border-radius:24px;font-weight:600;text-decoration:none',
  note: 'color:#52525b;font-size:14px',
  footer: 'margin:16px 8px;color:#52525b;font-size:13px',
};

function asHtml({
  language,
  subject,
  heading = subject,
  paragraphs,
  code,
  action,
  note,
}: Letter): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${styles.page}">
        <div style="${styles.column}">
          <p style="${styles.brand}">Giáp Lai</p>
          <div style="${styles.card}">
            <h1 style="${styles.heading}">${heading}</h1>
            ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
            ${code && html`<p style="${styles.code}">${code}</p>`}
            ${action && html`<p><a href="${action.url}" style="${styles.button}">${action.label}</a></p>`}
            ${note && html`<p style="${styles.note}">${note}</p>`}
          </div>
          <p style="${styles.footer}">${footers[language]}</p>
        </div>
      </body>
    </html>`.toString();
}

function asText({ language, heading, paragraphs, code, action, note }: Letter): string {
  const link = action && `${action.label}: ${action.url}`;
  return [heading, ...paragraphs, code, link, note, footers[language]].filter(Boolean).join('\n\n');
}

export function layOut(letter: Letter): Mail {
  const { to, subject, attachments } = letter;
  return {
    to,
    subject: tidyLine(subject),
    text: asText(letter),
    html: asHtml(letter),
    attachments,
  };
}
