// docs/formats.md as a stranger would implement it. It must import nothing from this project.
import * as crypto from 'node:crypto';
import { Aes256Gcm, CipherSuite, DhkemX25519HkdfSha256, HkdfSha256 } from '@hpke/core';

const sorted = (_, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;
export const JCS = (value) => Buffer.from(JSON.stringify(value, sorted));
export const sha256 = (...parts) => crypto.hash('sha256', Buffer.concat(parts));
export const H = (value) => sha256(JCS(value));
export const fromHex = (text) => Buffer.from(text, 'hex');
export const fromBase64 = (text) => Buffer.from(text, 'base64');
const HKDF = (key, salt, info, n) => Buffer.from(crypto.hkdfSync('sha256', key, salt, info, n));

export function UUID(hex) {
  const bytes = fromHex(hex).subarray(0, 16);
  bytes[6] = (bytes[6] & 0x0f) | 0x40;
  bytes[8] = (bytes[8] & 0x3f) | 0x80;
  return bytes.toString('hex').replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

const rawKey = (pem) =>
  Buffer.from(crypto.createPublicKey(pem).export({ format: 'jwk' }).x!, 'base64url');
export const fingerprint = (person) => sha256(rawKey(person.publicKey), rawKey(person.signingKey));

export function accountFrom(seed) {
  const [x25519, ed25519, personal] = ['x25519', 'ed25519', 'personal'].map((use) =>
    HKDF(seed, '', `giaplai-account-1 ${use}`, 32),
  );
  // PKCS #8 as in RFC 8410, whose two object identifiers differ in their last byte.
  const load = (oidEnd, secret) => {
    const key = Buffer.concat([fromHex(`302e020100300506032b65${oidEnd}04220420`), secret]);
    return crypto.createPrivateKey({ key, format: 'der', type: 'pkcs8' });
  };
  const pem = (key) => crypto.createPublicKey(key).export({ format: 'pem', type: 'spki' });
  const signer = load('70', ed25519);
  return { x25519, personal, signer, publicKey: pem(load('6e', x25519)), signingKey: pem(signer) };
}

const actBytes = (signingKey, claim) => JCS({ format: 'giaplai-act-1', signingKey, ...claim });
export const act = ({ signer, signingKey }, claim) => ({
  signingKey,
  signature: crypto.sign(null, actBytes(signingKey, claim), signer).toString('base64'),
});
export const isValidAct = ({ signingKey, signature }, claim) =>
  crypto.verify(null, actBytes(signingKey, claim), signingKey, fromBase64(signature));

function material(key, salt, place) {
  const m = HKDF(key, salt, `giaplai-envelope-1 ${place.purpose}`, 76);
  const context = JCS({ part: 0, parts: 1, ...place });
  const isCtr = place.purpose === 'written-body';
  const iv = Buffer.concat([m.subarray(32, 44), Buffer.alloc(isCtr ? 4 : 0)]);
  const hmac = (ciphertext) =>
    crypto
      .createHmac('sha256', m.subarray(44))
      .update(fromHex(sha256(context)))
      .update(ciphertext)
      .digest();
  return {
    isCtr,
    context,
    hmac,
    cipher: [isCtr ? 'aes-256-ctr' : 'aes-256-gcm', m.subarray(0, 32), iv],
  };
}

export function seal(key, place, plaintext, salt = crypto.randomBytes(32)) {
  const { isCtr, context, hmac, cipher } = material(key, salt, place);
  const aes = crypto.createCipheriv(...cipher);
  if (!isCtr) aes.setAAD(context);
  const ciphertext = Buffer.concat([aes.update(plaintext), aes.final()]);
  return Buffer.concat([
    Buffer.of(1),
    salt,
    ciphertext,
    isCtr ? hmac(ciphertext) : aes.getAuthTag(),
  ]);
}

export function open(key, place, envelope) {
  const { isCtr, context, hmac, cipher } = material(key, envelope.subarray(1, 33), place);
  const tag = envelope.subarray(isCtr ? -32 : -16);
  const ciphertext = envelope.subarray(33, -tag.length);
  const aes = crypto.createDecipheriv(...cipher);
  if (!isCtr) aes.setAAD(context).setAuthTag(tag);
  else if (!crypto.timingSafeEqual(tag, hmac(ciphertext))) throw new Error('The tag differs.');
  return Buffer.concat([aes.update(ciphertext), aes.final()]);
}

const hpke = new CipherSuite({
  kem: new DhkemX25519HkdfSha256(),
  kdf: new HkdfSha256(),
  aead: new Aes256Gcm(),
});
const whole = (bytes) => new Uint8Array(bytes).buffer;
const infoFor = ({ contractId, recordId }) =>
  whole(JCS({ contractId, recordId, purpose: 'content-key' }));

export async function wrap(publicKey, place, contentKey) {
  const recipientPublicKey = await hpke.kem.deserializePublicKey(whole(rawKey(publicKey)));
  const { enc, ct } = await hpke.seal(
    { recipientPublicKey, info: infoFor(place) },
    whole(contentKey),
  );
  return Buffer.concat([Buffer.of(1), Buffer.from(enc), Buffer.from(ct)]).toString('base64');
}

export async function unwrap({ x25519 }, place, encryptedKey) {
  const bytes = fromBase64(encryptedKey);
  const recipientKey = await hpke.kem.deserializePrivateKey(whole(x25519));
  const enc = whole(bytes.subarray(1, 33));
  return Buffer.from(
    await hpke.open({ recipientKey, enc, info: infoFor(place) }, whole(bytes.subarray(33))),
  );
}

/** RFC 9162, section 2.1.3.2. */
export function rootOf(subjectHash, { leafIndex, treeSize, path }) {
  let [fn, sn, r] = [leafIndex, treeSize - 1, sha256(fromHex(`00${subjectHash}`))];
  for (const p of path) {
    const isRight = fn % 2 === 1 || fn === sn;
    r = sha256(fromHex(isRight ? `01${p}${r}` : `01${r}${p}`));
    while (isRight && fn > 0 && fn % 2 === 0) [fn, sn] = [fn >> 1, sn >> 1];
    [fn, sn] = [fn >> 1, sn >> 1];
  }
  return r;
}
