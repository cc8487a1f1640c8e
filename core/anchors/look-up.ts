import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';
import { z } from 'zod';

type VersionIds = { contractId: string; versionId: string };

export const lookUpCodeDigits = 32;

/** As it may be copied from paper: in either case, and in groups. */
export const lookUpCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, '').toLowerCase())
  .regex(/^[0-9a-f]+$/)
  .length(lookUpCodeDigits);

/**
 * The code on a signature page. It comes from two random ids, so it exists before anyone signs,
 * cannot be worked out from the document, and cannot be claimed by another contract.
 */
export function lookUpCode({ contractId, versionId }: VersionIds): string {
  const ids = hex.decode((contractId + versionId).replaceAll('-', ''));
  return hex.encode(sha256(ids)).slice(0, lookUpCodeDigits);
}

/** What the QR code holds. */
export function lookUpUrl(appUrl: string, version: VersionIds): string {
  return new URL(`/check/${lookUpCode(version)}`, appUrl).href;
}
