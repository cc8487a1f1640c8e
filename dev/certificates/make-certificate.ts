import { createPublicKey, sign, type KeyObject } from 'node:crypto';
import { oids } from '@giaplai/core/certificates/oids';
import * as pki from 'pkijs';
import * as der from './der';
import { ecKeyFor, sha256, signDigest } from './keys';

export interface Credential {
  der: Uint8Array;
  serial: string;
  name: Uint8Array;
  privateKey: KeyObject;
}

export interface CertificateSketch {
  name: string;
  organisation?: string;
  /** Such as "MST:0100109106". */
  userIds?: string[];
  /** It signs itself, when left out. */
  issuer?: Credential;
  privateKey?: KeyObject;
  serial?: string;
  notBefore?: Date;
  notAfter?: Date;
  extensions?: Uint8Array[];
  /** Needs an RSA issuer. */
  withSha1?: boolean;
}

export function extension(id: string, content: Uint8Array, isCritical = false): Uint8Array {
  return der.sequence(der.oid(id), isCritical ? der.yes : der.nothing, der.octets(content));
}

export const extensions = {
  ca: (maxPathLength?: number): Uint8Array =>
    extension(
      pki.id_BasicConstraints,
      der.sequence(
        der.yes,
        maxPathLength === undefined ? der.nothing : der.integer(maxPathLength.toString(16)),
      ),
      true,
    ),
  usage: (flags: number): Uint8Array =>
    extension(pki.id_KeyUsage, der.bits(Buffer.of(flags), Math.log2(flags & -flags)), true),
  onlyFor: (use: string): Uint8Array =>
    extension(pki.id_ExtKeyUsage, der.sequence(der.oid(use)), true),
  crlAt: (url: string): Uint8Array =>
    extension(
      pki.id_CRLDistributionPoints,
      der.sequence(der.sequence(der.tagged(0, der.tagged(0, der.uri(url))))),
    ),
  ocspAt: (url: string): Uint8Array =>
    extension(
      pki.id_AuthorityInfoAccess,
      der.sequence(der.sequence(der.oid(pki.id_ad_ocsp), der.uri(url))),
    ),
};

export function algorithmOf(key: KeyObject, withSha1 = false): Uint8Array {
  if (key.asymmetricKeyType === 'ec') return der.sequence(der.oid(oids.ecdsaWithSha256));
  return der.sequence(der.oid(withSha1 ? '1.2.840.113549.1.1.5' : oids.sha256WithRsa), der.nil);
}

/** The content, algorithm and signature with which certificates, CRLs and OCSP answers all begin. */
export function withSignature(content: Uint8Array, key: KeyObject, withSha1 = false): Uint8Array {
  const signature = withSha1 ? sign('sha1', content, key) : signDigest(key, sha256(content));
  return Buffer.concat([content, algorithmOf(key, withSha1), der.bits(signature)]);
}

function nameFor({ name, organisation, userIds = [] }: CertificateSketch): Uint8Array {
  const [utf8, printable] = [0x0c, 0x13];
  const part = (type: string, text: string, tag = utf8): Uint8Array =>
    der.set(der.sequence(der.oid(type), der.value(tag, Buffer.from(text))));
  return der.sequence(
    part('2.5.4.6', 'VN', printable),
    part('2.5.4.8', 'Đà Nẵng'),
    organisation ? part(oids.organisation, organisation) : der.nothing,
    part(oids.commonName, name),
    ...userIds.map((id) => part(oids.userId, id)),
  );
}

/** The same sketch gives the same bytes. */
export function makeCertificate(sketch: CertificateSketch): Credential {
  const name = nameFor(sketch);
  const {
    serial = `54${sha256(name).toString('hex', 0, 15)}`,
    privateKey = ecKeyFor(serial),
    issuer = { name, privateKey },
    notBefore = new Date('2020-01-01T00:00Z'),
    notAfter = new Date('2060-01-01T00:00Z'),
    extensions = [],
    withSha1,
  } = sketch;
  const content = der.sequence(
    der.tagged(0, der.integer('02')),
    der.integer(serial),
    algorithmOf(issuer.privateKey, withSha1),
    issuer.name,
    der.sequence(der.time(notBefore), der.time(notAfter)),
    name,
    createPublicKey(privateKey).export({ type: 'spki', format: 'der' }),
    extensions.length > 0 ? der.tagged(3, der.sequence(...extensions)) : der.nothing,
  );
  const signed = der.sequence(withSignature(content, issuer.privateKey, withSha1));
  return { der: new Uint8Array(signed), serial, name, privateKey };
}
