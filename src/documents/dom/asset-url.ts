/** A file that scripts/copy-document-assets put in public/, which phone builds carry too. */
export function assetUrl(path: string): string {
  return new URL(`${process.env.EXPO_BASE_URL || '/'}document-assets/${path}`, location.href).href;
}
