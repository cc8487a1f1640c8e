const KIB = 1024;
const MIB = 1024 * KIB;

export const limits = {
  fileBytes: 20 * MIB,
  /** Leaves room for what the app adds to an imported file, such as its signature page. */
  storedFileBytes: 32 * MIB,
  /** One user's uploads that no draft, version or event names yet. */
  unusedUploadBytes: 2048 * MIB,
  writtenBodyBytes: 2 * MIB,
  /** One request each, small enough to beat the request timeout on a slow link. */
  partBytes: 512 * KIB,
  /** What a side's signers, its viewers or its remedies can add to a contract, apart from files. */
  recordBytesPerSide: 16 * MIB,
  parties: 50,
  attachments: 20,
  images: 200,
  commentCharacters: 10_000,
  reasonCharacters: 10_000,
  requestTimeoutMs: 15_000,
} as const;

/** Room for an envelope's format number, salt and tag. */
export const envelopeOverheadBytes = 65;

export function partCount(size: number): number {
  return Math.max(1, Math.ceil(size / limits.partBytes));
}
