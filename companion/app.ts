import { Hono, type Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { secureHeaders } from 'hono/secure-headers';
import { actionNames, type Desk } from './desk';
import { discoverDrivers } from './drivers/discover';
import { serveAssets } from './page/assets';
import { codePage } from './page/code-page';
import { settingsPage, welcomePage } from './page/settings-page';
import { signingPage } from './page/signing-page';
import { createView, type View } from './page/view';
import { readPreferences } from './preferences';

const headers = secureHeaders({
  strictTransportSecurity: false,
  xFrameOptions: 'DENY',
  // Under "no-referrer", a browser would send the page's own forms with no origin.
  referrerPolicy: 'same-origin',
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

export function createApp(desk: Desk): Hono {
  const app = new Hono().use(headers, bodyLimit({ maxSize: 16 * 1024 }), async (context, next) => {
    await next();
    context.header('Cache-Control', 'no-store');
  });

  async function viewFor({ req }: Context): Promise<View> {
    await desk.idle();
    const preferences = await readPreferences(desk.options.preferencesFile);
    const language =
      preferences.language ?? (/^en\b/i.test(req.header('Accept-Language') ?? '') ? 'en' : 'vi');
    const { turn, setback } = desk;
    desk.setback = undefined;
    return createView({ preferences, language, turn, setback });
  }

  app.get('/sign', async (context) => {
    const view = await viewFor(context);
    if (!view.preferences.server) return context.html(welcomePage(view));
    return context.html(desk.signing ? signingPage(view, desk.signing) : codePage(view));
  });

  app.get('/settings', async (context) =>
    context.html(
      settingsPage(await viewFor(context), await discoverDrivers(desk.options.driverFolders)),
    ),
  );

  app.get('/stage', async (context) => {
    await desk.idle();
    const isOnline = await desk.signing?.refresh().then(
      () => true,
      () => false,
    );
    return context.json({ stage: desk.signing?.stage, isOnline });
  });

  for (const action of actionNames) {
    app.post(`/do/${action}`, async (context) => {
      const form = new URLSearchParams(await context.req.text());
      await desk.act(action, form.get('turn') ?? '', form.get('value') ?? '');
      const staysPut = desk.setback !== undefined || action === 'language';
      return context.redirect(
        staysPut && context.req.header('Referer')?.endsWith('/settings')
          ? '../settings'
          : '../sign',
        303,
      );
    });
  }

  serveAssets(app);
  return app;
}
