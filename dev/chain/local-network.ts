import type { EvmChainOptions } from '@giaplai/server/anchors/evm-chain';

export const localNetwork: Omit<EvmChainOptions, 'rpcUrl'> = {
  name: 'Anvil (localhost)',
  chainId: 31337,
  /** The first of anvil's published accounts, which it funds at start. */
  privateKey: '0xac0974bec39a17e36ba4a6b4d238ff944bacb478cbed5efcae784d7bf4f2ff80',
  formerSenders: [],
  confirmations: 2,
  maxFeeGwei: 500,
  pollMs: 500,
};
