import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError } from '@giaplai/server/setup-error';
import { spawnExpo } from '../scripts/expo';
import { freePort } from './free-port';

/** Resolves with Metro's address once it answers. It ends with this process. */
export async function startMetro({
  serverUrl,
  lan,
}: {
  serverUrl: string;
  lan: boolean;
}): Promise<string> {
  const port = await freePort(8081);
  const metro = spawnExpo(
    ['start', `--port=${port}`, lan ? '--lan' : '--localhost'],
    ['ignore', 'ignore', 'inherit'],
    {
      EXPO_PUBLIC_SERVER_URL: serverUrl,
    },
  );
  process.once('exit', () => metro.kill());

  const url = `http://localhost:${port}`;
  while (!(await fetch(`${url}/status`).then(Boolean, () => false))) {
    if (metro.exitCode !== null || metro.signalCode) throw new SetupError('Metro could not start.');
    await sleep(250);
  }
  return url;
}

async function load(url: URL): Promise<string> {
  const response = await fetch(url);
  const text = await response.text();
  if (!response.ok) throw new SetupError(`The app does not build:\n${text.slice(0, 2000)}`);
  return text;
}

/** Metro builds on demand, so ask for the page and its scripts as a browser would. */
export async function buildApp(appUrl: string): Promise<void> {
  const page = await load(new URL(appUrl));
  for (const script of page.match(/(?<=<script src=")[^"]+/g) ?? []) {
    const code = await load(new URL(script, appUrl));
    const mainPart = /\/src\/navigation\/main-part\.bundle\?[^"]+/.exec(code);
    if (mainPart) await load(new URL(mainPart[0], appUrl));
  }
}
