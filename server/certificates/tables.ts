import type { CertificateAct } from '@giaplai/core/certificates/endpoints';
import type { SigningStage } from '@giaplai/core/certificates/hand-off';
import type { SignatureScheme } from '@giaplai/core/certificates/scheme';
import type { CertificateSummary } from '@giaplai/core/certificates/summary';
import type { Statement } from '@giaplai/core/contracts/statements';
import type { ErrorCode } from '@giaplai/core/errors/catalogue';
import type { OfferedCertificate } from './examine';
import type { TrustRole } from './pki';

export interface ChosenKey extends OfferedCertificate {
  scheme: SignatureScheme;
  summary: CertificateSummary;
}

/** One for each signer and contract: a new request takes the place of the last. */
export interface RequestRow {
  id: string;
  userId: string;
  contractId: string;
  statement: Statement;
  /** Null for the companion. */
  providerId: string | null;
  providerName: string;
  stage: SigningStage;
  expiresAt: string;
  /** Of the companion's code until that is spent, and from then on of its ticket. */
  admissionHash: Buffer | null;
  key: ChosenKey | null;
  act: CertificateAct | null;
  /** The provider's, encrypted. */
  transaction: Buffer | null;
  failure: ErrorCode | null;
  providerMessage: string | null;
}

export interface CertificateTables {
  trustedCertificates: { sha256: string; role: TrustRole; der: Buffer };
  signingRequests: RequestRow;
}
