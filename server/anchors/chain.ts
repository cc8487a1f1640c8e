import type { ChainReading, Network } from '@giaplai/core/anchors/network';

export interface SignedTransaction {
  txId: string;
  /** Exactly what is sent to the node, in hex. */
  raw: string;
}

/** The node is down or said no. The message is safe to log: it never holds the node's address. */
export class ChainFault extends Error {
  override name = 'ChainFault';
}

/** A chain on which the server holds one sending account. Calls reject with a `ChainFault`. */
export interface Chain {
  network: Network;
  /** How often to look at a transaction that is on its way. */
  pollMs: number;
  /** The number of the sender's transactions that are in blocks. */
  nextNonce(): Promise<number>;
  /**
   * Signs without sending. Given an earlier transaction with this nonce, returns one that outbids
   * it, or that very one if it still pays the going fee or cannot be outbid within the fee cap.
   */
  sign(root: string, nonce: number, earlier?: SignedTransaction): Promise<SignedTransaction>;
  /** Sending what the node already has succeeds. */
  send(transaction: SignedTransaction): Promise<void>;
  read(txId: string, blockNumber?: number): Promise<ChainReading>;
}
