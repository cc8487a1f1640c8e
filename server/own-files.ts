import { extname, join } from 'node:path';

// In the source this is server/. In a build it is dist/server/, where scripts/build.ts puts the
// same paths.
const root = import.meta.dirname;

/** A file or folder that the build copies, by its path below server/. */
export function ownFile(path: string): string {
  return join(root, path);
}

/** What `fork` needs to run another entry point of the build, named without its extension. */
export function ownProgram(path: string): { file: string; execArgv: string[] } {
  const extension = extname(import.meta.filename);
  return {
    file: ownFile(path + extension),
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
  };
}
