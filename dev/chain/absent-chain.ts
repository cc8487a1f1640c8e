import { ChainFault, type Chain } from '@giaplai/server/anchors/chain';
import { localNetwork } from './local-network';

const { name, chainId, formerSenders, confirmations, pollMs } = localNetwork;
const fail = (): Promise<never> => Promise.reject(new ChainFault('No node was started.'));

/** For servers that need no chain: it costs no process, and anchors stay pending. */
export const absentChain: Chain = {
  network: { name, chainId, formerSenders, confirmations, sender: `0x${'0'.repeat(40)}` },
  pollMs,
  nextNonce: fail,
  sign: fail,
  send: fail,
  read: fail,
};
