import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import * as asn1 from 'asn1js';
import {
  AlgorithmIdentifier,
  Attribute,
  Certificate,
  ContentInfo,
  EncapsulatedContentInfo,
  id_sha256,
  IssuerAndSerialNumber,
  RSASSAPSSParams,
  SignedAndUnsignedAttributes,
  SignedData,
  SignerInfo,
} from 'pkijs';
import { derOf, octets } from './der';
import { oids } from './oids';
import type { SignatureScheme } from './scheme';

const parseCertificate = (der: Uint8Array): Certificate => Certificate.fromBER(new Uint8Array(der));

/** The DER that a key signs for a detached CAdES signature over content with this SHA-256 digest. */
export function signedAttributesFor(
  digest: Uint8Array,
  certificate: Uint8Array,
  contentIdentifier?: Uint8Array,
): Uint8Array {
  const sequence = (item: asn1.BaseBlock): asn1.Sequence => new asn1.Sequence({ value: [item] });
  const certificateIds = sequence(sequence(octets(sha256(certificate))));
  const attributes = [
    new Attribute({
      type: oids.contentType,
      values: [new asn1.ObjectIdentifier({ value: ContentInfo.DATA })],
    }),
    new Attribute({ type: oids.messageDigest, values: [octets(digest)] }),
    new Attribute({ type: oids.signingCertificateV2, values: [sequence(certificateIds)] }),
  ];
  if (contentIdentifier)
    attributes.push(
      new Attribute({ type: oids.contentIdentifier, values: [octets(contentIdentifier)] }),
    );
  // DER orders a set by its members' encodings.
  const members = attributes
    .map((attribute) => attribute.toSchema())
    .sort((first, second) => (bytesToHex(derOf(first)) < bytesToHex(derOf(second)) ? -1 : 1));
  return derOf(new asn1.Set({ value: members }));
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

function algorithmOf(scheme: SignatureScheme): AlgorithmIdentifier {
  if (scheme === 'ecdsa') return new AlgorithmIdentifier({ algorithmId: oids.ecdsaWithSha256 });
  const named = (
    algorithmId: string,
    algorithmParams: object = new asn1.Null(),
  ): AlgorithmIdentifier => new AlgorithmIdentifier({ algorithmId, algorithmParams });
  if (scheme === 'rsa-pkcs1') return named(oids.sha256WithRsa);
  const pss = new RSASSAPSSParams({
    hashAlgorithm: named(id_sha256),
    maskGenAlgorithm: named(oids.mgf1, named(id_sha256).toSchema()),
    saltLength: 32,
  });
  return named(oids.rsaPss, pss.toSchema());
}

export function assembleCms({
  signedAttributes,
  signature,
  scheme,
  certificate,
  chain = [],
  timestampToken,
}: CmsParts): Uint8Array {
  const signer = parseCertificate(certificate);
  const digestAlgorithm = new AlgorithmIdentifier({ algorithmId: id_sha256 });
  const members = (asn1.fromBER(signedAttributes).result as asn1.Set).valueBlock.value;
  const signerInfo = new SignerInfo({
    version: 1,
    sid: new IssuerAndSerialNumber({ issuer: signer.issuer, serialNumber: signer.serialNumber }),
    digestAlgorithm,
    signedAttrs: new SignedAndUnsignedAttributes({
      type: 0,
      attributes: members.map((schema) => new Attribute({ schema })),
    }),
    signatureAlgorithm: algorithmOf(scheme),
    signature: octets(signature),
  });
  if (timestampToken)
    signerInfo.unsignedAttrs = new SignedAndUnsignedAttributes({
      type: 1,
      attributes: [
        new Attribute({
          type: oids.signatureTimestamp,
          values: [asn1.fromBER(timestampToken).result],
        }),
      ],
    });
  const signedData = new SignedData({
    version: 1,
    digestAlgorithms: [digestAlgorithm],
    encapContentInfo: new EncapsulatedContentInfo({ eContentType: ContentInfo.DATA }),
    certificates: [signer, ...chain.map(parseCertificate)],
    signerInfos: [signerInfo],
  });
  return derOf(
    new ContentInfo({
      contentType: ContentInfo.SIGNED_DATA,
      content: signedData.toSchema(),
    }).toSchema(),
  );
}
