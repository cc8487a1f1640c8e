import { join } from 'node:path';
import type { Session } from '@giaplai/client/accounts/session';
import type { Language } from '@giaplai/core/language';
import { beginSession } from '@giaplai/server/accounts/sessions';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { build } from 'esbuild';
import type { DevServer } from '../../dev/start-server';

export const phone = { width: 390, height: 844 };
export const desk = { width: 1280, height: 800 };

export interface ProfileOptions extends BrowserContextOptions {
  path?: string;
  language?: Language;
}

let storageScript: Promise<string> | undefined;

/** The app's own code for keeping a session, so that no test has to know how it is stored. */
async function bundleStorage(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(import.meta.dirname, '../../src/session/stored-session.ts')],
    resolveExtensions: ['.web.ts', '.ts', '.js'],
    globalName: 'storage',
    bundle: true,
    minify: true,
    write: false,
  });
  return `${outputFiles[0]?.text}; globalThis.saveSession = storage.saveSession; null`;
}

declare const saveSession: (session: Session) => Promise<void>;

async function storeSession(
  page: Page,
  { services, db }: DevServer,
  { user, seed }: Session,
): Promise<void> {
  const { token } = await beginSession(services, db, {
    userId: user.id,
    deviceName: 'Chromium',
    begunWith: 'password',
  });
  await page.goto('/health');
  await page.evaluate(await (storageScript ??= bundleStorage()));
  await page.evaluate((session) => saveSession(session), { token, user, seed });
}

/** Opens the app in a new browser profile, as one more device of the person if one is given. */
export async function openProfile(
  browser: Browser,
  server: DevServer,
  person: Session | null = null,
  { path = '/', language = person?.user.language ?? 'en', ...options }: ProfileOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: phone,
    locale: language === 'vi' ? 'vi-VN' : 'en-GB',
    timezoneId: 'Asia/Ho_Chi_Minh',
    permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
    // Each profile would fetch the whole app once more.
    serviceWorkers: 'block',
    ...options,
  });
  // Held open and silent: Metro's page reloads when these close, and on an edit if they work.
  if (process.env.WEB_APP_URL) await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
  const page = await context.newPage();
  if (person) await storeSession(page, server, person);
  await page.goto(path);
  return page;
}
