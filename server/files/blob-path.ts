/**
 * Spreads blobs by the first characters of their names, so that no folder holds millions. A bucket
 * has the same layout, so that one kind of store can be copied into the other.
 */
export function blobPath(key: string): string {
  return key.replace(/[^/]+$/, (name) => `${name.slice(0, 3)}/${name}`);
}
