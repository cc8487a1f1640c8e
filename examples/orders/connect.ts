import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { createHttpApi } from '@giaplai/client/api/http-api';
import type { Device } from '@giaplai/client/device';
import { connectIntegration } from '@giaplai/client/integrations/connect';
import { createBasePdfs } from '@giaplai/client/pdf/base-pdfs';
import { fontFiles } from '@giaplai/client/pdf/font-files';
import type { DocumentResources } from '@giaplai/client/pdf/resources';
import { webPrimitives } from '@giaplai/client/web-primitives';

const { resolve } = createRequire(import.meta.url);

export function resourcesFor(appUrl: string): DocumentResources {
  return { appUrl, loadFont: (name) => readFile(resolve(fontFiles[name])) };
}

/** The integration's own keys come from this. Without it, the API key opens no content. */
async function seedIn(folder: string): Promise<Uint8Array> {
  const file = join(folder, 'seed');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if (!existsSync(file)) await writeFile(file, randomBytes(32), { flag: 'wx', mode: 0o600 });
  return readFile(file);
}

export async function connect(url: string, apiKey: string, folder: string): Promise<Device> {
  const crypto = webPrimitives(globalThis.crypto);
  return connectIntegration({
    api: createHttpApi({ baseUrl: url, crypto }),
    apiKey,
    seed: await seedIn(folder),
    crypto,
    knownKeys: new Map(),
    basePdfs: createBasePdfs(resourcesFor(url)),
  });
}
