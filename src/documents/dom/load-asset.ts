import type { FontName } from '@giaplai/client/pdf/font-files';
import { Refusal } from '@giaplai/core/errors/refusal';
import { limits } from '@giaplai/core/limits';
import axios from 'axios';
import { assetUrl } from './asset-url';

/** For the app's own code and files, which fail to load only when the server is out of reach. */
export function orUnreachable<Loaded>(loading: Promise<Loaded>): Promise<Loaded> {
  return loading.catch(() => Promise.reject(new Refusal('unreachable')));
}

/** A font can take minutes on a slow link, so only a silence counts against the timeout. */
export async function loadAsset(path: string): Promise<Uint8Array> {
  const stall = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const restartTimer = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), limits.requestTimeoutMs);
  };
  restartTimer();
  try {
    const { data } = await axios.get<ArrayBuffer>(assetUrl(path), {
      // Unlike `fetch`, XMLHttpRequest also reads the file: addresses of a phone build.
      adapter: 'xhr',
      responseType: 'arraybuffer',
      signal: stall.signal,
      onDownloadProgress: restartTimer,
    });
    return new Uint8Array(data);
  } catch {
    throw new Refusal(stall.signal.aborted ? 'timed_out' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }
}

export const loadFont = (name: FontName): Promise<Uint8Array> => loadAsset(`fonts/${name}.ttf`);
