import { setMaxListeners } from 'node:events';
import type { RequestListener, ServerResponse } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { migrate } from './database/migrate';
import { serveHealth } from './http/health';
import { serveApi, type ApiOptions } from './http/serve-api';
import type { WebApp } from './http/web-app';
import { startWorker } from './jobs/worker';
import { serveOpenApi } from './open-api/serve-open-api';
import type { Services } from './services';
import { subjects } from './subjects';

export interface ServerOptions extends Pick<ApiOptions, 'onAnswered'> {
  webApp?: WebApp;
  proxyHops?: number;
}

export interface RunningServer {
  listener: RequestListener;
  /** Has /ready tell the load balancer to choose another server. */
  drain(): void;
  /** Ends long polls, then waits for the requests and jobs under way. */
  stop(): Promise<void>;
}

/** Migrates the database and starts the jobs. The caller gives the listener a port. */
export async function createServer(
  services: Services,
  { webApp, proxyHops = 0, onAnswered }: ServerOptions = {},
): Promise<RunningServer> {
  await migrate(services);

  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const routes = subjects.flatMap((subject) => subject.routes ?? []);
  const app = new Hono();
  serveApi(app, services, routes, { proxyHops, onAnswered, stopping: stopping.signal });
  let isDraining = false;
  serveHealth(app, services, () => isDraining);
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
  const underWay = new Map<ServerResponse, Promise<void>>();
  const hangUpAfter = (response: ServerResponse): unknown =>
    response.headersSent || response.setHeader('Connection', 'close');
  return {
    listener(request, response) {
      if (stopping.signal.aborted) hangUpAfter(response);
      const handled = handle(request, response).finally(() => underWay.delete(response));
      underWay.set(response, handled);
    },
    drain() {
      isDraining = true;
    },
    async stop() {
      stopping.abort();
      [...underWay.keys()].forEach(hangUpAfter);
      await stopWorker();
      while (underWay.size > 0) await Promise.all(underWay.values());
      await Promise.all(stops.map((stop) => stop?.()));
    },
  };
}
