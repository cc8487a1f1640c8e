import type { Session } from '@giaplai/client/accounts/session';
import { userSchema } from '@giaplai/core/accounts/user';
import type { Primitives } from '@giaplai/core/crypto/primitives';
import { hex } from '@scure/base';
import { z } from 'zod';
import { keyStorage } from '@/platform/key-storage';

const SESSION = 'giaplai.session';
const DEVICE_KEY = 'giaplai.device-key';

const storedSchema = z.object({
  token: z.string(),
  user: userSchema,
  seed: z.string().transform((text) => hex.decode(text)),
});

export async function loadSession(): Promise<Session | null> {
  try {
    return storedSchema.nullable().parse(JSON.parse((await keyStorage.read(SESSION)) ?? 'null'));
  } catch {
    // Signing in again replaces whatever cannot be read.
    return null;
  }
}

export function saveSession({ token, user, seed }: Session): Promise<void> {
  return keyStorage.write(SESSION, JSON.stringify({ token, user, seed: hex.encode(seed) }));
}

export async function forgetSession(token: string): Promise<void> {
  // Another tab of the same browser may have signed in since.
  if ((await loadSession())?.token === token) await keyStorage.remove(SESSION);
}

export async function deviceKey(crypto: Primitives): Promise<Uint8Array> {
  const stored = await keyStorage.read(DEVICE_KEY);
  if (stored) return hex.decode(stored);
  const key = crypto.randomBytes(32);
  await keyStorage.write(DEVICE_KEY, hex.encode(key));
  return key;
}
