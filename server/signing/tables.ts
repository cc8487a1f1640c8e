export interface SigningTables {
  signingCodes: { userId: string; statementHash: string; codeHash: Buffer; expiresAt: string };
  /** One count for each user, whatever the contract, the code or the device. */
  signingAttempts: { userId: string; wrongCodes: number; lockedUntil: string | null };
}
