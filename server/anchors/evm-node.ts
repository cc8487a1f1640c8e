import type { ChainReading } from '@giaplai/core/anchors/network';
import {
  BaseError,
  BlockNotFoundError,
  createPublicClient,
  http,
  TransactionNotFoundError,
  type Hash,
  type PublicClient,
} from 'viem';
import { ChainFault } from './chain';

const timeoutMs = 5000;

/** Retries are the worker's business, and every answer must be fresh. */
export function evmNodeAt(rpcUrl: string): PublicClient {
  return createPublicClient({
    transport: http(rpcUrl, { retryCount: 0, timeout: timeoutMs }),
    cacheTime: 0,
  });
}

/** viem's full message names the node's address, which often holds an API key. */
export function throwChainFault(error: unknown): never {
  if (!(error instanceof BaseError)) throw error;
  throw new ChainFault((error.details || error.shortMessage).slice(0, 300));
}

function nullIfNotFound(error: unknown): null {
  if (error instanceof TransactionNotFoundError || error instanceof BlockNotFoundError) return null;
  throw error;
}

/**
 * Needs no key, so a verifier can use it with a node of their own. Many nodes find only the last
 * year's transactions by id; with the block number, older ones are found in their block.
 */
export async function readTransaction(
  node: PublicClient,
  txId: string,
  statedBlockNumber?: number,
): Promise<ChainReading> {
  const hash = txId as Hash;
  const [chainId, head, indexed] = await Promise.all([
    node.getChainId(),
    node.getBlockNumber(),
    node.getTransaction({ hash }).catch(nullIfNotFound),
  ]);
  if (indexed && indexed.blockNumber === null) return { state: 'waiting', chainId };
  const blockNumber = indexed?.blockNumber ?? statedBlockNumber;
  if (blockNumber === undefined || blockNumber > head) return { state: 'unknown', chainId };

  // Read last and by number, so that a block dropped in a reorganisation never counts.
  const block = await node.getBlock({ blockNumber: BigInt(blockNumber) }).catch(nullIfNotFound);
  if (!block) return { state: 'unknown', chainId };
  const index = block.transactions.indexOf(hash);
  if (index < 0) return { state: 'absent', chainId };
  const { from, input } = indexed ?? (await node.getTransaction({ blockHash: block.hash, index }));
  return {
    state: 'mined',
    chainId,
    sender: from.toLowerCase(),
    data: input.slice(2),
    blockNumber: Number(block.number),
    blockHash: block.hash,
    blockTime: new Date(Number(block.timestamp) * 1000).toISOString(),
    confirmations: Number(head - block.number) + 1,
  };
}
