import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { addressSchema } from '@giaplai/core/anchors/network';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { packageLimits } from '@giaplai/core/evidence/layout';
import { z } from 'zod';

const usage = `Usage: npm run verify -- FILE.zip [--rpc URL --sender ADDRESS] [--trust FILE]
                         [--trust-timestamps FILE] [--confirmations N] [--json]`;

const optionsSchema = z.object({
  rpc: z.url({ protocol: /^https?$/ }).optional(),
  sender: z.array(addressSchema).default([]),
  trust: z.array(z.string()).default([]),
  'trust-timestamps': z.array(z.string()).default([]),
  confirmations: z.coerce.number().int().min(1).default(1),
  json: z.boolean().default(false),
});
export type Options = z.output<typeof optionsSchema> & { file: string };

const demands: Record<string, string> = {
  rpc: 'must start with http:// or https://',
  sender: 'must be an address: 0x and 40 hex digits',
  confirmations: 'must be a whole number, 1 or more',
};

export function readOptions(args: string[]): Options {
  const repeatable = { type: 'string', multiple: true } as const;
  const {
    values,
    positionals: [file, ...extra],
  } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      rpc: { type: 'string' },
      sender: repeatable,
      trust: repeatable,
      'trust-timestamps': repeatable,
      confirmations: { type: 'string' },
      json: { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  if (!file || extra.length || values.help) throw new Error(usage);
  if (!values.rpc !== !values.sender) throw new Error('Give --rpc and --sender together.');
  const { data, error } = optionsSchema.safeParse(values);
  if (data) return { ...data, file };
  const name = String(error.issues[0]?.path[0]);
  throw new Error(`--${name} ${demands[name]}.`);
}

export async function readGivenFile(typed: string): Promise<Uint8Array> {
  // npm runs a script from the project's root, wherever the command was typed.
  const path = resolve(process.env.INIT_CWD ?? '', typed);
  const unreadable = ({ code }: NodeJS.ErrnoException): never => {
    throw new Error(`${typed} cannot be read (${code}).`);
  };
  refuseUnless(
    (await stat(path).catch(unreadable)).size <= packageLimits.bytes,
    'package_too_large',
  );
  return readFile(path).catch(unreadable);
}
