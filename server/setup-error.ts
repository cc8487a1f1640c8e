/** A fault that whoever ran the command can put right, so it is shown without a stack. */
export class SetupError extends Error {}

export function exitOnError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
