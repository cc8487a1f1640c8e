import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import { strictTransportSecurity } from './headers';

/** Answers whatever is neither the API nor a page of the server's own. */
export type WebApp = (request: Request) => Response | Promise<Response>;

/** The keys live in this page, so it runs no script and calls no address but the server's. */
const headers = secureHeaders({
  xFrameOptions: 'SAMEORIGIN',
  strictTransportSecurity,
  permissionsPolicy: { camera: ['self'], microphone: ['self'], geolocation: [], payment: [] },
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    connectSrc: ["'self'", 'data:', 'blob:'],
    imgSrc: ["'self'", 'data:', 'blob:'],
    fontSrc: ["'self'", 'data:', 'blob:'],
    frameSrc: ["'self'", 'blob:'],
    workerSrc: ["'self'", 'blob:'],
    objectSrc: ['blob:'],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'self'"],
  },
});

export const namedByContent = /^\/(_expo|assets)\/.*[-.][0-9a-f]{32}/;

/** Serves the folder that `expo export` wrote. Any address of a screen gets the app's one page. */
export function exportedWebApp(root: string): WebApp {
  const app = new Hono();
  app.use(headers, async (context, next) => {
    await next();
    const isFixed = context.res.ok && namedByContent.test(context.req.path);
    context.header('Cache-Control', isFixed ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  app.use(serveStatic({ root, precompressed: true }));
  app.get('/:file{.*\\.\\w+}', (context) => context.notFound());
  app.use(serveStatic({ root, path: 'index.html', precompressed: true }));
  return (request) => app.fetch(request);
}
