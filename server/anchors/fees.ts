/** What a transaction offers. On a chain without a base fee, both prices are its gas price. */
export interface Bid {
  gas: bigint;
  maxFeePerGas: bigint;
  maxPriorityFeePerGas: bigint;
}

const larger = (first: bigint, second: bigint): bigint => (first > second ? first : second);
const smaller = (first: bigint, second: bigint): bigint => (first < second ? first : second);
/** Nodes take a replacement only if both its prices are higher: most by 10%, some by 25%. */
const raised = (price: bigint): bigint => price + price / 4n + 1n;

export function firstBid(going: Bid, cap: bigint): Bid {
  return {
    gas: going.gas,
    maxFeePerGas: smaller(going.maxFeePerGas, cap),
    maxPriorityFeePerGas: smaller(going.maxPriorityFeePerGas, cap),
  };
}

/** Null when the earlier bid is still enough, or the cap leaves no room to replace it. */
export function higherBid(earlier: Bid, going: Bid, cap: bigint): Bid | null {
  const isEnough =
    earlier.gas >= going.gas &&
    earlier.maxFeePerGas >= going.maxFeePerGas &&
    earlier.maxPriorityFeePerGas >= going.maxPriorityFeePerGas;
  if (isEnough || raised(earlier.maxFeePerGas) > cap) return null;
  return firstBid(
    {
      gas: going.gas,
      maxFeePerGas: larger(going.maxFeePerGas, raised(earlier.maxFeePerGas)),
      maxPriorityFeePerGas: larger(
        going.maxPriorityFeePerGas,
        raised(earlier.maxPriorityFeePerGas),
      ),
    },
    cap,
  );
}
