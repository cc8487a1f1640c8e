import type { Api } from '@giaplai/client/api/api';
import type { Device } from '@giaplai/client/device';
import { keysFromSeed } from '@giaplai/client/keys/account-keys';
import type { User } from '@giaplai/core/accounts/user';
import type { Primitives } from '@giaplai/core/crypto/primitives';
import { concatBytes } from '@noble/hashes/utils.js';
import { basePdfs } from '@/documents/engine/base-pdfs';
import { connection } from '@/platform/connection';
import { openShelf } from '@/platform/shelf';
import { serverApi } from '@/store/server-api';
import { createAppStore, type AppStore } from '@/store/store';
import { loadKnownKeys } from './known-keys';
import { withOfflineFiles } from './offline-files';
import { sealedStorage } from './sealed-storage';
import { deviceKey } from './stored-session';

export type Ending = 'signedOut' | 'expired';

/** All that one signed-in user has on this device. */
export interface Workspace {
  device: Device;
  store: AppStore;
  /** Without an ending, what is stored stays for the same user's next session. */
  close(ending?: Ending): Promise<void>;
}

export async function openWorkspace(
  api: Api,
  crypto: Primitives,
  user: User,
  seed: Uint8Array,
): Promise<Workspace> {
  const keys = keysFromSeed(seed);
  // Nothing that a court reviewer or an operator sees stays on their device.
  const keepsData = user.role === 'party';
  // With the account's key mixed in, the next user of this device cannot open what is left.
  const key = concatBytes(await deviceKey(crypto), keys.personalKey);
  const cache = openShelf(`cache-${user.id}`);
  const files = openShelf(`files-${user.id}`);
  // Pinned keys outlive a sign-out: forgetting them would hide a key that changed meanwhile.
  const pins = openShelf('known-keys');

  const device: Device = {
    api: keepsData ? await withOfflineFiles(api, files, sealedStorage(crypto, key, files)) : api,
    crypto,
    user: { id: user.id, email: user.email },
    keys,
    basePdfs,
    knownKeys: await loadKnownKeys(keepsData ? sealedStorage(crypto, key, pins) : null, user.id),
  };
  const { store, persistor } = await createAppStore(
    device,
    keepsData ? sealedStorage(crypto, key, cache) : null,
  );

  const { onOnline, onOffline } = serverApi.internalActions;
  const unsubscribe = connection.subscribe(() =>
    store.dispatch(connection.isOnline() ? onOnline() : onOffline()),
  );

  return {
    device,
    store,
    async close(ending) {
      unsubscribe();
      await persistor?.flush();
      persistor?.pause();
      if (!ending) return;
      await files.clear();
      await (ending === 'expired' ? cache.remove('server') : cache.clear());
    },
  };
}
