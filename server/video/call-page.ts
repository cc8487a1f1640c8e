import { languageSchema, type Language } from '@giaplai/core/language';
import { serveStatic } from '@hono/node-server/serve-static';
import type { Hono } from 'hono';
import { html } from 'hono/html';
import { secureHeaders } from 'hono/secure-headers';
import { ownFile } from '../own-files';
import { callWords, stateWords, stillWords } from './call-words';

const headers = secureHeaders({
  xFrameOptions: 'SAMEORIGIN',
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'self'"],
  },
});

function page(language: Language): string {
  const states = Object.entries(stateWords).map(
    ([state, words]) => html`<p data-state="${state}" hidden>${words[language]}</p>`,
  );
  const stills = Object.entries(stillWords).map(
    ([kind, words]) => html`<button type="button" value="${kind}">${words[language]}</button>`,
  );
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${callWords.title[language]}</title>
        <link rel="stylesheet" href="/call/page/call.css" />
        <script type="module" src="/call/page/call.js"></script>
      </head>
      <body>
        <div id="stage">
          <video
            id="remote"
            aria-label="${callWords.remote[language]}"
            autoplay
            playsinline
          ></video>
          <video
            id="own"
            aria-label="${callWords.own[language]}"
            autoplay
            playsinline
            muted
          ></video>
          <div id="state" role="status">${states}</div>
        </div>
        <div id="controls">
          <button id="retry" type="button" hidden>${callWords.retry[language]}</button>
          <button id="flip" type="button" hidden>${callWords.flip[language]}</button>
          <fieldset id="stills" aria-label="${callWords.stills[language]}" hidden disabled>
            ${stills}
          </fieldset>
        </div>
      </body>
    </html>`.toString();
}

export function serveCallPage(app: Hono): void {
  app.use('/call/*', headers, async (context, next) => {
    await next();
    context.header('Cache-Control', 'no-cache');
  });
  for (const language of languageSchema.options) {
    app.get(`/call/${language}`, (context) => context.html(page(language)));
  }
  app.get(
    '/call/page/*',
    serveStatic({
      root: ownFile('video/page'),
      rewriteRequestPath: (path) => path.slice('/call/page'.length),
    }),
  );
}
