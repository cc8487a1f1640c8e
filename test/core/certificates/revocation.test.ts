import { readCrls } from '@giaplai/core/certificates/crl';
import { readOcspResponses } from '@giaplai/core/certificates/ocsp';
import { oids } from '@giaplai/core/certificates/oids';
import { id_BaseCRLNumber, id_IssuingDistributionPoint } from 'pkijs';
import { describe, expect, test } from 'vitest';
import * as der from '../../../dev/certificates/der';
import { ecKeyFor } from '../../../dev/certificates/keys';
import { extension, extensions } from '../../../dev/certificates/make-certificate';
import { makeCrl } from '../../../dev/certificates/make-status';
import { ca, crlBy, inDays, judged, leafWith, now, ocspOn, root } from './pki';

const addresses = [
  extensions.ocspAt('http://ca.test/ocsp'),
  extensions.crlAt('http://ca.test/crl'),
];
const leaf = leafWith({ extensions: addresses });
const impostor = { ...ca, privateKey: ecKeyFor('impostor') };
const unknown = 'unknown: no_revocation_data';

const scope = (...fields) => [
  extension(id_IssuingDistributionPoint, der.sequence(...fields), true),
];
const partAt = (url) => scope(der.tagged(0, der.tagged(0, der.uri(url))));
const dated = (from, to, withdrawn?) =>
  makeCrl({ signer: ca, thisUpdate: inDays(from), nextUpdate: inDays(to) }, withdrawn);

test.each([
  ['no list', [], unknown],
  ['a list that names it', [crlBy(ca, [[leaf.serial, 'revoked']])], 'revoked'],
  ['a list that has it on hold', [crlBy(ca, [[leaf.serial, 'suspended']])], 'suspended'],
  [
    'a hold that a later list has lifted',
    [dated(-2, 1, [[leaf.serial, 'suspended']]), crlBy(ca)],
    'valid',
  ],
  [
    'a revocation that a later list leaves out',
    [dated(-2, 1, [[leaf.serial, 'revoked']]), crlBy(ca)],
    'revoked',
  ],
  ['a list that is out of date', [dated(-9, -1)], unknown],
  ['a list from the future', [dated(1, 2)], unknown],
  ['a list signed by another key', [crlBy(impostor)], unknown],
  ['a list that is cut short', [crlBy(ca).subarray(0, -9)], unknown],
  ['a delta list', [crlBy(ca, [], [extension(id_BaseCRLNumber, der.integer('01'))])], unknown],
  ['a list of CAs only', [crlBy(ca, [], scope(der.value(0x82, Buffer.of(0xff))))], unknown],
  ['its own part of a split list', [crlBy(ca, [], partAt('http://ca.test/crl'))], 'valid'],
  ['another part of a split list', [crlBy(ca, [], partAt('http://ca.test/other'))], unknown],
])('CRL: %s', async (_, crls, expected) => {
  expect(await judged(leaf, { crls: [crlBy(root), ...crls] })).toBe(expected);
});

test('the CA is checked too', async () => {
  expect(await judged(leaf, { crls: [crlBy(ca)] })).toBe(unknown);
  expect(await judged(leaf, { crls: [crlBy(ca), crlBy(root, [[ca.serial, 'revoked']])] })).toBe(
    'revoked',
  );
});

test('the last of 100,000 entries is found', async () => {
  const others = Array.from({ length: 99_999 }, (_, at) => [`${10_000_000 + at}`, 'revoked']);
  const long = crlBy(ca, [...others, [leaf.serial, 'suspended']]);
  expect(await judged(leaf, { crls: [crlBy(root), long] })).toBe('suspended');
});

const responder = (sketch = {}) => ({
  signer: leafWith({ name: 'OCSP', extensions: [extensions.onlyFor(oids.ocspSigning)], ...sketch }),
});

test.each([
  ['good', ocspOn(leaf, 'good'), 'valid'],
  ['revoked', ocspOn(leaf, 'revoked'), 'revoked'],
  ['on hold', ocspOn(leaf, 'suspended'), 'suspended'],
  ['not known to the responder', ocspOn(leaf, 'unknown'), unknown],
  ['about another certificate', ocspOn(leafWith({ serial: '07' }), 'good'), unknown],
  ['from the CA’s responder', ocspOn(leaf, 'good', responder()), 'valid'],
  ['from an expired responder', ocspOn(leaf, 'good', responder({ notAfter: inDays(-1) })), unknown],
  ['from another CA’s responder', ocspOn(leaf, 'good', responder({ issuer: impostor })), unknown],
  ['from the subscriber', ocspOn(leaf, 'good', { signer: leaf }), unknown],
  ['signed by an unrelated key', ocspOn(leaf, 'good', { signer: impostor }), unknown],
  ['fresh, with no end', ocspOn(leaf, 'good', { thisUpdate: now, nextUpdate: undefined }), 'valid'],
  [
    '30 days old, with no end',
    ocspOn(leaf, 'good', { thisUpdate: inDays(-30), nextUpdate: undefined }),
    unknown,
  ],
  ['30 days old, with a distant end', ocspOn(leaf, 'good', { thisUpdate: inDays(-30) }), unknown],
  ['“try later”', der.sequence(der.enumerated(3)), unknown],
])('OCSP: %s', async (_, answer, expected) => {
  expect(await judged(leaf, { crls: [crlBy(root)], ocsp: [answer] })).toBe(expected);
});

describe('fetching', () => {
  async function fetching(certificate, { ocsp = [], rootCrl = crlBy(root) } = {}) {
    const asked = [];
    const source = {
      askResponder: async (url) => (asked.push(url), readOcspResponses(ocsp)),
      downloadCrl: async (url) => (asked.push(url), readCrls([crlBy(ca)])),
    };
    return [await judged(certificate, { crls: [rootCrl], source }), ...asked];
  }

  test('the list is fetched only when the responder does not answer', async () => {
    expect(await fetching(leaf, { ocsp: [ocspOn(leaf, 'good')] })).toEqual([
      'valid',
      'http://ca.test/ocsp',
    ]);
    expect(await fetching(leaf)).toEqual(['valid', 'http://ca.test/ocsp', 'http://ca.test/crl']);
  });

  test('nothing is fetched for a chain that does not verify, or from an address that is not on the web', async () => {
    expect(await fetching(leafWith({ extensions: addresses, issuer: impostor }))).toEqual([
      'untrusted: no_path',
    ]);
    expect(await fetching(leafWith({ extensions: addresses, notAfter: inDays(-1) }))).toEqual([
      'expired',
    ]);
    expect(await fetching(leaf, { rootCrl: crlBy(root, [[ca.serial, 'revoked']]) })).toEqual([
      'revoked',
    ]);
    expect(
      await fetching(leafWith({ extensions: [extensions.crlAt('ldap://ca.test/crl')] })),
    ).toEqual([unknown]);
  });
});
