import {
  constants,
  createECDH,
  createPrivateKey,
  generateKeyPairSync,
  hash,
  privateEncrypt,
  randomBytes,
  type KeyObject,
} from 'node:crypto';
import type { SignatureScheme } from '@giaplai/core/certificates/scheme';
import { p256 } from '@noble/curves/nist.js';
import { id_sha256 } from 'pkijs';
import { nil, octets, oid, sequence } from './der';

export const sha256 = (...parts: Uint8Array[]): Buffer =>
  hash('sha256', Buffer.concat(parts), 'buffer');

/** A P-256 key that is the same in every process, and so no secret. */
export function ecKeyFor(label: string): KeyObject {
  const secret = sha256(Buffer.from(label));
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(secret);
  const point = curve.getPublicKey();
  const [d, x, y] = [secret, point.subarray(1, 33), point.subarray(33)].map((part) =>
    part.toString('base64url'),
  );
  return createPrivateKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', d, x, y } });
}

let rsaKey: KeyObject | undefined;

/** Slow to make, so a process has only one. */
export const sharedRsaKey = (): KeyObject =>
  (rsaKey ??= generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey);

/** EMSA-PSS of RFC 8017, 9.1.1. Node pads only what it has hashed itself. */
function padForPss(digest: Uint8Array, size: number): Buffer {
  const salt = randomBytes(32);
  const seed = sha256(Buffer.alloc(8), digest, salt);
  const block = Buffer.concat([Buffer.alloc(size - 66), Buffer.of(1), salt]);
  const mask = Buffer.concat(
    Array.from({ length: size / 32 }, (_, count) => sha256(seed, Buffer.of(0, 0, 0, count))),
  );
  const masked = block.map((byte, at) => (byte ^ mask.readUInt8(at)) & (at === 0 ? 0x7f : 0xff));
  return Buffer.concat([masked, seed, Buffer.of(0xbc)]);
}

/** Signs a SHA-256 digest as a token or a provider would. ECDSA is deterministic, and in DER. */
export function signDigest(
  key: KeyObject,
  digest: Uint8Array,
  scheme?: SignatureScheme,
): Uint8Array {
  if (key.asymmetricKeyType === 'ec') {
    const secret = Buffer.from(key.export({ format: 'jwk' }).d ?? '', 'base64url');
    return p256.sign(digest, secret, { prehash: false, format: 'der' });
  }
  if (scheme !== 'rsa-pss')
    return privateEncrypt(key, sequence(sequence(oid(id_sha256), nil), octets(digest)));
  const size = (key.asymmetricKeyDetails?.modulusLength ?? 0) / 8;
  return privateEncrypt({ key, padding: constants.RSA_NO_PADDING }, padForPss(digest, size));
}
