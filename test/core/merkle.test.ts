import { createHash } from 'node:crypto';
import { merkleTree, rootFrom } from '@giaplai/core/anchors/merkle';
import { expect, test } from 'vitest';

const sha256 = (digits) => createHash('sha256').update(digits, 'hex').digest('hex');
const entriesOf = (size) =>
  Array.from({ length: size }, (_, index) => sha256(index.toString(16).padStart(4, '0')));

// RFC 9162, sections 2.1.1 and 2.1.3.1, as they are written: by recursion.
const splitOf = (size) => 2 ** Math.ceil(Math.log2(size) - 1);
function treeHash(entries) {
  if (entries.length === 1) return sha256(`00${entries[0]}`);
  const k = splitOf(entries.length);
  return sha256(`01${treeHash(entries.slice(0, k))}${treeHash(entries.slice(k))}`);
}
function pathTo(m, entries) {
  if (entries.length === 1) return [];
  const k = splitOf(entries.length);
  const [left, right] = [entries.slice(0, k), entries.slice(k)];
  return m < k ? [...pathTo(m, left), treeHash(right)] : [...pathTo(m - k, right), treeHash(left)];
}

test.each([
  [0, 'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855'],
  [1, '6e340b9cffb37a989ca544e6bb780a2c78901d3fb33738768511a30617afa01d'],
  [3, 'aeb6bcfe274b70a14fb067a5e5578264db0fa9b51af5e0ba159158f329e06e77'],
  [8, '5dc9da79a70659a9ad559cb701ded9a2ab9d823aad2f4960cfe370eff4604328'],
])('the root over %i of Certificate Transparency’s test entries', (size, root) => {
  const entries = ',00,10,2021,3031,40414243,5051525354555657,606162636465666768696a6b6c6d6e6f';
  expect(merkleTree(entries.split(',').slice(0, size)).root).toBe(root);
});

test('every root and path up to 40 leaves is the RFC’s, and leads back to the root', () => {
  for (let treeSize = 1; treeSize <= 40; treeSize++) {
    const entries = entriesOf(treeSize);
    const { root, pathOf } = merkleTree(entries);
    expect(root).toBe(treeHash(entries));
    for (const [leafIndex, entry] of entries.entries()) {
      const path = pathOf(leafIndex);
      expect(path).toEqual(pathTo(leafIndex, entries));
      expect(rootFrom(entry, { leafIndex, treeSize, path })).toBe(root);
    }
  }
});

test('a proof fails for another entry, place or length', () => {
  const entries = entriesOf(11);
  const { root, pathOf } = merkleTree(entries);
  for (const [leafIndex, entry] of entries.entries()) {
    const path = pathOf(leafIndex);
    const proof = { leafIndex, treeSize: 11, path };
    expect(rootFrom(sha256('ff'), proof)).not.toBe(root);
    expect(rootFrom(entry, { ...proof, leafIndex: (leafIndex + 1) % 11 })).not.toBe(root);
    for (const misfit of [
      { path: path.slice(1) },
      { path: [...path, root] },
      { leafIndex: -1 },
      { leafIndex: leafIndex + 2 ** 32 },
      { treeSize: 2 ** 32 + 11 },
    ])
      expect(rootFrom(entry, { ...proof, ...misfit })).toBeNull();
  }
});
