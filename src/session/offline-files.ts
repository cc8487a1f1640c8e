import type { Api } from '@giaplai/client/api/api';
import type { InputOf, OutputOf } from '@giaplai/core/api/endpoint';
import { isRefusal } from '@giaplai/core/errors/refusal';
import { fileEndpoints } from '@giaplai/core/files/endpoints';
import { connection } from '@/platform/connection';
import type { Shelf } from '@/platform/types';
import type { SealedStorage } from './sealed-storage';

const BUDGET_BYTES = 200 * 1024 * 1024;
const INDEX = 'parts';

/** Keeps the parts of files as the server sent them, sealed, to answer with while it is out of reach. */
export async function withOfflineFiles(
  api: Api,
  shelf: Shelf,
  index: SealedStorage,
  budget = BUDGET_BYTES,
): Promise<Api> {
  // Least recently opened first.
  const sizes = new Map<string, number>(JSON.parse((await index.getItem(INDEX)) ?? '[]'));

  async function keep(name: string, part: Uint8Array): Promise<void> {
    sizes.delete(name);
    sizes.set(name, part.length);
    let excess = [...sizes.values()].reduce((sum, size) => sum + size, -budget);
    const changes = [shelf.write(name, part)];
    for (const [oldest, size] of sizes) {
      if (excess <= 0) break;
      excess -= size;
      sizes.delete(oldest);
      changes.push(shelf.remove(oldest));
    }
    await Promise.all([...changes, index.setItem(INDEX, JSON.stringify([...sizes]))]);
  }

  return {
    withToken: (token) => api.withToken(token),
    async call(endpoint, input, options) {
      if (endpoint.name !== fileEndpoints.downloadPart.name)
        return api.call(endpoint, input, options);
      const { contractId, fileId, part } = input as InputOf<typeof fileEndpoints.downloadPart>;
      // A device chooses a file's id, which is unique only within its contract.
      const name = `${contractId}.${fileId}.${part}`;
      // On a link that is up but dead, each part would first wait out the timeout.
      const atHand = !connection.isOnline() && (await shelf.read(name));
      if (atHand) return atHand as OutputOf<typeof endpoint>;
      try {
        const answer = await api.call(endpoint, input, options);
        // A full disk must not stop anyone reading.
        keep(name, answer as unknown as Uint8Array).catch(console.warn);
        return answer;
      } catch (error) {
        const kept = isRefusal(error, 'unreachable', 'timed_out') && (await shelf.read(name));
        if (!kept) throw error;
        return kept as OutputOf<typeof endpoint>;
      }
    },
  };
}
