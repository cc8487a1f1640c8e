/** A phone carries its decoder with it. */
export async function prepareScanner(): Promise<void> {}
