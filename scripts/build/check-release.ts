import { readFile } from 'node:fs/promises';
import { SetupError } from '@giaplai/server/setup-error';
import { filesIn } from './files';

/** Metro names a source from the project's root, and esbuild from the output folder. */
const tooling = /^(\/|(\.\.\/)*)(dev|test|bench|scripts)\//;

/** Refuses a build that holds a file of the development tooling. */
export async function checkRelease(outdir: string): Promise<void> {
  const sources = new Set<string>();
  for (const map of await filesIn(outdir, /\.map$/)) {
    for (const source of JSON.parse(await readFile(map, 'utf8')).sources) sources.add(source);
  }
  // Otherwise a change in how sources are named would pass everything.
  if (![...sources].some((source) => /^(\/|(\.\.\/)*)core\//.test(source))) {
    throw new SetupError(`No source map in ${outdir} names the project's own files.`);
  }

  const strays = [...sources].filter((source) => tooling.test(source));
  if (strays.length > 0) throw new SetupError([`${outdir} must not hold:`, ...strays].join('\n  '));
}
