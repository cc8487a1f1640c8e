export interface PartRef {
  contractId: string;
  fileId: string;
  part: number;
}

export interface FileTables {
  files: {
    contractId: string;
    id: string;
    /** Null for a file of the server's own. */
    uploaderId: string | null;
    parts: number;
    /** A draft holds a file until a save leaves it out; a record holds it for good. */
    heldBy: 'draft' | 'record' | null;
    /** When a file that nothing holds is deleted. */
    expiresAt: string | null;
  };
  /** Written before the part's bytes, so that no blob is ever without its row. */
  fileParts: PartRef & { sha256: Buffer; stored: boolean };
}
