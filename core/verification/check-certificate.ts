import { hex } from '@scure/base';
import { readCertificates } from '../certificates/certificate';
import { assessCertificate, type Assessment, type Grounds } from '../certificates/check';
import { readCrls } from '../certificates/crl';
import { describeCertificate } from '../certificates/describe';
import { decodeEvidence } from '../certificates/evidence';
import { readOcspResponses } from '../certificates/ocsp';
import { openCms, type Cms } from '../certificates/read-cms';
import { clockSkewMs } from '../certificates/revocation';
import { openTimestamp } from '../certificates/timestamp';
import { signedHashesOf } from '../certificates/to-sign';
import type { Statement } from '../contracts/statements';
import { isSameJson } from '../crypto/canonical';
import type { Expectations, RecordedSignature } from './evidence';
import { unless, type Finding } from './findings';

interface CertificateSignature {
  statement: Statement;
  /** Its `signedAt` is anchored, and is the time at which the certificate is to be judged. */
  signature: RecordedSignature;
  /** The CMS signatures with their chain and revocation evidence, if they are at hand. */
  evidence: Uint8Array | undefined;
  expected: Pick<Expectations, 'certificates'>;
}

export interface CertificateFindings {
  /** Whether this certificate signed this content. */
  integrity: Finding[];
  /** Whether it was valid when it did. */
  validity: Finding[];
}

function fitsRecord(cms: Cms, { statement, signature }: CertificateSignature): boolean {
  const { signing, certificate } = signature;
  const { bodySha256, actSha256 } = signedHashesOf(statement, signature);
  return (
    signing.method === 'certificate' &&
    cms.signer.sha256 === signing.certificateSha256 &&
    hex.encode(cms.digest) === bodySha256 &&
    hex.encode(cms.contentIdentifier ?? new Uint8Array()) === actSha256 &&
    isSameJson(certificate, { ...certificate, ...describeCertificate(cms.signer) })
  );
}

/** A root that this verifier does not know says nothing against a signature. */
function findingOn(assessment: Assessment): Finding['code'][] {
  if (assessment.status === 'valid') return [];
  if (assessment.fault.code === 'no_path') return ['certificate_root_unknown'];
  return [assessment.status === 'unknown' ? 'certificate_unchecked' : 'certificate_invalid'];
}

async function checkTimestamp(
  { timestampToken, signed }: Cms,
  { signedAt, certificate }: RecordedSignature,
  grounds: Grounds,
): Promise<Finding['code'][]> {
  if (!timestampToken) return certificate?.timestampedAt ? ['timestamp_differs'] : [];
  const stamp = await openTimestamp(timestampToken, signed.signature, grounds);
  if (!stamp || stamp.time.toISOString() !== certificate?.timestampedAt)
    return ['timestamp_differs'];
  // The server allows its authority one skew, and stores the signature a little later.
  if (Math.abs(stamp.time.getTime() - Date.parse(signedAt)) > 2 * clockSkewMs)
    return ['timestamp_differs'];
  return stamp.authority.status === 'valid' ? [] : ['timestamp_unchecked'];
}

/** Uses only the stored evidence and the verifier's own roots, so later expiry changes nothing. */
export async function examineCertificateSignature(
  given: CertificateSignature,
): Promise<CertificateFindings> {
  const { statement, signature, expected } = given;
  const about = signature.signer.email;
  const unchecked: Finding[] = [{ code: 'certificate_unchecked', about }];
  if (!given.evidence || !expected.certificates)
    return { integrity: unchecked, validity: unchecked };

  const { subtle, roots } = expected.certificates;
  const evidence = decodeEvidence(given.evidence);
  const cades = evidence && (await openCms(subtle, evidence.cades));
  if (!cades || !fitsRecord(cades, given))
    return { integrity: [{ code: 'certificate_signature_differs', about }], validity: unchecked };

  const pades = evidence.pades && (await openCms(subtle, evidence.pades));
  const pdfDigest = pades?.signer.sha256 === cades.signer.sha256 ? hex.encode(pades.digest) : null;
  const grounds: Grounds = {
    subtle,
    at: new Date(signature.signedAt),
    roots: roots.signing,
    pool: readCertificates(evidence.certificates),
    ocspResponses: readOcspResponses(evidence.ocspResponses),
    crls: readCrls(evidence.crls),
  };
  const faults = [
    ...findingOn(await assessCertificate(cades.signer, grounds)),
    ...(await checkTimestamp(cades, signature, { ...grounds, roots: roots.timestamps })),
  ];
  return {
    integrity: unless(
      pdfDigest === signedHashesOf(statement, signature).pdfDigest,
      'certificate_signature_differs',
      about,
    ),
    validity: faults.map((code) => ({ code, about })),
  };
}

/** The signer's act is checked like any other, and not here. */
export async function checkCertificate(given: CertificateSignature): Promise<Finding[]> {
  const { integrity, validity } = await examineCertificateSignature(given);
  return integrity.length > 0 ? integrity : validity;
}
