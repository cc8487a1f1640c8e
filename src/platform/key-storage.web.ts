import { createStore, del, get, set } from 'idb-keyval';
import type { KeyStorage } from './types';

interface Locked {
  /** Non-extractable: the page can use it, but cannot read it. */
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

const store = createStore('giaplai-keys', 'keys');

export const keyStorage: KeyStorage = {
  async read(name) {
    const locked = await get<Locked>(name, store);
    if (!locked) return null;
    const { key, iv, ciphertext } = locked;
    return new TextDecoder().decode(
      await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, ciphertext),
    );
  },
  async write(name, secret) {
    const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const ciphertext = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv },
      key,
      new TextEncoder().encode(secret),
    );
    await set(name, { key, iv, ciphertext } satisfies Locked, store);
  },
  remove: (name) => del(name, store),
};
