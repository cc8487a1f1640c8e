import { KeyObject, randomBytes, sign } from 'node:crypto';
import { daysAfter } from '@giaplai/core/calendar';
import { assembleCms, signedAttributesFor } from '@giaplai/core/certificates/cms';
import * as asn1 from 'asn1js';
import { Certificate, Extension, id_KeyUsage, RelativeDistinguishedNames } from 'pkijs';

export interface ThrowAwayCertificate {
  name: string;
  serial: string;
  der: Uint8Array;
  privateKey: CryptoKey;
  /** A detached CMS signature over content with this SHA-256 digest, given in hex. */
  signDigest(digest: string): Uint8Array;
}

/** pkijs would put every attribute into one set, so the name is written out here. */
function distinguishedName(commonName: string): RelativeDistinguishedNames {
  const parts = Object.entries({
    '2.5.4.6': new asn1.PrintableString({ value: 'VN' }),
    '2.5.4.8': new asn1.Utf8String({ value: 'Đà Nẵng' }),
    '2.5.4.3': new asn1.Utf8String({ value: commonName }),
  }).map(
    ([type, text]) =>
      new asn1.Set({
        value: [new asn1.Sequence({ value: [new asn1.ObjectIdentifier({ value: type }), text] })],
      }),
  );
  return RelativeDistinguishedNames.fromBER(new asn1.Sequence({ value: parts }).toBER());
}

/** A self-signed RSA certificate that nobody trusts. */
export async function throwAwayCertificate(name: string): Promise<ThrowAwayCertificate> {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(
    {
      name: 'RSASSA-PKCS1-v1_5',
      modulusLength: 2048,
      publicExponent: new Uint8Array([1, 0, 1]),
      hash: 'SHA-256',
    },
    true,
    ['sign', 'verify'],
  );
  const serial = `54${randomBytes(15).toString('hex')}`;
  const signingAndNonRepudiation = new asn1.BitString({
    valueHex: new Uint8Array([0xc0]),
    unusedBits: 6,
  });
  const certificate = new Certificate({
    version: 2,
    serialNumber: new asn1.Integer({ valueHex: Buffer.from(serial, 'hex') }),
    subject: distinguishedName(name),
    issuer: distinguishedName(name),
    extensions: [
      new Extension({
        extnID: id_KeyUsage,
        critical: true,
        extnValue: signingAndNonRepudiation.toBER(),
      }),
    ],
  });
  certificate.notBefore.value = new Date(daysAfter(new Date(), -1));
  certificate.notAfter.value = new Date(daysAfter(new Date(), 30));
  await certificate.subjectPublicKeyInfo.importKey(publicKey);
  await certificate.sign(privateKey, 'SHA-256');
  const der = new Uint8Array(certificate.toSchema().toBER());

  return {
    name,
    serial,
    der,
    privateKey,
    signDigest(digest) {
      const signedAttributes = signedAttributesFor(Buffer.from(digest, 'hex'), der);
      const signature = sign('sha256', signedAttributes, KeyObject.from(privateKey));
      return assembleCms({ signedAttributes, signature, scheme: 'rsa-pkcs1', certificate: der });
    },
  };
}
