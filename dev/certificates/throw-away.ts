import { KeyObject, randomBytes } from 'node:crypto';
import { daysAfter } from '@giaplai/core/calendar';
import { keyUsages } from '@giaplai/core/certificates/certificate';
import { assembleCms, signedAttributesFor } from '@giaplai/core/certificates/cms';
import { sha256, signDigest } from './keys';
import { extensions, makeCertificate } from './make-certificate';

interface ThrowAwayCertificate {
  name: string;
  serial: string;
  der: Uint8Array;
  privateKey: CryptoKey;
  /** A detached CMS signature over content with this SHA-256 digest, given in hex. */
  signDigest(digest: string): Uint8Array;
}

/** A self-signed RSA certificate that nobody trusts. */
export async function throwAwayCertificate(name: string): Promise<ThrowAwayCertificate> {
  const { privateKey } = await crypto.subtle.generateKey(
    {
      name: 'RSASSA-PKCS1-v1_5',
      modulusLength: 2048,
      publicExponent: new Uint8Array([1, 0, 1]),
      hash: 'SHA-256',
    },
    true,
    ['sign', 'verify'],
  );
  const key = KeyObject.from(privateKey);
  const { der, serial } = makeCertificate({
    name,
    privateKey: key,
    serial: `54${randomBytes(15).toString('hex')}`,
    notBefore: new Date(daysAfter(new Date(), -1)),
    notAfter: new Date(daysAfter(new Date(), 30)),
    extensions: [extensions.usage(keyUsages.signing)],
  });

  return {
    name,
    serial,
    der,
    privateKey,
    signDigest(digest) {
      const signedAttributes = signedAttributesFor(Buffer.from(digest, 'hex'), der);
      const signature = signDigest(key, sha256(signedAttributes));
      return assembleCms({ signedAttributes, signature, scheme: 'rsa-pkcs1', certificate: der });
    },
  };
}
