import { addressSchema } from '@giaplai/core/anchors/network';
import type { Hex } from 'viem';
import { privateKeyToAccount } from 'viem/accounts';
import { z } from 'zod';

function isPrivateKey(key: Hex): boolean {
  try {
    return Boolean(privateKeyToAccount(key));
  } catch {
    return false;
  }
}

const count = z.coerce
  .number('must be a whole number')
  .int('must be a whole number')
  .min(1, 'must be 1 or more');

export const chainSettings = {
  CHAIN_NAME: z.string().max(60, 'must be at most 60 characters'),
  CHAIN_ID: count,
  CHAIN_RPC_URL: z.url({ protocol: /^https?$/, error: 'must start with http:// or https://' }),
  CHAIN_PRIVATE_KEY: z
    .string()
    .transform((text): Hex => `0x${text.replace(/^0x/i, '')}`)
    .refine(isPrivateKey, 'must be a secp256k1 private key of 64 hex digits'),
  CHAIN_FORMER_SENDERS: z
    .string()
    .default('')
    .transform((text) => text.toLowerCase().match(/[^\s,]+/g) ?? [])
    .refine(
      (addresses) => z.array(addressSchema).safeParse(addresses).success,
      'must be addresses (0x and 40 hex digits) with commas between them',
    ),
  CHAIN_CONFIRMATIONS: count.default(12),
  CHAIN_MAX_FEE_GWEI: z.coerce.number('must be a number').positive('must be above 0').default(500),
};

export type ChainSettings = z.output<z.ZodObject<typeof chainSettings>>;
