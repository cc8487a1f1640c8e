import type { KycMethod } from '@giaplai/core/accounts/user';
import type { CaptureKind, Challenge, Pose } from '@giaplai/core/identity/capture';
import type { Check } from '@giaplai/core/identity/findings';
import type { KycReason } from '@giaplai/core/identity/reasons';
import type { Language } from '@giaplai/core/language';
import type { ColumnType, Generated, Selectable } from 'kysely';

export const pendingStages = ['checks', 'operator', 'call'] as const;
export type Stage =
  'capturing' | (typeof pendingStages)[number] | 'verified' | 'rejected' | 'withdrawn';

export interface IdentityTables {
  /** Also the log of consent, so a row outlives its pictures. */
  kycSessions: {
    id: string;
    position: Generated<number>;
    userId: string;
    method: KycMethod;
    stage: Stage;
    /** The account's name as it was checked. */
    fullName: string;
    consentVersion: number;
    consentLanguage: Language;
    createdAt: string;
    challenge: Challenge | null;
    checkStartedAt: string | null;
    checks: ColumnType<Check[], never, string>;
    /** What was read from the card: encrypted, and erased with the pictures. */
    holder: Buffer | null;
    providerRef: string;
    reason: KycReason | null;
    note: string | null;
    decidedAt: string | null;
    decidedBy: string | null;
    /** When the pictures go, and the session ends if it has not. Null afterwards. */
    eraseAt: string | null;
  };
  kycCaptures: { id: string; sessionId: string; kind: CaptureKind; picture: Buffer };
  kycSelfieHashes: { hash: Buffer; sessionId: string; challengeId: string; pose: Pose };
  kycCaptureViews: {
    sessionId: string;
    kind: CaptureKind;
    operatorId: string;
    address: string;
    viewedAt: string;
  };
  verifiedNumbers: { userId: string; numberHash: Buffer; formerNumberHash: Buffer | null };
}

export type SessionRow = Selectable<IdentityTables['kycSessions']>;
