import { setMaxListeners } from 'node:events';
import type { RequestListener } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { migrate } from './database/migrate';
import { serveOpenApi } from './http/open-api';
import { serveApi } from './http/serve-api';
import type { WebApp } from './http/web-app';
import { startWorker } from './jobs/worker';
import type { Services } from './services';
import { subjects } from './subjects';

export interface ServerOptions {
  webApp?: WebApp;
  proxyHops?: number;
}

export interface RunningServer {
  listener: RequestListener;
  /** Ends long polls, then waits for the requests and jobs under way. */
  stop(): Promise<void>;
}

/** Migrates the database and starts the jobs. The caller gives the listener a port. */
export async function createServer(
  services: Services,
  { webApp, proxyHops = 0 }: ServerOptions = {},
): Promise<RunningServer> {
  await migrate(services);

  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const routes = subjects.flatMap((subject) => subject.routes ?? []);
  const app = new Hono();
  serveApi(app, services, routes, { proxyHops, stopping: stopping.signal });
  serveOpenApi(
    app,
    routes.map(({ endpoint }) => endpoint),
    services.publicUrl,
  );
  for (const subject of subjects) subject.pages?.(app, services);
  if (webApp) {
    app.get('*', (context) =>
      context.req.path.startsWith('/api/') ? context.notFound() : webApp(context.req.raw),
    );
  }

  const stops = await Promise.all(subjects.map((subject) => subject.start?.(services)));
  const stopWorker = await startWorker(
    services,
    subjects.flatMap((subject) => subject.jobs ?? []),
  );

  const handle = getRequestListener(app.fetch);
  const underWay = new Set<Promise<void>>();
  return {
    listener(request, response) {
      const handled = handle(request, response).finally(() => underWay.delete(handled));
      underWay.add(handled);
    },
    async stop() {
      stopping.abort();
      await Promise.all([...underWay, stopWorker()]);
      await Promise.all(stops.map((stop) => stop?.()));
    },
  };
}
