import { cp } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import { dirname, join, relative, sep } from 'node:path';
import { build, type Plugin } from 'esbuild';
import { projectRoot } from '../expo';

// Paths below server/, which server/own-files.ts finds again in the build.
const programs = ['main', 'admin/main', 'identity/checker/worker'];
const folders = ['video/page'];

/** Libraries of hundreds of modules each, which cost tens of megabytes to load one by one. */
const bundled = /^(@giaplai|viem|kysely|zod)(\/|$)/;
const inLibrary = /[\\/]node_modules[\\/]/;

/**
 * Leaves other packages in node_modules. They are imported by path, because npm keeps some inside
 * a workspace, where a name would not be found from dist/.
 */
function installedPackages(outfile: string): Plugin {
  return {
    name: 'installed-packages',
    setup(bundler) {
      bundler.onResolve(
        { filter: /^[^./]/ },
        async ({ path, kind, importer, resolveDir, pluginData }) => {
          if (pluginData || kind === 'entry-point' || isBuiltin(path)) return;
          if (bundled.test(path) || inLibrary.test(importer)) return;
          const found = await bundler.resolve(path, { kind, resolveDir, pluginData: true });
          const fromOutfile = relative(dirname(outfile), found.path).replaceAll(sep, '/');
          return { path: fromOutfile, external: true, errors: found.errors };
        },
      );
    },
  };
}

export async function buildServer(outdir: string): Promise<void> {
  const source = join(projectRoot, 'server');
  for (const program of programs) {
    const outfile = join(outdir, `${program}.js`);
    await build({
      entryPoints: [join(source, `${program}.ts`)],
      outfile,
      bundle: true,
      platform: 'node',
      target: 'node20',
      format: 'esm',
      sourcemap: true,
      // The files that Node itself would choose.
      conditions: [],
      mainFields: ['main'],
      plugins: [installedPackages(outfile)],
    });
  }
  for (const folder of folders)
    await cp(join(source, folder), join(outdir, folder), { recursive: true });
}
