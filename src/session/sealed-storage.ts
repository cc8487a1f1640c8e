import { openEnvelope, sealEnvelope, type Place } from '@giaplai/client/sealing/envelope';
import type { Primitives } from '@giaplai/core/crypto/primitives';
import { isRefusal } from '@giaplai/core/errors/refusal';
import type { Shelf } from '@/platform/types';

export interface SealedStorage {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, text: string): Promise<void>;
  removeItem(name: string): Promise<void>;
}

const placeOf = (recordId: string): Place => ({ contractId: null, recordId, purpose: 'cache' });

export function sealedStorage(crypto: Primitives, key: Uint8Array, shelf: Shelf): SealedStorage {
  let last: Promise<unknown> = Promise.resolve();
  // One at a time, or a large old write could land after a small new one.
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = last.then(work, work);
    last = turn;
    return turn;
  }

  async function open(name: string): Promise<string | null> {
    const envelope = await shelf.read(name);
    try {
      return (
        envelope &&
        new TextDecoder().decode(await openEnvelope(crypto, key, placeOf(name), envelope))
      );
    } catch (error) {
      // Damaged, or sealed under keys that have since been replaced.
      if (isRefusal(error)) return null;
      throw error;
    }
  }

  return {
    getItem: (name) => inTurn(() => open(name)),
    setItem: (name, text) =>
      inTurn(async () =>
        shelf.write(
          name,
          await sealEnvelope(crypto, key, placeOf(name), new TextEncoder().encode(text)),
        ),
      ),
    removeItem: (name) => inTurn(() => shelf.remove(name)),
  };
}
