import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';
import { z } from 'zod';
import { Refusal, refuseUnless } from '../errors/refusal';
import { failsAs } from '../fields';

type VersionIds = { contractId: string; versionId: string };

const lookUpCodeDigits = 32;

/** As it may be copied from paper: in either case, and in groups. */
export const lookUpCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, '').toLowerCase())
  .regex(/^[0-9a-f]+$/, failsAs('look_up_code_invalid'))
  .length(lookUpCodeDigits, failsAs('look_up_code_invalid'));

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

/** The code in a scanned address. A forged page could lead to a server that vouches for anything. */
export function lookUpCodeIn(scanned: string, appUrl: string): string {
  const [, host, typed] =
    /^https?:\/\/([\w.:-]{1,100})\/check\/(\w+)$/.exec(scanned.trim().toLowerCase()) ?? [];
  const code = lookUpCodeSchema.safeParse(typed).data;
  refuseUnless(host && code, 'qr_unknown');
  if (host !== new URL(appUrl).host) throw new Refusal('qr_of_other_server', { host });
  return code;
}
