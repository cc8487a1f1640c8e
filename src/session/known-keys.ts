import type { KnownKeys } from '@giaplai/client/device';
import type { SealedStorage } from './sealed-storage';

export async function loadKnownKeys(
  storage: SealedStorage | null,
  userId: string,
): Promise<KnownKeys> {
  const known = new Map<string, string>(JSON.parse((await storage?.getItem(userId)) ?? '[]'));
  return {
    get: (email) => known.get(email),
    set(email, fingerprint) {
      if (known.get(email) === fingerprint) return;
      known.set(email, fingerprint);
      void storage?.setItem(userId, JSON.stringify([...known]));
    },
  };
}
