import { DAY, HOUR, MINUTE } from '../durations';
import { keyUsages, type Certificate } from './certificate';
import type { Crl, Standing } from './crl';
import { ocspRequestFor, type OcspAnswer, type OcspResponse } from './ocsp';
import { oids } from './oids';
import { faultInPath } from './path';
import { hasStrongHash, isSignedBy, type Signed } from './signature';
import { joinValidationData, type ValidationData } from './validation-data';

/** Each gives nothing when the issuer cannot be reached or understood. */
export interface RevocationSource {
  askResponder(url: string, request: Uint8Array): Promise<OcspResponse[]>;
  downloadCrl(url: string): Promise<Crl[]>;
}

export interface RevocationData {
  crls?: readonly Crl[];
  ocspResponses?: readonly OcspResponse[];
  /** Asked when what is at hand does not answer. */
  source?: RevocationSource;
}

interface Inquiry extends RevocationData {
  subtle: SubtleCrypto;
  at: Date;
  certificate: Certificate;
  issuer: Certificate;
  pool: readonly Certificate[];
  /** Proves another certificate of the issuer's, such as one kept for signing its lists. */
  vouchFor(signer: Certificate): Promise<ValidationData | null>;
}

interface Report {
  standing: Standing;
  issuedAt: Date;
  proof: ValidationData;
}

export const clockSkewMs = 5 * MINUTE;
const MAX_OCSP_AGE = 10 * DAY;
const MAX_ADDRESSES = 2;

/** Without a time for the next one, newer news may be had at any moment (RFC 6960, 4.2.2.1). */
function isCurrent({ thisUpdate, nextUpdate }: Omit<OcspAnswer, 'standing'>, at: Date): boolean {
  const until = nextUpdate?.getTime() ?? thisUpdate.getTime() + HOUR;
  return thisUpdate.getTime() - clockSkewMs <= at.getTime() && at.getTime() <= until;
}

/** Hashing a long list again would cost more than all the rest of a check. */
const provenSigners = new WeakMap<Signed, string>();

async function signs(subtle: SubtleCrypto, signer: Certificate, signed: Signed): Promise<boolean> {
  if (provenSigners.get(signed) === signer.sha256) return true;
  const holds = hasStrongHash(signed) && (await isSignedBy(subtle, signed, signer.key));
  if (holds) provenSigners.set(signed, signer.sha256);
  return holds;
}

async function fromOcsp(inquiry: Inquiry, response: OcspResponse): Promise<Report | null> {
  const { subtle, at, certificate, issuer } = inquiry;
  const answer = response.answerOn(certificate, issuer);
  if (!answer || !isCurrent(answer, at)) return null;
  if (at.getTime() - answer.thisUpdate.getTime() > MAX_OCSP_AGE) return null;

  const isDelegate = async (responder: Certificate): Promise<boolean> =>
    responder.extendedUsages.includes(oids.ocspSigning) &&
    !faultInPath([responder, issuer], at) &&
    signs(subtle, issuer, responder.signed);
  for (const signer of [issuer, ...response.certificates]) {
    if (!(await signs(subtle, signer, response.signed))) continue;
    if (signer !== issuer && !(await isDelegate(signer))) continue;
    const proof = joinValidationData([{ ocspResponses: [response.der] }]);
    return { standing: answer.standing, issuedAt: answer.thisUpdate, proof };
  }
  return null;
}

async function fromCrl(inquiry: Inquiry, crl: Crl): Promise<Report | null> {
  const { subtle, at, certificate, issuer, pool, vouchFor } = inquiry;
  const standing = crl.standingOf(certificate);
  if (!standing || !isCurrent(crl, at)) return null;

  for (const signer of [issuer, ...pool.filter(({ subject }) => subject === crl.issuer)]) {
    if (!(signer.usage & keyUsages.revoking && (await signs(subtle, signer, crl.signed)))) continue;
    const warrant = signer === issuer ? {} : await vouchFor(signer);
    if (!warrant) continue;
    const proof = joinValidationData([{ crls: [crl.der] }, warrant]);
    return { standing, issuedAt: crl.thisUpdate, proof };
  }
  return null;
}

/** A revocation is final. A suspension can be lifted, so otherwise the newest word counts. */
async function reportIn(
  inquiry: Inquiry,
  { ocspResponses = [], crls = [] }: RevocationData,
): Promise<Report | undefined> {
  const all = await Promise.all([
    ...ocspResponses.map((response) => fromOcsp(inquiry, response)),
    ...crls.map((crl) => fromCrl(inquiry, crl)),
  ]);
  const reports = all
    .filter((report) => report !== null)
    .sort((first, second) => second.issuedAt.getTime() - first.issuedAt.getTime());
  return reports.find(({ standing }) => standing === 'revoked') ?? reports[0];
}

/** What the issuer says of a certificate, if it can be learnt and believed. */
export async function reportOn(inquiry: Inquiry): Promise<Report | undefined> {
  const { source, certificate, issuer } = inquiry;
  let report = await reportIn(inquiry, inquiry);
  if (!source) return report;
  for (const url of certificate.ocspUrls.slice(0, MAX_ADDRESSES)) {
    report ??= await reportIn(inquiry, {
      ocspResponses: await source.askResponder(url, ocspRequestFor(certificate, issuer)),
    });
  }
  for (const url of certificate.crlUrls.slice(0, MAX_ADDRESSES))
    report ??= await reportIn(inquiry, { crls: await source.downloadCrl(url) });
  return report;
}
