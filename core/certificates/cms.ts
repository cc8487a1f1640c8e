import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import * as asn1 from 'asn1js';
import {
  AlgorithmIdentifier,
  Attribute,
  Certificate,
  ContentInfo,
  EncapsulatedContentInfo,
  IssuerAndSerialNumber,
  SignedAndUnsignedAttributes,
  SignedData,
  SignerInfo,
} from 'pkijs';

export const oids = {
  contentType: '1.2.840.113549.1.9.3',
  messageDigest: '1.2.840.113549.1.9.4',
  signingCertificateV2: '1.2.840.113549.1.9.16.2.47',
  sha256: '2.16.840.1.101.3.4.2.1',
  ecPublicKey: '1.2.840.10045.2.1',
  ecdsaWithSha256: '1.2.840.10045.4.3.2',
  sha256WithRsa: '1.2.840.113549.1.1.11',
} as const;

const derOf = (value: asn1.BaseBlock): Uint8Array => new Uint8Array(value.toBER());
const octets = (bytes: Uint8Array): asn1.OctetString => new asn1.OctetString({ valueHex: bytes });
const parseCertificate = (der: Uint8Array): Certificate => Certificate.fromBER(new Uint8Array(der));

/** The DER that a key signs for a detached CAdES signature over content with this SHA-256 digest. */
export function signedAttributesFor(
  digest: Uint8Array,
  certificate: Uint8Array,
  more: Attribute[] = [],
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
    ...more,
  ];
  // DER orders a set by its members' encodings.
  const members = attributes
    .map((attribute) => attribute.toSchema())
    .sort((first, second) => (bytesToHex(derOf(first)) < bytesToHex(derOf(second)) ? -1 : 1));
  return derOf(new asn1.Set({ value: members }));
}

export interface CmsParts {
  signedAttributes: Uint8Array;
  /** Over the signed attributes with SHA-256: RSA PKCS #1 v1.5, or ECDSA in DER. */
  signature: Uint8Array;
  certificate: Uint8Array;
  chain?: Uint8Array[];
  unsignedAttributes?: Attribute[];
}

export function assembleCms({
  signedAttributes,
  signature,
  certificate,
  chain = [],
  unsignedAttributes = [],
}: CmsParts): Uint8Array {
  const signer = parseCertificate(certificate);
  const digestAlgorithm = new AlgorithmIdentifier({ algorithmId: oids.sha256 });
  const members = (asn1.fromBER(signedAttributes).result as asn1.Set).valueBlock.value;
  const signerInfo = new SignerInfo({
    version: 1,
    sid: new IssuerAndSerialNumber({ issuer: signer.issuer, serialNumber: signer.serialNumber }),
    digestAlgorithm,
    signedAttrs: new SignedAndUnsignedAttributes({
      type: 0,
      attributes: members.map((schema) => new Attribute({ schema })),
    }),
    signatureAlgorithm: new AlgorithmIdentifier(
      signer.subjectPublicKeyInfo.algorithm.algorithmId === oids.ecPublicKey
        ? { algorithmId: oids.ecdsaWithSha256 }
        : { algorithmId: oids.sha256WithRsa, algorithmParams: new asn1.Null() },
    ),
    signature: octets(signature),
  });
  if (unsignedAttributes.length)
    signerInfo.unsignedAttrs = new SignedAndUnsignedAttributes({
      type: 1,
      attributes: unsignedAttributes,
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
