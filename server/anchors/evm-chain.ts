import type { Network } from '@giaplai/core/anchors/network';
import { keccak256, parseGwei, parseTransaction, type Hex } from 'viem';
import { privateKeyToAccount } from 'viem/accounts';
import { ChainFault, type Chain, type SignedTransaction } from './chain';
import { evmNodeAt, readTransaction, throwChainFault } from './evm-node';
import { firstBid, higherBid, type Bid } from './fees';

export interface EvmChainOptions extends Omit<Network, 'sender'> {
  rpcUrl: string;
  privateKey: Hex;
  maxFeeGwei: number;
  pollMs: number;
}

function bidIn({ raw }: SignedTransaction): Bid {
  const {
    gas = 0n,
    gasPrice = 0n,
    maxFeePerGas = gasPrice,
    maxPriorityFeePerGas = gasPrice,
  } = parseTransaction(raw as Hex);
  return { gas, maxFeePerGas, maxPriorityFeePerGas };
}

/** Any EVM node, by JSON-RPC. A root is the data of a transfer of nothing to the sender itself. */
export function evmChain(options: EvmChainOptions): Chain {
  const { rpcUrl, privateKey, maxFeeGwei, pollMs, ...network } = options;
  const { chainId } = network;
  const node = evmNodeAt(rpcUrl);
  const account = privateKeyToAccount(privateKey);
  const { address } = account;
  const cap = parseGwei(maxFeeGwei.toFixed(9));

  async function nextNonce(): Promise<number> {
    const found = await node.getChainId();
    if (found !== chainId) throw new ChainFault(`The node is on chain ${found}, not ${chainId}.`);
    return node.getTransactionCount({ address });
  }

  const sign: Chain['sign'] = async (root, nonce, earlier) => {
    const call = { to: address, data: `0x${root}` } as const;
    const [{ baseFeePerGas }, gas] = await Promise.all([
      node.getBlock(),
      node.estimateGas({ ...call, account: address, prepare: false }),
    ]);
    const isLegacy = baseFeePerGas === null;
    const tip = await (isLegacy ? node.getGasPrice() : node.estimateMaxPriorityFeePerGas());
    // Twice the base fee outlasts five full blocks; what is not needed is not paid.
    const going = {
      gas,
      maxFeePerGas: 2n * (baseFeePerGas ?? 0n) + tip,
      maxPriorityFeePerGas: tip,
    };
    const outbidding = earlier && higherBid(bidIn(earlier), going, cap);
    if (earlier && !outbidding) return earlier;
    const bid = outbidding ?? firstBid(going, cap);
    const raw = await account.signTransaction({
      ...call,
      chainId,
      nonce,
      ...(isLegacy ? { gas: bid.gas, gasPrice: bid.maxFeePerGas } : bid),
    });
    return { txId: keccak256(raw), raw };
  };

  async function send({ txId, raw }: SignedTransaction): Promise<void> {
    try {
      await node.sendRawTransaction({ serializedTransaction: raw as Hex });
    } catch (error) {
      // Each make of node words "already known" differently, so ask it.
      if ((await readTransaction(node, txId)).state === 'unknown') throw error;
    }
  }

  return {
    network: { ...network, sender: address.toLowerCase() },
    pollMs,
    nextNonce: () => nextNonce().catch(throwChainFault),
    sign: (...input) => sign(...input).catch(throwChainFault),
    send: (transaction) => send(transaction).catch(throwChainFault),
    read: (...input) => readTransaction(node, ...input).catch(throwChainFault),
  };
}
