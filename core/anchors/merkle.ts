import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';

interface MerkleProof {
  leafIndex: number;
  treeSize: number;
  /** Sibling hashes, from the leaf upwards. */
  path: string[];
}

interface MerkleTree {
  root: string;
  pathOf(leafIndex: number): string[];
}

const hashOfHex = (digits: string): string => hex.encode(sha256(hex.decode(digits)));
const leafHash = (entry: string): string => hashOfHex(`00${entry}`);
const nodeHash = (left: string, right: string): string => hashOfHex(`01${left}${right}`);
const parentOf = (index: number): number => Math.floor(index / 2);

function levelAbove(level: string[]): string[] {
  return level.flatMap((left, index) => {
    if (index % 2 === 1) return [];
    const right = level[index + 1];
    return right === undefined ? left : nodeHash(left, right);
  });
}

/**
 * The tree of RFC 9162, section 2.1, over entries in hex. Built from the leaves, carrying an
 * unpaired node up unchanged, which gives the same tree as the RFC's recursive split.
 */
export function merkleTree(entries: readonly string[]): MerkleTree {
  const levels: string[][] = [];
  let top = entries.map(leafHash);
  for (; top.length > 1; top = levelAbove(top)) levels.push(top);
  return {
    root: top[0] ?? hashOfHex(''),
    pathOf: (leafIndex) =>
      levels.flatMap((level, height) => level[(leafIndex >> height) ^ 1] ?? []),
  };
}

/** The root to which a proof leads an entry, or null if no tree of that size has such a path. */
export function rootFrom(entry: string, { leafIndex, treeSize, path }: MerkleProof): string | null {
  if (leafIndex < 0 || leafIndex >= treeSize) return null;
  let hash = leafHash(entry);
  let used = 0;
  for (
    let index = leafIndex, last = treeSize - 1;
    last > 0;
    index = parentOf(index), last = parentOf(last)
  ) {
    const isRightChild = index % 2 === 1;
    if (!isRightChild && index === last) continue;
    const sibling = path[used++];
    if (sibling === undefined) return null;
    hash = isRightChild ? nodeHash(sibling, hash) : nodeHash(hash, sibling);
  }
  return used === path.length ? hash : null;
}
