/** What the phone's native modules would hold or do. It is reset before each test. */
export const phone = {
  language: 'en',
  keychain: new Map<string, string>(),
  hasScreenLock: true,
  /** Whether the face or the finger is accepted. */
  heldByOwner: true,
  online: true,
  networkListeners: new Set<() => void>(),
  clipboard: '',
  /** What the document picker will return. */
  pickable: null as { name: string; mediaType: string; bytes: Uint8Array } | null,
  /** What has been handed to the share sheet. */
  shared: [] as { name: string; bytes: Uint8Array }[],
  /** The HTML that has been printed. */
  printed: [] as string[],
};

export function resetPhone() {
  Object.assign(phone, {
    language: 'en',
    hasScreenLock: true,
    heldByOwner: true,
    online: true,
    clipboard: '',
    pickable: null,
    shared: [],
    printed: [],
  });
  phone.keychain.clear();
}
