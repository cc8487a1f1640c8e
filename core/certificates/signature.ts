import { DER } from '@noble/curves/abstract/der.js';
import { bytesToNumberBE, numberToBytesBE } from '@noble/curves/utils.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { hex } from '@scure/base';
import {
  id_sha1,
  id_sha256,
  id_sha384,
  id_sha512,
  RSAPublicKey,
  RSASSAPSSParams,
  type AlgorithmIdentifier,
  type PublicKeyInfo,
} from 'pkijs';
import { derOf, ifReadable } from './der';
import { oids } from './oids';

export interface PublicKey {
  type: 'rsa' | 'ec' | 'other';
  bits: number;
  spki: Uint8Array;
  /** The key without its algorithm, which is what OCSP hashes. */
  bare: Uint8Array;
}

export interface Signed {
  bytes: Uint8Array;
  algorithm: AlgorithmIdentifier;
  signature: Uint8Array;
  /** CMS may name plain RSA, and its hash apart. */
  hashOid?: string;
}

const hashes = new Map([
  [id_sha1, { name: 'SHA-1', digest: (bytes: Uint8Array): Uint8Array => sha1(bytes) }],
  [id_sha256, { name: 'SHA-256', digest: sha256 }],
  [id_sha384, { name: 'SHA-384', digest: sha384 }],
  [id_sha512, { name: 'SHA-512', digest: sha512 }],
]);

const curveBits: Record<string, number> = {
  '1.2.840.10045.3.1.7': 256,
  '1.3.132.0.34': 384,
  '1.3.132.0.35': 521,
};

interface Method {
  name: string;
  hash: string | undefined;
  saltLength?: number;
}

const pkcs1 = 'RSASSA-PKCS1-v1_5';
const methods: Record<string, Method> = {
  '1.2.840.113549.1.1.5': { name: pkcs1, hash: 'SHA-1' },
  [oids.sha256WithRsa]: { name: pkcs1, hash: 'SHA-256' },
  '1.2.840.113549.1.1.12': { name: pkcs1, hash: 'SHA-384' },
  '1.2.840.113549.1.1.13': { name: pkcs1, hash: 'SHA-512' },
  [oids.ecdsaWithSha256]: { name: 'ECDSA', hash: 'SHA-256' },
  '1.2.840.10045.4.3.3': { name: 'ECDSA', hash: 'SHA-384' },
  '1.2.840.10045.4.3.4': { name: 'ECDSA', hash: 'SHA-512' },
};

function methodOf({ algorithm, hashOid = '' }: Signed): Method | undefined {
  const { algorithmId, algorithmParams: schema } = algorithm;
  if (algorithmId === oids.rsa) return { name: pkcs1, hash: hashes.get(hashOid)?.name };
  if (algorithmId !== oids.rsaPss) return methods[algorithmId];
  const pss = ifReadable(() => new RSASSAPSSParams({ schema }));
  const hash = hashes.get(pss?.hashAlgorithm.algorithmId ?? '')?.name;
  return { name: 'RSA-PSS', hash, saltLength: pss?.saltLength };
}

export function isDigestOf(digest: Uint8Array, hashOid: string, bytes: Uint8Array): boolean {
  const found = hashes.get(hashOid)?.digest(bytes);
  return found?.length === digest.length && found.every((byte, at) => byte === digest[at]);
}

export function readPublicKey(info: PublicKeyInfo): PublicKey {
  const { algorithmId, algorithmParams } = info.algorithm;
  const bare = info.subjectPublicKey.valueBlock.valueHexView;
  const key = { spki: derOf(info.toSchema()), bare };
  if (algorithmId === oids.rsa) {
    const modulus = RSAPublicKey.fromBER(new Uint8Array(bare)).modulus.valueBlock.valueHexView;
    return { ...key, type: 'rsa', bits: bytesToNumberBE(modulus).toString(2).length };
  }
  const bits = algorithmId === oids.ecPublicKey && curveBits[String(algorithmParams?.valueBlock)];
  return bits ? { ...key, type: 'ec', bits } : { ...key, type: 'other', bits: 0 };
}

/** The sizes of Circular 15/2025/TT-BKHCN, Annex I. */
export const isStrongKey = ({ type, bits }: PublicKey): boolean =>
  bits >= (type === 'ec' ? 256 : 2048);

export const hasStrongHash = (signed: Signed): boolean => methodOf(signed)?.hash !== 'SHA-1';

/** Tokens, and some providers, give r and s side by side. CMS wants DER. */
export function ecdsaAsDer(signature: Uint8Array): Uint8Array {
  if (ifReadable(() => DER.toSig(signature))) return signature;
  const half = Math.floor(signature.length / 2);
  const [r, s] = [signature.subarray(0, half), signature.subarray(half)];
  return hex.decode(DER.hexFromSig({ r: bytesToNumberBE(r), s: bytesToNumberBE(s) }));
}

function ecdsaSideBySide(signature: Uint8Array, { bits }: PublicKey): Uint8Array {
  const { r, s } = DER.toSig(signature);
  return concatBytes(...[r, s].map((half) => numberToBytesBE(half, Math.ceil(bits / 8))));
}

/** False too for an algorithm that is unknown, or that does not suit the key. */
export async function isSignedBy(
  subtle: SubtleCrypto,
  signed: Signed,
  key: PublicKey,
): Promise<boolean> {
  const method = methodOf(signed);
  if (!method?.hash) return false;
  const { name, hash } = method;
  try {
    const isEc = key.type === 'ec';
    const kind = isEc ? { name, namedCurve: `P-${key.bits}` } : { name, hash };
    const signature = isEc ? ecdsaSideBySide(signed.signature, key) : signed.signature;
    return await subtle.verify(
      method,
      await subtle.importKey('spki', key.spki as BufferSource, kind, false, ['verify']),
      signature as BufferSource,
      signed.bytes as BufferSource,
    );
  } catch {
    return false;
  }
}
