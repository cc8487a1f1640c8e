import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { SetupError } from '@giaplai/server/setup-error';
import { spawnExpo } from '../expo';
import { filesIn } from './files';

export async function exportApp(
  outdir: string,
  flags: string[],
  env?: NodeJS.ProcessEnv,
): Promise<void> {
  const expo = spawnExpo(
    ['export', `--output-dir=${outdir}`, ...flags, '--source-maps', 'external'],
    'inherit',
    env,
  );
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new SetupError('The app could not be exported.');
}

/** Compresses once, so that the server never has to, and drops the source maps. */
export async function prepareForServing(outdir: string): Promise<void> {
  const quality = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
  async function compress(file: string): Promise<void> {
    const bytes = await readFile(file);
    await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, quality));
    await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
  }
  await Promise.all((await filesIn(outdir, /\.(m?js|css|html|json|svg|ttf|wasm)$/)).map(compress));
  await Promise.all((await filesIn(outdir, /\.map$/)).map((file) => rm(file)));
}
