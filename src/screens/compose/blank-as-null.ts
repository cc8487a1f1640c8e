import { tidyLine } from '@giaplai/core/fields';
import { z } from 'zod';

/** For a text field that may be left empty. */
export function blankAsNull(
  schema: z.ZodDefault<z.ZodNullable<z.ZodString>>,
): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((text) => tidyLine(text ?? '') || null)
    .pipe(schema.unwrap());
}
