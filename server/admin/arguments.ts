import { parseArgs } from 'node:util';
import { refusalFromIssues } from '@giaplai/core/errors/refusal';
import { SetupError } from '../setup-error';
import type { AdminCommand } from './command';

function usageOf({ name, summary, options }: AdminCommand): string {
  const flags = Object.entries(options.shape).map(([option, schema]) => {
    const flag = `--${option} ${option.toUpperCase()}`;
    return schema.safeParse(undefined).success ? `[${flag}]` : flag;
  });
  return `  ${[name, ...flags].join(' ')}\n      ${summary}`;
}

export function usage(commands: AdminCommand[]): string {
  return ['Usage: npm run admin -- COMMAND', '', ...commands.map(usageOf)].join('\n');
}

export function parseCommand(
  commands: AdminCommand[],
  [name, ...args]: string[],
): { command: AdminCommand; options: Record<string, unknown> } {
  const command = commands.find((candidate) => candidate.name === name);
  if (!command) throw new SetupError(`There is no command "${name}".\n\n${usage(commands)}`);
  try {
    const flags = Object.keys(command.options.shape).map(
      (option) => [option, { type: 'string' as const }] as const,
    );
    const { data, error } = command.options.safeParse(
      parseArgs({ args, options: Object.fromEntries(flags) }).values,
    );
    if (data) return { command, options: data };
    const { details, message } = refusalFromIssues(error.issues);
    throw new Error(`--${details.field}: ${message}`);
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n\n${usage([command])}`);
  }
}
