import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { chainAnchorSchema } from '../contracts/records/anchor';
import { versionStatementSchema } from '../contracts/statements';
import { hashSchema } from '../fields';
import { lookUpCodeSchema } from './look-up';
import { chainReadingSchema, networkSchema, txIdSchema } from './network';

/** An anchor without anything that says whose it is or what it records. */
export const publicAnchorSchema = chainAnchorSchema.pick({
  subjectHash: true,
  previousHash: true,
  status: true,
  txId: true,
  blockTime: true,
  inclusion: true,
});
export type PublicAnchor = z.output<typeof publicAnchorSchema>;

export const lookUpSchema = versionStatementSchema
  .pick({ bodySha256: true, basePdfSha256: true, attachmentSha256s: true })
  .extend({
    /** Which of the anchors is the contract's own. The others are its events'. */
    subjectHash: hashSchema,
    anchors: z.array(publicAnchorSchema),
  });
export type LookUp = z.output<typeof lookUpSchema>;

export const anchorEndpoints = {
  network: defineEndpoint({
    name: 'getNetwork',
    method: 'get',
    path: '/chain',
    summary: 'Name the chain and the address from which this server anchors',
    access: 'public',
    input: z.object({}),
    output: networkSchema,
  }),
  readTransaction: defineEndpoint({
    name: 'readTransaction',
    method: 'get',
    path: '/chain/transactions/{txId}',
    summary: 'Read an anchor’s transaction afresh from the chain',
    access: 'public',
    input: z.object({ txId: txIdSchema, blockNumber: z.coerce.number<number>().int().min(0) }),
    output: chainReadingSchema,
  }),
  lookUp: defineEndpoint({
    name: 'lookUpContract',
    method: 'get',
    path: '/look-ups/{code}',
    summary: 'Read the hashes and anchors of a signed contract, by the code on its signature page',
    access: 'public',
    input: z.object({ code: lookUpCodeSchema }),
    output: lookUpSchema,
  }),
};
