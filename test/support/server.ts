import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createLog } from '@giaplai/server/log';
import { startInbox } from '../../dev/mail/inbox';
import { nodePrimitives } from '../../dev/node-primitives';
import { signUpPerson, type PersonSketch, type TestPerson } from '../../dev/people';
import { startServer, type DevServer, type DevServerOptions } from '../../dev/start-server';
import { createTestDatabase, dumpDatabase } from './database';
import { checkAnswers } from './documented-answers';
import { quickScrypt } from './quick-scrypt';
import { hastenJobs, MovableClock, prolongSessions, runDueJobs } from './time';

export interface TestServerOptions extends Pick<
  DevServerOptions,
  'services' | 'webApp' | 'proxyHops' | 'port'
> {
  /** Stretches passwords at their full cost, as is needed to sign in with them in a browser. */
  realScrypt?: boolean;
  /** Has devices make and check base PDFs, which takes time. On by default with a web app. */
  basePdfs?: boolean;
  /** SQL that makes the database, as an earlier version left it. */
  dump?: string;
}

export interface TestServer extends DevServer {
  databaseUrl: string;
  dataDir: string;
  clock: MovableClock;
  /** Every line that the server has logged. */
  logs: string[];
  signUp(sketch?: PersonSketch): Promise<TestPerson>;
  /** The whole database as text. */
  dump(): Promise<string>;
  runDueJobs(): Promise<void>;
  /** Moves the clock and runs what falls due. People stay signed in unless `sessionsAge` is set. */
  advance(ms: number, options?: { sessionsAge?: boolean }): Promise<void>;
  /** One more server on the same database, files, clock and inbox. */
  startAnother(options?: TestServerOptions): Promise<DevServer>;
  /** Stops the first server only, and keeps the data. */
  stopServing(): Promise<void>;
}

/** `stop()` also removes the data, and fails if any answer departed from the OpenAPI document. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const database = await createTestDatabase({ dump: options.dump });
  const dataDir = await mkdtemp(join(tmpdir(), 'giaplai-'));
  const inbox = await startInbox();
  const clock = new MovableClock();
  const logs: string[] = [];
  const log = createLog('debug', {
    write(line) {
      logs.push(line);
      // The caller only sees "Something went wrong".
      if (line.includes('"request failed"')) console.error(JSON.parse(line).err.stack);
    },
  });

  const departures = new Set<string>();
  const running: DevServer[] = [];
  async function start({ services, ...rest }: TestServerOptions): Promise<DevServer> {
    const started = await startServer({
      ...rest,
      databaseUrl: database.url,
      dataDir,
      inbox,
      services: { clock, log, ...services },
    });
    running.push(started);
    checkAnswers(started.socket, departures);
    return { ...started, crypto: options.realScrypt ? nodePrimitives : quickScrypt };
  }
  const first = await start(options);
  const pool = () => (running.find(({ socket }) => socket.listening) ?? first).services.pool;

  return {
    ...first,
    databaseUrl: database.url,
    dataDir,
    clock,
    logs,
    async signUp(sketch) {
      const person = await signUpPerson(first, sketch);
      return (options.basePdfs ?? options.webApp) ? person : { ...person, basePdfs: undefined };
    },
    dump: () => dumpDatabase(pool()),
    runDueJobs: () => runDueJobs(pool()),
    async advance(ms, { sessionsAge = false } = {}) {
      await runDueJobs(pool());
      if (!sessionsAge) await prolongSessions(pool(), ms);
      clock.offsetMs += ms;
      await hastenJobs(pool(), ms);
      await runDueJobs(pool());
    },
    startAnother: (other = {}) =>
      start({
        ...options,
        port: 0,
        ...other,
        services: { ...options.services, ...other.services },
      }),
    stopServing: first.stop,
    async stop() {
      await Promise.all(running.map((server) => server.stop()));
      await Promise.all([
        inbox.stop(),
        database.drop(),
        rm(dataDir, { recursive: true, force: true }),
      ]);
      if (departures.size > 0) throw new Error(['Not as documented:', ...departures].join('\n'));
    },
  };
}
