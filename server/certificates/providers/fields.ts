import { z } from 'zod';
import type { SigningOrder } from '../provider';

export const maxCertificates = 30;

export const cut = (text: string, length: number): string =>
  text.slice(0, length).replace(/\p{Cs}/gu, '');

/** Base64, which some providers break into lines. */
export const bytesField = z
  .string()
  .min(1)
  .max(16 * 1024)
  .transform((text): Uint8Array => new Uint8Array(Buffer.from(text, 'base64')));

/** A status or a code, which comes in any case, and as a number or a string. */
export const wordField = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((word) =>
    String(word ?? '')
      .trim()
      .toUpperCase(),
  );

/** A provider's own words, less what PostgreSQL cannot store. */
export const messageField = z
  .string()
  .nullish()
  .catch(null)
  .transform((text) => cut(text ?? '', 1000).replaceAll('\0', '') || null);

const oauthErrorSchema = z.object({ error: wordField, error_description: messageField });

/** As OAuth, CSC and Viettel report a failure. */
export function oauthMessageIn(body: unknown): string | null {
  const { data } = oauthErrorSchema.safeParse(body);
  return data?.error_description ?? (data?.error.toLowerCase() || null);
}

/** A key and its certificates, signer first, as CSC and Viettel describe them. */
export const credentialFields = {
  key: z.object({ status: messageField, algo: z.array(z.string()).default([]) }),
  cert: z.object({ status: messageField, certificates: z.tuple([bytesField], bytesField) }),
};

export function objectionTo({
  key,
  cert,
}: z.output<z.ZodObject<typeof credentialFields>>): string | null {
  if (cert.status && cert.status.toLowerCase() !== 'valid') return cert.status;
  return key.status?.toLowerCase() === 'enabled' ? null : key.status;
}

export const encodeDigest = (digest: Uint8Array, encoding: 'hex' | 'base64'): string =>
  Buffer.from(digest).toString(encoding);

/** The code comes first, so that it is still there when a provider cuts the text short. */
export const captionOf = ({ checkCode, title }: SigningOrder): string => `${checkCode} - ${title}`;

export const documentIdOf = ({ checkCode }: SigningOrder, index: number): string =>
  `GiapLai-${checkCode}-${index + 1}`;
