import { sha1 } from '@noble/hashes/legacy.js';
import { hex } from '@scure/base';
import * as asn1 from 'asn1js';
import * as pki from 'pkijs';
import { readCertificates, type Certificate } from './certificate';
import { standingFor, type Standing } from './crl';
import { derOf, ifReadable, octets } from './der';
import { isDigestOf, type Signed } from './signature';

export interface OcspAnswer {
  standing: Standing;
  thisUpdate: Date;
  nextUpdate: Date | undefined;
}

export interface OcspResponse {
  der: Uint8Array;
  signed: Signed;
  certificates: Certificate[];
  /** Null if it is about other certificates, or the responder does not know this one. */
  answerOn(certificate: Certificate, issuer: Certificate): OcspAnswer | null;
}

const issuerNameOf = ({ fields }: Certificate): Uint8Array =>
  new Uint8Array(fields.issuer.valueBeforeDecode);

/** RFC 5019's profile, which every responder takes: SHA-1 to name the certificate, and no nonce. */
export function ocspRequestFor(certificate: Certificate, issuer: Certificate): Uint8Array {
  const reqCert = new pki.CertID({
    hashAlgorithm: new pki.AlgorithmIdentifier({
      algorithmId: pki.id_sha1,
      algorithmParams: new asn1.Null(),
    }),
    issuerNameHash: octets(sha1(issuerNameOf(certificate))),
    issuerKeyHash: octets(sha1(issuer.key.bare)),
    serialNumber: certificate.fields.serialNumber,
  });
  const tbsRequest = new pki.TBSRequest({ requestList: [new pki.Request({ reqCert })] });
  return derOf(new pki.OCSPRequest({ tbsRequest }).toSchema(true));
}

function names(id: pki.CertID, certificate: Certificate, issuer: Certificate): boolean {
  const hashOid = id.hashAlgorithm.algorithmId;
  return (
    hex.encode(id.serialNumber.valueBlock.valueHexView) === certificate.serial &&
    isDigestOf(id.issuerNameHash.valueBlock.valueHexView, hashOid, issuerNameOf(certificate)) &&
    isDigestOf(id.issuerKeyHash.valueBlock.valueHexView, hashOid, issuer.key.bare)
  );
}

function standingIn(status: asn1.Constructed): Standing | null {
  const kind = ['good', 'revoked', 'unknown'][status.idBlock.tagNumber];
  if (kind !== 'revoked') return kind === 'good' ? kind : null;
  const [, reason] = status.valueBlock.value;
  return standingFor(reason && derOf(reason).at(-1));
}

function parse(der: Uint8Array): OcspResponse | null {
  const { responseBytes } = pki.OCSPResponse.fromBER(new Uint8Array(der));
  if (responseBytes?.responseType !== pki.id_PKIX_OCSP_Basic) return null;
  const basic = pki.BasicOCSPResponse.fromBER(responseBytes.response.getValue());
  return {
    der,
    signed: {
      bytes: basic.tbsResponseData.tbsView,
      algorithm: basic.signatureAlgorithm,
      signature: basic.signature.valueBlock.valueHexView,
    },
    certificates: readCertificates((basic.certs ?? []).map((fields) => derOf(fields.toSchema()))),
    answerOn(certificate, issuer) {
      const single = basic.tbsResponseData.responses.find(({ certID }) =>
        names(certID, certificate, issuer),
      );
      if (!single) return null;
      const standing = standingIn(single.certStatus);
      return standing && { standing, thisUpdate: single.thisUpdate, nextUpdate: single.nextUpdate };
    },
  };
}

/** Leaves out whatever is not a successful answer. */
export function readOcspResponses(ders: Uint8Array[]): OcspResponse[] {
  return ders.flatMap((der) => ifReadable(() => parse(der)) ?? []);
}
