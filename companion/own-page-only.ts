import type { MiddlewareHandler } from 'hono';

/**
 * Any web page can send requests to this computer, and can point a name of its own at it.
 * Browsers give both away in these headers.
 */
export function ownPageOnly(host: string): MiddlewareHandler {
  return async (context, next) => {
    const { host: asked, origin, 'sec-fetch-site': site = 'none' } = context.req.header();
    const isOwnOrigin = origin === `http://${host}` || (!origin && context.req.method === 'GET');
    if (asked !== host || !isOwnOrigin || !['none', 'same-origin'].includes(site))
      return context.body(null, 403);
    return next();
  };
}
