import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';
import * as asn1 from 'asn1js';
import * as pki from 'pkijs';
import { refuseUnless } from '../errors/refusal';
import { ifReadable, spanOf } from './der';
import { comparableName, comparablePlace, webAddressesIn } from './names';
import { readPublicKey, type PublicKey, type Signed } from './signature';

export const keyUsages = { signing: 0xc0, issuing: 0x04, revoking: 0x02 } as const;

export interface Certificate {
  der: Uint8Array;
  sha256: string;
  fields: pki.Certificate;
  /** The octets in hex, as a revocation list has them. */
  serial: string;
  /** For comparing, not for showing. */
  subject: string;
  issuer: string;
  notBefore: Date;
  notAfter: Date;
  key: PublicKey;
  signed: Signed;
  isCa: boolean;
  maxPathLength: number;
  /** Bits of `keyUsages`. All are set when the certificate names none. */
  usage: number;
  extendedUsages: string[];
  hasUnhandledExtension: boolean;
  crlPlaces: string[];
  crlUrls: string[];
  ocspUrls: string[];
}

/** The 2025 national roots and their CAs mark policies and distribution points critical. */
const handled = new Set([
  pki.id_BasicConstraints,
  pki.id_KeyUsage,
  pki.id_ExtKeyUsage,
  pki.id_CertificatePolicies,
  pki.id_CRLDistributionPoints,
  pki.id_AuthorityInfoAccess,
  pki.id_SubjectAltName,
]);

/** These narrow what a CA may issue. They are not evaluated, so they must not be passed over. */
const constraints = new Set([pki.id_NameConstraints, pki.id_PolicyConstraints]);

function parse(der: Uint8Array<ArrayBuffer>, fingerprint: string): Certificate {
  const fields = pki.Certificate.fromBER(der);
  const { extensions = [] } = fields;
  // Not `parsedValue`, which gives a malformed extension its default values.
  const extension = (id: string): { schema?: asn1.AsnType } => {
    const found = extensions.find(({ extnID }) => extnID === id);
    return found ? { schema: asn1.fromBER(found.extnValue.valueBlock.valueHexView).result } : {};
  };
  const { cA, pathLenConstraint } = new pki.BasicConstraints(extension(pki.id_BasicConstraints));
  const usage = extension(pki.id_KeyUsage).schema as asn1.BitString | undefined;
  const crlNames = new pki.CRLDistributionPoints(
    extension(pki.id_CRLDistributionPoints),
  ).distributionPoints.flatMap(({ distributionPoint: names }) =>
    Array.isArray(names) ? names : [],
  );
  const responders = new pki.InfoAccess(extension(pki.id_AuthorityInfoAccess)).accessDescriptions
    .filter(({ accessMethod }) => accessMethod === pki.id_ad_ocsp)
    .map(({ accessLocation }) => accessLocation);
  return {
    der,
    sha256: fingerprint,
    fields,
    serial: hex.encode(fields.serialNumber.valueBlock.valueHexView),
    subject: comparableName(fields.subject),
    issuer: comparableName(fields.issuer),
    notBefore: fields.notBefore.value,
    notAfter: fields.notAfter.value,
    key: readPublicKey(fields.subjectPublicKeyInfo),
    signed: {
      bytes: fields.tbsView,
      algorithm: fields.signature,
      signature: fields.signatureValue.valueBlock.valueHexView,
    },
    isCa: cA,
    maxPathLength: typeof pathLenConstraint === 'number' ? pathLenConstraint : Infinity,
    usage: usage ? (usage.valueBlock.valueHexView[0] ?? 0) : 0xff,
    extendedUsages: new pki.ExtKeyUsage(extension(pki.id_ExtKeyUsage)).keyPurposes,
    hasUnhandledExtension: extensions.some(
      ({ extnID, critical }) => constraints.has(extnID) || (critical && !handled.has(extnID)),
    ),
    crlPlaces: crlNames.map(comparablePlace),
    crlUrls: webAddressesIn(crlNames),
    ocspUrls: webAddressesIn(responders),
  };
}

const MOST_REMEMBERED = 100;
const parsed = new Map<string, Certificate>();

/** Parsing is slow, and each signature, timestamp and OCSP answer repeats the same authorities. */
function parseOnce(bytes: Uint8Array): Certificate {
  // A saved file may end in a line break.
  const der = new Uint8Array(bytes.subarray(0, spanOf(bytes).end));
  const fingerprint = hex.encode(sha256(der));
  const certificate = parsed.get(fingerprint) ?? parse(der, fingerprint);
  if (parsed.size >= MOST_REMEMBERED) parsed.clear();
  parsed.set(fingerprint, certificate);
  return certificate;
}

/** Leaves out whatever is not a certificate. */
export function readCertificates(ders: Uint8Array[]): Certificate[] {
  return ders
    .flatMap((der) => ifReadable(() => parseOnce(der)) ?? [])
    .filter(({ notBefore, notAfter }) => !Number.isNaN(notAfter.getTime() - notBefore.getTime()));
}

export function readCertificate(der: Uint8Array): Certificate {
  const [certificate] = readCertificates([der]);
  refuseUnless(certificate, 'certificate_unreadable');
  return certificate;
}

export const isSelfIssued = ({ subject, issuer }: Certificate): boolean => subject === issuer;
