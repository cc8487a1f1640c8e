import { z } from 'zod';
import { failsAs, lineSchema } from '../fields';

export const recoveryCodeDigits = 40;

export const fullNameSchema = lineSchema(2, 100, 'name_length');

/** A password that is being checked. Spaces count, so nothing is trimmed. */
export const passwordSchema = z
  .string(failsAs('required'))
  .normalize('NFC')
  .min(1, failsAs('required'));

/** A password that is being chosen. Only the device can check it, as it goes nowhere else. */
export const newPasswordSchema = passwordSchema
  .min(10, failsAs('password_too_short'))
  .max(1000, failsAs('too_long'))
  // Digits alone are nearly always a phone number or a date.
  .refine((text) => /\D/.test(text) && new Set(text).size > 4, failsAs('password_too_simple'));

export const recoveryCodeSchema = z
  .string(failsAs('recovery_code_format'))
  .overwrite((text) => text.normalize('NFKC').replace(/[\s\p{P}\p{Cf}]/gu, ''))
  .regex(new RegExp(`^\\d{${recoveryCodeDigits}}$`), failsAs('recovery_code_format'));
