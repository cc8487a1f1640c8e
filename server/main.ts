import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from './clock';
import { createServer } from './create-server';
import { listen } from './http/listen';
import { exportedWebApp } from './http/web-app';
import { serveMetrics } from './metrics/serve-metrics';
import { realServices } from './real-services';
import { readSettings } from './settings';
import { exitOnError, SetupError } from './setup-error';

const GRACE_MS = 25 * SECOND;

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  // The build puts this file in dist/server, beside dist/web.
  const webRoot = join(import.meta.dirname, '../web');
  if (!existsSync(webRoot)) throw new SetupError('The web app is missing: run `npm run build`.');

  const services = await realServices(settings);
  const { METRICS_HOST, METRICS_PORT } = settings;
  const server = await createServer(services, {
    webApp: exportedWebApp(webRoot),
    proxyHops: settings.PROXY_HOPS,
    onAnswered: METRICS_PORT ? await serveMetrics(services, METRICS_HOST, METRICS_PORT) : undefined,
  });
  const { socket, port } = await listen(settings.HOST, settings.PORT);
  socket.on('request', server.listener);
  // Not `once`: npm passes on a signal that the whole process group has had already.
  const toldToStop = new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  services.log.info({ host: settings.HOST, port }, 'listening');

  await toldToStop;
  services.log.info('stopping');
  server.drain();
  await sleep(settings.DRAIN_SECONDS * SECOND);
  setTimeout(() => process.exit(1), GRACE_MS).unref();
  socket.close();
  await server.stop();
  await services.pool.end();
  process.exit(0);
}

main().catch(exitOnError);
