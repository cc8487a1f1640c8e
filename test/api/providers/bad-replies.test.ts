import { inspect } from 'node:util';
import { createProvider } from '@giaplai/server/certificates/providers/create-provider';
import { maxReplyBytes } from '@giaplai/server/certificates/providers/wire';
import { describe, expect, test } from 'vitest';
import { localProviderSettings } from '../../../dev/providers/local-providers';
import { partner, signerSecrets } from '../../../dev/providers/logins';
import { account, endingOf, login, serve, signal } from './local-server';

let answer: (request: Request) => Response | Promise<Response>;
const url = await serve((request) => answer(request));
const entries = localProviderSettings(url);
const provider = (id: string, more = {}) =>
  createProvider({ ...entries.find((entry) => entry.id === id)!, ...more });
const errorOf = (id: string, more = {}, stop = signal) =>
  provider(id, more)
    .listCertificates(login, stop)
    .catch((error) => error);
const unreachable = { name: 'ProviderError', kind: 'unreachable' };
const never = () => new Promise<Response>(() => undefined);

describe.each(entries.map(({ id }) => id))('%s', (id) => {
  test.each([
    ['a proxy’s page', () => new Response('<h1>Bad gateway</h1>', { status: 502 })],
    ['a page that calls itself a success', () => new Response('<h1>Maintenance</h1>')],
    ['JSON of another shape', () => Response.json([1, 2])],
  ])('takes %s as no answer', async (_, reply) => {
    answer = reply;
    expect(await errorOf(id)).toMatchObject(unreachable);
  });

  test('blanks out the secrets that a message quotes', async () => {
    const text = `Refused: ${login.password}, ${id === 'csc-pin' ? login.password : partner.secret}`;
    answer = () =>
      Response.json({ message: text, userMsg: text, error_description: text }, { status: 401 });
    const error = await errorOf(id);
    expect(error.providerMessage).toBe('Refused: •••, •••');
    expect(inspect(error, { depth: null })).not.toContain(signerSecrets.password);
  });
});

test('a silent provider is given up on, at the time limit or when the caller stops', async () => {
  answer = never;
  expect(await errorOf('vnpt', { timeoutSeconds: 0.05 })).toMatchObject(unreachable);
  const caller = new AbortController();
  answer = () => (caller.abort(), never());
  expect(await errorOf('vnpt', { timeoutSeconds: 600 }, caller.signal)).toMatchObject(unreachable);
});

test('a reply that never ends is given up on', async () => {
  answer = () =>
    new Response(new ReadableStream({ start: (stream) => stream.enqueue(Buffer.from('{')) }));
  expect(await errorOf('vnpt', { timeoutSeconds: 0.2 })).toMatchObject(unreachable);
});

test('a reply is read up to the size limit and no further', async () => {
  const ofSize = (size: number) => () => new Response('{"status_code":200}'.padEnd(size));
  answer = ofSize(maxReplyBytes);
  expect(await errorOf('vnpt')).toMatchObject({ certificates: [] });
  answer = ofSize(maxReplyBytes + 1);
  expect(await errorOf('vnpt')).toMatchObject(unreachable);
});

test('a redirect is not followed', async () => {
  const paths: string[] = [];
  answer = (request) => (
    paths.push(new URL(request.url).pathname),
    Response.redirect(`${url}/elsewhere`, 307)
  );
  expect(await errorOf('decision-769')).toMatchObject(unreachable);
  expect(paths).toEqual(['/ca/get_certificate']);
});

describe('the Decision 769 family', () => {
  const order = {
    id: 'a',
    session: account,
    keyId: '01',
    scheme: 'rsa-pkcs1',
    title: '',
    checkCode: '4821',
    digests: [new Uint8Array(32), new Uint8Array(32)],
  };
  const first = { doc_id: 'GiapLai-4821-1', signature_value: 'AQID' };

  test.each([
    ['one of two signatures', { status_code: '200', data: { signatures: [first] } }, 'waiting'],
    ['no time left', { status_code: 200, data: { expired_in: 0, signatures: null } }, 'timed_out'],
    ['an expired certificate', { status_code: 403, message: 'Certificate expired' }, 'rejected'],
    ['its own fault', { status_code: 500, message: 'Database timeout' }, 'unreachable'],
  ])('reads %s', async (_, body, state) => {
    answer = () => Response.json(body);
    expect((await endingOf(provider('vnpt'), order)).state).toBe(state);
  });

  test('fails at once where a CA answers later but no status call is set', async () => {
    answer = () => Response.json({ status_code: 200, data: { signed_files: null } });
    expect((await endingOf(provider('decision-769'), order)).state).toBe('failed');
  });

  test('reads a list of certificates that is the data itself', async () => {
    answer = () =>
      Response.json({ status_code: 200, data: [{ serial_number: '01', cert_data: 'AQ\r\nID' }] });
    const { certificates } = await provider('decision-769').listCertificates(login, signal);
    expect(certificates).toMatchObject([{ keyId: '01', certificate: Uint8Array.of(1, 2, 3) }]);
  });
});
