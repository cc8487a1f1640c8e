import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { failsAs } from '@giaplai/core/fields';
import { languageSchema } from '@giaplai/core/language';
import { z } from 'zod';

const ownComputer = /^(localhost|127\.0\.0\.1)(:\d+)?(\/|$)/i;

function withScheme(text: string): string {
  return text.includes('://') ? text : `${ownComputer.test(text) ? 'http' : 'https'}://${text}`;
}

function isSafe(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, host, username } = new URL(text);
  return !username && (protocol === 'https:' || (protocol === 'http:' && ownComputer.test(host)));
}

/** A bare host name, or any link into the app. */
export const serverAddressSchema = z
  .string()
  .trim()
  .overwrite(withScheme)
  .refine(isSafe, failsAs('server_address_invalid'))
  .transform((text) => new URL(text).origin);

/** Windows' "Copy as path" adds the quotes. */
export const driverPathSchema = z
  .string()
  .trim()
  .transform((text) => text.replace(/^(["'])(.*)\1$/, '$2') || undefined);

const preferencesSchema = z
  .object({ server: serverAddressSchema, driver: z.string(), language: languageSchema })
  .partial();

export type Preferences = z.output<typeof preferencesSchema>;

/** With a missing or damaged file, the companion asks for its settings again. */
export function readPreferences(file: string): Promise<Preferences> {
  return readFile(file, 'utf8')
    .then((text) => preferencesSchema.parse(JSON.parse(text)))
    .catch(() => ({}));
}

export async function changePreferences(file: string, change: Preferences): Promise<void> {
  const changed = { ...(await readPreferences(file)), ...change };
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, JSON.stringify(changed, null, 2), { mode: 0o600 });
}
