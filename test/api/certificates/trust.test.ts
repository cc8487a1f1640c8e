import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { readCertificate } from '@giaplai/core/certificates/certificate';
import { certificateEndpoints } from '@giaplai/core/certificates/endpoints';
import { parseCommand } from '@giaplai/server/admin/arguments';
import { fetchLimited } from '@giaplai/server/certificates/fetch-limited';
import { realPki } from '@giaplai/server/certificates/pki-settings';
import { certificates } from '@giaplai/server/certificates/subject';
import { listen } from '@giaplai/server/http/listen';
import { afterAll, expect, test } from 'vitest';
import { TestAuthority } from '../../../dev/certificates/authority';
import { madeUpIdNumber } from '../../../dev/identity/made-up-holder';
import { signWithCertificate } from '../../../dev/sample/certificate-steps';
import { agreeContract } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';

const { socket, port } = await listen('127.0.0.1', 0);
const authority = new TestAuthority(`http://127.0.0.1:${port}`);
const asked: string[] = [];
socket.on('request', async (request, response) => {
  const { url, headers } = request;
  asked.push([url, headers.authorization].filter(Boolean).join(' '));
  if (url === '/slow') return response.write('0');
  if (url === '/moved') return response.writeHead(301, { location: '/root.crl' }).end();
  if (url === '/elsewhere')
    return response.writeHead(302, { location: `http://localhost:${port}/root.crl` }).end();
  if (url.startsWith('/crt/')) return response.end(authority.root);
  response.end(authority.answer(url, await buffer(request), new Date()));
});
afterAll(() => socket.close().closeAllConnections());

const server = await serverForTests();
const pki = realPki(server.db, { TIMESTAMP_URL: `http://user:p%40ss@127.0.0.1:${port}/tsa` });
server.services.pki = pki;

async function admin(...args: string[]) {
  const { command, options } = parseCommand(certificates.adminCommands, args);
  return command.runOffline?.(options) ?? command.run(server.services, options);
}
function saved(name: string, bytes: Uint8Array | string) {
  writeFileSync(join(server.dataDir, name), bytes);
  return join(server.dataDir, name);
}
const rootFile = saved('root.der', authority.root);

test('a real server trusts what its operator adds and nothing else, and asks the CA over HTTP', async () => {
  const [an, binh] = [await server.signUp(), await server.signUp()];
  const certificate = {
    ...authority.issue({ name: 'An', idNumber: madeUpIdNumber(an.user.email) }),
    chain: [],
  };
  const sign = async () =>
    signWithCertificate(an, await agreeContract([an, binh]), { certificate });

  expect(await an.api.call(certificateEndpoints.methods, {})).toEqual({
    providers: [],
    usbToken: false,
  });
  await expect(pki.demandReady()).rejects.toThrow(/^TIMESTAMP_URL/);
  await expect(admin('trust', 'add', rootFile)).rejects.toThrow('is not a national root');
  await admin('trust', 'add', saved('ca.der', authority.ca));
  await expect(sign()).rejects.toMatchObject({ code: 'certificate_untrusted' });
  expect(asked).toEqual([]);

  await admin('trust', 'add', '--as', 'root', rootFile);
  await admin('trust', 'add', '--as', 'timestamp-root', saved('tsa.der', authority.timestampRoot));
  await pki.demandReady();
  expect((await admin('trust', 'list')).match(/^\S+/gm)).toEqual([
    'intermediate',
    'root',
    'timestamp-root',
  ]);
  expect((await sign()).signatures).toHaveLength(1);
  expect(asked).toEqual([
    '/root.crl',
    '/ocsp',
    '/ocsp',
    `/tsa Basic ${btoa('user:p@ss')}`,
    '/tsa.crl',
  ]);

  await admin(
    'trust',
    'remove',
    readCertificate(authority.root)
      .sha256.toUpperCase()
      .replace(/..(?=.)/g, '$&:'),
  );
  await expect(sign()).rejects.toMatchObject({ code: 'certificate_untrusted' });
  await expect(admin('trust', 'remove', 'abcd')).rejects.toThrow('abcd is not on the list.');
});

test('a downloaded root that does not match its pin is not trusted', async () => {
  const before = await admin('trust', 'list');
  await expect(admin('trust', 'download', '--from', `${authority.url}/crt`)).rejects.toThrow(
    'vnrca-rs.p7b was not added: it does not hold the pinned root',
  );
  expect(await admin('trust', 'list')).toBe(before);
});

test('a fetch stops at its size, at its time, and at a redirect to another host', async () => {
  const get = (path, limits = {}) =>
    fetchLimited({ url: authority.url + path, maxBytes: 10_000, timeoutMs: 60_000, ...limits });
  expect((await get('/moved')).length).toBeGreaterThan(100);
  await expect(get('/moved', { maxBytes: 100 })).rejects.toThrow('more than 100 bytes');
  await expect(get('/slow', { timeoutMs: 100 })).rejects.toThrow('timeout');
  await expect(get('/elsewhere')).rejects.toThrow('status 302');
});

test('check-certificate prints a line for each file, and asks no server', async () => {
  const standings = ['good', 'not_yet_valid', 'expired', 'suspended', 'revoked'];
  const files = standings.map((standing) =>
    saved(`${standing}.cer`, authority.issue({ name: 'Ánh', standing }).der),
  );
  const pem = (der) =>
    `-----BEGIN CERTIFICATE-----\n${Buffer.from(der).toString('base64')}\n-----END CERTIFICATE-----\n`;
  files.push(
    saved('chain.pem', [authority.ca, authority.issue({ name: 'Ánh' }).der].map(pem).join('')),
    saved('notes.txt', 'ghi chú'),
  );
  for (const name of ['root.crl', 'ca.crl'])
    saved(name, authority.answer(`/${name}`, new Uint8Array(), new Date()));
  asked.length = 0;

  const options = ['--trust', rootFile, '--pool', server.dataDir, '--crls', server.dataDir];
  const lines = (await admin('check-certificate', ...options, ...files))
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines.map(({ status }) => status)).toEqual([
    'valid',
    ...standings.slice(1),
    'valid',
    'unknown',
  ]);
  expect(lines[4]).toEqual({
    file: files[4],
    status: 'revoked',
    reason: '“Ánh” has been revoked.',
  });
  expect(await admin('check-certificate', '--trust', rootFile, files[5])).toContain(
    '"status":"unknown"',
  );
  expect(asked).toEqual([]);
  await expect(
    admin('check-certificate', ...options, '--at', '2027-03-01 09:00', files[0]),
  ).rejects.toThrow('--at: Give a time with its zone');
});
