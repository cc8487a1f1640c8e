import { randomBytes } from 'node:crypto';
import { oids } from '@giaplai/core/certificates/oids';
import * as pki from 'pkijs';
import * as der from './der';
import { sha256, signDigest } from './keys';
import { algorithmOf, type Credential } from './make-certificate';

const examplePolicy = '2.999.1';

/** The RFC 3161 answer to a request. */
export function makeTimestamp(signer: Credential, request: Uint8Array, now: Date): Uint8Array {
  const { messageImprint, nonce } = pki.TimeStampReq.fromBER(new Uint8Array(request));
  const { issuer } = pki.Certificate.fromBER(new Uint8Array(signer.der));
  const info = der.sequence(
    der.integer('01'),
    der.oid(examplePolicy),
    new Uint8Array(messageImprint.toSchema().toBER()),
    der.integer(`01${randomBytes(8).toString('hex')}`),
    der.generalizedTime(now),
    nonce ? new Uint8Array(nonce.toBER()) : der.nothing,
  );
  const infoType = der.oid(pki.id_eContentType_TSTInfo);
  const attributes = Object.entries({
    [oids.contentType]: infoType,
    [oids.messageDigest]: der.octets(sha256(info)),
    [oids.signingCertificateV2]: der.sequence(
      der.sequence(der.sequence(der.octets(sha256(signer.der)))),
    ),
  })
    .map(([type, value]) => der.sequence(der.oid(type), der.set(value)))
    .sort(Buffer.compare);
  const hashAlgorithm = der.sequence(der.oid(pki.id_sha256));
  const signerInfo = der.sequence(
    der.integer('01'),
    der.sequence(new Uint8Array(issuer.valueBeforeDecode), der.integer(signer.serial)),
    hashAlgorithm,
    der.tagged(0, ...attributes),
    algorithmOf(signer.privateKey),
    der.octets(signDigest(signer.privateKey, sha256(der.set(...attributes)))),
  );
  const signedData = der.sequence(
    der.integer('03'),
    der.set(hashAlgorithm),
    der.sequence(infoType, der.tagged(0, der.octets(info))),
    der.tagged(0, signer.der),
    der.set(signerInfo),
  );
  return der.sequence(
    der.sequence(der.integer('00')),
    der.sequence(der.oid(pki.id_ContentType_SignedData), der.tagged(0, signedData)),
  );
}
