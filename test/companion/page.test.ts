import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  driverPathSchema,
  readPreferences,
  serverAddressSchema,
} from '@giaplai/companion/preferences';
import { startCompanion } from '@giaplai/companion/start';
import { listen } from '@giaplai/server/http/listen';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';

const folder = mkdtempSync(join(tmpdir(), 'giaplai-companion-'));
const preferencesFile = join(folder, 'companion.json');
const companion = await startCompanion({ preferencesFile, driverFolders: [] });
const { origin, hostname, port } = new URL(companion.url);
beforeEach(() => writeFileSync(preferencesFile, '{ damaged'));
afterAll(() => {
  companion.stop();
  rmSync(folder, { recursive: true });
});

/** Not fetch, which would not send another Host. */
function ask(path: string, headers = {}, form?: Record<string, string>) {
  return new Promise<{ status: number; text: string }>((resolve, reject) => {
    request(
      new URL(path, companion.url),
      { method: form ? 'POST' : 'GET', headers },
      async (answer) =>
        resolve({
          status: answer.statusCode!,
          text: Buffer.concat(await answer.toArray()).toString(),
        }),
    )
      .on('error', reject)
      .end(form && String(new URLSearchParams(form)));
  });
}

const turnNow = async () => /name="turn" value="(.*?)"/.exec((await ask('sign')).text)![1]!;
const submit = async (action: string, value: string, headers: object = { origin }) =>
  ask(`do/${action}`, headers, { turn: await turnNow(), value });

test('it listens on loopback, and only under its secret address', async () => {
  expect(hostname).toBe('127.0.0.1');
  expect((await ask('sign')).text).toContain('Kết nối với Giáp Lai');
  for (const path of ['/', '/sign', `/${'0'.repeat(32)}/sign`])
    expect((await ask(path)).status).toBe(404);
});

test.each([
  { origin: 'https://other.test' },
  { origin: 'null' },
  { origin: `http://127.0.0.1:${Number(port) + 1}` },
  { origin, host: `other.test:${port}` },
  { 'sec-fetch-site': 'cross-site' },
  { 'sec-fetch-site': 'same-site' },
])('another page gets no answer and changes nothing: case %#', async (headers) => {
  expect(await ask('sign', headers)).toEqual({ status: 403, text: '' });
  expect(await submit('language', 'en', headers)).toEqual({ status: 403, text: '' });
  expect(await readPreferences(preferencesFile)).toEqual({});
});

test('a form works once, and not without an origin', async () => {
  expect((await submit('language', 'vi', {})).status).toBe(403);
  const turn = await turnNow();
  await ask('do/language', { origin }, { turn, value: 'en' });
  await ask('do/language', { origin }, { turn, value: 'vi' });
  expect((await ask('sign')).text).toContain('Connect to Giáp Lai');
});

test('a server that sends the companion elsewhere is neither followed nor saved', async () => {
  const server = await listen('127.0.0.1', 0);
  onTestFinished(() => server.socket.close().closeAllConnections());
  const paths: string[] = [];
  server.socket.on('request', ({ url }, answer) => {
    paths.push(url!);
    answer.writeHead(307, { Location: '/elsewhere' }).end();
  });
  await submit('server', `127.0.0.1:${server.port}`);
  expect(paths).toEqual(['/api/v1/trusted-roots']);
  expect((await ask('sign')).text).toContain('Không kết nối được máy chủ');
  expect(await readPreferences(preferencesFile)).toEqual({});
});

test('a refused address comes back in its field, as text', async () => {
  await submit('server', '"><b>a b');
  const { text } = await ask('sign');
  expect(text).toContain('value="&quot;&gt;&lt;b&gt;a b"');
  expect(text).toContain('Vui lòng nhập địa chỉ https');
});

test.each([
  [' HopDong.Example.vn ', 'https://hopdong.example.vn'],
  ['https://example.vn:8443/contracts/1/sign?x', 'https://example.vn:8443'],
  ['localhost:3000/', 'http://localhost:3000'],
  ['localhost.example.vn', 'https://localhost.example.vn'],
  ['http://example.vn', undefined],
  ['an@example.vn', undefined],
  ['', undefined],
])('the server address %j is read as %s', (typed, address) => {
  expect(serverAddressSchema.safeParse(typed).data).toBe(address);
});

test('a driver’s path may be pasted with its quotes, or left empty', () => {
  expect(driverPathSchema.parse(' "C:\\Program Files\\a.dll" ')).toBe('C:\\Program Files\\a.dll');
  expect(driverPathSchema.parse(' ')).toBeUndefined();
});

test('the page has the app’s colours', () => {
  const theme = readFileSync('src/theme.ts', 'utf8').toLowerCase();
  const colours = [
    ...readFileSync('companion/static/page.css', 'utf8').matchAll(/--([a-z-]+): (#\w+);/g),
  ];
  expect(colours.length).toBeGreaterThan(20);
  for (const [, name, colour] of colours)
    expect(theme).toContain(` ${name!.replace('-', '')}: '${colour}'`);
});
