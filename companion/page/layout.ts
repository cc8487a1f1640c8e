import { html } from 'hono/html';
import type { Action } from '../desk';
import { banner, form, icon, type Tone } from './parts';
import type { Markup, View } from './view';
import type { Word } from './words';

export interface Page {
  title: Word;
  hint?: Word;
  /** Makes the title a verdict. */
  tone?: Tone;
  /** The actions that show their errors beside a field. Any other error goes above the content. */
  fields?: Action[];
  content: Markup;
}

export function layout(view: View, { title, hint, tone, fields = [], content }: Page): Markup {
  const { t, language, setback, preferences } = view;
  const [other, otherName] = language === 'vi' ? ['en', 'English'] : ['vi', 'Tiếng Việt'];
  const link =
    title === 'settings'
      ? html`<a class="plain" href="sign">${t('back')}</a>`
      : html`<a class="plain" href="settings">${t('settings')}</a>`;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t(title)} · Giáp Lai</title>
        <link rel="icon" href="icon.png" />
        <link rel="stylesheet" href="page.css" />
        <script type="module" src="page.js"></script>
      </head>
      <body>
        <header>
          <img src="icon.png" alt="" width="36" height="36" />
          <p><strong>Giáp Lai</strong><span class="note">${t('product')}</span></p>
          ${form(view, 'language', html`<button class="plain" name="value" value="${other}" lang="${other}">${otherName}</button>`)}
          ${preferences.server && link}
        </header>
        <main>
          <div class="heading ${tone}">
            ${tone && icon(tone)}
            <h1>${t(title)}</h1>
            ${hint && html`<p>${t(hint)}</p>`}
          </div>
          ${setback && !fields.includes(setback.action) && banner('error', view.explain(setback.refusal))}
          ${content}
        </main>
        ${preferences.server && html`<footer class="note">${t('server')}: ${preferences.server}</footer>`}
      </body>
    </html>`;
}
