import { sha256 } from '@noble/hashes/sha2.js';
import { ContentInfo, id_sha256 } from 'pkijs';
import { membersOf, spanOf, type Span } from './der';
import { oids } from './oids';
import type { SignatureScheme } from './scheme';
import { nil, octets, oid, sequence, set, tagged, value } from './write-der';

const attribute = (type: string, content: Uint8Array): Uint8Array =>
  sequence(oid(type), set(content));

const smallInteger = (number: number): Uint8Array => value(0x02, Uint8Array.of(number));

/** The DER that a key signs for a detached CAdES signature over content with this SHA-256 digest. */
export function signedAttributesFor(
  digest: Uint8Array,
  certificate: Uint8Array,
  contentIdentifier?: Uint8Array,
): Uint8Array {
  const certificateIds = sequence(sequence(octets(sha256(certificate))));
  return set(
    attribute(oids.contentType, oid(ContentInfo.DATA)),
    attribute(oids.messageDigest, octets(digest)),
    attribute(oids.signingCertificateV2, sequence(certificateIds)),
    ...(contentIdentifier ? [attribute(oids.contentIdentifier, octets(contentIdentifier))] : []),
  );
}

export interface CmsParts {
  signedAttributes: Uint8Array;
  /** Over the signed attributes, with SHA-256. ECDSA is in DER. */
  signature: Uint8Array;
  scheme: SignatureScheme;
  certificate: Uint8Array;
  chain?: Uint8Array[];
  timestampToken?: Uint8Array;
}

function algorithmOf(scheme: SignatureScheme): Uint8Array {
  if (scheme === 'ecdsa') return sequence(oid(oids.ecdsaWithSha256));
  if (scheme === 'rsa-pkcs1') return sequence(oid(oids.sha256WithRsa), nil);
  const hash = sequence(oid(id_sha256), nil);
  const mask = sequence(oid(oids.mgf1), hash);
  const saltLength = smallInteger(32);
  return sequence(
    oid(oids.rsaPss),
    sequence(tagged(0, hash), tagged(1, mask), tagged(2, saltLength)),
  );
}

function issuerAndSerialOf(certificate: Uint8Array): Uint8Array {
  const [signed] = membersOf(certificate, spanOf(certificate)) as [Span];
  const [serial, , issuer] = membersOf(certificate, signed)
    // The version comes first, where there is one.
    .filter(({ tag }) => tag !== 0xa0)
    .map(({ at, end }) => certificate.subarray(at, end)) as [Uint8Array, Uint8Array, Uint8Array];
  return sequence(issuer, serial);
}

/** A detached SignedData with one signer (RFC 5652, section 5). */
export function assembleCms({
  signedAttributes,
  signature,
  scheme,
  certificate,
  chain = [],
  timestampToken,
}: CmsParts): Uint8Array {
  const version = smallInteger(1);
  const digestAlgorithm = sequence(oid(id_sha256));
  const signerInfo = sequence(
    version,
    issuerAndSerialOf(certificate),
    digestAlgorithm,
    tagged(0, signedAttributes.subarray(spanOf(signedAttributes).start)),
    algorithmOf(scheme),
    octets(signature),
    ...(timestampToken ? [tagged(1, attribute(oids.signatureTimestamp, timestampToken))] : []),
  );
  const signedData = sequence(
    version,
    set(digestAlgorithm),
    sequence(oid(ContentInfo.DATA)),
    tagged(0, certificate, ...chain),
    set(signerInfo),
  );
  return sequence(oid(ContentInfo.SIGNED_DATA), tagged(0, signedData));
}
