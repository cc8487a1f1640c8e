import { constants, verify, X509Certificate } from 'node:crypto';
import { signOnToken } from '@giaplai/companion/drivers/driver';
import { scanTokens } from '@giaplai/companion/drivers/scan';
import { findCertificates } from '@giaplai/companion/pkcs11/certificates';
import { CKF, CKR } from '@giaplai/companion/pkcs11/constants';
import { faultOf } from '@giaplai/companion/pkcs11/faults';
import { loadLibrary, Pkcs11Error, type Library } from '@giaplai/companion/pkcs11/library';
import { signDigests } from '@giaplai/companion/pkcs11/sign';
import { afterAll, expect, test } from 'vitest';
import { testAuthority } from '../../../dev/certificates/authority';
import { sha256 } from '../../../dev/certificates/keys';
import { createSoftToken, softTokenDriver, tokenPin } from '../../../dev/token/soft-token';

const rsa = testAuthority.issue({ name: 'RSA' });
const ec = testAuthority.issue({ name: 'EC', key: 'ec' });
const strict = testAuthority.issue({ name: 'A PIN for each signature', key: 'ec' });
const keyless = testAuthority.issue({ name: 'No key', key: 'ec' });
const renewed = testAuthority.issue({ name: 'The RSA key, under another id' });
const token = createSoftToken([
  rsa,
  ec,
  { ...strict, asksEachTime: true },
  { der: keyless.der },
  { der: renewed.der },
  { der: testAuthority.ca },
]);

const library = loadLibrary(softTokenDriver);
library('C_Initialize', null);
afterAll(() => {
  library('C_Finalize', null);
  token.destroy();
});

const documents = [Buffer.from('the body'), Buffer.from('the PDF')];
const digests = documents.map((document) => sha256(document));
const base64 = (der: Uint8Array) => Buffer.from(der).toString('base64');
const heldAs = ({ der }) =>
  findCertificates(library).find(({ held }) => held.certificate === base64(der))!.held;

/** SoftHSM cannot lock or be pulled out during a call, so `afterCall` plays that part. */
function attempt(order: object, afterCall: Library = () => undefined) {
  const pins: (string | null)[] = [];
  const watched: Library = (name, ...args) => {
    if (name === 'C_Login') pins.push(args[2] && String(args[2]));
    library(name, ...args);
    afterCall(name, ...args);
  };
  try {
    signDigests(watched, { held: heldAs(rsa), digests, pin: tokenPin, ...order });
    return { code: null, pins };
  } catch (error) {
    return { code: faultOf(error).code, pins };
  }
}

const withFlag = (flag: number) => (name, _slot, info) => {
  if (name === 'C_GetTokenInfo') info.flags |= flag;
};

test('certificates are listed once each, with the issuers on their token', async () => {
  const { candidates, faults } = await scanTokens([softTokenDriver, softTokenDriver]);
  expect(faults).toEqual([]);
  expect(candidates).toHaveLength(5);
  expect(candidates.find(({ held }) => held.certificate === base64(ec.der))).toMatchObject({
    held: { scheme: 'ecdsa', token: { label: 'SoftHSM', isLocked: false } },
    chain: [base64(testAuthority.ca)],
  });
});

test.each([
  ['RSA', rsa, 'rsa-pkcs1', {}],
  ['RSA-PSS', rsa, 'rsa-pss', { padding: constants.RSA_PKCS1_PSS_PADDING, saltLength: 32 }],
  ['ECDSA', ec, 'ecdsa', { dsaEncoding: 'ieee-p1363' }],
  ['a key that wants the PIN for each signature', strict, 'ecdsa', { dsaEncoding: 'ieee-p1363' }],
  ['a renewed certificate', renewed, 'rsa-pkcs1', {}],
])('%s signs two digests', async (_, certificate, scheme, options) => {
  const signatures = await signOnToken(softTokenDriver, {
    held: { ...heldAs(certificate), scheme },
    digests,
    pin: tokenPin,
  });
  const key = { key: new X509Certificate(certificate.der).publicKey, ...options };
  expect(
    signatures.map((signature, index) => verify('sha256', documents[index], key, signature)),
  ).toEqual([true, true]);
});

test('a wrong PIN is tried once, and an empty one not at all', () => {
  expect(attempt({ pin: '0000', held: heldAs(strict) })).toEqual({
    code: 'pin_wrong',
    pins: ['0000'],
  });
  expect(attempt({ pin: '' })).toEqual({ code: 'required', pins: [] });
});

test('the PIN goes neither to another token nor to a locked one', () => {
  const held = heldAs(rsa);
  expect(attempt({ held: { ...held, token: { ...held.token, serial: 'another' } } })).toEqual({
    code: 'token_removed',
    pins: [],
  });
  expect(attempt({}, withFlag(CKF.USER_PIN_LOCKED))).toEqual({ code: 'pin_locked', pins: [] });
});

test('a token with a keypad is left to ask for the PIN', () => {
  expect(attempt({ pin: '' }, withFlag(CKF.PROTECTED_AUTHENTICATION_PATH)).pins).toEqual([null]);
});

test('a token pulled out while it signs is reported as removed', () => {
  const pullOut: Library = (name) => {
    if (name === 'C_Sign' || name === 'C_Logout') throw new Pkcs11Error(name, CKR.DEVICE_REMOVED);
  };
  expect(attempt({}, pullOut)).toEqual({ code: 'token_removed', pins: [tokenPin] });
});

test('a certificate without its key is named as such', () => {
  expect(attempt({ held: heldAs(keyless) }).code).toBe('token_key_missing');
});
