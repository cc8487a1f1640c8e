import type { z } from 'zod';
import type { Services } from '../services';

/** A task of `npm run admin`. Each field of `options` is a `--name value` pair. */
export interface AdminCommand<Options extends z.ZodObject = z.ZodObject> {
  name: string;
  summary: string;
  options: Options;
  /** Returns what to print. */
  run(services: Services, options: z.output<Options>): Promise<string>;
}

export function defineAdminCommand<Options extends z.ZodObject>(
  command: AdminCommand<Options>,
): AdminCommand<Options> {
  return command;
}
