import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { namedByContent } from '@giaplai/server/http/web-app';
import { build } from 'esbuild';
import { projectRoot } from '../expo';
import { filesIn } from './files';

const keptFromTheStart = /^\/(_expo\/|assets\/|index\.html|favicon|document-assets\/pdf\.worker)/;
const served = /(?<!\.(br|gz|map))$/;

async function hashOf(files: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const file of files.toSorted()) hash.update(await readFile(file));
  return hash.digest('hex').slice(0, 16);
}

/** It lists the exported files, so a browser sees each release as a new worker. */
export async function buildServiceWorker(outdir: string): Promise<void> {
  const files = [];
  for (const file of (await filesIn(outdir, served)).sort()) {
    const url = `/${relative(outdir, file).replaceAll(sep, '/')}`;
    if (keptFromTheStart.test(url))
      files.push({ url, revision: namedByContent.test(url) ? null : await hashOf([file]) });
  }
  const assetsHash = await hashOf(await filesIn(join(outdir, 'document-assets'), served));
  await build({
    entryPoints: [join(projectRoot, 'src/service-worker.ts')],
    outdir,
    bundle: true,
    minify: true,
    define: { RELEASE: JSON.stringify({ files, assetsHash }) },
  });
}
