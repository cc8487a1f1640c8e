import { z } from 'zod';
import type { ErrorCode } from './errors/catalogue';

/** A schema's message is an error code, so that the form and the server word it the same way. */
export const failsAs = (code: ErrorCode): { error: ErrorCode } => ({ error: code });

/** Lower case only: ids are signed as text, and PostgreSQL would change their case. */
export const idSchema = z.uuid().lowercase();
export const instantSchema = z.iso.datetime();
export const hashSchema = z.string().regex(/^[0-9a-f]{64}$/);

export const dateSchema = z.iso
  .date(failsAs('date_invalid'))
  .refine((date) => date >= '1900' && date < '2200', failsAs('date_invalid'));

export const emailSchema = z
  .string(failsAs('email_invalid'))
  .overwrite((text) => text.replace(/[\u200b-\u200f\u202a-\u202e\ufeff]/g, ''))
  .trim()
  .toLowerCase()
  .max(254, failsAs('email_invalid'))
  .regex(z.regexes.email, failsAs('email_invalid'))
  // No name in a domain ends in a hyphen or passes 63 characters.
  .refine((email) => !/@.*(-\.|[^.]{64})/.test(email.slice(0, 254)), failsAs('email_invalid'));

export function base64Schema(maxBytes: number): z.ZodType<string, string> {
  return z.base64().max(Math.ceil(maxBytes / 3) * 4);
}

/** One line as people type it, brought to NFC with single spaces and no invisible controls. */
export function tidyLine(text: string): string {
  return text
    .replace(/[\p{Cs}\u200b\u202a-\u202e\u2066-\u2069\ufeff]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

export function lineSchema(min: number, max: number, code?: ErrorCode): z.ZodString {
  return z
    .string(failsAs(code ?? 'required'))
    .overwrite(tidyLine)
    .min(min, failsAs(code ?? 'required'))
    .max(max, failsAs(code ?? 'too_long'));
}

export const oneTimeCodeSchema = z
  .string(failsAs('code_format'))
  .overwrite((text) => text.normalize('NFKC').replace(/[\s.-]/g, ''))
  .regex(/^\d{6}$/, failsAs('code_format'));

/** Several lines that are sealed, so that only the device can check their length. */
export function proseSchema(max: number, code: ErrorCode): z.ZodString {
  return z
    .string(failsAs(code))
    .overwrite((text) =>
      text
        .replace(/\p{Cs}/gu, '')
        .normalize('NFC')
        .trim(),
    )
    .min(1, failsAs(code))
    .max(max, failsAs(code));
}
