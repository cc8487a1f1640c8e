import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import type { Hono } from 'hono';
import { getMimeType } from 'hono/utils/mime';

const own = (path: string): URL => new URL(path, import.meta.url);
const qrEngine = pathToFileURL(
  createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'),
);

const files = {
  'page.css': own('../static/page.css'),
  'page.js': own('../static/page.js'),
  'camera.js': own('../static/camera.js'),
  'icon.png': own('../../assets/icons/favicon.png'),
  'zxing/reader/index.js': new URL('../es/reader/index.js', qrEngine),
  'zxing/share.js': new URL('../es/share.js', qrEngine),
  'zxing/reader.wasm': qrEngine,
};

export function serveAssets(app: Hono): void {
  for (const [name, file] of Object.entries(files)) {
    const headers = { 'Content-Type': getMimeType(name) ?? '' };
    app.get(`/${name}`, async (context) =>
      context.body(new Uint8Array(await readFile(file)), { headers }),
    );
  }
}
