import type { Role, User } from '@giaplai/core/accounts/user';
import type { PublicKeys } from '@giaplai/core/crypto/public-keys';
import type { Generated } from 'kysely';

/** Two sealed copies of the account's seed. The server can open neither. */
export interface SealedSeeds {
  passwordSalt: string;
  seedUnderPassword: string;
  seedUnderRecoveryCode: string;
}

export type WayIn = 'password' | 'mail' | 'sms' | 'api_key';

export interface AccountTables {
  /** Holds nothing secret: a whole row is a `User`. */
  users: User;
  credentials: SealedSeeds & { userId: string; signInSecretHash: string };
  retiredKeys: SealedSeeds &
    PublicKeys & { userId: string; wasVerified: boolean; retiredAt: string };
  sessions: {
    id: string;
    userId: string;
    tokenHash: Buffer;
    deviceName: string;
    /** Whether the device has shown that it can use the account key. */
    unlocked: boolean;
    readOnly: Generated<boolean>;
    begunWith: Generated<WayIn>;
    createdAt: string;
    lastSeenAt: string;
    expiresAt: string;
  };
  mailedCodes: { id: string; email: string; codeHash: Buffer; expiresAt: string };
  signUpTickets: { ticketHash: Buffer; email: string; expiresAt: string };
  /** Whoever signs up with this address gets this role. */
  staffInvitations: {
    email: string;
    role: Extract<Role, 'court' | 'operator'>;
    courtName: string | null;
    createdAt: string;
  };
}
