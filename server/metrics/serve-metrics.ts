import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { SECOND } from '../clock';
import { listen } from '../http/listen';
import type { Answered } from '../http/serve-api';
import type { Services } from '../services';
import { gauges } from './gauges';

/** On a port of their own, which the public proxy never reaches. Returns the way to count a request. */
export async function serveMetrics(
  services: Services,
  host: string,
  port: number,
): Promise<(answered: Answered) => void> {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });
  for (const [name, { help, read }] of Object.entries(gauges)) {
    new Gauge({
      name: `giaplai_${name}`,
      help,
      registers,
      // The other figures matter most when one cannot be read.
      async collect() {
        this.set(await read(services).catch(() => NaN));
      },
    });
  }
  const requests = new Counter({
    name: 'giaplai_requests_total',
    help: 'API requests answered',
    labelNames: ['operation', 'status'],
    registers,
  });
  const durations = new Histogram({
    name: 'giaplai_request_duration_seconds',
    help: 'Time taken to answer',
    labelNames: ['operation'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 15],
    registers,
  });

  const app = new Hono().get('/metrics', async (context) =>
    context.body(await register.metrics(), 200, { 'Content-Type': register.contentType }),
  );
  const { socket } = await listen(host, port, 'METRICS_PORT or METRICS_HOST');
  socket.on('request', getRequestListener(app.fetch));

  return ({ operation, status, ms }) => {
    requests.inc({ operation, status });
    durations.observe({ operation }, ms / SECOND);
  };
}
