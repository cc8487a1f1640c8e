/**
 * What the QR code on a signature page holds. The look-up code is the version's id: it is random,
 * exists before anyone signs, and cannot be worked out from the document or its hash.
 */
export function lookUpUrl(appUrl: string, versionId: string): string {
  return new URL(`/check/${versionId}`, appUrl).href;
}
