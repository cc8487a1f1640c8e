import { parseArgs } from 'node:util';
import { refusalFromIssues } from '@giaplai/core/errors/refusal';
import { SetupError } from '../setup-error';
import type { CommandLine } from './command';

function usageOf({ name, summary, options, operands }: CommandLine): string {
  const flags = Object.entries(options.shape).map(([option, schema]) => {
    if (option === operands) return `${option.toUpperCase()}...`;
    const flag = `--${option} ${option.toUpperCase()}`;
    return schema.safeParse(undefined).success ? `[${flag}]` : flag;
  });
  return `  ${[name, ...flags].join(' ')}\n      ${summary}`;
}

export function usage(commands: CommandLine[]): string {
  return ['Usage: npm run admin -- COMMAND', '', ...commands.map(usageOf)].join('\n');
}

function readOptions({ options, operands }: CommandLine, args: string[]): Record<string, unknown> {
  const flags = Object.keys(options.shape)
    .filter((option) => option !== operands)
    .map((option) => [option, { type: 'string' as const }] as const);
  const { values, positionals } = parseArgs({
    args,
    options: Object.fromEntries(flags),
    allowPositionals: !!operands,
  });
  if (operands && positionals.length === 0) throw new Error(`Name at least one ${operands}.`);
  const { data, error } = options.safeParse(
    operands ? { ...values, [operands]: positionals } : values,
  );
  if (data) return data;
  const { details, message } = refusalFromIssues(error.issues);
  throw new Error(`--${details.field}: ${message}`);
}

export function parseCommand<Command extends CommandLine>(
  commands: Command[],
  args: string[],
): { command: Command; options: Record<string, unknown> } {
  const command = commands.find(({ name }) =>
    name.split(' ').every((word, at) => word === args[at]),
  );
  if (!command) {
    const family = commands.filter(({ name }) => name.startsWith(`${args[0]} `));
    throw new SetupError(
      family.length > 0 ? usage(family) : `There is no command "${args[0]}".\n\n${usage(commands)}`,
    );
  }
  try {
    return { command, options: readOptions(command, args.slice(command.name.split(' ').length)) };
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n\n${usage([command])}`);
  }
}
