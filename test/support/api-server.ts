import { afterAll } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './server';

/** A server for one test file: `const server = await serverForTests();` at its top. */
export async function serverForTests(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
