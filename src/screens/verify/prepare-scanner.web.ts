const overrides = { locateFile: (name: string): string => `/document-assets/${name}` };

/** Where a browser has no scanner, expo-camera uses this one, which would fetch its code from a CDN. */
export async function prepareScanner(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}
