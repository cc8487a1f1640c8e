import { z } from 'zod';
import { hashSchema, instantSchema } from '../../fields';
import { recordFields, subjectFields } from './contract';

/** Where a confirmed anchor sits on the chain, and its path to the Merkle root (RFC 9162). */
export const inclusionSchema = z.object({
  chainId: z.int(),
  sender: z.string(),
  blockNumber: z.int(),
  blockHash: z.string(),
  root: hashSchema,
  leafIndex: z.int(),
  treeSize: z.int(),
  path: z.array(hashSchema).max(64),
});
export type Inclusion = z.output<typeof inclusionSchema>;

export const chainAnchorSchema = z.object({
  ...recordFields,
  ...subjectFields,
  subjectHash: hashSchema,
  previousHash: hashSchema.nullable(),
  salt: hashSchema,
  status: z.enum(['pending', 'confirmed', 'failed']),
  txId: z.string().nullable(),
  blockTime: instantSchema.nullable(),
  inclusion: inclusionSchema.nullable(),
  /** The start of the 24 hours in which it must confirm. A retry resets it. */
  queuedAt: instantSchema,
  createdAt: instantSchema,
});
export type ChainAnchor = z.output<typeof chainAnchorSchema>;
