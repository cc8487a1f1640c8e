import { z } from 'zod';

export const fileSettings = {
  FILES_DIR: z.string().optional(),
  S3_URL: z
    .string()
    .regex(/^https?:\/\/[^\s@?#]+$/, "must be the bucket's address, with no key or query in it")
    .optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
};

export type FileSettings = z.output<z.ZodObject<typeof fileSettings>>;
