import type { Context, Hono } from 'hono';
import type { Services } from '../services';

/** Mail, the chain and the file store are left out: every server would fail with them at once. */
export function serveHealth(app: Hono, { pool }: Services, isLeaving: () => boolean): void {
  const databaseStatus = (): Promise<string> =>
    pool.query('select 1').then(
      () => 'ok',
      () => 'no_database',
    );
  const report = (context: Context, status: string): Response =>
    context.json({ status }, status === 'ok' ? 200 : 503, { 'Cache-Control': 'no-store' });

  app.get('/health', async (context) => report(context, await databaseStatus()));
  app.get('/ready', async (context) =>
    report(context, isLeaving() ? 'stopping' : await databaseStatus()),
  );
}
