import type { FontName } from '@giaplai/client/pdf/font-files';
import { Refusal } from '@giaplai/core/errors/refusal';
import axios from 'axios';
import { assetUrl } from './asset-url';

/** For the app's own code and files, which fail to load only when the server is out of reach. */
export function orUnreachable<Loaded>(loading: Promise<Loaded>): Promise<Loaded> {
  return loading.catch(() => Promise.reject(new Refusal('unreachable')));
}

export async function loadAsset(path: string): Promise<Uint8Array> {
  // Unlike `fetch`, XMLHttpRequest also reads the file: addresses of a phone build.
  const { data } = await orUnreachable(
    axios.get<ArrayBuffer>(assetUrl(path), { adapter: 'xhr', responseType: 'arraybuffer' }),
  );
  return new Uint8Array(data);
}

export const loadFont = (name: FontName): Promise<Uint8Array> => loadAsset(`fonts/${name}.ttf`);
