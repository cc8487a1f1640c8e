import { join } from 'node:path';
import { exportedWebApp, type WebApp } from '@giaplai/server/http/web-app';
import { metroWebApp } from '../../dev/metro-proxy';

/** The exported app, or the one of a running Metro when WEB_APP_URL names it. */
export function webAppUnderTest(): WebApp {
  const metroUrl = process.env.WEB_APP_URL;
  return metroUrl
    ? metroWebApp(metroUrl)
    : exportedWebApp(join(import.meta.dirname, '../../dist/web'));
}
