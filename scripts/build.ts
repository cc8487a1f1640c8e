import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { exitOnError, SetupError } from '@giaplai/server/setup-error';
import { exportApp, prepareForServing } from './build/app';
import { checkRelease } from './build/check-release';
import { buildServer } from './build/server';
import { buildServiceWorker } from './build/service-worker';
import { projectRoot } from './expo';

const targets: Record<string, (outdir: string) => Promise<void>> = {
  server: buildServer,
  async web(outdir) {
    await exportApp(outdir, ['--platform=web']);
    await buildServiceWorker(outdir);
  },
  // The bundles only, to catch what a phone cannot import or compile.
  async phones(outdir) {
    const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
    const flags = ['--platform=ios', '--platform=android'];
    // An export renames a DOM component's chunks and then cannot find them. Native builds do not.
    await exportApp(outdir, hasHermesCompiler ? flags : [...flags, '--no-bytecode'], {
      EXPO_NO_BUNDLE_SPLITTING: '1',
    });
  },
};

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'unless-set': { type: 'string' } },
  });
  if (process.env[values['unless-set'] ?? '']) return;

  for (const name of positionals.length > 0 ? positionals : ['server', 'web']) {
    const build = targets[name];
    if (!build) throw new SetupError(`Choose what to build: ${Object.keys(targets).join(', ')}.`);
    const outdir = join(projectRoot, 'dist', name);
    await rm(outdir, { recursive: true, force: true });
    await build(outdir);
    await checkRelease(outdir);
    if (name === 'web') await prepareForServing(outdir);
    console.log(`Built dist/${name} with nothing from dev/ or test/.`);
  }
}

main().catch(exitOnError);
