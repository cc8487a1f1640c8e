export interface GcmInput {
  key: Uint8Array;
  nonce: Uint8Array;
  additionalData: Uint8Array;
}

export interface ScryptCost {
  N: number;
  r: number;
  p: number;
}

/** What each platform does natively, because plain JavaScript is too slow or cannot. */
export interface Primitives {
  randomBytes(length: number): Uint8Array;
  sha256(bytes: Uint8Array): Promise<Uint8Array>;
  /** AES-256-GCM; the result ends with the 16-byte tag. */
  encryptGcm(input: GcmInput, plaintext: Uint8Array): Promise<Uint8Array>;
  /** Rejects when the tag does not match. */
  decryptGcm(input: GcmInput, ciphertext: Uint8Array): Promise<Uint8Array>;
  scrypt(
    secret: Uint8Array,
    salt: Uint8Array,
    cost: ScryptCost,
    length: number,
  ): Promise<Uint8Array>;
  subtle: SubtleCrypto;
}
