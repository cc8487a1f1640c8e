import { z } from 'zod';
import type { Claim } from '../crypto/attestation';
import { canonicalHash } from '../crypto/canonical';
import { uuidFromHex } from '../crypto/ids';
import { fingerprintOf, type PublicKeys } from '../crypto/public-keys';
import { hashSchema, idSchema } from '../fields';
import type { Statement } from './statements';

/** Names the wording that a signer agreed to. New wording needs a new name. */
export const signingConsent = 'electronic-dealing-1';

/** How someone signs. Their act covers all of it. */
export const signingSchema = z.discriminatedUnion('method', [
  z.object({
    method: z.literal('electronic'),
    consent: z.literal(signingConsent),
    drawingSha256: hashSchema,
  }),
  z.object({
    method: z.literal('certificate'),
    consent: z.literal(signingConsent),
    certificateSha256: hashSchema,
    /** The PAdES update: the digest of its byte ranges, and the sealed file that holds it. */
    pdf: z
      .object({
        digest: hashSchema,
        updateRef: idSchema,
        updateSha256: hashSchema,
        updateSize: z.int().min(1),
      })
      .nullable(),
  }),
]);
export type Signing = z.infer<typeof signingSchema>;

/** What an account key signs for each act. */
export const acts = {
  propose: (statement: Statement): Claim => ({ kind: 'propose', statement }),
  approve: (statement: Statement): Claim => ({ kind: 'approve', statement }),
  sign: (statement: Statement, signing: Signing): Claim => ({ kind: 'sign', statement, signing }),
  admit: (contractId: string, email: string): Claim => ({ kind: 'admit', contractId, email }),
  actFor: (contractId: string, organisationId: string): Claim => ({
    kind: 'act-for',
    contractId,
    organisationId,
  }),
  pin: (
    contractId: string,
    reader: PublicKeys & { email: string; isReviewer: boolean },
  ): Claim => ({
    kind: 'pin',
    contractId,
    email: reader.email,
    fingerprint: fingerprintOf(reader),
    isReviewer: reader.isReviewer,
  }),
  link: (contractId: string, link: { email: string; signingKey: string }): Claim => ({
    kind: 'link',
    contractId,
    email: link.email,
    linkKey: link.signingKey,
  }),
  grant: (
    contractId: string,
    grant: { id: string; reviewerEmail: string; caseNumber: string },
  ): Claim => ({
    kind: 'grant',
    contractId,
    grantId: grant.id,
    email: grant.reviewerEmail,
    caseNumber: grant.caseNumber,
  }),
};

/** A contract's id commits to its founder's key, so a server cannot swap the root of its trust. */
export function contractIdFor(founderKey: string, nonce: string): string {
  return uuidFromHex(canonicalHash({ founderKey, nonce }));
}
