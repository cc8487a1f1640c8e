import type { User } from '@giaplai/core/accounts/user';
import {
  readCertificate,
  readCertificates,
  type Certificate,
} from '@giaplai/core/certificates/certificate';
import { assessCertificate, type Assessment, type Grounds } from '@giaplai/core/certificates/check';
import { describeCertificate, holderOf } from '@giaplai/core/certificates/describe';
import type { TrustedRoots } from '@giaplai/core/certificates/roots';
import type { CertificateSummary } from '@giaplai/core/certificates/summary';
import type { Statement } from '@giaplai/core/contracts/statements';
import {
  isRefusal,
  Refusal,
  refuseUnless,
  type RefusalDetails,
} from '@giaplai/core/errors/refusal';
import { isVerifiedNumber } from '../identity/id-numbers';
import type { Services } from '../services';
import { revocationSource } from './revocation-source';
import { rootsIn } from './trust/trust-list';

/** DER in base64, as it came from a provider or a token. */
export interface OfferedCertificate {
  certificate: string;
  chain: string[];
}

export interface Signatory {
  user: User;
  statement: Statement;
}

export interface Examination {
  certificate: Certificate;
  summary: CertificateSummary;
  assessment: Assessment;
}

export async function groundsFor(services: Services, list: keyof TrustedRoots): Promise<Grounds> {
  const entries = await services.pki.trustList();
  return {
    subtle: crypto.subtle,
    at: services.clock.now(),
    roots: rootsIn(entries)[list],
    pool: entries.map(({ certificate }) => certificate),
    source: revocationSource(services),
  };
}

/** Since July 2025 a person's tax code is their ID number. */
const isPersonal = (taxCode: string): boolean => /^\d{12}$/.test(taxCode);

/** An officer's certificate serves only that person, acting for that company (Decree 23/2025, art. 14). */
async function isHeldBy(
  services: Services,
  { user, statement }: Signatory,
  certificate: Certificate,
): Promise<boolean> {
  const { taxCodes, personalNumbers } = holderOf(certificate);
  const party = statement.signers.find(({ email }) => email === user.email);
  const namesParty = taxCodes.some((code) => code === party?.taxCode);
  // Where no organisation is named at all, ten digits may be the person's own former tax code.
  const concernsCompany =
    party?.taxCode ?? party?.organisation ?? describeCertificate(certificate).organisation;
  if (concernsCompany && !namesParty && !taxCodes.every(isPersonal)) return false;

  const people = [...personalNumbers, ...taxCodes.filter(isPersonal)];
  if (people.length === 0) return namesParty;
  const verified = await Promise.all(
    people.map((number) => isVerifiedNumber(services, user.id, number)),
  );
  return verified.includes(true);
}

export async function examine(
  services: Services,
  signatory: Signatory,
  offered: OfferedCertificate,
): Promise<Examination> {
  const fromBase64 = (text: string): Uint8Array => Buffer.from(text, 'base64');
  const certificate = readCertificate(fromBase64(offered.certificate));
  const grounds = await groundsFor(services, 'signing');
  const pool = [...grounds.pool, ...readCertificates(offered.chain.map(fromBase64))];
  const [assessment, isOwn] = await Promise.all([
    assessCertificate(certificate, { ...grounds, pool }),
    isHeldBy(services, signatory, certificate),
  ]);
  const { sha256 } = certificate;
  const summary = { ...describeCertificate(certificate), sha256, status: assessment.status, isOwn };
  return { certificate, summary, assessment };
}

/** For a list, where one unreadable certificate must not hide the others. */
export function nullIfUnreadable(error: unknown): null {
  if (isRefusal(error, 'certificate_unreadable')) return null;
  throw error;
}

export function demandUsable(
  { summary, assessment }: Examination,
  objection: string | null = null,
): Extract<Assessment, { status: 'valid' }> {
  const details: RefusalDetails = objection ? { providerMessage: objection } : {};
  refuseUnless(summary.isOwn, 'certificate_not_yours');
  if (assessment.status !== 'valid') throw new Refusal(`certificate_${assessment.status}`, details);
  if (objection) throw new Refusal('provider_rejected', details);
  return assessment;
}
