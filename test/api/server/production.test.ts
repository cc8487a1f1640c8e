import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readSettings, settingNames } from '@giaplai/server/settings';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { fixedSigningCode } from '../../../dev/fixed-signing-code';
import { freePort } from '../../../dev/free-port';
import { startInbox } from '../../../dev/mail/inbox';
import { testPassword } from '../../../dev/people';
import { cast } from '../../../dev/sample/cast';
import { prepareForServing } from '../../../scripts/build/app';
import { checkRelease } from '../../../scripts/build/check-release';
import { filesIn } from '../../../scripts/build/files';
import { buildServer } from '../../../scripts/build/server';
import { projectRoot } from '../../../scripts/expo';
import { createTestDatabase } from '../../support/database';
import { callRaw, steadyPort } from '../../support/network';

// Inside the project, where the built server finds its packages.
await mkdir(join(projectRoot, 'dist'), { recursive: true });
const dist = await mkdtemp(join(projectRoot, 'dist/test-'));
const [database, inbox, port] = await Promise.all([
  createTestDatabase({ empty: true }),
  startInbox(),
  freePort(0),
]);
afterAll(() => Promise.all([database.drop(), inbox.stop(), rm(dist, { recursive: true })]));

const script = `/_expo/entry-${'a'.repeat(32)}.js`;
await buildServer(join(dist, 'server'));
await mkdir(join(dist, 'web/_expo'), { recursive: true });
await writeFile(join(dist, 'web/index.html'), '<p>the page');
await writeFile(join(dist, 'web', script), 'theScript()');
await prepareForServing(join(dist, 'web'));

const url = `http://127.0.0.1:${port}`;
const settings = {
  DATABASE_URL: database.url,
  PUBLIC_URL: `${url}/`,
  PORT: String(port),
  SERVER_SECRET: randomBytes(32).toString('base64'),
  FILES_DIR: join(dist, 'files'),
  SMTP_URL: `smtp+plain://127.0.0.1:${inbox.port}`,
  MAIL_FROM: 'no-reply@example.test',
  CHAIN_NAME: 'No chain',
  CHAIN_ID: '31337',
  CHAIN_RPC_URL: `${url}/no-node`,
  CHAIN_PRIVATE_KEY: randomBytes(32).toString('hex'),
};

function run(program: string, env: NodeJS.ProcessEnv, ...args: string[]) {
  const child = spawn(process.execPath, [join(dist, 'server', program), ...args], { env });
  onTestFinished(() => void child.kill());
  const result = { code: null, output: '' };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (result.output += text));
  return { child, result, ended: once(child, 'close').then(([code]) => ({ ...result, code })) };
}

test('the built server migrates, serves the API and the app, and stops when asked', async () => {
  const METRICS_PORT = String(await steadyPort());
  const { child, result, ended } = run('main.js', {
    ...settings,
    METRICS_PORT,
    DRAIN_SECONDS: '3',
  });
  await expect.poll(() => result.output, { timeout: 60_000 }).toContain('listening');

  await callRaw({ url }, 'POST', '/auth/send-code', { email: 'an@example.test' });
  expect(inbox.to('an@example.test')[0].code).toMatch(/^\d{6}$/);

  const screen = await fetch(`${url}/contracts/new`);
  expect(await screen.text()).toBe('<p>the page');
  expect(screen.headers.get('cache-control')).toBe('no-cache');
  expect(screen.headers.get('content-security-policy')).toContain("script-src 'self'");
  const code = await fetch(url + script, { headers: { 'Accept-Encoding': 'br' } });
  expect(await code.text()).toBe('theScript()');
  expect(code.headers.get('content-encoding')).toBe('br');
  expect(code.headers.get('cache-control')).toContain('immutable');
  for (const path of ['/_expo/gone.js', '/api/v1/nothing', '/..%2fserver/main.js']) {
    expect((await fetch(url + path)).status, path).toBe(404);
  }

  const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  expect(metrics).toMatch(/^giaplai_requests_total{operation="\w+",status="200"} 1$/m);
  expect(metrics).toContain('giaplai_file_store_up 1');
  expect(metrics).not.toMatch(/^giaplai.* NaN$/im);
  expect(await (await fetch(`${url}/metrics`)).text()).toBe('<p>the page');

  const statusOf = async (path: string) => (await fetch(url + path)).status;
  expect(await statusOf('/ready')).toBe(200);
  child.kill('SIGTERM');
  await expect.poll(() => result.output, { timeout: 60_000 }).toContain('stopping');
  expect(await Promise.all(['/ready', '/api/v1/chain'].map(statusOf))).toEqual([503, 200]);
  expect((await ended).code).toBe(0);
});

test('it refuses to start on bad settings, naming each and showing no value', async () => {
  const bad = {
    ...settings,
    DATABASE_URL: '',
    SERVER_SECRET: 'hunter2',
    PORT: 'eighty',
    PUBLIC_URL: 'example.vn',
  };
  const { code, output } = await run('main.js', bad).ended;

  expect(code).toBe(1);
  expect(output.trim().split('\n').slice(1)).toEqual([
    '  DATABASE_URL: is not set',
    '  PUBLIC_URL: must be an address such as https://example.vn',
    '  SERVER_SECRET: must be at least 32 random characters',
    '  PORT: must be a port number',
  ]);
});

test('the public address must be one where a browser has its cryptography', () => {
  expect(() => readSettings({ ...settings, PUBLIC_URL: 'http://example.vn' })).toThrow(
    'PUBLIC_URL: must use https',
  );
  expect(readSettings({ ...settings, PUBLIC_URL: ' HTTPS://Example.vn/ ' }).PUBLIC_URL).toBe(
    'https://example.vn',
  );
});

test('.env.example lists every setting', async () => {
  const example = await readFile(join(projectRoot, '.env.example'), 'utf8');
  expect(example.match(/(?<=^(# )?)[A-Z][A-Z0-9_]+(?==)/gm)!.sort()).toEqual(
    [...settingNames].sort(),
  );
});

test('an admin command runs, or says which option is wrong', async () => {
  const admin = (to: string) => run('admin/main.js', settings, 'send-test-mail', '--to', to).ended;
  const [sent, refused] = await Promise.all([admin('Ops@Example.test'), admin('ops')]);

  expect(sent.code).toBe(0);
  expect(inbox.to('ops@example.test')).toHaveLength(1);
  expect(refused).toEqual({
    code: 1,
    output: expect.stringMatching(/^--to: Enter a valid e-mail/),
  });
});

test('the built server holds nothing from dev/, and a build that did would be refused', async () => {
  const server = join(dist, 'server');
  await checkRelease(server);

  await writeFile(
    join(server, 'stray.js.map'),
    JSON.stringify({ sources: ['../../dev/stand-ins.ts'] }),
  );
  await expect(checkRelease(server)).rejects.toThrow('dev/stand-ins.ts');
});

test.each(['src', 'client', 'core', 'server', 'companion'])(
  '%s/ holds no test login',
  async (folder) => {
    const logins = [
      testPassword,
      fixedSigningCode,
      ...Object.values(cast).map(({ email }) => email),
    ];
    const files = await filesIn(join(projectRoot, folder), /\.(tsx?|js|json)$/);
    const sources = await Promise.all(
      files.filter((file) => !file.includes('node_modules')).map((file) => readFile(file, 'utf8')),
    );
    expect(sources).not.toEqual([]);
    expect(logins.filter((login) => sources.some((source) => source.includes(login)))).toEqual([]);
  },
);
