import { generateKeyPairSync } from 'node:crypto';
import { readCertificate, readCertificates } from '@giaplai/core/certificates/certificate';
import { describeCertificate, holderOf } from '@giaplai/core/certificates/describe';
import { certificatesIn } from '@giaplai/core/certificates/files';
import { handOffCodeSchema, handOffQrText } from '@giaplai/core/certificates/hand-off';
import { oids } from '@giaplai/core/certificates/oids';
import fc from 'fast-check';
import { id_NameConstraints } from 'pkijs';
import { expect, test } from 'vitest';
import { nil, sequence } from '../../../dev/certificates/der';
import { ecKeyFor, sharedRsaKey } from '../../../dev/certificates/keys';
import { extension, extensions } from '../../../dev/certificates/make-certificate';
import { ca, caNamed, inDays, judged, leafWith, root } from './pki';

const keyOf = (type, options) => generateKeyPairSync(type, options).privateKey;

test.each([
  ['nothing amiss', {}, 'valid'],
  ['a P-384 key', { privateKey: keyOf('ec', { namedCurve: 'P-384' }) }, 'valid'],
  [
    'e-mail as its only extended use',
    { extensions: [extensions.onlyFor('1.3.6.1.5.5.7.3.4')] },
    'valid',
  ],
  ['an unknown extension', { extensions: [extension('2.999.7', nil)] }, 'valid'],
  ['an end in the past', { notAfter: inDays(-1) }, 'expired'],
  ['a start in the future', { notBefore: inDays(1) }, 'not_yet_valid'],
  [
    'an unknown critical extension',
    { extensions: [extension('2.999.7', nil, true)] },
    'untrusted: unhandled_extension',
  ],
  ['a key for encryption only', { extensions: [extensions.usage(0x20)] }, 'untrusted: wrong_usage'],
  [
    'a web server’s purpose',
    { extensions: [extensions.onlyFor(oids.serverAuth)] },
    'untrusted: wrong_usage',
  ],
  [
    'RSA of 1024 bits',
    { privateKey: keyOf('rsa', { modulusLength: 1024 }) },
    'untrusted: weak_key',
  ],
  [
    'a curve of 224 bits',
    { privateKey: keyOf('ec', { namedCurve: 'P-224' }) },
    'untrusted: weak_key',
  ],
  ['its own signature', { issuer: undefined }, 'untrusted: no_path'],
  [
    'the CA’s name but another’s signature',
    { issuer: { ...ca, privateKey: ecKeyFor('forger') } },
    'untrusted: no_path',
  ],
])('a certificate with %s', async (_, sketch, expected) => {
  expect(await judged(leafWith(sketch))).toBe(expected);
});

test('the certificate in question is the one judged, whatever else is in the list', async () => {
  const expired = leafWith({ notAfter: inDays(-1), serial: '01' });
  expect(await judged(expired, { pool: [expired, ca, leafWith()] })).toBe('expired');
});

test('a root that comes with the chain is not trusted, and a trusted root does not sign', async () => {
  const stranger = caNamed('Root', { serial: '02' });
  expect(await judged(leafWith({ issuer: stranger }), { pool: [stranger] })).toBe(
    'untrusted: no_path',
  );
  expect(await judged(root)).toBe('untrusted: no_path');
});

test.each([
  ['lies below a CA that allows none', caNamed('Sub', { issuer: ca }), 'untrusted: path_too_long'],
  ['is a subscriber', leafWith({ name: 'Sub' }), 'untrusted: not_a_ca'],
  ['has expired', caNamed('Sub', { issuer: root, notAfter: inDays(-1) }), 'expired'],
  [
    'has name constraints',
    caNamed('Sub', { issuer: root, extensions: [extension(id_NameConstraints, sequence())] }),
    'untrusted: unhandled_extension',
  ],
])('an issuer that %s', async (_, issuer, expected) => {
  expect(await judged(leafWith({ issuer }), { pool: [ca, issuer] })).toBe(expected);
});

