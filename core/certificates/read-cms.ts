import * as asn1 from 'asn1js';
import * as pki from 'pkijs';
import { readCertificates, type Certificate } from './certificate';
import { derOf, ifReadable } from './der';
import { oids } from './oids';
import { hasStrongHash, isDigestOf, isSignedBy, type Signed } from './signature';

export interface Cms {
  signer: Certificate;
  certificates: Certificate[];
  signed: Signed;
  contentType: string;
  /** Absent from a detached signature. */
  content: Uint8Array | undefined;
  hashOid: string;
  digest: Uint8Array;
  contentIdentifier: Uint8Array | undefined;
  timestampToken: Uint8Array | undefined;
}

export function readSignedData(der: Uint8Array): pki.SignedData {
  return new pki.SignedData({ schema: pki.ContentInfo.fromBER(new Uint8Array(der)).content });
}

export function certificatesOf({ certificates = [] }: pki.SignedData): Certificate[] {
  return readCertificates(certificates.map((fields) => derOf(fields.toSchema())));
}

function valueOf<Value = asn1.OctetString>(
  set: pki.SignedAndUnsignedAttributes | undefined,
  oid: string,
): Value | undefined {
  return set?.attributes.find(({ type }) => type === oid)?.values[0];
}

/** The signer is whoever the signed attributes name by hash. Timestamps may use the SHA-1 form. */
function namedSigner(
  { signedAttrs }: pki.SignerInfo,
  among: Certificate[],
): Certificate | undefined {
  const first = (list?: asn1.Sequence): asn1.Sequence | undefined =>
    list?.valueBlock.value[0] as asn1.Sequence | undefined;
  const modern = valueOf<asn1.Sequence>(signedAttrs, oids.signingCertificateV2);
  const id = first(first(modern ?? valueOf(signedAttrs, oids.signingCertificate)));
  const hash = id?.valueBlock.value.find((member) => member instanceof asn1.OctetString);
  if (!hash) return undefined;
  const schema: unknown = first(id);
  const usual = modern ? pki.id_sha256 : pki.id_sha1;
  const hashOid = schema === hash ? usual : new pki.AlgorithmIdentifier({ schema }).algorithmId;
  return among.find(({ der }) => isDigestOf(hash.valueBlock.valueHexView, hashOid, der));
}

function parse(der: Uint8Array): Cms | null {
  const data = readSignedData(der);
  const [info, ...others] = data.signerInfos;
  if (!info?.signedAttrs || others.length > 0) return null;
  const { signedAttrs, unsignedAttrs, sid } = info;
  const { eContentType: contentType, eContent } = data.encapContentInfo;
  const certificates = certificatesOf(data);
  const signer = namedSigner(info, certificates);
  const digest = valueOf(signedAttrs, oids.messageDigest)?.valueBlock.valueHexView;
  const signedType = valueOf<asn1.ObjectIdentifier>(signedAttrs, oids.contentType)?.getValue();
  if (!signer || !digest || signedType !== contentType) return null;
  const { serialNumber } = signer.fields;
  if (sid instanceof pki.IssuerAndSerialNumber && !sid.serialNumber.isEqual(serialNumber))
    return null;

  const hashOid = info.digestAlgorithm.algorithmId;
  const token = valueOf<asn1.Sequence>(unsignedAttrs, oids.signatureTimestamp);
  return {
    signer,
    certificates,
    signed: {
      bytes: new Uint8Array(signedAttrs.encodedValue),
      algorithm: info.signatureAlgorithm,
      signature: info.signature.valueBlock.valueHexView,
      hashOid,
    },
    contentType,
    content: eContent && new Uint8Array(eContent.getValue()),
    hashOid,
    digest,
    contentIdentifier: valueOf(signedAttrs, oids.contentIdentifier)?.valueBlock.valueHexView,
    timestampToken: token && derOf(token),
  };
}

/**
 * Null unless the certificate that it names made the signature. Whether the digest is the right
 * one, and whether the certificate is any good, is for the caller to judge.
 */
export async function openCms(subtle: SubtleCrypto, der: Uint8Array): Promise<Cms | null> {
  const cms = ifReadable(() => parse(der));
  if (!cms || cms.hashOid === pki.id_sha1 || !hasStrongHash(cms.signed)) return null;
  return (await isSignedBy(subtle, cms.signed, cms.signer.key)) ? cms : null;
}
