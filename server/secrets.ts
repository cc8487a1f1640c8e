import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A hash that a copy of the database alone cannot test guesses against. */
export function keyedHash(secret: string, purpose: string, ...parts: string[]): Buffer {
  return createHmac('sha256', secret)
    .update(JSON.stringify([purpose, ...parts]))
    .digest();
}

/** AES-256-GCM for what the server must read again, but a backup must not reveal. */
export function encryptAtRest(secret: string, purpose: string, plaintext: Uint8Array): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', keyedHash(secret, 'at-rest', purpose), nonce);
  return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

export function decryptAtRest(secret: string, purpose: string, stored: Uint8Array): Buffer {
  const nonce = stored.subarray(0, NONCE_BYTES);
  const decipher = createDecipheriv('aes-256-gcm', keyedHash(secret, 'at-rest', purpose), nonce);
  decipher.setAuthTag(stored.subarray(-TAG_BYTES));
  return Buffer.concat([
    decipher.update(stored.subarray(NONCE_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]);
}
