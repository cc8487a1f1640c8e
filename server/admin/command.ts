import type { z } from 'zod';
import type { Services } from '../services';

/** A task of `npm run admin`. Each field of `options` is a `--name value` pair. */
export interface CommandLine<Options extends z.ZodObject = z.ZodObject> {
  /** One word, or several. */
  name: string;
  summary: string;
  options: Options;
  /** The field that instead takes the remaining arguments, of which there must be one or more. */
  operands?: string;
}

export interface AdminCommand<
  Options extends z.ZodObject = z.ZodObject,
> extends CommandLine<Options> {
  /** Returns what to print. */
  run(services: Services, options: z.output<Options>): Promise<string>;
}

/** Needs no settings, database or network. */
export interface OfflineCommand<
  Options extends z.ZodObject = z.ZodObject,
> extends CommandLine<Options> {
  runOffline(options: z.output<Options>): Promise<string>;
}

export function defineAdminCommand<Options extends z.ZodObject>(
  command: AdminCommand<Options>,
): AdminCommand<Options> {
  return command;
}

export function defineOfflineCommand<Options extends z.ZodObject>(
  command: OfflineCommand<Options>,
): OfflineCommand<Options> {
  return command;
}
