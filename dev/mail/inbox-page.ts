import { html } from 'hono/html';
import type { Inbox, ReceivedMail } from './inbox';

export const inboxPath = '/dev/mail';

const style = html`<style>
  :root {
    color-scheme: light dark;
    font:
      15px/1.5 system-ui,
      sans-serif;
  }
  body {
    max-width: 720px;
    margin: 0 auto;
    padding: 16px;
  }
  a {
    color: inherit;
  }
  header,
  li a {
    display: flex;
    gap: 16px;
    justify-content: space-between;
    align-items: center;
  }
  ul {
    list-style: none;
    padding: 0;
  }
  li a {
    padding: 12px 0;
    border-top: 1px solid #8884;
    text-decoration: none;
    overflow-wrap: anywhere;
  }
  small {
    display: block;
    opacity: 0.75;
  }
  code {
    flex: none;
    font-size: 20px;
    font-weight: 700;
  }
</style>`;

function row({ to, subject, code, receivedAt }: ReceivedMail, index: number): unknown {
  return html`<li>
    <a href="${inboxPath}?open=${index}">
      <span>${subject}<small>${to} · ${receivedAt.toLocaleTimeString()}</small></span>
      <code>${code}</code>
    </a>
  </li>`;
}

function list({ mails }: Inbox): string {
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Development mail</title>
      ${style}
      <header>
        <h1>Development mail</h1>
        <a href="${inboxPath}">Refresh</a>
      </header>
      ${mails.length === 0 && html`<p>Nothing yet. Whatever the server sends, to any address, appears here.</p>`}
      <ul>
        ${mails.map(row).reverse()}
      </ul>
    </html>`.toString();
}

export function inboxPage(inbox: Inbox, url: URL): Response {
  const opened = inbox.mails[Number(url.searchParams.get('open') ?? NaN)];
  return new Response(opened?.html ?? list(inbox), {
    headers: { 'Content-Type': 'text/html; charset=utf-8', 'Cache-Control': 'no-store' },
  });
}
