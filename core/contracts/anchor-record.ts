import { z } from 'zod';
import { hashSchema } from '../fields';
import { limits } from '../limits';
import { signaturesOn, statementOf, subjectIdOf } from './lookups';
import type { ChainAnchor } from './records/anchor';
import { signatureSchema } from './records/signature';
import type { ContractState } from './state';
import { statementSchema } from './statements';

/** What an anchor's `subjectHash` is the canonical hash of. */
export const anchorRecordSchema = z.object({
  format: z.literal('giaplai-record-1'),
  statement: statementSchema,
  signatures: z
    .array(
      signatureSchema.pick({
        signer: true,
        signing: true,
        act: true,
        certificate: true,
        signedAt: true,
      }),
    )
    .max(limits.parties),
  previousHash: hashSchema.nullable(),
  salt: hashSchema,
});
export type AnchorRecord = z.output<typeof anchorRecordSchema>;

export function anchorRecordOf(
  state: ContractState,
  anchor: Pick<ChainAnchor, 'versionId' | 'eventId' | 'previousHash' | 'salt'>,
): AnchorRecord {
  return {
    format: 'giaplai-record-1',
    statement: statementOf(state, anchor),
    signatures: signaturesOn(state, subjectIdOf(anchor)).map(
      ({ signer, signing, act, certificate, signedAt }) => ({
        signer,
        signing,
        act,
        certificate,
        signedAt,
      }),
    ),
    previousHash: anchor.previousHash,
    salt: anchor.salt,
  };
}
