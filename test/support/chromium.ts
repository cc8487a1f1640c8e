import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const names = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

// The address bar's pop-ups cost over a second of CPU for each profile. Chromium reads only the last
// such list, so this one also holds what Playwright turns off.
const disabledFeatures =
  `WebUIOmniboxPopup WebUIOmniboxAimPopup WebUIOmniboxFullPopup PreloadTopChromeWebUI
  AimEnabled AvoidCorsURLLoaderRestartOnRedirect AvoidUnnecessaryBeforeUnloadCheckSync
  DestroyProfileOnBrowserClose HttpsFirstBalancedModeAutoEnable HttpsUpgrades LensOverlay
  MediaRouter NetworkTimeServiceQuerying OptimizationHints PaintHolding PreconnectToSearch
  ThirdPartyStoragePartitioning`.split(/\s+/);

function findChromium(): string {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const onPath = names.flatMap((name) => folders.map((folder) => join(folder, name)));
  const found = process.env.CHROMIUM_PATH || onPath.find((path) => existsSync(path));
  if (!found) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to the program.');
  return found;
}

/** The system's Chromium, with a test pattern for a camera and no traffic of its own. */
export function chromiumOptions(...moreArgs: string[]): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--disable-features=${disabledFeatures.join()}`,
      '--disable-gpu',
      '--disable-quic',
      '--no-proxy-server',
      ...moreArgs,
    ],
  };
}

/** The argument that sets the browser's font size, as a percentage of the usual. */
export const textAt = (percent: number): string =>
  `--blink-settings=defaultFontSize=${(16 * percent) / 100}`;
