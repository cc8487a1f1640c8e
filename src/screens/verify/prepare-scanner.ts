/** A phone's own scanner needs nothing. */
export async function prepareScanner(): Promise<void> {}
