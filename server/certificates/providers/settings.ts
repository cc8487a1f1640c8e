import { z } from 'zod';

const text = z
  .string({ error: ({ input }) => (input === undefined ? 'is not set' : 'must be text in quotes') })
  .min(1, 'is empty');

const address = text
  .refine(
    (url) =>
      /^https:\/\/|^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$)/.test(url) && URL.canParse(url),
    'must be an address that starts with https://',
  )
  .transform((url) => url.replace(/\/+$/, ''));

const path = text.startsWith('/', 'must start with /');
const seconds = (max: number): z.ZodNumber =>
  z.number(`must be a number up to ${max}`).positive().max(max);
const digestEncoding = z.enum(['hex', 'base64'], 'must be hex or base64');

const common = {
  /** The type, when left out. */
  id: text.regex(/^[a-z\d-]{1,40}$/, 'must be lower-case letters, digits or hyphens').optional(),
  name: text.max(60, 'must be at most 60 characters'),
  url: address,
  // Below the 15 seconds for which the app waits.
  timeoutSeconds: seconds(60).default(10),
  confirmSeconds: seconds(600).default(300),
};

const partner = { ...common, spId: text, spPassword: text };

const decision769 = z.strictObject({
  type: z.literal('decision-769'),
  ...partner,
  caName: text.optional(),
  certificatesPath: path.default('/get_certificate'),
  signPath: path.default('/sign'),
  statusPath: path.includes('{id}', 'must hold {id}').optional(),
  digestEncoding,
  fileOptions: z.enum(['flat', 'nested'], 'must be flat or nested').default('nested'),
});

const gateway = decision769.extend({
  type: z.literal('national-gateway'),
  url: address.default('https://esign.neac.gov.vn/sign_v2'),
  caName: text,
  digestEncoding: digestEncoding.default('base64'),
  fileOptions: decision769.shape.fileOptions.default('flat'),
});

const vnpt = z.strictObject({
  type: z.literal('vnpt'),
  ...partner,
  name: common.name.default('VNPT SmartCA'),
  url: address.default('https://gwsca.vnpt.vn/sca/sp769'),
});

const viettel = z.strictObject({
  type: z.literal('viettel'),
  ...common,
  name: common.name.default('Viettel MySign'),
  url: address.default('https://remotesigning.viettel.vn'),
  confirmSeconds: seconds(600).default(120),
  clientId: text,
  clientSecret: text,
  profileId: text,
});

const misa = z.strictObject({
  type: z.literal('misa'),
  ...common,
  name: common.name.default('MISA eSign'),
  url: address.default('https://esignapp.misa.vn'),
  confirmSeconds: seconds(600).default(120),
  clientId: text,
  clientKey: text,
  loginPrefix: path.optional(),
  digestEncoding: digestEncoding.default('base64'),
});

const csc = z.strictObject({
  type: z.literal('csc'),
  ...common,
  /** Without it, each signer logs in with their own password. */
  oauth: z.strictObject({ tokenUrl: address, clientId: text, clientSecret: text }).optional(),
});

const kinds = [vnpt, viettel, misa, decision769, gateway, csc] as const;
const listSchema = z.array(
  z
    .discriminatedUnion(
      'type',
      kinds,
      `must be one of ${kinds.map(({ shape }) => shape.type.value).join(', ')}`,
    )
    .transform((entry) => ({ ...entry, id: entry.id ?? entry.type })),
  'must be a JSON list, such as [{"type": "vnpt", "spId": "…", "spPassword": "…"}]',
);

export type ProviderSettings = z.output<typeof listSchema>[number];
export type SettingsOf<Type extends ProviderSettings['type']> = Omit<
  Extract<ProviderSettings, { type: Type }>,
  'type'
>;

/** The parser's own message is not shown, as it would quote the secrets. */
function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

export const providerSettings = {
  SIGNING_PROVIDERS: z
    .string()
    .default('[]')
    .transform((json, context) => {
      const { data: entries = [], error } = listSchema.safeParse(parseJson(json));
      for (const {
        path: [index, ...field],
        message,
      } of error?.issues ?? []) {
        const place =
          index === undefined ? [] : [`in entry ${Number(index) + 1},`, field.join('.')];
        context.addIssue([...place, message].filter(Boolean).join(' '));
      }
      const ids = entries.map(({ id }) => id);
      const repeated = ids.find((id, index) => ids.indexOf(id) < index);
      if (repeated) context.addIssue(`two entries are "${repeated}": give each its own id`);
      return entries;
    }),
};
