import type { Server } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import type { WebApp } from '@giaplai/server/http/web-app';
import { proxy } from 'hono/proxy';

/** Serves Metro's web app from the server's own address, as production serves the exported one. */
export function metroWebApp(metroUrl: string): WebApp {
  return (request) => {
    const { pathname, search } = new URL(request.url);
    return proxy(new URL(metroUrl).origin + pathname + search, {
      headers: { Accept: request.headers.get('accept') ?? '*/*' },
      signal: request.signal,
    });
  };
}

/** Passes Metro's sockets through, so that an edit shows without a reload. */
export function forwardHotReload(server: Server, metroUrl: string): void {
  const { hostname, port } = new URL(metroUrl);
  server.on('upgrade', ({ url, headers }, browser) => {
    const metro = connect(Number(port), hostname);
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    metro.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    pipeline(browser, metro, browser, () => undefined);
  });
}
