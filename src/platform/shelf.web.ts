import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import type { Shelf } from './types';

const store = createStore('giaplai-sealed', 'sealed');

export function openShelf(shelf: string): Shelf {
  // IndexedDB sorts an array after every string, so this spans all of one shelf's names.
  const everything = IDBKeyRange.bound([shelf], [shelf, []]);
  return {
    read: async (name) => (await get<Uint8Array>([shelf, name], store)) ?? null,
    write: (name, bytes) => set([shelf, name], bytes, store),
    remove: (name) => del([shelf, name], store),
    clear: () => store('readwrite', (records) => promisifyRequest(records.delete(everything))),
  };
}
