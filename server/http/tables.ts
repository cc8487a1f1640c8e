export interface HttpTables {
  idempotencyKeys: {
    id: Buffer;
    requestHash: Buffer;
    /** Encrypted; null while the first request is running. */
    answer: Buffer | null;
    claimedAt: string;
  };
  rateLimits: { id: Buffer; used: number; resetsAt: string };
}
