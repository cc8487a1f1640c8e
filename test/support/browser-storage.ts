import type { Page } from '@playwright/test';

/** All that the page has in cookies, web storage and IndexedDB, with bytes read as text. */
export function browserStorage(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const found: unknown[] = [document.cookie, { ...localStorage }, { ...sessionStorage }];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name!));
      for (const table of database.objectStoreNames) {
        const records = database.transaction(table).objectStore(table);
        found.push(await Promise.all([result(records.getAllKeys()), result(records.getAll())]));
      }
      database.close();
    }
    return JSON.stringify(found, (_, value) =>
      value instanceof ArrayBuffer || ArrayBuffer.isView(value)
        ? new TextDecoder().decode(value)
        : value,
    );
  });
}