test('SHA-1 is refused, except in a root’s signature on itself', async () => {
  const trusted = caNamed('Old root', { privateKey: sharedRsaKey(), withSha1: true });
  expect(await judged(leafWith({ issuer: trusted }), { trusted })).toBe('valid');
  expect(await judged(leafWith({ issuer: trusted, withSha1: true }), { trusted })).toBe(
    'untrusted: weak_hash',
  );
});

test('each CA certificate of the issuer’s name is tried', async () => {
  const lapsed = caNamed('CA', {
    issuer: root,
    serial: '03',
    privateKey: ca.privateKey,
    notAfter: inDays(-1),
  });
  const rekeyed = caNamed('CA', { issuer: root, serial: '04' });
  expect(await judged(leafWith(), { pool: [lapsed, rekeyed, ca] })).toBe('valid');
  expect(await judged(leafWith(), { pool: [lapsed, rekeyed] })).toBe('expired');
});

test('certificates that all sign each other come to an end', async () => {
  const privateKey = ecKeyFor('ring');
  const pool = Array.from({ length: 12 }, (_, at) =>
    caNamed('Ring', { privateKey, serial: `${10 + at}` }),
  );
  expect(await judged(leafWith({ issuer: pool[0] }), { pool, crls: [] })).toBe(
    'untrusted: no_path',
  );
});

test('a change to any signed byte is never valid, and never a crash', async () => {
  const leaf = leafWith({
    extensions: [extensions.usage(0xc0), extensions.crlAt('http://ca.test/crl')],
  });
  const max = readCertificate(leaf.der).signed.bytes.length;
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 4, max }),
      fc.integer({ min: 1, max: 255 }),
      async (at, flip) => {
        const der = leaf.der.map((byte, index) => (index === at ? byte ^ flip : byte));
        for (const readable of readCertificates([der])) {
          describeCertificate(readable);
          expect(await judged({ ...leaf, der }, { crls: [] })).toBe('untrusted: no_path');
        }
      },
    ),
    { seed: 5, numRuns: 100 },
  );
});

test('the holder is read from every UID, and from nowhere else', () => {
  const holder = (sketch) => holderOf(readCertificate(leafWith(sketch).der));
  expect(holder({ userIds: ['MST:0201311397003', 'cccd: 001090000000', 'BHXH:1'] })).toEqual({
    taxCodes: ['0201311397-003'],
    personalNumbers: ['001090000000'],
  });
  expect(holder({ name: 'X, UID=MST:0100109106' })).toEqual({ taxCodes: [], personalNumbers: [] });
});

test('a certificate file is read however it was saved', () => {
  const text = Buffer.from(ca.der).toString('base64');
  const pem = `-----BEGIN CERTIFICATE-----\r\n${text.replace(/.{64}/g, '$&\r\n')}\r\n-----END CERTIFICATE-----\r\n`;
  const found = (file) => certificatesIn(Buffer.from(file)).map(({ sha256 }) => sha256);
  for (const file of [
    ca.der,
    [...ca.der, 0x0d, 0x0a],
    text,
    pem,
    `\ufeff${pem}`,
    `0 s:CN = CA\n${pem}`,
  ])
    expect(found(file)).toEqual([readCertificate(ca.der).sha256]);
  expect(found(pem + pem)).toHaveLength(2);
  for (const file of ['', 'không phải chứng thư', ca.der.subarray(0, 100)])
    expect(found(file)).toEqual([]);
});

test('a hand-off code is taken as people type it, or from its QR code', () => {
  for (const typed of ['01ABC-DEFGH', ' oLabc defgh\n', handOffQrText('01ABCDEFGH')])
    expect(handOffCodeSchema.parse(typed)).toBe('01ABCDEFGH');
  expect(() => handOffCodeSchema.parse('01ABC')).toThrow('hand_off_code_format');
});
