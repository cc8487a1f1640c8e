import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { SECOND } from './clock';
import { createServer } from './create-server';
import { listen } from './http/listen';
import { exportedWebApp } from './http/web-app';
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
  const server = await createServer(services, {
    webApp: exportedWebApp(webRoot),
    proxyHops: settings.PROXY_HOPS,
  });
  const { socket, port } = await listen(settings.HOST, settings.PORT);
  socket.on('request', server.listener);
  services.log.info({ host: settings.HOST, port }, 'listening');

  await new Promise((stop) => process.once('SIGINT', stop).once('SIGTERM', stop));
  services.log.info('stopping');
  setTimeout(() => process.exit(1), GRACE_MS).unref();
  socket.close();
  await server.stop();
  await services.pool.end();
  process.exit(0);
}

main().catch(exitOnError);
