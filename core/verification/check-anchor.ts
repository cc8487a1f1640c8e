import type { PublicAnchor } from '../anchors/endpoints';
import { rootFrom } from '../anchors/merkle';
import type { ChainReading } from '../anchors/network';
import type { Inclusion } from '../contracts/records/anchor';
import type { ExpectedChain } from './evidence';
import { unless, type Finding } from './findings';

const isSameAddress = (first: string, second: string): boolean =>
  first.toLowerCase() === second.toLowerCase();

function checkReading(
  stated: Inclusion & Pick<PublicAnchor, 'blockTime'>,
  reading: ChainReading | null,
  expected: ExpectedChain,
): Finding[] {
  if (!reading) return [{ code: 'chain_unread' }];
  if (reading.chainId !== expected.chainId)
    return [{ code: 'node_on_other_chain', about: String(reading.chainId) }];
  switch (reading.state) {
    case 'unknown':
      return [{ code: 'chain_unread' }];
    case 'waiting':
      return [{ code: 'too_few_confirmations' }];
    case 'absent':
      return [{ code: 'transaction_absent' }];
    case 'mined': {
      const isSameBlock =
        reading.blockNumber === stated.blockNumber &&
        reading.blockHash === stated.blockHash &&
        reading.blockTime === stated.blockTime;
      return [
        ...unless(isSameAddress(reading.sender, stated.sender), 'other_sender', reading.sender),
        ...unless(reading.data === stated.root, 'root_differs'),
        ...unless(isSameBlock, 'block_differs'),
        ...unless(reading.confirmations >= expected.confirmations, 'too_few_confirmations'),
      ];
    }
  }
}

function checkInclusion(
  { subjectHash, inclusion, blockTime }: PublicAnchor,
  reading: ChainReading | null,
  expected: ExpectedChain | null,
): Finding[] {
  if (!inclusion) return [{ code: 'not_recorded' }];
  const { chainId, sender, root } = inclusion;
  const path = unless(rootFrom(subjectHash, inclusion) === root, 'path_differs');
  if (!expected) return [...path, { code: 'chain_unread' }];
  if (chainId !== expected.chainId)
    return [...path, { code: 'other_chain', about: String(chainId) }];
  const isFromUs = [expected.sender, ...expected.formerSenders].some((address) =>
    isSameAddress(address, sender),
  );
  return [
    ...path,
    ...unless(isFromUs, 'other_sender', sender),
    ...checkReading({ ...inclusion, blockTime }, reading, expected),
  ];
}

/** From a record's hash to the chain. It needs no content, so a stranger can do it too. */
export function checkAnchor(
  anchor: PublicAnchor,
  previous: PublicAnchor | undefined,
  reading: ChainReading | null,
  expected: ExpectedChain | null,
): Finding[] {
  return [
    ...unless(anchor.previousHash === (previous?.subjectHash ?? null), 'link_broken'),
    ...checkInclusion(anchor, reading, expected),
  ];
}
