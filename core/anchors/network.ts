import { z } from 'zod';
import { instantSchema } from '../fields';

const hexSchema = (digits: number): z.ZodString =>
  z
    .string()
    .trim()
    .toLowerCase()
    .regex(new RegExp(`^0x[0-9a-f]{${digits}}$`));

export const addressSchema = hexSchema(40);
export const txIdSchema = hexSchema(64);

/** Where a server records its anchors. */
export const networkSchema = z.object({
  name: z.string(),
  chainId: z.int(),
  sender: addressSchema,
  /** Addresses that it sent from before its key was replaced. */
  formerSenders: z.array(addressSchema),
  /** Blocks, counting its own, after which a transaction is taken as final. */
  confirmations: z.int(),
});
export type Network = z.output<typeof networkSchema>;

const minedSchema = z.object({
  state: z.literal('mined'),
  chainId: z.int(),
  sender: addressSchema,
  /** In hex, without 0x. An anchor's is its Merkle root and nothing else. */
  data: z.string(),
  blockNumber: z.int(),
  blockHash: z.string(),
  blockTime: instantSchema,
  confirmations: z.int(),
});
export type MinedTransaction = z.output<typeof minedSchema>;

/** What a node said of one transaction. It is `absent` only if the block named for it lacks it. */
export const chainReadingSchema = z.discriminatedUnion('state', [
  minedSchema,
  z.object({ state: z.enum(['waiting', 'unknown', 'absent']), chainId: z.int() }),
]);
export type ChainReading = z.output<typeof chainReadingSchema>;
