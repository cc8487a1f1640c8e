import type { Logger } from 'pino';
import { SECOND } from '../clock';
import { SetupError } from '../setup-error';
import type { Chain } from './chain';
import { evmChain } from './evm-chain';
import { evmNodeAt } from './evm-node';
import type { ChainSettings } from './settings';

/** A node on another chain stops the start. One that is down does not: contracts need no chain. */
export async function connectChain(settings: ChainSettings, log: Logger): Promise<Chain> {
  const { CHAIN_ID: chainId, CHAIN_RPC_URL: rpcUrl } = settings;
  const found = await evmNodeAt(rpcUrl)
    .getChainId()
    .catch(() => null);
  if (found === null) log.warn('CHAIN_RPC_URL: the node does not answer; anchors will wait for it');
  else if (found !== chainId) {
    throw new SetupError(
      `CHAIN_ID: is ${chainId}, but the node at CHAIN_RPC_URL is on chain ${found}.`,
    );
  }
  return evmChain({
    rpcUrl,
    chainId,
    name: settings.CHAIN_NAME,
    privateKey: settings.CHAIN_PRIVATE_KEY,
    formerSenders: settings.CHAIN_FORMER_SENDERS,
    confirmations: settings.CHAIN_CONFIRMATIONS,
    maxFeeGwei: settings.CHAIN_MAX_FEE_GWEI,
    pollMs: 4 * SECOND,
  });
}
