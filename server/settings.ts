import { z } from 'zod';
import { chainSettings } from './anchors/settings';
import { appLinkSettings } from './app-links/settings';
import { pkiSettings } from './certificates/pki-settings';
import { providerSettings } from './certificates/providers/settings';
import { fileSettings } from './files/settings';
import { identitySettings } from './identity/settings';
import { mailSettings } from './mail/settings';
import { metricsSettings } from './metrics/settings';
import { SetupError } from './setup-error';
import { smsSettings } from './sms/settings';
import { turnSettings } from './video/turn';
import { webhookSettings } from './webhooks/reach';

const secureOrigin = /^https:|^http:\/\/(localhost|127\.0\.0\.1)(:|$)/;

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be an address such as https://example.vn',
      abort: true,
    })
    .refine((text) => new URL(text).pathname === '/', 'must have no path')
    .transform((text) => new URL(text).origin)
    .refine((origin) => secureOrigin.test(origin), 'must use https, or browsers cannot make keys'),
  SERVER_SECRET: z.string().min(32, 'must be at least 32 random characters'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(1).max(65_535).default(3000),
  PROXY_HOPS: z.coerce.number('must be a whole number').int().min(0).default(0),
  DRAIN_SECONDS: z.coerce.number('must be a number').min(0).max(600).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ...metricsSettings,
  ...fileSettings,
  ...mailSettings,
  ...smsSettings,
  ...identitySettings,
  ...turnSettings,
  ...chainSettings,
  ...providerSettings,
  ...pkiSettings,
  ...appLinkSettings,
  ...webhookSettings,
});

export const settingNames = Object.keys(settingsSchema.shape);

export type Settings = z.output<typeof settingsSchema>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  // A line left empty in the settings file counts as not set.
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, code, message }) => {
    const name = String(path[0]);
    const isMissing = given[name] === undefined && code !== 'custom';
    return `  ${name}: ${isMissing ? 'is not set' : message}`;
  });
  throw new SetupError(['Check these settings (see .env.example):', ...faults].join('\n'));
}
