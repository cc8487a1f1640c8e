import type { Pose } from '@giaplai/core/identity/capture';
import type { Findings } from '@giaplai/core/identity/findings';

/** One person's JPEG pictures, and what they are to be checked against. */
export interface Submission {
  account: { email: string; fullName: string };
  /** In Vietnam, as YYYY-MM-DD. */
  today: string;
  front: Uint8Array;
  back: Uint8Array;
  /** In the order that the challenge asked for them. */
  selfies: { pose: Pose; picture: Uint8Array }[];
}

export interface IdentityChecker {
  /** Recorded as a session's `providerRef`. */
  name: string;
  check(submission: Submission): Promise<Findings>;
}

export interface IdentityService {
  checker: IdentityChecker;
  /** Whether a clean pass verifies the user with no operator's decision. */
  autoApprove: boolean;
  /** How long pictures are kept after a decision. */
  retentionDays: number;
  /** Who answers for the data, as the consent names them. */
  controller: string;
  /** Where users send requests about their data. */
  controllerContact?: string;
}
