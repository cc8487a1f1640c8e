// Lets the web app start with no network. It keeps the app's own files, and nothing from the API.
import { clientsClaim } from 'workbox-core';
import { addRoute, precache, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkOnly } from 'workbox-strategies';

/** Filled in by scripts/build/service-worker.ts. */
declare const RELEASE: { files: { url: string; revision: string | null }[]; assetsHash: string };
declare const self: {
  skipWaiting(): Promise<void>;
  addEventListener(
    type: 'activate',
    listener: (event: { waitUntil(work: Promise<void>): void }) => void,
  ): void;
};

const ASSETS = 'document-assets';
const assetsCache = `${ASSETS}-${RELEASE.assetsHash}`;

async function dropOlderAssets(): Promise<void> {
  for (const name of await caches.keys())
    if (name.startsWith(ASSETS) && name !== assetsCache) await caches.delete(name);
}

// The server is asked first, so that a new release shows on the next load.
const page = new NetworkOnly({
  networkTimeoutSeconds: 3,
  plugins: [
    {
      async fetchDidSucceed({ response }) {
        if (response.status >= 500) throw new Error('A proxy answered for the server');
        return response;
      },
    },
    new PrecacheFallbackPlugin({ fallbackURL: '/index.html' }),
  ],
});
const serversOwn = [/^\/(api\/|call\/|health)/, /^[^?]*\.\w+(\?|$)/];
registerRoute(new NavigationRoute(page, { denylist: serversOwn }));

precache(RELEASE.files);
addRoute();

// Over 20 MB of fonts and decoders, of which most documents need a few.
registerRoute(
  ({ url }) => url.pathname.startsWith(`/${ASSETS}/`),
  new CacheFirst({ cacheName: assetsCache }),
);

self.addEventListener('activate', (event) => event.waitUntil(dropOlderAssets()));
void self.skipWaiting();
clientsClaim();
